import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback/toast';
import { useForm } from '../../../hooks/useForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useMembership } from '../../../hooks/useMembership';
import {
  useAddGuardianMutation,
  type StudentSchema,
} from '../../../redux/api/generated-api';
import type { RootScreenProps } from '../../../types/navigation/root-params';
import { FormScreen } from '../../common/FormScreen';
import { StudentBoundary } from '../StudentBoundary';
import { GuardianFields } from './GuardianFields';
import { LinkGuardiansSheet } from './LinkGuardiansSheet';
import {
  buildGuardianValues,
  createFieldErrorHandler,
  createGuardianSchema,
} from './form-schemas';
import { useLinkConfirmation } from './useLinkConfirmation';

function AddGuardianForm({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { center } = useMembership();
  const isReadOnly = useIsReadOnly();
  const idempotencyKey = useIdempotencyKey();
  const [addGuardian] = useAddGuardianMutation();
  const { linkConfirmation, confirmLinks } = useLinkConfirmation(student.id);
  // After a lost response, student.guardians includes the guardian that this form added.
  const [initialGuardians] = useState(student.guardians);
  const form = useForm({
    initialValues: buildGuardianValues(center.countryCode),
    schema: createGuardianSchema(t),
    async onSubmit(guardianBody): Promise<void> {
      if (initialGuardians.some(({ phone }) => phone === guardianBody.phone)) {
        form.setFieldError('phone', t('roster.duplicatePhone'));
        return;
      }
      if (!(await confirmLinks([guardianBody.phone]))) {
        return;
      }
      await addGuardian({
        id: student.id,
        addGuardianBody: { ...guardianBody, idempotencyKey },
      })
        .unwrap()
        .catch(createFieldErrorHandler(form.setFieldError));
      navigation.goBack();
      showToast(t('roster.guardian.added'));
    },
  });

  return (
    <FormScreen
      title={t('roster.guardian.add')}
      subtitle={student.name}
      form={form}
      submitLabel={t('roster.guardian.add')}
      isSubmitDisabled={isReadOnly}
    >
      <GuardianFields
        values={form.values}
        onChange={form.setFieldValue}
        getError={form.getFieldError}
      />
      {linkConfirmation && (
        <LinkGuardiansSheet studentName={student.name} {...linkConfirmation} />
      )}
    </FormScreen>
  );
}

export function AddGuardianScreen({ route }: RootScreenProps<'AddGuardian'>) {
  return (
    <StudentBoundary studentId={route.params.studentId}>
      {student => <AddGuardianForm student={student} />}
    </StudentBoundary>
  );
}
