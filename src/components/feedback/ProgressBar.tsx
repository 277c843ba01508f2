import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import type { ColorName } from '../../themes/colors';

interface ProgressBarProps {
  /** From 0 to 1. The bar is decorative, so state the value in text beside it. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps) {
  const { tw } = useTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={tw`h-1.5 overflow-hidden rounded-full bg-border`}>
      <View
        style={[tw`h-full rounded-full bg-${color}`, { width: `${percent}%` }]}
      />
    </View>
  );
}
