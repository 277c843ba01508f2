import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES, type Tone } from '../../themes/colors';
import { Icon } from '../images/Icon';
import { AppText } from '../text/AppText';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { tw } = useTheme();
  const { text, surface } = TONES[tone];
  return (
    <View
      style={tw`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 bg-${surface}`}
    >
      {icon && <Icon icon={icon} size={14} color={text} />}
      <AppText variant="badge" color={text} style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}
