import { useEffect, useRef } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../themes/metrics';

/** A style that fades in when status changes, but not when the row is recycled for another studentId. */
export function useStatusFade(studentId: string, status: string) {
  const opacity = useSharedValue(1);
  const previousRef = useRef({ studentId, status });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { studentId, status };
    if (previous.studentId === studentId && previous.status !== status) {
      opacity.set(
        withSequence(
          withTiming(0.3, { duration: 0 }),
          withTiming(1, { duration: ANIMATION_DURATION_MS }),
        ),
      );
    }
  }, [studentId, status, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
