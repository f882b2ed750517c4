import type { AgendaRow } from '@stopfolio/core/agenda/AgendaRow';
import { applyFlightStatus } from '@stopfolio/core/flights/lastFlightStatus';
import { isJsonEqual } from '@stopfolio/core/foundation/isJsonEqual';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { getDatePart, getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import { listFilledFields } from '@stopfolio/core/records/fields/listFields';
import { joinSeats } from '@stopfolio/core/tickets/listTickets';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { getFieldLabel } from '../../../i18n/getFieldLabel';
import { spacing } from '../../../theme/tokens';
import { FlightStatusLine } from '../../flights/FlightStatusLine';
import { useFlightStatusFinder } from '../../flights/useFlightStatusFinder';
import { getCardIcon, getCardTone } from '../../records/cardIcons';
import { ConfirmationTag } from '../ConfirmationTag';
import { ShowTicketButton } from '../ticket/ShowTicketButton';
import { useCardFormatters } from '../useCardFormatters';
import { AgendaLabel, type AgendaItemProps } from './AgendaLabel';

/** Any edit rebuilds the agenda, but few change a given row. */
export const AgendaListRow = memo(
  AgendaRowContent,
  (previous, next) => previous.onOpenCard === next.onOpenCard && isJsonEqual(previous, next),
);

function AgendaRowContent({ row, today, onOpenCard }: AgendaItemProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const caption = useCaption(row, today);
  const { card } = row.event;
  const status = useFlightStatusFinder()(card.data);
  const data = applyFlightStatus(card, status);
  const boardingText = joinCaptionParts(
    !`${data.title} ${caption}`.includes(data.flightNumber) && data.flightNumber,
    ...listFilledFields('card', { ...data, seat: joinSeats(data) }, 'boarding').map(
      ({ name, value }) => `${getFieldLabel('card', name, data)} ${value}`,
    ),
  );
  return (
    <Row>
      <Touchable onPress={() => onOpenCard(card.id)} style={styles.row}>
        {!hasLargeText && <IconTile icon={getCardIcon(data)} tone={getCardTone(data)} />}
        <Column fills gap="xxs">
          <AgendaLabel row={row} today={today} />
          <AppText variant="rowTitle" numberOfLines={2}>
            {data.title}
          </AppText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
          {boardingText ? <AppText variant="help">{boardingText}</AppText> : null}
          {status && <FlightStatusLine status={status} shownGate={data.gate} />}
          <ConfirmationTag confirmation={data.confirmation} />
        </Column>
      </Touchable>
      <ShowTicketButton isCompact card={card} />
    </Row>
  );
}

/** A stay shows its check-in on the first day, and its check-out from then on. */
function useCaption({ status, event }: AgendaRow, today: string): string {
  const { formatTime } = useFormatters();
  const { describeEvent, formatDateTime, getEndpointLabel, listEventTimes } = useCardFormatters();
  if (status !== 'tonight' && status !== 'checkOut') {
    return joinCaptionParts(listEventTimes(event).join('–'), describeEvent(event));
  }
  const { data } = event.card;
  const endpoint = event.date === today ? 'start' : 'end';
  const localDateTime = data[`${endpoint}At`];
  const time = getTimePart(localDateTime);
  const timeText =
    getDatePart(localDateTime) === today
      ? time && formatTime(time)
      : localDateTime && formatDateTime(localDateTime);
  return `${getEndpointLabel(data, endpoint)} ${timeText ?? ''}`.trim();
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
});
