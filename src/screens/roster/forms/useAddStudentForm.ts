import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback/toast';
import { useForm } from '../../../hooks/useForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useMembership } from '../../../hooks/useMembership';
import type { SlotSeatsSchema } from '../../../redux/api/generated-api';
import { useCreateStudentMutation } from '../../../redux/api/roster-api';
import type { RosterParams } from '../../../types/navigation/roster-params';
import { getFirstName } from '../../../utils/names';
import { listGuardians } from '../families';
import { useStudents } from '../useStudents';
import {
  buildGuardianValues,
  createFieldErrorHandler,
  createNewStudentSchema,
  type GuardianValues,
} from './form-schemas';
import { useLinkConfirmation } from './useLinkConfirmation';

const NO_SLOTS: SlotSeatsSchema[] = [];

function hasInput({ name, phone, email }: GuardianValues): boolean {
  return Boolean(name || phone.text || email);
}

export function useAddStudentForm(params: RosterParams['AddStudent']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const students = useStudents();
  const emptyGuardian = buildGuardianValues(useMembership().center.countryCode);
  const clientStudentId = useIdempotencyKey();
  const [createStudent] = useCreateStudentMutation();
  const { linkConfirmation, confirmLinks } = useLinkConfirmation();

  function listSuggestedGuardianIds(siblingId: string | undefined): string[] {
    const guardians =
      students.find(({ id }) => id === siblingId)?.guardians ?? [];
    return guardians
      .filter(({ inviteStatus }) => inviteStatus !== 'revoked')
      .map(({ id }) => id);
  }

  const initialGuardianIds = listSuggestedGuardianIds(params?.siblingId);
  const form = useForm({
    initialValues: {
      name: params?.name ?? '',
      grade: '',
      slots: NO_SLOTS,
      siblingId: params?.siblingId ?? null,
      sharedGuardianIds: initialGuardianIds,
      guardians: initialGuardianIds.length > 0 ? [] : [emptyGuardian],
    },
    schema: createNewStudentSchema(t),
    async onSubmit({
      name,
      grade,
      slots,
      sharedGuardianIds,
      guardians,
    }): Promise<void> {
      if (!(await confirmLinks(guardians.map(({ phone }) => phone)))) {
        return;
      }
      const sharedGuardians = listGuardians(students)
        .filter(({ id }) => sharedGuardianIds.includes(id))
        .map(guardian => ({ name: guardian.name, phone: guardian.phone }));
      const student = await createStudent({
        createStudentBody: {
          clientStudentId,
          name,
          grade,
          guardians: [...guardians, ...sharedGuardians],
          slotIds: slots.map(({ id }) => id),
          allowOverfill: slots.some(slot => slot.availableSeatCount === 0),
        },
      })
        .unwrap()
        .catch(createFieldErrorHandler(form.setFieldError));
      navigation.dispatch(
        StackActions.replace('StudentDetail', { studentId: student.id }),
      );
      showToast(t('roster.student.added', { name: getFirstName(name) }));
    },
  });

  function selectSibling(siblingId: string) {
    form.setFieldValue('siblingId', siblingId, false);
    form.setFieldValue(
      'guardians',
      form.values.guardians.filter(hasInput),
      false,
    );
    form.setFieldValue(
      'sharedGuardianIds',
      listSuggestedGuardianIds(siblingId),
    );
  }

  function addGuardian() {
    form.setFieldValue('guardians', [...form.values.guardians, emptyGuardian]);
  }

  function removeGuardian(removedIndex: number) {
    form.setFieldValue(
      'guardians',
      form.values.guardians.filter((_, index) => index !== removedIndex),
    );
  }

  return { form, linkConfirmation, selectSibling, addGuardian, removeGuardian };
}
