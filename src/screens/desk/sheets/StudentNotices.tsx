import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useFormats } from '../../../hooks/useFormats';
import { getFirstName } from '../../../utils/names';
import {
  getParentSignal,
  isFamilyUnreached,
  type DeskEntry,
} from '../desk-entries';

/** What the family has told the desk, and the student's health note. */
export function StudentNotices({ entry }: { entry: DeskEntry }) {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const { student, attendance } = entry;
  const signal = getParentSignal(entry);
  const guardianName = attendance?.signalGuardianName;

  return (
    <>
      {signal !== 'none' && attendance?.signalAt ? (
        <Banner
          tone={signal === 'arrived' ? 'info' : 'danger'}
          icon={signal === 'arrived' ? CarFront : Clock}
          title={t(`desk.signals.${signal}.title`, {
            name: guardianName
              ? getFirstName(guardianName)
              : t('desk.signals.unnamedGuardian'),
          })}
          message={t(`desk.signals.${signal}.message`, {
            time: formatTime(attendance.signalAt),
          })}
        />
      ) : null}
      {isFamilyUnreached(entry) && (
        <Banner
          tone="danger"
          icon={PhoneMissed}
          title={`${t('desk.status.notReached')}.`}
          message={t('desk.notReachedHint')}
        />
      )}
      {attendance?.isAbsenceReported && (
        <Banner
          tone="neutral"
          icon={CalendarX}
          title={t('desk.absenceReported')}
          message={attendance.absenceReason ?? undefined}
        />
      )}
      {student.healthNote ? (
        <Banner
          tone="danger"
          icon={HeartPulse}
          title={`${t('desk.safety.healthNote')}.`}
          message={student.healthNote}
        />
      ) : null}
    </>
  );
}
