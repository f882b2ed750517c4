import type { CardData } from '@stopfolio/core/cards/cardTimes';
import { listFilledFields } from '@stopfolio/core/records/fields/listFields';
import { joinSeats } from '@stopfolio/core/tickets/listTickets';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabeledValue } from '../../../components/LabeledValue';
import { Row } from '../../../components/Row';
import { getFieldLabel } from '../../../i18n/getFieldLabel';
import { radius, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

/** The terminal, the gate or platform, and the seats. */
export function BoardingCells({ card }: { card: CardData }): ReactNode {
  const { colors } = useTheme();
  const fields = listFilledFields('card', { ...card, seat: joinSeats(card) }, 'boarding');
  return (
    fields.length > 0 && (
      <Row wraps align="stretch">
        {fields.map(({ name, value }) => (
          <View key={name} style={[styles.cell, { backgroundColor: colors.panelInset }]}>
            <LabeledValue
              variant="heading"
              label={getFieldLabel('card', name, card)}
              value={value}
            />
          </View>
        ))}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.thumbnail,
  },
});
