import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ErrorText } from '../../components/text/ErrorText';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getAuthErrorMessage } from '../../i18n/auth-error-messages';
import type { CodeSentSchema } from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { requestCode, type CodePurpose } from '../../redux/thunks/code-thunks';
import { getIdentifierKind } from '../../utils/identifiers';
import { CodeStep } from './CodeStep';
import { NoticeScreen, type NoticeScreenProps } from './NoticeScreen';

interface CodeRequestScreenProps extends Omit<NoticeScreenProps, 'footer'> {
  identifier: string;
  purpose: CodePurpose;
  secondaryAction?: ReactNode;
}

/** A notice that offers a code at an identifier that the app knows, and then takes that code. */
export function CodeRequestScreen({
  identifier,
  purpose,
  secondaryAction,
  ...noticeProps
}: CodeRequestScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sentCode, setSentCode] = useState<CodeSentSchema>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [sendCode, isSending] = useAsyncAction(async () => {
    setErrorMessage(undefined);
    try {
      setSentCode(await dispatch(requestCode(identifier)));
    } catch (error) {
      setErrorMessage(getAuthErrorMessage(error));
    }
  });
  const closeCodeStep = () => setSentCode(undefined);
  useAndroidBack(
    sentCode ? closeCodeStep : (noticeProps.onBack ?? BackHandler.exitApp),
  );

  if (sentCode) {
    return (
      <CodeStep
        identifier={identifier}
        purpose={purpose}
        onBack={closeCodeStep}
        {...sentCode}
      />
    );
  }

  return (
    <NoticeScreen
      {...noticeProps}
      footer={
        <>
          <ErrorText message={errorMessage} isCentered />
          <Button
            label={t(`auth.${getIdentifierKind(identifier)}.sendNewCode`)}
            isBusy={isSending}
            onPress={sendCode}
          />
          {secondaryAction}
        </>
      }
    />
  );
}
