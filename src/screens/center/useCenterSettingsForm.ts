import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../../components/feedback/toast';
import { buildPhoneValue } from '../../components/inputs/PhoneField';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import { useUpdateCenterMutation } from '../../redux/api/center-api';
import { createOptionalPhoneSchema } from '../../utils/phone-schemas';

export function useCenterSettingsForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { center } = useMembership();
  const [updateCenter] = useUpdateCenterMutation();

  return useForm({
    initialValues: {
      name: center.name,
      phone: buildPhoneValue(center.phone ?? '', center.countryCode),
      timezone: center.timezone,
      smsEnabled: center.smsEnabled,
    },
    schema: z.object({
      name: z.string().trim().min(1, t('center.settings.nameRequired')),
      phone: createOptionalPhoneSchema(t('center.settings.phoneInvalid')),
      timezone: z.string(),
      smsEnabled: z.boolean(),
    }),
    async onSubmit(centerSettingsBody) {
      await updateCenter({ centerSettingsBody }).unwrap();
      showToast(t('center.settings.saved'));
      navigation.goBack();
    },
  });
}
