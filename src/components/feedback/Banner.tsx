import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES, type Tone } from '../../themes/colors';
import { InlineButton, type InlineAction } from '../buttons/InlineButton';
import { Icon } from '../images/Icon';
import { Caption } from '../text/Caption';

export interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  /** Bold words that start the text. */
  title?: string;
  message?: string;
  action?: InlineAction;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  numberOfLines,
  style,
}: BannerProps) {
  const { tw } = useTheme();
  const { text, surface } = TONES[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        tw`min-h-target flex-row items-center gap-2.5 rounded-panel px-3.5 bg-${surface}`,
        style,
      ]}
    >
      <Icon icon={icon} color={text} />
      <View style={tw`flex-1 py-2.5`}>
        <Caption color={text} numberOfLines={numberOfLines}>
          {title ? (
            <Caption weight="bold" color={text}>{`${title} `}</Caption>
          ) : null}
          {message}
        </Caption>
      </View>
      {action && <InlineButton color={text} {...action} />}
    </View>
  );
}
