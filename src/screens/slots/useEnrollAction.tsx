import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type {
  SlotSeatsSchema,
  StudentSchema,
} from '../../redux/api/generated-api';
import { useEnrollStudentMutation } from '../../redux/api/scheduling-api';
import { getFirstName } from '../../utils/names';
import { EnrollmentConflictSheet } from './EnrollmentConflictSheet';
import {
  findEnrollmentConflict,
  type EnrollmentConflict,
} from './enrollment-conflicts';
import { parseSeatConflict } from './seat-conflicts';

interface NewEnrollment {
  student: Pick<StudentSchema, 'id' | 'name' | 'slots'>;
  slot: SlotSeatsSchema;
}

/** Returns an action that enrolls a student, and the sheet that it opens for a conflict. */
export function useEnrollAction(onEnrolled: () => void) {
  const { t } = useTranslation();
  const [enrollStudent] = useEnrollStudentMutation();
  const [conflict, setConflict] = useState<
    NewEnrollment & EnrollmentConflict
  >();

  async function saveEnrollment(
    { student, slot }: NewEnrollment,
    allowOverfill: boolean,
  ) {
    await enrollStudent({
      id: student.id,
      slotId: slot.id,
      enrollStudentBody: { allowOverfill },
    }).unwrap();
    showToast(t('schedule.enroll.saved', { name: getFirstName(student.name) }));
    onEnrolled();
  }

  const [requestEnrollment, isEnrolling] = useAsyncAction(
    async (enrollment: NewEnrollment) => {
      const knownConflict = findEnrollmentConflict(
        enrollment.slot,
        enrollment.student.slots,
      );
      if (knownConflict) {
        setConflict({ ...enrollment, ...knownConflict });
        return;
      }
      try {
        await saveEnrollment(enrollment, false);
      } catch (error) {
        // The slot can fill up after it was loaded.
        const seatCounts = parseSeatConflict(error);
        setConflict({ ...enrollment, seatCounts, overlappingSlots: [] });
      }
    },
  );

  const conflictSheet = conflict && (
    <EnrollmentConflictSheet
      studentName={conflict.student.name}
      conflict={conflict}
      onConfirm={() => saveEnrollment(conflict, Boolean(conflict.seatCounts))}
      onClose={() => setConflict(undefined)}
    />
  );

  return { requestEnrollment, isEnrolling, conflictSheet };
}
