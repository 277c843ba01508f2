import { useTranslation } from 'react-i18next';
import type {
  EnrollmentSchema,
  SlotStudentSchema,
} from '../../redux/api/generated-api';
import { getFirstName } from '../../utils/names';
import { SeatBadge } from './SeatBadge';
import { SlotListSheet } from './SlotListSheet';
import { SlotRow } from './SlotRow';
import { useEnrollAction } from './useEnrollAction';

interface EnrollInSlotSheetProps {
  student: SlotStudentSchema;
  enrollments: EnrollmentSchema[];
  onClose: () => void;
}

/** Picks a slot for student. */
export function EnrollInSlotSheet({
  student,
  enrollments,
  onClose,
}: EnrollInSlotSheetProps) {
  const { t } = useTranslation();
  const { requestEnrollment, isEnrolling, conflictSheet } =
    useEnrollAction(onClose);
  const slots = enrollments.map(({ slot }) => slot);

  return (
    <SlotListSheet
      title={t('schedule.enroll.chooseSlot', {
        name: getFirstName(student.name),
      })}
      excludedSlotIds={enrollments
        .filter(({ endsOn }) => endsOn === null)
        .map(({ slot }) => slot.id)}
      renderSlot={slot => (
        <SlotRow
          slot={slot}
          badge={<SeatBadge availableSeatCount={slot.availableSeatCount} />}
          isDisabled={isEnrolling}
          onPress={() =>
            requestEnrollment({ student: { ...student, slots }, slot })
          }
        />
      )}
      onClose={onClose}
    >
      {conflictSheet}
    </SlotListSheet>
  );
}
