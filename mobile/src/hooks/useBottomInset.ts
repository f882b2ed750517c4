import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

export const TabBarHeightContext = createContext(0);
/** True while the snackbar stands between the content and the bars at the window's bottom. */
export const IsAboveSnackbarContext = createContext(false);

/** The height that the home bar and the floating tab bar cover. */
export function useBottomInset(): number {
  const barHeight = useSafeAreaInsets().bottom + useContext(TabBarHeightContext);
  return useContext(IsAboveSnackbarContext) ? 0 : barHeight;
}

/** Lets scrolling content end above the tab bar and the floating add button. */
export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: useBottomInset() + sizes.floatingButton + spacing.xxl,
  };
}
