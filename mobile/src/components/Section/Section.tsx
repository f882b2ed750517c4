import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';

export interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.heading}>
        <AppText variant="section" role="heading" aria-level={2}>
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
