import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareLock from 'lucide-react-native/icons/message-square-lock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { CodeEntry } from '../../components/inputs/CodeEntry';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../redux/hooks';
import {
  requestCode,
  verifyCode,
  type CodePurpose,
} from '../../redux/thunks/code-thunks';
import {
  formatIdentifier,
  getIdentifierKind,
  maskIdentifier,
} from '../../utils/identifiers';
import { AuthScreen } from './AuthScreen';
import { SignInHeader } from './SignInHeader';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  identifier: string;
  resendAfterSeconds: number;
  purpose: CodePurpose;
  onBack: () => void;
}

export function CodeStep({
  identifier,
  resendAfterSeconds,
  purpose,
  onBack,
}: CodeStepProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const kind = getIdentifierKind(identifier);
  const isIdentifierTyped = purpose === 'signIn';
  const formatRecipient = isIdentifierTyped ? formatIdentifier : maskIdentifier;

  return (
    <AuthScreen header={<SignInHeader stepNumber={2} onBack={onBack} />}>
      <StepHeading
        icon={kind === 'phone' ? MessageSquareLock : MailOpen}
        title={t('auth.code.title')}
        description={
          <>
            {t(`auth.${kind}.codeSentTo`)}{' '}
            <AppText weight="bold">
              {formatRecipient(identifier, device.getCountryCode())}
            </AppText>
            {`.\n${t('auth.code.lifetime')}`}
          </>
        }
      />
      <CodeEntry
        resendAfterSeconds={resendAfterSeconds}
        onSubmit={code => dispatch(verifyCode({ identifier, code, purpose }))}
        onResend={() => dispatch(requestCode(identifier))}
      />
      {isIdentifierTyped && (
        <Button
          isCompact
          variant="text"
          label={t(`auth.${kind}.change`)}
          onPress={onBack}
        />
      )}
    </AuthScreen>
  );
}
