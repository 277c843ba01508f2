import type { Role } from '../../redux/api/generated-api';
import { EventQueueScreen } from '../../screens/desk/EventQueueScreen';
import { Stack } from '../stack';

export function renderDeskScreens(role: Role) {
  if (role !== 'admin' && role !== 'desk') {
    return null;
  }
  return <Stack.Screen name="EventQueue" component={EventQueueScreen} />;
}
