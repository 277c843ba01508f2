import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../hooks/useMembership';
import { usePendingRequestCount } from '../hooks/usePendingRequestCount';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import { hasDeskAccess } from '../redux/roles';
import { MoreScreen } from '../screens/center/MoreScreen';
import { DeskScreen } from '../screens/desk/DeskScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { StaffTabParams } from '../types/navigation/root-params';
import { renderTabBar } from './tab-bar/TabBar';

const Tabs = createBottomTabNavigator<StaffTabParams>();

export function StaffTabs() {
  const { t } = useTranslation();
  const { role } = useMembership();
  const unreadMessageCount = useUnreadMessageCount();
  const pendingRequestCount = usePendingRequestCount();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={{ title: t('common.tabs.today') }}
      />
      {hasDeskAccess(role) && (
        <>
          <Tabs.Screen
            name="Inbox"
            component={InboxScreen}
            options={{
              title: t('common.tabs.inbox'),
              tabBarBadge: unreadMessageCount,
            }}
          />
          <Tabs.Screen
            name="Desk"
            component={DeskScreen}
            options={{ title: t('common.tabs.desk') }}
          />
        </>
      )}
      <Tabs.Screen
        name="Team"
        component={TeamScreen}
        options={{ title: t('common.tabs.team') }}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={{
          title: t('common.tabs.more'),
          tabBarBadge: pendingRequestCount,
        }}
      />
    </Tabs.Navigator>
  );
}
