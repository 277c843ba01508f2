import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { ConfirmButton } from '../../components/modals/ConfirmButton';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type { SlotDetailSchema } from '../../redux/api/generated-api';
import { useDeleteSlotMutation } from '../../redux/api/scheduling-api';

interface DeleteSlotButtonProps extends SlotDetailSchema {
  onDeleted: () => void;
}

export function DeleteSlotButton({
  slot,
  enrollments,
  onDeleted,
}: DeleteSlotButtonProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const [deleteSlot] = useDeleteSlotMutation();
  const studentCount = new Set(enrollments.map(({ student }) => student.id))
    .size;

  async function handleConfirm() {
    await deleteSlot({
      id: slot.id,
      unenrollStudents: studentCount > 0,
    }).unwrap();
    showToast(t('schedule.slots.deleted'));
    onDeleted();
  }

  return (
    <ConfirmButton
      variant="dangerText"
      label={t('schedule.slots.delete')}
      isDisabled={isReadOnly}
      sheet={{
        icon: Trash,
        title: t('schedule.slots.deleteTitle'),
        description:
          studentCount > 0
            ? t('schedule.slots.deleteWithStudents', { count: studentCount })
            : t('schedule.slots.deleteEmpty'),
        confirmLabel: t('common.remove'),
      }}
      onConfirm={handleConfirm}
    />
  );
}
