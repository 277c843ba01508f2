import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useServices } from '../../hooks/useServices';
import { useGetSubscriptionQuery } from '../../redux/api/generated-api';
import { StackScreen } from '../common/StackScreen';
import { ContactOperator } from './ContactOperator';
import { PlanPicker } from './PlanPicker';
import { SubscriptionStatusCard } from './SubscriptionStatusCard';

const FEATURES = [
  { name: 'desk', icon: ConciergeBell, tone: 'primary' },
  { name: 'tools', icon: CalendarDays, tone: 'info' },
  { name: 'parents', icon: Heart, tone: 'pink' },
] as const;

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const subscriptionQuery = useGetSubscriptionQuery();

  return (
    <StackScreen
      title={t('center.menu.Subscription')}
      hasReadOnlyNotice={false}
      onRefresh={subscriptionQuery.refetch}
    >
      <SubscriptionStatusCard />
      <QueryBoundary
        query={subscriptionQuery}
        skeleton={<ListSkeleton isGrouped rowCount={4} />}
      >
        {({ status, supportEmail }) => (
          <>
            {status !== 'active' && billing.plans.length > 0 ? (
              <PlanPicker />
            ) : (
              <ContactOperator
                supportEmail={supportEmail}
                isSubscribed={status === 'active'}
              />
            )}
            <SectionHeader title={t('subscription.included')} />
            <ListGroup>
              {FEATURES.map(({ name, icon, tone }) => (
                <ListRow
                  key={name}
                  title={t(`subscription.features.${name}.title`)}
                  subtitle={t(`subscription.features.${name}.description`)}
                  leading={<IconCircle icon={icon} tone={tone} />}
                />
              ))}
            </ListGroup>
          </>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
