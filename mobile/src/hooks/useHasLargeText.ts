import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 260;

/** True when text is so large for the window that decoration beside it would break its words. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
