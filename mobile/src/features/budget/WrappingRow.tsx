import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme/tokens';

export interface WrappingRowProps {
  leading?: ReactNode;
  trailing: ReactNode;
  children: ReactNode;
}

/** Like `ListRow`, but a long amount or a large font moves `trailing` below the text. */
export function WrappingRow({ leading, trailing, children }: WrappingRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Row fills wraps justify="flex-end">
        <Column gap="xxs" style={[styles.text, hasLargeText && styles.fullWidth]}>
          {children}
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  text: { flexGrow: 1, flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
});
