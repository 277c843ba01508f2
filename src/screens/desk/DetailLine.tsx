import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '../../components/images/Icon';
import { Caption } from '../../components/text/Caption';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES, type Tone } from '../../themes/colors';

interface DetailLineProps {
  text: string;
  icon?: LucideIcon;
  tone?: Tone;
  numberOfLines?: number;
}

/** A line under a student's name. */
export function DetailLine({
  text,
  icon,
  tone = 'neutral',
  numberOfLines,
}: DetailLineProps) {
  const { tw } = useTheme();
  const color = TONES[tone].text;
  return (
    <View style={tw`flex-row items-center gap-1`}>
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Caption
        color={color}
        weight={tone === 'danger' ? 'semibold' : 'regular'}
        numberOfLines={numberOfLines}
        style={tw`shrink`}
      >
        {text}
      </Caption>
    </View>
  );
}
