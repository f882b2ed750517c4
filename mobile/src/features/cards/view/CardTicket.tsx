import { listFilledFields } from '@stopfolio/core/records/fields/listFields';
import {
  getDayOffset,
  getStartDate,
  hasRoute,
  type CardData,
} from '@stopfolio/core/cards/cardTimes';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import { getTripProgress } from '@stopfolio/core/records/tripProgress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { FittedText } from '../../../components/FittedText';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useStoreQuery';
import { sizes } from '../../../theme/tokens';
import { CancelledBadge } from '../../records/CancelledBadge';
import { getCardIcon, getCardTone } from '../../records/cardIcons';
import { PlainFieldValue } from '../../records/PlainFieldValue';
import { useValueColor } from '../../records/UncertainFieldsContext';
import { CardSpan, hasSpan } from '../CardSpan';
import { BoardingCells } from '../ticket/BoardingCells';
import { TicketPanel } from '../ticket/TicketPanel';
import { useCardFormatters } from '../useCardFormatters';
import { LabeledValue } from '../../../components/LabeledValue';

/** A confirmation number is set large only where the window has this much for each character. */
const LARGE_CODE_WIDTH_PER_CHARACTER = 28;

export interface CardTicketProps {
  /** It need not be saved. */
  card: CardData;
}

/** What is asked for at a counter: the title, the times, the seat and the confirmation number. */
export function CardTicket({ card }: CardTicketProps): ReactNode {
  const { t } = useTranslation(['cards', 'fields']);
  const getColor = useValueColor();
  const { width, fontScale } = useWindowDimensions();
  const maxLargeCodeLength = Math.min(width, sizes.sheetWidth) / LARGE_CODE_WIDTH_PER_CHARACTER;
  const trip = useRecord('trip', card.tripId);
  const stop = useRecord('stop', card.stopId);
  const startDate = getStartDate(card);
  const progress = trip && startDate ? getTripProgress(trip.data, startDate) : null;
  const caption = joinCaptionParts(
    ...listFilledFields('card', card, 'service').map(({ value }) => value),
    card.type === 'transport' && card.transportMode && t(`modes.${card.transportMode}`),
    progress?.phase === 'current' && t('dayNumber', { dayNumber: progress.dayNumber }),
    stop?.data.name,
  );
  const bookingValues = listFilledFields('card', card, 'booking').map(field => {
    const isLarge = field.kind === 'code' && field.value.length * fontScale <= maxLargeCodeLength;
    return (
      <PlainFieldValue
        key={field.name}
        type="card"
        data={card}
        field={field}
        variant={isLarge ? 'keyCode' : undefined}
      />
    );
  });

  return (
    <TicketPanel stub={bookingValues.length > 0 && bookingValues}>
      <Row gap="md">
        <IconTile icon={getCardIcon(card)} tone={getCardTone(card)} />
        <Column fills gap="xxs">
          <FittedText
            variant="heading"
            role="heading"
            aria-level={2}
            color={getColor('title')}
            selectable>
            {card.title}
          </FittedText>
          {caption ? (
            <AppText variant="caption" numberOfLines={2}>
              {caption}
            </AppText>
          ) : null}
          <CancelledBadge card={card} />
        </Column>
      </Row>
      {hasSpan(card) ? <CardSpan card={card} isDetailed /> : <CardPeriod card={card} />}
      {!hasRoute(card) && (
        <>
          <LabeledValue label={t('fields:card.origin')} value={card.origin} />
          <LabeledValue label={t('fields:card.destination')} value={card.destination} />
        </>
      )}
      <BoardingCells card={card} />
      <TravelerList card={card} />
    </TicketPanel>
  );
}

/** A reservation within one day shows its time large. */
function CardPeriod({ card }: CardTicketProps): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  const { formatPeriod } = useCardFormatters();
  const color = useValueColor()('startDate', 'startTime', 'endDate', 'endTime');
  const times = [card.startAt, card.endAt].map(getTimePart).filter(time => time !== null);
  if (card.startAt && getTimePart(card.startAt) && !getDayOffset(card)) {
    return (
      <LabeledValue
        variant="keyFigure"
        color={color}
        label={formatDate(card.startAt, 'full')}
        value={times.map(formatTime).join(' – ')}
      />
    );
  }
  const period = formatPeriod(card);
  return period ? (
    <AppText variant="section" color={color}>
      {period}
    </AppText>
  ) : null;
}

/** Each name, with its seat where there are several. */
function TravelerList({ card: { travelers } }: CardTicketProps): ReactNode {
  const { t } = useTranslation('cards');
  const lines = travelers
    .filter(({ name }) => name)
    .map(({ name, seat }) => joinCaptionParts(name, travelers.length > 1 && seat));
  return <LabeledValue label={t('travelers', { count: lines.length })} value={lines.join('\n')} />;
}
