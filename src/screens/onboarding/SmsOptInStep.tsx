import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { IllustratedHeading } from '../../components/headers/IllustratedHeading';
import { useMembership } from '../../hooks/useMembership';
import { useSetSmsOptInMutation } from '../../redux/api/account-api';
import { OnboardingScreen } from './OnboardingScreen';

export function SmsOptInStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { center } = useMembership();
  const [setSmsOptIn] = useSetSmsOptInMutation();

  async function handleAccept() {
    await setSmsOptIn({ preferenceBody: { enabled: true } }).unwrap();
    onDone();
  }

  return (
    <OnboardingScreen
      acceptLabel={t('settings.onboarding.enableSms')}
      onAccept={handleAccept}
      onSkip={onDone}
    >
      <IllustratedHeading
        icon={MessageSquareText}
        tone="info"
        title={t('settings.onboarding.smsTitle')}
        description={t('settings.onboarding.smsDescription', {
          centerName: center.name,
        })}
      />
    </OnboardingScreen>
  );
}
