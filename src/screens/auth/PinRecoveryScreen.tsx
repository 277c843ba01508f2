import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ErrorText } from '../../components/text/ErrorText';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { getAuthErrorMessage } from '../../i18n/auth-error-messages';
import type { CodeSentSchema } from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { requestCode } from '../../redux/thunks/code-thunks';
import { getIdentifierKind, maskIdentifier } from '../../utils/identifiers';
import { CodeStep } from './CodeStep';
import { NoticeScreen } from './NoticeScreen';
import { SignOutButton } from './SignOutButton';

const ILLUSTRATION_BY_CAUSE = {
  locked: { icon: LockKeyhole, tone: 'danger' },
  forgotten: { icon: KeyRound, tone: 'primary' },
} as const;

interface PinRecoveryScreenProps {
  cause: keyof typeof ILLUSTRATION_BY_CAUSE;
  identifier: string;
  onBack?: () => void;
}

/** Offers a fresh code for a locked or forgotten PIN, and then takes that code. */
export function PinRecoveryScreen({
  cause,
  identifier,
  onBack,
}: PinRecoveryScreenProps) {
  const { t } = useTranslation();
  const { device } = useServices();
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
  useAndroidBack(sentCode ? closeCodeStep : (onBack ?? BackHandler.exitApp));

  if (sentCode) {
    return (
      <CodeStep
        isPinReset
        identifier={identifier}
        onBack={closeCodeStep}
        {...sentCode}
      />
    );
  }

  return (
    <NoticeScreen
      {...ILLUSTRATION_BY_CAUSE[cause]}
      title={t(`auth.recovery.${cause}.title`)}
      description={t(`auth.recovery.${cause}.description`, {
        recipient: maskIdentifier(identifier, device.getCountryCode()),
      })}
      onBack={onBack}
      footer={
        <>
          <ErrorText message={errorMessage} isCentered />
          <Button
            label={t(`auth.${getIdentifierKind(identifier)}.sendNewCode`)}
            isBusy={isSending}
            onPress={sendCode}
          />
          {cause === 'locked' && <SignOutButton />}
        </>
      }
    />
  );
}
