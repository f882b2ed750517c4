import { useMemo } from 'react';
import { PanResponder, type GestureResponderHandlers } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';

/** Props for a view that call `onSwipe` with 1 for a swipe to the left, and −1 to the right. */
export function useSwipeHandlers(onSwipe: (step: number) => void): GestureResponderHandlers {
  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(spacing.md, Math.abs(dy)),
        onPanResponderRelease: (_, { dx }) =>
          Math.abs(dx) > sizes.touchTarget && onSwipe(-Math.sign(dx)),
      }).panHandlers,
    [onSwipe],
  );
}
