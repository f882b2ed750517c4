import { joinCaptionParts } from '../../foundation/text/joinCaptionParts';
import { countDaysBetween } from '../../foundation/time/calendarDates';
import type { Card, Stop, Trip } from '../../records/recordTypes';
import {
  buildTimeline,
  isFreeDay,
  type TimelineDay,
  type TimelineRow,
} from '../../timeline/buildTimeline';
import type { CardEvent } from '../../timeline/cardEvents';
import { loadItinerary } from '../../timeline/loadItinerary';
import { buildCardEntry } from './buildCardEntry';
import type { Report, ReportEntry, ReportSection } from './Report';
import type { ReportContext, ReportLabels } from './ReportContext';

const MAP_SIZE = { width: 680, height: 260 };

type EntryBuilder = (card: Card, event?: CardEvent) => ReportEntry;

/** Describes a trip: its route, its days in timeline order, then its unscheduled cards. */
export async function buildItineraryReport(
  context: ReportContext,
  tripRecord: Trip,
  { hasMap }: { hasMap: boolean },
): Promise<Report> {
  const { store, labels, formatters, today } = context;
  const itinerary = await loadItinerary(store, tripRecord);
  const { data: trip } = tripRecord;
  const { stops } = itinerary;
  const { days, rows, unscheduledCards } = buildTimeline(itinerary);
  const buildEntry = createEntryBuilder(context);
  const sections = rows.map(row => buildDaySection(context, row, buildEntry));
  if (stops.length > 0) {
    sections.unshift(await buildRouteSection(context, stops, hasMap));
  }
  if (unscheduledCards.length > 0) {
    sections.push({
      heading: labels.unscheduledHeading,
      entries: unscheduledCards.map(card => buildEntry(card)),
    });
  }
  const footer = labels.getText('footer', { date: formatters.formatDate(today) });
  return {
    title: trip.name,
    subtitle: joinCaptionParts(
      formatters.formatDateRange(trip.startDate, trip.endDate),
      labels.getText('days', { count: days.length }),
    ),
    sections,
    footer: `${labels.getText('localTimes')} ${footer}`,
  };
}

/** A card's details appear at its first event, and notes that several legs share appear once. */
function createEntryBuilder(context: ReportContext): EntryBuilder {
  const printedIds = new Set<string>();
  const printedNotes = new Set<string>();
  return (card, event) => {
    const entry = buildCardEntry(context, card.data, event);
    const notesKey = `${card.data.confirmation || card.id} ${card.data.notes}`;
    const details = printedIds.has(card.id) ? [] : entry.details;
    const notes = printedNotes.has(notesKey) ? '' : entry.notes;
    printedIds.add(card.id);
    printedNotes.add(notesKey);
    return { ...entry, details, notes };
  };
}

async function buildRouteSection(
  { labels, formatters }: ReportContext,
  stops: Stop[],
  hasMap: boolean,
): Promise<ReportSection> {
  const maps = hasMap ? await import('../../maps/renderRouteSvg') : null;
  return {
    heading: labels.getText('route'),
    routeSvg: maps?.renderRouteSvg(stops, MAP_SIZE),
    table: {
      columns: [
        { heading: labels.getText('stop') },
        { heading: labels.getText('dates') },
        { heading: labels.getText('stay'), isNumeric: true },
      ],
      rows: stops.map(({ data: { name, arrive, depart } }, index) => [
        joinCaptionParts(String(index + 1), name),
        formatters.formatDateRange(arrive, depart, 'short'),
        arrive < depart ? labels.getNightCountLabel(countDaysBetween(arrive, depart)) : '',
      ]),
    },
  };
}

function buildDaySection(
  { labels, formatters }: ReportContext,
  row: TimelineRow,
  buildEntry: EntryBuilder,
): ReportSection {
  if (row.kind === 'freeDays') {
    const { firstDay, lastDay } = row;
    return {
      heading: joinCaptionParts(
        labels.getText('freeDays', { first: firstDay.dayNumber, last: lastDay.dayNumber }),
        formatters.formatDateRange(firstDay.date, lastDay.date, 'short'),
      ),
      caption: describeDays(labels, row.days),
    };
  }
  const { day } = row;
  return {
    heading: joinCaptionParts(
      labels.getDayLabel(day.dayNumber),
      formatters.formatDate(day.date, 'full'),
    ),
    caption: joinCaptionParts(
      isFreeDay(day) && labels.getText('freeDay'),
      describeDays(labels, [day]),
    ),
    entries: day.events.map(event => buildEntry(event.card, event)),
  };
}

function describeDays(labels: ReportLabels, days: TimelineDay[]): string {
  const captionParts = days.flatMap(day => [
    ...day.arrivingStops.map(({ data }) => labels.getText('arriveAt', { name: data.name })),
    ...day.ongoingJourneys.map(({ data }) => labels.getText('inTransit', { name: data.title })),
    ...day.ongoingStays.map(({ data }) => labels.getText('stayingAt', { name: data.title })),
  ]);
  return joinCaptionParts(...new Set(captionParts));
}
