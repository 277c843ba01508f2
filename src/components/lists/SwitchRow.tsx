import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../themes/ThemeProvider';
import { ANIMATION_DURATION_MS } from '../../themes/metrics';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  leading,
  isDisabled,
  value,
  onChange,
}: SwitchRowProps) {
  const { tw } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      leading={leading}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={tw.style(
            'w-[50px] rounded-full p-[3px]',
            value ? 'bg-primary' : 'bg-controlBorder',
          )}
        >
          <Animated.View
            style={[tw`h-6 w-6 rounded-full bg-switchThumb`, thumbStyle]}
          />
        </View>
      }
    />
  );
}
