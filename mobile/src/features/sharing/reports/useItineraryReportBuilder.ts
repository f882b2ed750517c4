import type { Report, ReportEntry, ReportSection } from '@stopfolio/core/exchange/reports/Report';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { Card, Stop, Trip } from '@stopfolio/core/records/recordTypes';
import { countDaysBetween } from '@stopfolio/core/foundation/time/calendarDates';
import {
  buildTimeline,
  isFreeDay,
  type TimelineDay,
  type TimelineRow,
} from '@stopfolio/core/timeline/buildTimeline';
import type { CardEvent } from '@stopfolio/core/timeline/cardEvents';
import { sortStops } from '@stopfolio/core/trips/stopOrder';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../services/useServices';
import { useCardEntryBuilder } from './useCardEntryBuilder';

const MAP_SIZE = { width: 680, height: 260 };

type EntryBuilder = (card: Card, event?: CardEvent) => ReportEntry;

/** Returns a function that describes a trip: its route, its days in timeline order, then the rest. */
export function useItineraryReportBuilder(): (
  trip: Trip,
  options: { hasMap: boolean },
) => Promise<Report> {
  const { t } = useTranslation(['sharing', 'cards']);
  const { store } = useServices();
  const { formatDate, formatDateRange } = useFormatters();
  const buildCardEntry = useCardEntryBuilder();
  const today = useToday();

  async function buildRouteSection(stops: Stop[], hasMap: boolean): Promise<ReportSection> {
    const maps = hasMap ? await import('@stopfolio/core/maps/renderRouteSvg') : null;
    return {
      heading: t('report.route'),
      routeSvg: maps?.renderRouteSvg(stops, MAP_SIZE),
      table: {
        columns: [
          { heading: t('report.stop') },
          { heading: t('report.dates') },
          { heading: t('report.stay'), isNumeric: true },
        ],
        rows: stops.map(({ data: { name, arrive, depart } }, index) => [
          joinCaptionParts(String(index + 1), name),
          formatDateRange(arrive, depart, 'short'),
          arrive < depart ? t('cards:nights', { count: countDaysBetween(arrive, depart) }) : '',
        ]),
      },
    };
  }

  function describeDays(days: TimelineDay[]): string[] {
    const facts = days.flatMap(day => [
      ...day.arrivingStops.map(({ data }) => t('report.arriveAt', { name: data.name })),
      ...day.ongoingJourneys.map(({ data }) => t('report.inTransit', { name: data.title })),
      ...day.ongoingStays.map(({ data }) => t('report.stayingAt', { name: data.title })),
    ]);
    return [...new Set(facts)];
  }

  function buildDaySection(row: TimelineRow, buildEntry: EntryBuilder): ReportSection {
    if (row.kind === 'freeDays') {
      const { firstDay, lastDay } = row;
      return {
        heading: joinCaptionParts(
          t('report.freeDays', { first: firstDay.dayNumber, last: lastDay.dayNumber }),
          formatDateRange(firstDay.date, lastDay.date, 'short'),
        ),
        caption: joinCaptionParts(...describeDays(row.days)),
      };
    }
    const { day } = row;
    return {
      heading: joinCaptionParts(
        t('cards:dayNumber', { dayNumber: day.dayNumber }),
        formatDate(day.date, 'full'),
      ),
      caption: joinCaptionParts(isFreeDay(day) && t('report.freeDay'), ...describeDays([day])),
      entries: day.events.map(event => buildEntry(event.card, event)),
    };
  }

  return async ({ id, data: trip }, { hasMap }) => {
    const [cards, stops] = await Promise.all([
      store.listRecords('card', id),
      store.listRecords('stop', id).then(sortStops),
    ]);
    const { days, rows, unscheduledCards } = buildTimeline({ range: trip, stops, cards });
    // A card's details appear at its first event, and notes that several legs share appear once.
    const printedIds = new Set<string>();
    const printedNotes = new Set<string>();
    const buildEntry: EntryBuilder = (card, event) => {
      const entry = buildCardEntry(card.data, event);
      const notesKey = `${card.data.confirmation || card.id} ${card.data.notes}`;
      const details = printedIds.has(card.id) ? [] : entry.details;
      const notes = printedNotes.has(notesKey) ? '' : entry.notes;
      printedIds.add(card.id);
      printedNotes.add(notesKey);
      return { ...entry, details, notes };
    };

    const sections = rows.map(row => buildDaySection(row, buildEntry));
    if (stops.length > 0) {
      sections.unshift(await buildRouteSection(stops, hasMap));
    }
    if (unscheduledCards.length > 0) {
      sections.push({
        heading: t('cards:unscheduled'),
        entries: unscheduledCards.map(card => buildEntry(card)),
      });
    }
    return {
      title: trip.name,
      subtitle: joinCaptionParts(
        formatDateRange(trip.startDate, trip.endDate),
        t('report.days', { count: days.length }),
      ),
      sections,
      footer: `${t('report.localTimes')} ${t('report.footer', { date: formatDate(today) })}`,
    };
  };
}
