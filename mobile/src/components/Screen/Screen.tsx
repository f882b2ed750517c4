import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../Column';
import { ScreenHeader, type ScreenHeaderProps } from '../ScreenHeader';
import { SnackbarArea } from '../UndoSnackbar';

const MAX_WIDTHS = { normal: sizes.contentWidth, wide: sizes.wideContentWidth, full: undefined };

export interface ScreenProps extends ScreenHeaderProps {
  width?: keyof typeof MAX_WIDTHS;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Does not scroll by itself: use `ScrollContent` or `VirtualList`. */
  children?: ReactNode;
}

export function Screen({
  width = 'normal',
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.filling,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View role="main" style={[styles.column, { maxWidth: MAX_WIDTHS[width] }]}>
        <ScreenHeader {...headerProps} />
        <SnackbarArea isAboveFooter={Boolean(footer)}>{children}</SnackbarArea>
        {footer ? (
          <Column gap="sm" style={[styles.footer, { marginBottom: insets.bottom }]}>
            {footer}
          </Column>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  footer: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
