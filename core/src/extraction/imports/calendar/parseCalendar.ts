import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import type { Coordinates } from '../../../foundation/coordinates';
import { LIMITS } from '../../../foundation/limits';
import { TIME_ZONES } from '../../../foundation/regions/regions';
import { getLocalDateTime } from '../../../foundation/time/calendarDates';
import { getInstantMs } from '../../../foundation/time/localDateTimes';
import { assertBookingCount } from '../model/ImportError';
import { getText } from '../values/looseJson';
import { createCoordinates, isRegionalTimeZone } from '../values/placeZones';
import { parseIsoTimestamp, type Timestamp } from '../values/timestamps';

export interface CalendarEvent {
  summary: string;
  location: string;
  /** Plain text or HTML. */
  description: string;
  url: string;
  /** The categories and the organizer's name. */
  keywords: string;
  start: Timestamp | undefined;
  end: Timestamp | undefined;
  coordinates: Coordinates | undefined;
  attendeeCount: number;
  isCancelled: boolean;
  isRecurring: boolean;
  /** JSON-LD in extension properties. */
  structuredTexts: string[];
}

/** jCal (RFC 7265). Its values stay text, so a `TZID` needs no `VTIMEZONE`. */
type Property = [name: string, parameters: Record<string, unknown>, type: string, value: unknown];
type Component = [name: string, properties: Property[], children: Component[]];

const TEXT_PROPERTY_PATTERN = /^(?:SUMMARY|DESCRIPTION|LOCATION|COMMENT|X-[\w-]+)[:;]/;
const PROPERTY_PATTERN =
  /^(?:BEGIN|END|UID|URL|GEO|DT[A-Z]+|TZ[A-Z]+|SUMMARY|DESCRIPTION|LOCATION|STATUS|SEQUENCE|DURATION|ORGANIZER|ATTENDEE|ATTACH|CATEGORIES|CLASS|CREATED|CONTACT|COMMENT|TRANSP|PRIORITY|METHOD|VERSION|PRODID|CALSCALE|RRULE|RDATE|EXDATE|RESOURCES|ACTION|TRIGGER|REPEAT|NAME|COLOR|IMAGE|CONFERENCE|LAST-MODIFIED|RECURRENCE-ID|RELATED-TO|X-[\w-]+)[:;]/;

/** The latest revision of each event. */
export function parseCalendar(text: string): CalendarEvent[] {
  const parsed = ICAL.parse(listContentLines(text).join('\n')) as Component | Component[];
  const calendars = (typeof parsed[0] === 'string' ? [parsed] : parsed) as Component[];
  const revisions = calendars.flatMap(([, calendarProperties, children]) =>
    children
      .filter(([name]) => name === 'vevent')
      .map(([, properties]) => ({ properties, method: getValue(calendarProperties, 'method') })),
  );
  assertBookingCount(revisions.length);
  // Some senders give every leg the same UID, so only a higher sequence number replaces an event.
  const getSequence = (properties: Property[]): number =>
    Number(getValue(properties, 'sequence')) || 0;
  const latestSequences = new Map<string, number>();
  for (const { properties } of revisions) {
    const uid = getValue(properties, 'uid');
    latestSequences.set(
      uid,
      uid ? Math.max(latestSequences.get(uid) ?? 0, getSequence(properties)) : 0,
    );
  }
  return revisions
    .filter(
      ({ properties }) =>
        getSequence(properties) >= (latestSequences.get(getValue(properties, 'uid')) ?? 0),
    )
    .map(({ properties, method }) => parseEvent(properties, method));
}

/**
 * One unfolded line per property. Any other line follows a line break that was not escaped, if it
 * comes after a text, and is otherwise a property of the sender's own, which is dropped.
 */
function listContentLines(text: string): string[] {
  const properties: [string, ...string[]][] = [];
  for (const line of text
    .trim()
    .split(/[\r\n]+/)
    .join('\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')) {
    if (PROPERTY_PATTERN.test(line)) {
      properties.push([line.trimEnd()]);
    } else if (TEXT_PROPERTY_PATTERN.test(properties.at(-1)?.[0] ?? '')) {
      properties.at(-1)?.push(line);
    }
  }
  return properties.map(lines => lines.join('\\n'));
}

function findProperty(properties: Property[], name: string): Property | undefined {
  return properties.find(property => property[0] === name);
}

function getValue(properties: Property[], name: string): string {
  return getText(findProperty(properties, name)?.[3]);
}

function parseEvent(properties: Property[], method: string): CalendarEvent {
  const location = getValue(properties, 'location').slice(0, LIMITS.shortTextLength);
  const [, ...locationCoordinates] = /^(-?\d+\.\d+), ?(-?\d+\.\d+)$/.exec(location) ?? [];
  const [lat, lon] = [findProperty(properties, 'geo')?.[3] ?? locationCoordinates].flat();
  const start = parseTimestamp(findProperty(properties, 'dtstart'));
  return {
    summary: getValue(properties, 'summary').slice(0, LIMITS.shortTextLength),
    location: locationCoordinates.length > 0 ? '' : location,
    description: getValue(properties, 'description'),
    url: getValue(properties, 'url'),
    keywords: `${getValue(properties, 'categories')} ${getText(findProperty(properties, 'organizer')?.[1].cn)}`,
    start,
    end:
      parseTimestamp(findProperty(properties, 'dtend')) ??
      addDuration(start, getValue(properties, 'duration')),
    coordinates: createCoordinates(lat, lon),
    attendeeCount: properties.filter(([name]) => name === 'attendee').length,
    isCancelled: /cancel/i.test(method + getValue(properties, 'status')),
    isRecurring: findProperty(properties, 'rrule') !== undefined,
    structuredTexts: properties
      .map(([, , , value]) => getText(value))
      .filter(value => /^[[{]/.test(value) && value.includes('"@type"'))
      .map(value => value.replace(/\\([,;\\])/g, '$1')),
  };
}

function parseTimestamp(property: Property | undefined): Timestamp | undefined {
  const timestamp = parseIsoTimestamp(getText(property?.[3]));
  return (
    timestamp && {
      ...timestamp,
      timeZone: timestamp.timeZone ?? resolveZoneName(getText(property?.[1].tzid)),
    }
  );
}

/** Reads an IANA name, also at the end of a path, or a Windows name. Other times stay as written. */
function resolveZoneName(name: string): string | undefined {
  if (/^(?:Etc\/)?(?:UTC|GMT|Z)$/i.test(name)) {
    return 'UTC';
  }
  const aliases: string[] = findIana(name, '001');
  const suffixes = [-3, -2].map(index => name.split('/').slice(index).join('/'));
  return (
    TIME_ZONES.find(({ id }) => aliases.includes(id))?.id ??
    [...aliases, ...suffixes].find(isRegionalTimeZone)
  );
}

function addDuration(start: Timestamp | undefined, duration: string): Timestamp | undefined {
  if (!start || !/^P[\dTWDHMS]{2,12}$/.test(duration)) {
    return undefined;
  }
  const timeZone = start.timeZone ?? 'UTC';
  const startMs = getInstantMs(`${start.date}T${start.time ?? '00:00'}`, timeZone) ?? 0;
  const end = parseIsoTimestamp(
    getLocalDateTime(startMs + ICAL.Duration.fromString(duration).toSeconds() * 1000, timeZone),
  );
  return end && { ...start, date: end.date, time: start.time && end.time };
}
