import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { showToast } from '../../components/feedback/toast';
import { NameField } from '../../components/inputs/NameField';
import { FormSheet } from '../../components/modals/FormSheet';
import { useForm } from '../../hooks/useForm';
import {
  useUpdateStaffMemberMutation,
  type StaffMemberSchema,
} from '../../redux/api/generated-api';
import { buildStaffMemberSchema } from './staff-member-schema';

interface RenameStaffMemberSheetProps {
  staffMember: StaffMemberSchema;
  onClose: () => void;
}

export function RenameStaffMemberSheet({
  staffMember,
  onClose,
}: RenameStaffMemberSheetProps) {
  const { t } = useTranslation();
  const [updateStaffMember] = useUpdateStaffMemberMutation();
  const form = useForm({
    initialValues: { name: staffMember.name },
    schema: buildStaffMemberSchema(t).pick({ name: true }),
    async onSubmit(updateStaffMemberBody) {
      await updateStaffMember({
        id: staffMember.id,
        updateStaffMemberBody,
      }).unwrap();
      showToast(t('staff.rename.done'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('staff.rename.title')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={<SubmitButton form={form} label={t('common.save')} />}
      onClose={onClose}
    >
      <NameField
        {...form.bindField('name')}
        label={t('staff.form.name')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
