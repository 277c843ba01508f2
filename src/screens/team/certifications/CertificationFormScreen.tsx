import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../../../components/feedback/toast';
import { ChipSelect } from '../../../components/inputs/ChipSelect';
import { DateField } from '../../../components/inputs/DateField';
import { SelectField } from '../../../components/inputs/SelectField';
import { TextField } from '../../../components/inputs/TextField';
import { useForm } from '../../../hooks/useForm';
import { useFormats } from '../../../hooks/useFormats';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useToday';
import { useSaveCertificationMutation } from '../../../redux/api/team-api';
import type { RootScreenProps } from '../../../types/navigation/root-params';
import { FormScreen } from '../../common/FormScreen';
import { useActiveStaff } from '../useActiveStaff';
import { DeleteCertificationButton } from './DeleteCertificationButton';
import { buildPhotoValue, PhotoField, type PhotoValue } from './PhotoField';

const MAX_NAME_LENGTH = 100;
const SUGGESTION_KEYS = [
  'cpr',
  'firstAid',
  'backgroundCheck',
  'safeguarding',
] as const;

export function CertificationFormScreen({
  route,
}: RootScreenProps<'CertificationForm'>) {
  const { certification, staffId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const { formatDate } = useFormats();
  const staffMembers = useActiveStaff();
  const idempotencyKey = useIdempotencyKey();
  const [saveCertification] = useSaveCertificationMutation();
  const form = useForm({
    initialValues: {
      staffId: certification?.staffId ?? staffId ?? membership.id,
      name: certification?.name ?? '',
      expiresOn: certification?.expiresOn ?? '',
      photo: buildPhotoValue(certification?.fileUrl),
    },
    schema: z.object({
      staffId: z.string(),
      name: z.string().trim().min(1, t('team.certifications.nameRequired')),
      expiresOn: z.string().min(1, t('team.certifications.expiresOnRequired')),
      photo: z.custom<PhotoValue>(),
    }),
    async onSubmit({ photo, ...fields }) {
      await saveCertification({
        id: certification?.id,
        fields: {
          ...fields,
          removesPhoto: photo.kind === 'none',
          ...(!certification && { idempotencyKey }),
        },
        photo: photo.kind === 'picked' ? photo.file : undefined,
      }).unwrap();
      showToast(t('team.certifications.saved'));
      navigation.goBack();
    },
  });
  const { expiresOn } = form.values;
  const nameField = form.bindField('name');
  const suggestions = SUGGESTION_KEYS.map(key =>
    t(`team.certifications.suggestions.${key}`),
  );

  return (
    <FormScreen
      title={t(
        certification ? 'team.certifications.edit' : 'team.certifications.add',
      )}
      subtitle={certification?.staffName}
      form={form}
      submitLabel={t('common.save')}
      isSubmitDisabled={isReadOnly}
    >
      {membership.role === 'admin' && !certification && (
        <SelectField
          label={t('team.staffMember')}
          icon={UserRound}
          options={staffMembers.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          {...form.bindField('staffId')}
        />
      )}
      <TextField
        label={t('team.certifications.name')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        isDisabled={isReadOnly}
        {...nameField}
      />
      {!certification && (
        <ChipSelect
          options={suggestions.map(name => ({ value: name, label: name }))}
          value={nameField.value}
          onChange={nameField.onChange}
        />
      )}
      <DateField
        label={t('team.certifications.expiresOn')}
        today={today}
        valueText={expiresOn ? formatDate(expiresOn, 'withYear') : undefined}
        isDisabled={isReadOnly}
        {...form.bindField('expiresOn')}
      />
      <PhotoField isDisabled={isReadOnly} {...form.bindField('photo')} />
      {certification && (
        <DeleteCertificationButton
          certification={certification}
          onDeleting={form.resetForm}
          onDeleted={navigation.goBack}
        />
      )}
    </FormScreen>
  );
}
