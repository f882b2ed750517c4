import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useContentPadding } from '../../hooks/useBottomInset';
import { spacing } from '../../theme/tokens';

export interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen or tab, with margins and a gap between its children. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, useContentPadding(), contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
