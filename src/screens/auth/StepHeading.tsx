import { View } from 'react-native';
import {
  IllustratedHeading,
  type IllustratedHeadingProps,
} from '../../components/headers/IllustratedHeading';
import { useTheme } from '../../themes/ThemeProvider';
import { useIsShortWindow } from '../../themes/useIsShortWindow';

/** The heading above an input. It drops its icon where the keyboard needs the room. */
export function StepHeading({
  icon,
  ...headingProps
}: IllustratedHeadingProps) {
  const { tw } = useTheme();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={tw.style(!isShortWindow && 'py-2')}>
      <IllustratedHeading
        icon={isShortWindow ? undefined : icon}
        {...headingProps}
      />
    </View>
  );
}
