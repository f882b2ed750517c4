import { LOCATION_FIELDS } from '../../cards/cardFields';
import { hasRoute, isContinuous, type CardData } from '../../cards/cardTimes';
import { joinCaptionParts } from '../../foundation/text/joinCaptionParts';
import { getTimePart } from '../../foundation/time/localDateTimes';
import { listFilledFields } from '../../records/fields/listFields';
import type { CardEvent } from '../../timeline/cardEvents';
import { listEventTimes } from '../../timeline/listEventTimes';
import type { ReportDetail, ReportEntry } from './Report';
import type { ReportContext, ReportFormatters } from './ReportContext';

type EntryContext = Pick<ReportContext, 'labels' | 'formatters'>;

/** Describes a card at one of its events, or with no `event`, as a whole. */
export function buildCardEntry(
  context: EntryContext,
  card: CardData,
  event?: CardEvent,
): ReportEntry {
  const { labels, formatters } = context;
  const times = event ? listEventTimes(event) : [];
  const loneEndTime = event && times.length === 0 && isContinuous(card) && getTimePart(card.endAt);
  const createDetail = (fieldName: string, value: string): ReportDetail => ({
    label: labels.getCardFieldLabel(card, fieldName),
    value,
  });
  return {
    lead: times.map(formatters.formatTime).join('–'),
    title: card.cancelled ? labels.getText('cancelledTitle', { title: card.title }) : card.title,
    caption: joinCaptionParts(
      card.type === 'transport' && card.transportMode
        ? labels.getTransportModeLabel(card.transportMode)
        : labels.getCardTypeLabel(card.type),
      event ? formatters.describeEvent(event) : formatters.formatPeriod(card),
      loneEndTime &&
        `${formatters.getEndpointLabel(card, 'end')} ${formatters.formatTime(loneEndTime)}`,
    ),
    code: card.confirmation ? createDetail('confirmation', card.confirmation) : undefined,
    details: [
      ...(hasRoute(card) && !event ? listLocationDetails(formatters, card) : []),
      ...listFilledFields('card', card)
        .filter(({ name }) => name !== 'confirmation' && name !== 'notes')
        .map(({ name, value }) => createDetail(name, value)),
      ...Object.entries(formatBookingFields(context, card)).flatMap(([name, value]) =>
        value ? [createDetail(name, value)] : [],
      ),
    ],
    notes: card.notes.replace(/\r\n?/g, '\n').trim(),
  };
}

function formatBookingFields(
  { formatters }: EntryContext,
  card: CardData,
): Partial<Record<keyof CardData, string | null>> {
  const { travelers, price, priceCurrency, link, cancelBy, cancelled } = card;
  return {
    travelers: travelers
      .map(({ name, seat }) => (name && seat ? `${name} (${seat})` : name || seat))
      .filter(Boolean)
      .join(', '),
    price: price && priceCurrency ? formatters.formatMoney(price, priceCurrency) : price,
    cancelBy: cancelBy && !cancelled ? formatters.formatDateTime(cancelBy) : null,
    link,
  };
}

function listLocationDetails(formatters: ReportFormatters, card: CardData): ReportDetail[] {
  return (['start', 'end'] as const)
    .map(endpoint => ({
      label: formatters.getEndpointLabel(card, endpoint),
      value: joinCaptionParts(
        card[`${LOCATION_FIELDS[endpoint]}Code`],
        card[LOCATION_FIELDS[endpoint]],
      ),
    }))
    .filter(({ value }) => value);
}
