import { LOCATION_FIELDS } from '@stopfolio/core/cards/cardFields';
import {
  getLocalEndpoint,
  hasRoute,
  type CardData,
  type CardEndpoint,
} from '@stopfolio/core/cards/cardTimes';
import type { ReportDetail, ReportEntry } from '@stopfolio/core/exchange/reports/Report';
import { shortenNotes } from '@stopfolio/core/exchange/reports/shortenNotes';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import { listFilledFields } from '@stopfolio/core/records/fields/listFields';
import type { CardEvent } from '@stopfolio/core/timeline/cardEvents';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { getFieldLabel } from '../../../i18n/getFieldLabel';
import { useCardFormatters } from '../../cards/useCardFormatters';

/** Returns a function that describes a card at one of its events, or with no `event`, as a whole. */
export function useCardEntryBuilder(): (card: CardData, event?: CardEvent) => ReportEntry {
  const { t } = useTranslation(['cards', 'sharing']);
  const { formatTime } = useFormatters();
  const { describeEvent, formatPeriod, getEndpointLabel } = useCardFormatters();

  function listDetails(card: CardData, isScheduled: boolean): ReportDetail[] {
    const describeLocation = (endpoint: CardEndpoint): ReportDetail => ({
      label: getEndpointLabel(card, endpoint),
      value: joinCaptionParts(
        card[`${LOCATION_FIELDS[endpoint]}Code`],
        card[LOCATION_FIELDS[endpoint]],
      ),
    });
    return [
      ...(hasRoute(card) && !isScheduled
        ? [describeLocation('start'), describeLocation('end')]
        : []),
      ...listFilledFields('card', card)
        .filter(({ name }) => name !== 'confirmation' && name !== 'notes')
        .map(({ name, value }) => ({ label: getFieldLabel('card', name, card), value })),
    ].filter(detail => detail.value);
  }

  return (card, event) => {
    const time = getTimePart(event ? getLocalEndpoint(card, event.endpoint) : null);
    const kind =
      card.type === 'transport' && card.transportMode
        ? t(`modes.${card.transportMode}`)
        : t(`types.${card.type}`);
    const { text, isShortened } = shortenNotes(card.notes);
    return {
      lead: time ? formatTime(time) : '',
      title: card.title,
      caption: joinCaptionParts(kind, event ? describeEvent(event) : formatPeriod(card)),
      code: card.confirmation
        ? { label: getFieldLabel('card', 'confirmation'), value: card.confirmation }
        : undefined,
      details: listDetails(card, event !== undefined),
      notes: isShortened ? t('sharing:report.shortenedNotes', { text }) : text,
    };
  };
}
