import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/feedback/Badge';
import { useSubscriptionState } from './useSubscriptionState';

export function SubscriptionBadge() {
  const { t } = useTranslation();
  const { phase, tone, remainingDayCount } = useSubscriptionState();
  return (
    <Badge
      tone={tone}
      label={t(`subscription.badge.${phase}`, { count: remainingDayCount })}
    />
  );
}
