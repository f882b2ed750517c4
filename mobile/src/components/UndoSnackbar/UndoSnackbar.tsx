import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { showSnackbar, type SnackbarMessage } from '../../hooks/useSnackbarStore';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

export interface UndoSnackbarProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  /** From `useHostedMessage`. */
  message: SnackbarMessage | null;
}

/** Takes its own room in the layout, and none without a message. */
export function UndoSnackbar({ message, style, onLayout }: UndoSnackbarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.host, style]} onLayout={onLayout}>
      {message && (
        <Row style={[styles.bar, { backgroundColor: colors.textPrimary }]}>
          <AppText color="panel" style={styles.text}>
            {message.text}
          </AppText>
          {message.action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                showSnackbar(null);
                message.action?.onPress();
              }}>
              <AppText variant="rowTitle" color="accentTint">
                {message.action.label}
              </AppText>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { paddingHorizontal: spacing.screen, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    minHeight: sizes.control,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.thumbnail,
    boxShadow: shadows.panel,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, padding: spacing.sm, pointerEvents: 'none' },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
