import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes/ThemeProvider';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.primary} />
        <G fill={colors.onPrimary}>
          <Rect x={41} y={21} width={18} height={7} rx={3.5} />
          <Rect x={46.5} y={25} width={7} height={10} />
          <Path d="M22 62a28 28 0 0 1 56 0z" />
          <Rect x={16} y={66} width={68} height={9} rx={4.5} />
        </G>
        <Path
          d="M41 50l6.5 6 12-12"
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
