import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { EmptyState, type EmptyStateProps } from '../EmptyState';

export type BlockingMessageProps = EmptyStateProps;

/** Fills the window while the database is unavailable, so it needs no app service. */
export function BlockingMessage(props: BlockingMessageProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
