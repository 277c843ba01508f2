import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES, type Tone } from '../../themes/colors';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 40,
}: IconCircleProps) {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center rounded-full bg-${TONES[tone].surface}`,
        { width: size, height: size },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={TONES[tone].text} />
    </View>
  );
}
