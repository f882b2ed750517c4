import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes } from '../../theme/tokens';
import { Row } from '../Row';

export interface FieldRowProps {
  children: ReactNode;
}

/** Gives its children equal widths, and stacks them where they do not fit. */
export function FieldRow({ children }: FieldRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: sizes.minFieldWidth * fontScale }];
  return (
    <Row wraps gap="md" align="flex-start">
      {Children.map(children, child => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
