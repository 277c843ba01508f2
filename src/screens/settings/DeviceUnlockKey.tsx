import { View } from 'react-native';
import { AppPressable } from '../../components/buttons/AppPressable';
import { Icon } from '../../components/images/Icon';
import { useTheme } from '../../themes/ThemeProvider';
import { useUnlockMethods, type UnlockHandlers } from './useUnlockMethods';

/** The keypad cell for biometrics and passkeys. With both, each gets half of a wider cell. */
export function DeviceUnlockKey(handlers: UnlockHandlers) {
  const { tw } = useTheme();
  const methods = useUnlockMethods(handlers);
  return (
    <View style={tw`h-full w-22 flex-row`}>
      {methods.map(({ label, icon, startUnlock }) => (
        <AppPressable
          key={label}
          aria-label={label}
          onPress={() => startUnlock()}
          style={tw`flex-1 items-center justify-center rounded-full`}
        >
          <Icon icon={icon} size={30} color="primaryText" />
        </AppPressable>
      ))}
    </View>
  );
}
