import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { showToast } from '../../../components/feedback/toast';
import { Card } from '../../../components/layout/Card';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { Caption } from '../../../components/text/Caption';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  useDeleteStudentMutation,
  type StudentSchema,
} from '../../../redux/api/generated-api';
import { getFirstName } from '../../../utils/names';

interface DeleteStudentSheetProps {
  student: StudentSchema;
  onMarkInactive: () => Promise<void>;
  onClose: () => void;
}

export function DeleteStudentSheet({
  student,
  onMarkInactive,
  onClose,
}: DeleteStudentSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteStudent] = useDeleteStudentMutation();
  const name = getFirstName(student.name);

  const [handleMarkInactive, isMarkingInactive] = useAsyncAction(async () => {
    await onMarkInactive();
    onClose();
  });

  async function handleDelete() {
    await deleteStudent({ id: student.id }).unwrap();
    navigation.goBack();
    showToast(t('roster.delete.done', { name }));
  }

  return (
    <ConfirmSheet
      isDestructive
      icon={Trash}
      title={t('roster.delete.title', { name: student.name })}
      description={t('roster.delete.description')}
      confirmLabel={t('roster.delete.action')}
      onConfirm={handleDelete}
      onClose={onClose}
    >
      {student.active && (
        <Card variant="filled">
          <Caption isCentered>
            {t('roster.delete.inactiveHint', { name })}
          </Caption>
          <Button
            isCompact
            label={t('roster.delete.inactiveInstead')}
            isBusy={isMarkingInactive}
            onPress={handleMarkInactive}
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
