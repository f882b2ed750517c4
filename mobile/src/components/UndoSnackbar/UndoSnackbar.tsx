import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showSnackbar, useSnackbarStore } from '../../hooks/useSnackbarStore';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

const PLAIN_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;
const READING_MS_PER_CHARACTER = 80;

/** Mounted once at the root and once in each modal. Only the topmost shows the message. */
export function UndoSnackbar(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const message = useSnackbarStore(state =>
    state.hostIds.at(-1) === hostId ? state.message : null,
  );

  useEffect(() => {
    useSnackbarStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useSnackbarStore.setState(({ hostIds }) => ({
        hostIds: hostIds.filter(id => id !== hostId),
      }));
  }, [hostId]);

  useEffect(() => {
    if (message) {
      const timer = setTimeout(
        () => showSnackbar(null),
        Math.max(
          message.action ? ACTION_DURATION_MS : PLAIN_DURATION_MS,
          message.text.length * READING_MS_PER_CHARACTER,
        ),
      );
      return () => clearTimeout(timer);
    }
  }, [message]);

  return (
    <View aria-live="polite" style={[styles.host, { marginBottom: insets.bottom }]}>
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
  // Clear of the tab bar, a footer button and the floating add button.
  host: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen + sizes.floatingButton + spacing.sm,
    bottom: sizes.floatingButton + spacing.xxl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.thumbnail,
    boxShadow: shadows.sheet,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, padding: spacing.sm, pointerEvents: 'none' },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
