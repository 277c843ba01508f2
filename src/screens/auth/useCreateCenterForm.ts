import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useForm } from '../../hooks/useForm';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useServices } from '../../hooks/useServices';
import { useCreateCenterMutation } from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { switchCenter } from '../../redux/thunks/session-thunks';
import { createOptionalPhoneSchema } from '../../utils/phone-schemas';
import { resolveCountryCode } from '../../utils/phones';

export function useCreateCenterForm() {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const idempotencyKey = useIdempotencyKey();
  const [createCenter] = useCreateCenterMutation();
  const deviceCountryCode: string = resolveCountryCode(device.getCountryCode());

  return useForm({
    initialValues: {
      name: '',
      adminName: '',
      countryCode: deviceCountryCode,
      timezone: device.getTimezone(),
      phone: { countryCode: deviceCountryCode, text: '' },
      smsEnabled: true,
    },
    schema: z.object({
      name: z.string().trim().min(1, t('auth.createCenter.nameRequired')),
      adminName: z
        .string()
        .trim()
        .min(1, t('auth.createCenter.adminNameRequired')),
      countryCode: z.string(),
      timezone: z.string(),
      phone: createOptionalPhoneSchema(t('auth.phone.invalid')),
      smsEnabled: z.boolean(),
    }),
    async onSubmit(values) {
      const center = await createCenter({
        centerCreationBody: { ...values, idempotencyKey },
      }).unwrap();
      await dispatch(switchCenter(center.id));
    },
  });
}
