import { useWindowDimensions } from 'react-native';
import { NARROW_MAX_WIDTH, TABLET_MIN_WIDTH } from './metrics';

/** isNarrow holds on a small phone and with large text, where rows of controls must stack. */
export function useWindowSize(): { isNarrow: boolean; isTablet: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale <= NARROW_MAX_WIDTH,
    isTablet: width >= TABLET_MIN_WIDTH,
  };
}
