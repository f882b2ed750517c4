import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column } from '../Column';
import type { IconGlyph } from '../Icon';
import { IconTile } from '../IconTile';
import { PillButton, type PillButtonProps } from '../PillButton';

export interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  action?: PillButtonProps;
  /** Secondary actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone="raised" isLarge />
      <Column gap="xs">
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <PillButton {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.sheetWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
});
