import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/lists/ListGroup';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { getFirstName } from '../../utils/names';
import { SlotRow } from './SlotRow';
import type { EnrollmentConflict } from './enrollment-conflicts';

interface EnrollmentConflictSheetProps {
  /** Empty while a new student's name has not been typed. */
  studentName: string;
  conflict: EnrollmentConflict;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function EnrollmentConflictSheet({
  studentName,
  conflict: { seatCounts, overlappingSlots },
  onConfirm,
  onClose,
}: EnrollmentConflictSheetProps) {
  const { t } = useTranslation();
  const name = getFirstName(studentName) || t('schedule.enroll.unnamedStudent');
  const sentences = [
    seatCounts &&
      t('schedule.enroll.fullDescription', {
        name,
        count: seatCounts.capacity,
        studentCount: seatCounts.enrolledCount + 1,
      }),
    overlappingSlots.length > 0 &&
      t('schedule.enroll.overlapDescription', { name }),
  ];

  return (
    <ConfirmSheet
      icon={seatCounts ? Users : CalendarClock}
      title={t(
        seatCounts
          ? 'schedule.enroll.fullTitle'
          : 'schedule.enroll.overlapTitle',
      )}
      description={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('schedule.enroll.confirmConflict')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <ListGroup>
        {overlappingSlots.map(slot => (
          <SlotRow key={slot.id} slot={slot} />
        ))}
      </ListGroup>
    </ConfirmSheet>
  );
}
