import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { AppPressable } from './AppPressable';
import { ButtonSurface, type ButtonSurfaceProps } from './ButtonSurface';

export interface ButtonProps extends ButtonSurfaceProps {
  onPress: () => void;
  /** Replaces label for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  onPress,
  accessibilityLabel,
  style,
  ...surfaceProps
}: ButtonProps) {
  const { tw } = useTheme();
  const { label, isBusy, isDisabled } = surfaceProps;
  return (
    <AppPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[tw`rounded-full`, style]}
    >
      <ButtonSurface {...surfaceProps} />
    </AppPressable>
  );
}
