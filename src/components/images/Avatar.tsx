import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES, type Tone } from '../../themes/colors';
import { getInitials } from '../../utils/names';
import { AppText } from '../text/AppText';

const AVATAR_TONES: Tone[] = ['accent', 'teal', 'pink'];

function pickTone(name: string): Tone {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps) {
  const { tw } = useTheme();
  const tone = TONES[pickTone(name)];
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full bg-${tone.surface}`,
        { width: size, height: size },
      ]}
    >
      <AppText
        weight="semibold"
        color={tone.text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
