import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../themes/metrics';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const STEP_TIMING = { duration: ANIMATION_DURATION_MS / SHAKE_OFFSETS.length };

/** Reanimated skips the animation under Reduce Motion. */
export function useShake() {
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));

  function startShake() {
    offsetX.set(
      withSequence(
        ...SHAKE_OFFSETS.map(offset => withTiming(offset, STEP_TIMING)),
      ),
    );
  }

  return { shakeStyle, startShake };
}
