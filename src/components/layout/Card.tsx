import { View, type ViewProps } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES, type Tone } from '../../themes/colors';
import { AppPressable } from '../buttons/AppPressable';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'filled';
  /** Fills the card with that tone's surface color. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({
  variant = 'outlined',
  tone,
  onPress,
  style,
  ...viewProps
}: CardProps) {
  const { tw } = useTheme();
  const neutralSurface =
    variant === 'outlined'
      ? 'border border-border bg-surfaceRaised'
      : 'bg-surface';
  const cardStyle = [
    tw.style(
      'gap-3 rounded-card p-4',
      tone ? `bg-${TONES[tone].surface}` : neutralSurface,
    ),
    style,
  ];
  return onPress ? (
    <AppPressable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}
