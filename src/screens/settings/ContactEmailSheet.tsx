import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { showToast } from '../../components/feedback/toast';
import { CodeEntry } from '../../components/inputs/CodeEntry';
import { TextField } from '../../components/inputs/TextField';
import { FormSheet } from '../../components/modals/FormSheet';
import { AppText } from '../../components/text/AppText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useForm } from '../../hooks/useForm';
import {
  useConfirmContactEmailMutation,
  useRemoveContactEmailMutation,
  useRequestContactEmailCodeMutation,
} from '../../redux/api/generated-api';

interface ContactEmailSheetProps {
  initialEmail: string;
  hasConfirmedEmail: boolean;
  onClose: () => void;
}

interface SentCode {
  email: string;
  resendAfterSeconds: number;
}

/** Asks for an address, then for the code that was emailed to it. */
export function ContactEmailSheet({
  initialEmail,
  hasConfirmedEmail,
  onClose,
}: ContactEmailSheetProps) {
  const { t } = useTranslation();
  const [sentCode, setSentCode] = useState<SentCode>();
  const [requestCode] = useRequestContactEmailCodeMutation();
  const [confirmEmail] = useConfirmContactEmailMutation();
  const [removeEmail] = useRemoveContactEmailMutation();
  const sendCode = (email: string) =>
    requestCode({ contactEmailBody: { email } }).unwrap();

  const form = useForm({
    initialValues: { email: initialEmail },
    schema: z.object({
      email: z
        .string()
        .trim()
        .pipe(z.email(t('settings.email.invalid'))),
    }),
    onSubmit: async ({ email }) =>
      setSentCode({ email, ...(await sendCode(email)) }),
  });

  const [handleRemove, isRemoving] = useAsyncAction(async () => {
    await removeEmail().unwrap();
    showToast(t('settings.email.removed'));
    onClose();
  });

  async function submitCode(email: string, code: string) {
    await confirmEmail({
      contactEmailConfirmationBody: { email, code },
    }).unwrap();
    showToast(t('settings.email.confirmed'));
    onClose();
  }

  const sheetProps = { hasUnsavedChanges: form.hasUnsavedChanges, onClose };

  if (sentCode) {
    return (
      <FormSheet {...sheetProps} title={t('settings.email.codeTitle')}>
        <AppText color="textSecondary">
          {t('settings.email.codeDescription', { email: sentCode.email })}
        </AppText>
        <CodeEntry
          resendAfterSeconds={sentCode.resendAfterSeconds}
          onSubmit={code => submitCode(sentCode.email, code)}
          onResend={() => sendCode(sentCode.email)}
        />
        <Button
          isCompact
          variant="text"
          label={t('settings.email.changeAddress')}
          onPress={() => setSentCode(undefined)}
        />
      </FormSheet>
    );
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t('settings.email.sheetTitle')}
      footer={
        <>
          <SubmitButton form={form} label={t('settings.email.sendCode')} />
          {hasConfirmedEmail && (
            <Button
              variant="dangerText"
              label={t('settings.email.remove')}
              isBusy={isRemoving}
              onPress={handleRemove}
            />
          )}
        </>
      }
    >
      <AppText color="textSecondary">{t('settings.email.description')}</AppText>
      <TextField
        {...form.bindField('email')}
        label={t('settings.email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
