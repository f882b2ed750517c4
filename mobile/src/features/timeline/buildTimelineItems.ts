import type { Card, Stop } from '@stopfolio/core/records/recordTypes';
import { isDateWithin } from '@stopfolio/core/foundation/time/calendarDates';
import type { FreeDaysRow, Timeline, TimelineDay } from '@stopfolio/core/timeline/buildTimeline';

export type TimelineItem = { key: string } & (
  | { kind: 'stop'; stop: Stop }
  | { kind: 'day'; day: TimelineDay }
  | (FreeDaysRow & { isExpanded: boolean })
  | { kind: 'unscheduled'; card: Card; isFirst: boolean }
);

/** The rows of the virtualized list. The free run with `expandedKey` lists its days. */
export function buildTimelineItems(
  { rows, unscheduledCards }: Timeline,
  expandedKey: string | null,
): TimelineItem[] {
  const scheduledItems = rows.flatMap((row): TimelineItem[] => {
    if (row.kind === 'day') {
      return listDayItems(row.day);
    }
    const { firstDay } = row;
    const laterDays = row.days.slice(1);
    const key = `${firstDay.date}/${row.lastDay.date}`;
    const isExpanded = key === expandedKey;
    return [
      ...listStopItems(firstDay),
      { ...row, key, isExpanded },
      ...(isExpanded
        ? [createDayItem(firstDay), ...laterDays.flatMap(listDayItems)]
        : laterDays.flatMap(listStopItems)),
    ];
  });
  return scheduledItems.concat(
    unscheduledCards.map((card, index) => ({
      kind: 'unscheduled',
      key: card.id,
      card,
      isFirst: index === 0,
    })),
  );
}

/** The index of the row with `date`, or of the stop above it; undefined for the top of the list. */
export function findScrollIndex(items: TimelineItem[], date: string): number | undefined {
  const rowIndex = items.findIndex(item =>
    item.kind === 'freeDays'
      ? isDateWithin(date, item.firstDay.date, item.lastDay.date)
      : item.key === date,
  );
  const index = items[rowIndex - 1]?.kind === 'stop' ? rowIndex - 1 : rowIndex;
  return index > 0 ? index : undefined;
}

function listDayItems(day: TimelineDay): TimelineItem[] {
  return [...listStopItems(day), createDayItem(day)];
}

function createDayItem(day: TimelineDay): TimelineItem {
  return { kind: 'day', key: day.date, day };
}

function listStopItems(day: TimelineDay): TimelineItem[] {
  return day.arrivingStops.map(stop => ({ kind: 'stop', key: stop.id, stop }));
}
