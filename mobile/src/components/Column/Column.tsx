import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';

export interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fills?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fills,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        fills && styles.filling,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
