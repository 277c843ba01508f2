import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { showToast } from '../../../components/feedback/toast';
import { PersonHeader } from '../../../components/headers/PersonHeader';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { useForm } from '../../../hooks/useForm';
import { useFormats } from '../../../hooks/useFormats';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useMembership } from '../../../hooks/useMembership';
import {
  useUpdateGuardianMutation,
  type GuardianSchema,
  type StudentSchema,
} from '../../../redux/api/generated-api';
import type { RootScreenProps } from '../../../types/navigation/root-params';
import { getFirstName } from '../../../utils/names';
import { FormScreen } from '../../common/FormScreen';
import { StackScreen } from '../../common/StackScreen';
import { StudentBoundary } from '../StudentBoundary';
import { joinNames, listGuardianStudents } from '../families';
import { canSignIn } from '../invites/invite-state';
import { useStudents } from '../useStudents';
import { GuardianFields } from './GuardianFields';
import { UnlinkGuardianButton } from './UnlinkGuardianButton';
import {
  buildGuardianValues,
  createFieldErrorHandler,
  createGuardianSchema,
} from './form-schemas';
import { useConfirmation } from './useConfirmation';

interface EditGuardianFormProps {
  student: StudentSchema;
  guardian: GuardianSchema;
}

function EditGuardianForm({ student, guardian }: EditGuardianFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { center } = useMembership();
  const { formatPhone } = useFormats();
  const isReadOnly = useIsReadOnly();
  const guardianStudents = listGuardianStudents(useStudents(), guardian.id);
  const [updateGuardian] = useUpdateGuardianMutation();
  const { confirmation, requestConfirmation } = useConfirmation<string>();
  const name = getFirstName(guardian.name);
  const form = useForm({
    initialValues: buildGuardianValues(center.countryCode, guardian),
    schema: createGuardianSchema(t),
    async onSubmit(guardianBody): Promise<void> {
      const endsAccess =
        canSignIn(guardian) && guardianBody.phone !== guardian.phone;
      if (endsAccess && !(await requestConfirmation(guardianBody.phone))) {
        return;
      }
      await updateGuardian({ id: guardian.id, guardianBody })
        .unwrap()
        .catch(createFieldErrorHandler(form.setFieldError));
      navigation.goBack();
      showToast(t('roster.saved'));
    },
  });

  return (
    <FormScreen
      title={t('roster.guardian.editTitle')}
      form={form}
      submitLabel={t('common.save')}
      isSubmitDisabled={isReadOnly}
    >
      <PersonHeader
        name={guardian.name}
        subtitle={t('roster.guardian.parentOf', {
          names: joinNames(guardianStudents),
        })}
      />
      <GuardianFields
        values={form.values}
        onChange={form.setFieldValue}
        getError={form.getFieldError}
        isDisabled={isReadOnly}
      />
      <UnlinkGuardianButton
        student={student}
        guardian={guardian}
        hasOtherStudents={guardianStudents.length > 1}
      />
      {confirmation && (
        <ConfirmSheet
          icon={Smartphone}
          title={t('roster.phoneChange.title', { name })}
          description={t('roster.phoneChange.description', {
            name,
            phone: formatPhone(confirmation.subject),
          })}
          confirmLabel={t('roster.phoneChange.confirm')}
          onConfirm={confirmation.onConfirm}
          onClose={confirmation.onClose}
        />
      )}
    </FormScreen>
  );
}

export function EditGuardianScreen({ route }: RootScreenProps<'EditGuardian'>) {
  const { t } = useTranslation();
  const { studentId, guardianId } = route.params;
  return (
    <StudentBoundary studentId={studentId}>
      {student => {
        const guardian = student.guardians.find(({ id }) => id === guardianId);
        return guardian ? (
          <EditGuardianForm student={student} guardian={guardian} />
        ) : (
          <StackScreen>
            <EmptyState
              icon={UserX}
              tone="neutral"
              title={t('roster.guardian.missing')}
            />
          </StackScreen>
        );
      }}
    </StudentBoundary>
  );
}
