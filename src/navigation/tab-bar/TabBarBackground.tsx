import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../themes/ThemeProvider';

const NOTCH_HALF_WIDTH = 56;
const NOTCH_PATH = 'c 20 0 20 35 56 35 s 36 -35 56 -35';
// Taller than any tab bar. The container clips it.
const CANVAS_HEIGHT = 200;

export function TabBarBackground({ hasNotch }: { hasNotch: boolean }) {
  const { tw, colors } = useTheme();
  const { width } = useWindowDimensions();
  const notch = hasNotch
    ? `H ${width / 2 - NOTCH_HALF_WIDTH} ${NOTCH_PATH}`
    : '';
  return (
    <View
      aria-hidden
      style={tw`absolute inset-0 overflow-hidden bg-background`}
    >
      <View>
        <Svg width={width} height={CANVAS_HEIGHT}>
          <Path
            d={`M -1 0.5 ${notch} H ${width + 1} V ${CANVAS_HEIGHT} H -1 Z`}
            fill={colors.surface}
            stroke={colors.border}
          />
        </Svg>
      </View>
    </View>
  );
}
