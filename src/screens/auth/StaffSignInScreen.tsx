import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { TextField } from '../../components/inputs/TextField';
import { Caption } from '../../components/text/Caption';
import { useForm } from '../../hooks/useForm';
import { getAuthErrorMessage } from '../../i18n/auth-error-messages';
import { useAppDispatch } from '../../redux/hooks';
import { requestCode } from '../../redux/thunks/code-thunks';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { AuthScreen } from './AuthScreen';
import { SignInHeader } from './SignInHeader';
import { StepHeading } from './StepHeading';

export function StaffSignInScreen({
  navigation,
}: RootScreenProps<'StaffSignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    initialValues: { email: '' },
    schema: z.object({
      email: z
        .string()
        .trim()
        .toLowerCase()
        .pipe(z.email(t('auth.email.invalid'))),
    }),
    onSubmit: ({ email }) => sendCode(email),
  });

  async function sendCode(email: string): Promise<void> {
    try {
      const { resendAfterSeconds } = await dispatch(requestCode(email));
      navigation.navigate('SignInCode', {
        identifier: email,
        resendAfterSeconds,
      });
    } catch (error) {
      form.setFieldError('email', getAuthErrorMessage(error));
    }
  }

  return (
    <AuthScreen
      header={<SignInHeader stepNumber={1} onBack={navigation.goBack} />}
    >
      <StepHeading
        icon={Mail}
        title={t('auth.email.title')}
        description={t('auth.email.description')}
      />
      <TextField
        label={t('auth.email.label')}
        placeholder={t('auth.email.label')}
        isLabelHidden
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.bindField('email')}
      />
      <SubmitButton form={form} label={t('auth.email.submit')} />
      <Caption isCentered>{t('auth.email.footnote')}</Caption>
    </AuthScreen>
  );
}
