import type { Role } from '../../redux/api/generated-api';
import { ImportJobScreen } from '../../screens/imports/ImportJobScreen';
import { ImportSettingsScreen } from '../../screens/imports/settings/ImportSettingsScreen';
import { ImportsScreen } from '../../screens/imports/upload/ImportsScreen';
import { Stack } from '../stack';

export function renderImportsScreens(role: Role) {
  if (role !== 'admin') {
    return null;
  }
  return (
    <Stack.Group>
      <Stack.Screen name="Imports" component={ImportsScreen} />
      <Stack.Screen name="ImportJob" component={ImportJobScreen} />
      <Stack.Screen name="ImportSettings" component={ImportSettingsScreen} />
    </Stack.Group>
  );
}
