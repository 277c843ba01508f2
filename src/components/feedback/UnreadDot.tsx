import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';

export function UnreadDot({ label }: { label: string }) {
  const { tw } = useTheme();
  return (
    <View
      role="img"
      aria-label={label}
      style={tw`h-2.5 w-2.5 rounded-full bg-primaryText`}
    />
  );
}
