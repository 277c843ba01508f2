import type { Role } from '../../redux/api/generated-api';
import { AnnouncementComposerScreen } from '../../screens/announcements/AnnouncementComposerScreen';
import { AnnouncementDetailScreen } from '../../screens/announcements/AnnouncementDetailScreen';
import { ManageAnnouncementsScreen } from '../../screens/announcements/ManageAnnouncementsScreen';
import { Stack } from '../stack';

export function renderAnnouncementsScreens(role: Role) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="AnnouncementDetail"
        component={AnnouncementDetailScreen}
      />
      {role === 'admin' && (
        <>
          <Stack.Screen
            name="ManageAnnouncements"
            component={ManageAnnouncementsScreen}
          />
          <Stack.Screen
            name="AnnouncementComposer"
            component={AnnouncementComposerScreen}
          />
        </>
      )}
    </Stack.Group>
  );
}
