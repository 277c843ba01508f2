import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/images/Icon';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES } from '../../themes/colors';
import { useSubscriptionState } from './useSubscriptionState';

export function SubscriptionStatusCard() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormats();
  const { phase, tone, lastTrialDate, remainingDayCount } =
    useSubscriptionState();
  const descriptionName =
    phase === 'trialing' || phase === 'active' ? phase : 'expired';
  return (
    <Card tone={tone} style={tw`gap-2 p-5`}>
      <Icon
        icon={phase === 'active' ? BadgeCheck : Hourglass}
        size={32}
        color={TONES[tone].text}
      />
      <AppText role="heading" variant="title" color={TONES[tone].text}>
        {t(`subscription.title.${phase}`, { count: remainingDayCount })}
      </AppText>
      <AppText>
        {t(`subscription.description.${descriptionName}`, {
          date: formatDate(lastTrialDate),
        })}
      </AppText>
    </Card>
  );
}
