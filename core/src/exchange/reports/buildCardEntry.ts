import { LOCATION_FIELDS } from '../../cards/cardFields';
import { getLocalEndpoint, hasRoute, type CardData } from '../../cards/cardTimes';
import { joinCaptionParts } from '../../foundation/text/joinCaptionParts';
import { getTimePart } from '../../foundation/time/localDateTimes';
import { listFilledFields } from '../../records/fields/listFields';
import type { CardEvent } from '../../timeline/cardEvents';
import type { ReportDetail, ReportEntry } from './Report';
import type { ReportContext, ReportFormatters } from './ReportContext';
import { shortenNotes } from './shortenNotes';

/** Describes a card at one of its events, or with no `event`, as a whole. */
export function buildCardEntry(
  { labels, formatters }: Pick<ReportContext, 'labels' | 'formatters'>,
  card: CardData,
  event?: CardEvent,
): ReportEntry {
  const time = getTimePart(event ? getLocalEndpoint(card, event.endpoint) : null);
  const { text, isShortened } = shortenNotes(card.notes);
  const createDetail = (fieldName: string, value: string): ReportDetail => ({
    label: labels.getCardFieldLabel(card, fieldName),
    value,
  });
  return {
    lead: time ? formatters.formatTime(time) : '',
    title: card.title,
    caption: joinCaptionParts(
      card.type === 'transport' && card.transportMode
        ? labels.getTransportModeLabel(card.transportMode)
        : labels.getCardTypeLabel(card.type),
      event ? formatters.describeEvent(event) : formatters.formatPeriod(card),
    ),
    code: card.confirmation ? createDetail('confirmation', card.confirmation) : undefined,
    details: [
      ...(hasRoute(card) && !event ? listLocationDetails(formatters, card) : []),
      ...listFilledFields('card', card)
        .filter(({ name }) => name !== 'confirmation' && name !== 'notes')
        .map(({ name, value }) => createDetail(name, value)),
    ],
    notes: isShortened ? labels.getText('shortenedNotes', { text }) : text,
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
