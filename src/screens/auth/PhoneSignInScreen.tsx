import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { PhoneField } from '../../components/inputs/PhoneField';
import { Caption } from '../../components/text/Caption';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { getAuthErrorMessage } from '../../i18n/auth-error-messages';
import { useAppDispatch } from '../../redux/hooks';
import { requestCode } from '../../redux/thunks/code-thunks';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { getErrorCode } from '../../utils/api-errors';
import { createPhoneSchema } from '../../utils/phone-schemas';
import { AuthScreen } from './AuthScreen';
import { SignInHeader } from './SignInHeader';
import { StepHeading } from './StepHeading';

export function PhoneSignInScreen({
  navigation,
}: RootScreenProps<'PhoneSignIn'>) {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const form = useForm({
    initialValues: {
      phone: { countryCode: device.getCountryCode(), text: '' },
    },
    schema: z.object({
      phone: createPhoneSchema(t('auth.phone.invalid')),
    }),
    onSubmit: ({ phone }) => sendCode(phone),
  });

  async function sendCode(phone: string): Promise<void> {
    try {
      const { resendAfterSeconds } = await dispatch(requestCode(phone));
      navigation.navigate('SignInCode', {
        identifier: phone,
        resendAfterSeconds,
      });
    } catch (error) {
      if (getErrorCode(error) === 'no_invite') {
        navigation.navigate('NoInvite', { phone });
      } else if (getErrorCode(error) === 'code_undeliverable') {
        navigation.navigate('CodeUndeliverable', { phone });
      } else {
        form.setFieldError('phone', getAuthErrorMessage(error));
      }
    }
  }

  return (
    <AuthScreen
      header={<SignInHeader stepNumber={1} onBack={navigation.goBack} />}
    >
      <StepHeading
        icon={Smartphone}
        title={t('auth.phone.title')}
        description={t('auth.phone.description')}
      />
      <PhoneField
        label={t('auth.phone.label')}
        placeholder={t('auth.phone.label')}
        isLabelHidden
        autoFocus
        autoComplete="tel"
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.bindField('phone')}
      />
      <SubmitButton form={form} label={t('auth.phone.submit')} />
      <Caption isCentered>{t('auth.phone.footnote')}</Caption>
    </AuthScreen>
  );
}
