import { applyFlightStatus } from '@stopfolio/core/flights/lastFlightStatus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { LabeledValue } from '../../../components/LabeledValue';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../routes/useAppNavigation';
import { spacing } from '../../../theme/tokens';
import { FlightStatusLine } from '../../flights/FlightStatusLine';
import { useFlightStatusFinder } from '../../flights/useFlightStatusFinder';
import { getCardIcon, getCardTone } from '../../records/cardIcons';
import { CardSpan } from '../CardSpan';
import { BoardingCells } from '../ticket/BoardingCells';
import { ShowTicketButton } from '../ticket/ShowTicketButton';
import { TicketPanel } from '../ticket/TicketPanel';
import { AgendaLabel, type AgendaItemProps } from './AgendaLabel';

/** The leading journey, with everything that is needed to board. */
export function JourneyTicket({ row, today, onOpenCard }: AgendaItemProps): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  const { card } = row.event;
  const status = useFlightStatusFinder()(card.data);
  const data = applyFlightStatus(card, status);
  const addButton = (
    <PillButton
      variant="tinted"
      icon={Plus}
      label={t('ticket.add')}
      onPress={() => navigation.navigate('Ticket', { cardId: card.id })}
    />
  );
  return (
    <TicketPanel
      testID="journey-ticket"
      stub={
        <Row wraps gap="md">
          <LabeledValue variant="code" label={t('ticket.confirmation')} value={data.confirmation} />
          <Column style={styles.action}>
            <ShowTicketButton card={card} fallback={addButton} />
          </Column>
        </Row>
      }>
      <Touchable onPress={() => onOpenCard(card.id)} style={styles.body}>
        <Row gap="md">
          <IconTile icon={getCardIcon(data)} tone={getCardTone(data)} />
          <Column fills gap="xxs">
            <AgendaLabel row={row} today={today} />
            <Row wraps align="baseline" justify="space-between" style={styles.titles}>
              <AppText variant="section" numberOfLines={2}>
                {data.title}
              </AppText>
              {data.title.includes(data.flightNumber) ? null : (
                <AppText variant="code">{data.flightNumber}</AppText>
              )}
            </Row>
          </Column>
        </Row>
        <CardSpan card={data} />
        <BoardingCells card={data} />
        {status && <FlightStatusLine status={status} shownGate={data.gate} />}
      </Touchable>
    </TicketPanel>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  titles: { rowGap: 0 },
  action: { flexGrow: 1 },
});
