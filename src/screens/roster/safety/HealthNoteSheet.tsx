import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components/buttons/SubmitButton';
import { showToast } from '../../../components/feedback/toast';
import { TextField } from '../../../components/inputs/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import type { StudentSchema } from '../../../redux/api/generated-api';
import { useUpdateStudentMutation } from '../../../redux/api/roster-api';
import { useSafetyNoteForm } from './useSafetyNoteForm';

interface HealthNoteSheetProps {
  student: StudentSchema;
  onClose: () => void;
}

export function HealthNoteSheet({ student, onClose }: HealthNoteSheetProps) {
  const { t } = useTranslation();
  const [updateStudent] = useUpdateStudentMutation();
  const { form, fieldProps } = useSafetyNoteForm(
    student.healthNote,
    async healthNote => {
      await updateStudent({
        id: student.id,
        updateStudentBody: { healthNote },
      }).unwrap();
      onClose();
      showToast(t('roster.saved'));
    },
  );

  return (
    <FormSheet
      title={t('roster.health.title')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField
        label={t('roster.health.title')}
        placeholder={t('roster.health.placeholder')}
        hint={t('roster.safety.staffOnly')}
        {...fieldProps}
      />
    </FormSheet>
  );
}
