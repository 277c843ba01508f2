import { ChangePinScreen } from '../../screens/settings/ChangePinScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { LanguageAndAppearanceScreen } from '../../screens/settings/LanguageAndAppearanceScreen';
import { PasskeysAndDevicesScreen } from '../../screens/settings/PasskeysAndDevicesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../stack';

export function renderSettingsScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen
        name="PasskeysAndDevices"
        component={PasskeysAndDevicesScreen}
      />
      <Stack.Screen
        name="LanguageAndAppearance"
        component={LanguageAndAppearanceScreen}
      />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  );
}
