import type { Role } from '../../redux/api/generated-api';
import { hasDeskAccess } from '../../redux/roles';
import { EventQueueScreen } from '../../screens/desk/EventQueueScreen';
import { Stack } from '../stack';

export function renderDeskScreens(role: Role) {
  if (!hasDeskAccess(role)) {
    return null;
  }
  return <Stack.Screen name="EventQueue" component={EventQueueScreen} />;
}
