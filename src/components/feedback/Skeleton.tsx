import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../themes/ThemeProvider';

const PULSE_DURATION_MS = 800;

/** Pulses its SkeletonBlock children. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[tw`gap-3`, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A placeholder shape. classes sets its size, as in "h-4 w-1/2". */
export function SkeletonBlock({ classes }: { classes: string }) {
  const { tw } = useTheme();
  return <View style={tw.style('rounded-full bg-border', classes)} />;
}

/** The shape of an avatar beside two lines of text. */
export function SkeletonRow() {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <SkeletonBlock classes="h-11 w-11" />
      <View style={tw`flex-1 gap-2.5`}>
        <SkeletonBlock classes="h-3.5 w-2/5" />
        <SkeletonBlock classes="h-3.5 w-3/4" />
      </View>
    </View>
  );
}
