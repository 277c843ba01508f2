import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useMembership } from '../../hooks/useMembership';
import { useSubscriptionState } from './useSubscriptionState';

/** Counts down the trial's last week for admins. Renders nothing otherwise. */
export function TrialCountdownBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const { isTrialEndingSoon, remainingDayCount } = useSubscriptionState();
  if (role !== 'admin' || !isTrialEndingSoon) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t('subscription.countdown', { count: remainingDayCount })}
      action={{
        label: t('subscription.subscribe'),
        onPress: () => navigation.navigate('Subscription'),
      }}
    />
  );
}
