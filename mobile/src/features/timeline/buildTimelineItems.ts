import { isIdea } from '@stopfolio/core/cards/ideas';
import type { Card, Stop } from '@stopfolio/core/records/recordTypes';
import { isDateWithin } from '@stopfolio/core/foundation/time/calendarDates';
import type { FreeDaysRow, Timeline, TimelineDay } from '@stopfolio/core/timeline/buildTimeline';
import type { PlanCheck } from '@stopfolio/core/timeline/checks/PlanCheck';

export type TimelineItem = { key: string } & (
  | { kind: 'stop'; stop: Stop; ideas: Card[] }
  | { kind: 'day'; day: TimelineDay; checks: PlanCheck[] }
  | (FreeDaysRow & { isExpanded: boolean; checks: PlanCheck[] })
  | { kind: 'unscheduled'; card: Card; isFirst: boolean }
);

/** The rows of the virtualized list. The free run with `expandedKey` lists its days. */
export function buildTimelineItems(
  { rows, unscheduledCards }: Timeline,
  checks: PlanCheck[],
  expandedKey: string | null,
): TimelineItem[] {
  const ideas = unscheduledCards.filter(({ data }) => isIdea(data));
  const listChecks = (day: TimelineDay): PlanCheck[] =>
    checks.filter(({ date }) => date === day.date);
  const createDayItem = (day: TimelineDay): TimelineItem => ({
    kind: 'day',
    key: day.date,
    day,
    checks: listChecks(day),
  });
  const listStopItems = (day: TimelineDay): TimelineItem[] =>
    day.arrivingStops.map(stop => ({
      kind: 'stop',
      key: stop.id,
      stop,
      ideas: ideas.filter(({ data }) => data.stopId === stop.id),
    }));
  const listDayItems = (day: TimelineDay): TimelineItem[] => [
    ...listStopItems(day),
    createDayItem(day),
  ];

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
      { ...row, key, isExpanded, checks: row.days.flatMap(listChecks) },
      ...(isExpanded
        ? [createDayItem(firstDay), ...laterDays.flatMap(listDayItems)]
        : laterDays.flatMap(listStopItems)),
    ];
  });
  const listedIdeas = new Set(
    scheduledItems.flatMap(item => (item.kind === 'stop' ? item.ideas : [])),
  );
  return scheduledItems.concat(
    unscheduledCards
      .filter(card => !listedIdeas.has(card))
      .map((card, index) => ({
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
