import {
  getDayOffset,
  getLocalEndpoint,
  hasRoute,
  isContinuous,
  isJourney,
  type CardData,
  type CardEndpoint,
  type CardTimes,
} from '@stopfolio/core/cards/cardTimes';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { getDatePart, getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import type { CardEvent } from '@stopfolio/core/timeline/cardEvents';
import { listEventTimes } from '@stopfolio/core/timeline/listEventTimes';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

export interface CardFormatters {
  /** "Check-in", "Arrival", "Pick-up" and so on. */
  getEndpointLabel: (
    card: Pick<CardData, 'type' | 'transportMode'>,
    endpoint: CardEndpoint,
  ) => string;
  formatDuration: (totalMinutes: number) => string;
  /** "+1 day"; empty when the card ends on the day it starts. */
  formatDayOffset: (card: CardTimes) => string;
  formatDateTime: (localDateTime: string) => string;
  /** Start and end on one line. */
  formatPeriod: (card: CardData) => string;
  /** The event's time, if it has one, followed by the end time of a journey or reservation. */
  listEventTimes: (event: CardEvent) => string[];
  /** Says what happens, leaving out the event's day and times. */
  describeEvent: (event: CardEvent) => string;
}

function getEndpointKind(
  card: Pick<CardData, 'type' | 'transportMode'>,
): 'stay' | 'journey' | 'rental' | 'period' {
  if (hasRoute(card)) {
    return isJourney(card) ? 'journey' : 'rental';
  }
  return card.type === 'hotel' ? 'stay' : 'period';
}

export function useCardFormatters(): CardFormatters {
  const { t } = useTranslation('cards');
  const { formatDate, formatTime } = useFormatters();

  const getEndpointLabel: CardFormatters['getEndpointLabel'] = (card, endpoint) =>
    t(`endpoints.${getEndpointKind(card)}.${endpoint}`);

  function formatDuration(totalMinutes: number): string {
    const hourCount = Math.floor(totalMinutes / 60);
    const minuteCount = totalMinutes % 60;
    return [
      hourCount > 0 && t('hours', { count: hourCount }),
      (minuteCount > 0 || hourCount === 0) && t('minutes', { count: minuteCount }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  function formatDayOffset(card: CardTimes): string {
    const dayOffset = getDayOffset(card);
    return dayOffset
      ? t(dayOffset > 0 ? 'daysLater' : 'daysEarlier', { count: Math.abs(dayOffset) })
      : '';
  }

  function formatDateTime(localDateTime: string): string {
    return joinCaptionParts(
      formatDate(localDateTime, 'weekday'),
      getTimePart(localDateTime) && formatTime(localDateTime),
    );
  }

  function formatEnd(card: CardData): string | null {
    const endTime = getTimePart(card.endAt);
    return getDayOffset(card) === 0
      ? endTime && formatTime(endTime)
      : card.endAt && formatDateTime(card.endAt);
  }

  function formatPeriod(card: CardData): string {
    const startAt = getLocalEndpoint(card, 'start');
    return [startAt && formatDateTime(startAt), formatEnd(card)].filter(Boolean).join(' – ');
  }

  function describeEnd(card: CardData): string | null {
    if (card.type === 'hotel') {
      const nightCount = getDayOffset(card);
      return nightCount ? t('nights', { count: nightCount }) : null;
    }
    return card.endAt && !isContinuous(card)
      ? t('until', { time: formatDate(card.endAt, 'weekday') })
      : null;
  }

  function describeEvent({ card: { data }, endpoint, date, localDateTime }: CardEvent): string {
    const origin = data.originCode || data.origin;
    const destination = data.destinationCode || data.destination;
    const route =
      origin && destination ? t('route', { origin, destination }) : origin || destination;
    const isLabelled = endpoint === 'end' || ['stay', 'rental'].includes(getEndpointKind(data));
    return joinCaptionParts(
      isLabelled && getEndpointLabel(data, endpoint),
      getDatePart(localDateTime) !== date && formatDate(localDateTime, 'weekday'),
      route === data.title ? data.flightNumber : route,
      endpoint === 'start' && (isJourney(data) ? formatDayOffset(data) : describeEnd(data)),
    );
  }

  return {
    getEndpointLabel,
    formatDuration,
    formatDayOffset,
    formatDateTime,
    formatPeriod,
    listEventTimes: event => listEventTimes(event).map(formatTime),
    describeEvent,
  };
}
