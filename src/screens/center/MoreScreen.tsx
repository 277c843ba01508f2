import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/feedback/Badge';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Caption } from '../../components/text/Caption';
import { useMembership } from '../../hooks/useMembership';
import { usePendingRequestCount } from '../../hooks/usePendingRequestCount';
import { useGetCenterOverviewQuery } from '../../redux/api/center-api';
import { TabScreen } from '../common/TabScreen';
import { SubscriptionBadge } from '../subscription/SubscriptionBadge';
import { TrialCountdownBanner } from '../subscription/TrialCountdownBanner';
import { MembershipCard } from './MembershipCard';
import { MENU_GROUPS_BY_ROLE, MENU_ITEMS, type MenuRoute } from './menu-items';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const pendingRequestCount = usePendingRequestCount();
  const { data: overview, refetch } = useGetCenterOverviewQuery(undefined, {
    skip: role === 'tutor',
  });

  const countByRoute: Partial<Record<MenuRoute, number>> = {
    Students: overview?.studentCount,
    Slots: overview?.slotCount,
    StaffMembers: overview?.staffMemberCount,
  };
  const badgeByRoute: Partial<Record<MenuRoute, ReactNode>> = {
    ScheduleRequests: pendingRequestCount > 0 && (
      <Badge
        tone="warning"
        label={t('center.newRequests', { count: pendingRequestCount })}
      />
    ),
    Subscription: <SubscriptionBadge />,
  };

  return (
    <TabScreen
      title={t('common.tabs.more')}
      onRefresh={role === 'tutor' ? undefined : refetch}
    >
      {role === 'admin' ? <TrialCountdownBanner /> : <MembershipCard />}
      {MENU_GROUPS_BY_ROLE[role].map(routes => (
        <ListGroup key={routes[0]}>
          {routes.map(route => (
            <ListRow
              key={route}
              hasChevron
              title={t(`center.menu.${route}`)}
              leading={<IconCircle size={36} {...MENU_ITEMS[route]} />}
              badge={badgeByRoute[route]}
              trailing={
                countByRoute[route] ? (
                  <Caption>{countByRoute[route]}</Caption>
                ) : null
              }
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ListGroup>
      ))}
    </TabScreen>
  );
}
