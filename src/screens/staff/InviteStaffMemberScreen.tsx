import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { showToast } from '../../components/feedback/toast';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { NameField } from '../../components/inputs/NameField';
import { TextField } from '../../components/inputs/TextField';
import { useForm } from '../../hooks/useForm';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import {
  useCreateStaffMemberMutation,
  type CreateStaffMemberBody,
} from '../../redux/api/generated-api';
import { getFirstName } from '../../utils/names';
import { FormScreen } from '../common/FormScreen';
import { RoleSelect } from './RoleSelect';
import { buildStaffMemberSchema } from './staff-member-schema';

const INITIAL_VALUES: CreateStaffMemberBody = {
  name: '',
  email: '',
  role: 'tutor',
};

export function InviteStaffMemberScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const emailInputRef = useRef<TextInput>(null);
  const idempotencyKey = useIdempotencyKey();
  const [createStaffMember] = useCreateStaffMemberMutation();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: buildStaffMemberSchema(t),
    async onSubmit(values) {
      const { name } = await createStaffMember({
        createStaffMemberBody: { ...values, idempotencyKey },
      }).unwrap();
      showToast(t('staff.invite.created', { name: getFirstName(name) }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('staff.invite.title')}
      form={form}
      submitLabel={t('staff.invite.send')}
      isSubmitDisabled={isReadOnly}
    >
      <NameField
        {...form.bindField('name')}
        label={t('staff.form.name')}
        onSubmitEditing={() => emailInputRef.current?.focus()}
      />
      <TextField
        {...form.bindField('email')}
        ref={emailInputRef}
        label={t('staff.form.email')}
        hint={t('staff.form.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FieldFrame label={t('staff.role.label')}>
        <RoleSelect {...form.bindField('role')} />
      </FieldFrame>
    </FormScreen>
  );
}
