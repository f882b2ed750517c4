import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, type ColumnProps } from '../Column';

export interface RowProps extends ColumnProps {
  wraps?: boolean;
}

export function Row({ wraps, style, ...columnProps }: RowProps): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      {...columnProps}
      style={[styles.row, wraps && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrapping: { flexWrap: 'wrap' } });
