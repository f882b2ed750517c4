import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';

export interface SectionProps {
  title: string;
  /** A sentence under the title. */
  note?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, note, trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.heading}>
        <AppText variant="section" role="heading" aria-level={2}>
          {title}
        </AppText>
        {trailing}
      </Row>
      {note ? (
        <AppText variant="help" style={styles.note}>
          {note}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
