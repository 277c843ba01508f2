import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES, type Tone } from '../../themes/colors';
import { IconCircle } from './IconCircle';

interface IllustrationProps {
  icon: LucideIcon;
  tone?: Tone;
  isCompact?: boolean;
}

export function Illustration({
  icon,
  tone = 'primary',
  isCompact,
}: IllustrationProps) {
  const { tw } = useTheme();
  return (
    <View style={tw.style('self-center', isCompact ? 'p-2' : 'p-3.5')}>
      <View
        style={tw`absolute inset-0 rounded-full opacity-45 bg-${TONES[tone].surface}`}
      />
      <IconCircle icon={icon} tone={tone} size={isCompact ? 64 : 104} />
    </View>
  );
}
