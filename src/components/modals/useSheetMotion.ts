import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../themes/metrics';

const ENTRY_OFFSET = 400;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

/** Slides a sheet in, lets it follow a drag, and calls onDismiss after a long drag down. */
export function useSheetMotion(onDismiss: () => void) {
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const dragStartY = useRef(0);
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - offsetY.get() / ENTRY_OFFSET,
  }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  function getDragDistance(event: GestureResponderEvent): number {
    return Math.max(event.nativeEvent.pageY - dragStartY.current, 0);
  }

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      dragStartY.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => offsetY.set(getDragDistance(event)),
    onResponderTerminate: () => offsetY.set(withTiming(0, SLIDE_TIMING)),
    onResponderRelease(event) {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (getDragDistance(event) > DISMISS_DISTANCE) {
        onDismiss();
      }
    },
  };

  return { sheetStyle, scrimStyle, dragHandlers };
}
