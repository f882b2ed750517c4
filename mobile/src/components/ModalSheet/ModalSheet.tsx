import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { EmergencyButton } from '../EmergencyButton';
import { IconButton } from '../IconButton';
import { ModalLayer } from '../ModalLayer';
import { Row } from '../Row';
import { acceptPress, type PressEvent } from '../Touchable';
import { SheetSnackbar } from './SheetSnackbar';

export interface ModalSheetProps {
  title: string;
  /** Without it, the sheet has no Close button, and ignores Back and a tap outside. */
  onClose?: () => void;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** The sheet takes a fixed height and leaves scrolling to a list among `children`. */
  hasOwnScrolling?: boolean;
  children?: ReactNode;
}

/** Open while mounted: a bottom sheet on a phone, a centred dialog in a wide window. */
export function ModalSheet({
  title,
  onClose,
  footer,
  hasOwnScrolling,
  children,
}: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // A `Pressable` would take the sheet's first focus.
  const backdropProps =
    Platform.OS === 'web'
      ? { onClick: (event: PressEvent) => acceptPress(event) && onClose?.() }
      : { onStartShouldSetResponder: () => true, onResponderRelease: () => onClose?.() };
  return (
    <ModalLayer
      label={title}
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      onClose={() => onClose?.()}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}>
        <View style={StyleSheet.absoluteFill} {...backdropProps} />
        <SheetSnackbar />
        <View
          style={[
            styles.sheet,
            isWide && styles.dialog,
            hasOwnScrolling && styles.tall,
            { backgroundColor: colors.panel, paddingBottom: isWide ? 0 : insets.bottom },
          ]}>
          <Row style={styles.header}>
            <AppText
              variant="heading"
              role="heading"
              aria-level={2}
              numberOfLines={3}
              style={styles.title}>
              {title}
            </AppText>
            {/* Reversed, so that the first focus lands on Close. */}
            <Row style={styles.buttons}>
              {onClose && (
                <IconButton icon={X} tone="neutral" label={t('close')} onPress={onClose} />
              )}
              <EmergencyButton />
            </Row>
          </Row>
          {hasOwnScrolling ? (
            <Column fills style={styles.content}>
              {children}
            </Column>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <Column style={styles.content}>{footer}</Column> : null}
        </View>
        {isWide && <View style={styles.spacer} />}
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center' },
  spacer: { flex: 1, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetWidth,
    maxHeight: '94%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.sheet,
  },
  dialog: { borderRadius: radius.sheet },
  tall: { height: '86%' },
  header: { padding: spacing.screen, paddingBottom: spacing.sm },
  title: { flex: 1 },
  buttons: { flexDirection: 'row-reverse' },
  content: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    gap: spacing.sm,
  },
});
