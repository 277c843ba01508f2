import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import type { AttendanceSchema } from '../../redux/api/generated-api';
import { getFirstName } from '../../utils/names';
import { ContactDeskButton } from './ContactDeskButton';
import type { SignalSender } from './useSignalSender';

interface SignalStatusProps {
  attendance: AttendanceSchema;
  sender: SignalSender;
}

/** Whether the latest signal reached the desk. */
export function SignalStatus({ attendance, sender }: SignalStatusProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const membership = useMembership();
  const { parentSignal, signalAt, signalGuardianName } = attendance;
  const failedSignal = sender.getFailedSignal(attendance);

  if (failedSignal) {
    return (
      <>
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('kids.signal.notSent')}
          action={{
            label: t('common.retry'),
            onPress: () => sender.sendSignal(failedSignal),
          }}
        />
        <ContactDeskButton />
      </>
    );
  }
  if (parentSignal === 'none' || !signalAt || !signalGuardianName) {
    return null;
  }
  const title =
    signalGuardianName === membership.name
      ? t(`kids.signal.own.${parentSignal}`)
      : t(`kids.signal.other.${parentSignal}`, {
          name: getFirstName(signalGuardianName),
        });
  return (
    <Banner
      tone="info"
      icon={CheckCheck}
      title={title}
      message={t('kids.signal.sent', { time: formatTime(signalAt) })}
    />
  );
}
