import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useUnreadAnnouncementCount } from '../hooks/useUnreadAnnouncementCount';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { KidsScreen } from '../screens/kids/KidsScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import type { ParentTabParams } from '../types/navigation/root-params';
import { renderTabBar } from './tab-bar/TabBar';

const Tabs = createBottomTabNavigator<ParentTabParams>();

export function ParentTabs() {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount();
  const unreadAnnouncementCount = useUnreadAnnouncementCount();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Kids"
        component={KidsScreen}
        options={{ title: t('common.tabs.kids') }}
      />
      <Tabs.Screen
        name="Messages"
        component={MessagesScreen}
        options={{
          title: t('common.tabs.messages'),
          tabBarBadge: unreadMessageCount,
        }}
      />
      <Tabs.Screen
        name="Announcements"
        component={AnnouncementsScreen}
        options={{
          title: t('common.tabs.announcements'),
          tabBarBadge: unreadAnnouncementCount,
        }}
      />
      <Tabs.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={{ title: t('common.tabs.schedule') }}
      />
    </Tabs.Navigator>
  );
}
