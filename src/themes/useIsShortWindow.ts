import { useWindowDimensions } from 'react-native';

const SHORT_MAX_HEIGHT = 790;

/** Holds where a keypad or the keyboard leaves no room for an illustration. */
export function useIsShortWindow(maxHeight = SHORT_MAX_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale <= maxHeight;
}
