import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that ripples on Android and dims elsewhere. */
export function AppPressable({ style, ...pressableProps }: AppPressableProps) {
  const { tw, colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        Platform.OS === 'android'
          ? tw`overflow-hidden`
          : pressed && tw`opacity-60`,
        style,
      ]}
      {...pressableProps}
    />
  );
}
