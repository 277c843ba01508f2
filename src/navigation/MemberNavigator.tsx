import { Fragment } from 'react';
import { useMembership } from '../hooks/useMembership';
import { useGetProfileQuery } from '../redux/api/generated-api';
import { ParentTabs } from './ParentTabs';
import { StaffTabs } from './StaffTabs';
import { renderAnnouncementsScreens } from './groups/announcements-screens';
import { renderCenterScreens } from './groups/center-screens';
import { renderDeskScreens } from './groups/desk-screens';
import { renderImportsScreens } from './groups/imports-screens';
import { renderKidsScreens } from './groups/kids-screens';
import { renderMessagingScreens } from './groups/messaging-screens';
import { renderRosterScreens } from './groups/roster-screens';
import { renderScheduleScreens } from './groups/schedule-screens';
import { renderSettingsScreens } from './groups/settings-screens';
import { renderStaffScreens } from './groups/staff-screens';
import { renderTeamScreens } from './groups/team-screens';
import { Stack } from './stack';
import { useNotificationNavigation } from './useNotificationNavigation';

// Each returns the screens of its area that the role may open.
const SCREEN_GROUPS = [
  renderAnnouncementsScreens,
  renderCenterScreens,
  renderDeskScreens,
  renderImportsScreens,
  renderKidsScreens,
  renderMessagingScreens,
  renderRosterScreens,
  renderScheduleScreens,
  renderSettingsScreens,
  renderStaffScreens,
  renderTeamScreens,
];

export function MemberNavigator() {
  const { role } = useMembership();
  useNotificationNavigation();
  // The subscription makes an invalidation of the profile refetch it.
  useGetProfileQuery(undefined, { selectFromResult: () => ({}) });

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {role === 'guardian' ? (
        <Stack.Screen name="ParentTabs" component={ParentTabs} />
      ) : (
        <Stack.Screen name="StaffTabs" component={StaffTabs} />
      )}
      {SCREEN_GROUPS.map((renderScreens, index) => (
        <Fragment key={index}>{renderScreens(role)}</Fragment>
      ))}
    </Stack.Navigator>
  );
}
