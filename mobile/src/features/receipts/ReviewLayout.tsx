import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { useIsWide } from '../../hooks/useIsWide';

export interface ReviewLayoutProps {
  pane: ReactNode;
  children: ReactNode;
}

/** Puts the receipt beside the content where there is room, and otherwise above it. */
export function ReviewLayout({ pane, children }: ReviewLayoutProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Column gap="md" style={isWide && styles.sideBySide}>
      <View style={isWide && styles.pane}>{pane}</View>
      <Column gap="md" fills={isWide}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  pane: { width: '38%' },
});
