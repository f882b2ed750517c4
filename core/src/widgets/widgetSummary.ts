import type { DueEvent } from '../agenda/listDueEvents';
import type { WidgetCard, WidgetSummary } from '../foundation/adapters/WidgetPublisher';
import type { CardEvent } from '../timeline/cardEvents';
import { getLockScreenTitle } from './lockScreenTitle';
import type { UpcomingTrip } from './upcomingTrips';

/** Swift and Kotlin ignore a summary of any other version. */
export const WIDGET_SUMMARY_VERSION = 1;
const MAX_CARD_COUNT = 12;

export interface SummaryOptions {
  nowMs: number;
  isLocked: boolean;
  formatDateRange: (startDate: string, endDate: string) => string;
  formatCaption: (event: CardEvent) => string;
}

export function buildWidgetSummary(
  upcomingTrips: UpcomingTrip[],
  options: SummaryOptions,
): WidgetSummary {
  return {
    version: WIDGET_SUMMARY_VERSION,
    isLocked: options.isLocked,
    trips: upcomingTrips.map(({ trip: { id, data }, packing, events }) => ({
      name: data.name,
      startDate: data.startDate,
      endDate: data.endDate,
      dateRangeText: options.formatDateRange(data.startDate, data.endDate),
      packedCount: packing.packedCount,
      itemCount: packing.itemCount,
      path: `/trips/${id}/cards`,
      packingPath: `/trips/${id}/packing`,
      cards: listNextCards(events, options),
    })),
  };
}

function listNextCards(events: DueEvent[], { nowMs, formatCaption }: SummaryOptions): WidgetCard[] {
  return events
    .filter(({ dueMs }) => dueMs > nowMs)
    .slice(0, MAX_CARD_COUNT)
    .map(event => ({
      title: getLockScreenTitle(event.card),
      caption: formatCaption(event),
      dueMs: event.dueMs,
      path: `/cards/${event.card.id}`,
    }));
}
