import type { Role } from '../../redux/api/generated-api';
import { ChildDetailScreen } from '../../screens/kids/ChildDetailScreen';
import { Stack } from '../stack';

export function renderKidsScreens(role: Role) {
  return (
    <Stack.Group>
      {role === 'guardian' && (
        <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
      )}
    </Stack.Group>
  );
}
