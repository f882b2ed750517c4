import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel, type PanelProps } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

export interface TicketPanelProps extends PanelProps {
  /** Shown under a perforation. */
  stub?: ReactNode;
}

/** A panel in the shape of a paper ticket. */
export function TicketPanel({ stub, children, ...panelProps }: TicketPanelProps): ReactNode {
  const { colors } = useTheme();
  const notchStyle = [styles.notch, { backgroundColor: colors.background }];
  return (
    <Panel {...panelProps} style={styles.ticket}>
      {children}
      {stub ? (
        <Row style={styles.divider}>
          <View style={notchStyle} />
          <View style={[styles.dashes, { borderColor: colors.border }]} />
          <View style={notchStyle} />
        </Row>
      ) : null}
      {stub}
    </Panel>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: spacing.lg, overflow: 'hidden' },
  divider: { marginHorizontal: -(spacing.lg + spacing.md), marginVertical: -spacing.md },
  notch: { width: spacing.xl, height: spacing.xl, borderRadius: radius.pill },
  dashes: { flex: 1, borderWidth: sizes.hairline, borderStyle: 'dashed' },
});
