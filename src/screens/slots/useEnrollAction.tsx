import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnrollStudentMutation } from '../../redux/api/scheduling-api';
import { getFirstName } from '../../utils/names';
import { parseSeatConflict, type SeatCounts } from './seat-conflicts';

interface NewEnrollment {
  student: { id: string; name: string };
  slotId: string;
}

/** Returns an action that enrolls a student, and the sheet that it opens for a full slot. */
export function useEnrollAction(onEnrolled: () => void) {
  const { t } = useTranslation();
  const [enrollStudent] = useEnrollStudentMutation();
  const [conflict, setConflict] = useState<NewEnrollment & SeatCounts>();

  async function saveEnrollment(
    { student, slotId }: NewEnrollment,
    allowOverfill: boolean,
  ) {
    await enrollStudent({
      id: student.id,
      slotId,
      enrollStudentBody: { allowOverfill },
    }).unwrap();
    showToast(t('schedule.enroll.saved', { name: getFirstName(student.name) }));
    onEnrolled();
  }

  const [requestEnrollment, isEnrolling] = useAsyncAction(
    async (enrollment: NewEnrollment) => {
      try {
        await saveEnrollment(enrollment, false);
      } catch (error) {
        setConflict({ ...enrollment, ...parseSeatConflict(error) });
      }
    },
  );

  const overfillSheet = conflict && (
    <ConfirmSheet
      icon={Users}
      title={t('schedule.enroll.fullTitle')}
      description={t('schedule.enroll.fullDescription', {
        name: getFirstName(conflict.student.name),
        count: conflict.capacity,
        studentCount: conflict.enrolledCount + 1,
      })}
      confirmLabel={t('schedule.enroll.fullConfirm')}
      onConfirm={() => saveEnrollment(conflict, true)}
      onClose={() => setConflict(undefined)}
    />
  );

  return { requestEnrollment, isEnrolling, overfillSheet };
}
