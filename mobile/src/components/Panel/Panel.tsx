import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, shadows, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from '../Touchable';

export interface PanelProps extends ViewProps {
  /** Drawn edge to edge above the content. */
  image?: ReactNode;
  /** For `ListRow` children, which bring their own vertical padding. */
  isList?: boolean;
  onPress?: () => void;
}

export function Panel({
  image,
  isList,
  onPress,
  style,
  children,
  ...viewProps
}: PanelProps): ReactNode {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...viewProps}
      {...(onPress && { onPress })}
      style={[styles.panel, isList && styles.list, { backgroundColor: colors.panel }, style]}>
      {image && <View style={styles.image}>{image}</View>}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.panel,
    boxShadow: shadows.panel,
  },
  list: { paddingVertical: spacing.sm, gap: 0 },
  image: {
    margin: -spacing.lg,
    marginBottom: spacing.xxs,
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
});
