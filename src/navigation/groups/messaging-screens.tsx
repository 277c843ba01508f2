import type { Role } from '../../redux/api/generated-api';
import { hasDeskAccess } from '../../redux/roles';
import { NewMessageScreen } from '../../screens/inbox/NewMessageScreen';
import { ThreadScreen } from '../../screens/inbox/ThreadScreen';
import { Stack } from '../stack';

export function renderMessagingScreens(role: Role) {
  return hasDeskAccess(role) ? (
    <Stack.Group>
      {/* getId opens another guardian's thread as a new screen, so a draft never moves to it. */}
      <Stack.Screen
        name="Thread"
        component={ThreadScreen}
        getId={({ params }) => params.guardianId}
      />
      <Stack.Screen name="NewMessage" component={NewMessageScreen} />
    </Stack.Group>
  ) : null;
}
