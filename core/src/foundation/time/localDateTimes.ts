import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const MAX_CACHED_INSTANT_COUNT = 10_000;
/** An offset costs an `Intl` call, and each reader of a trip converts the same times. */
const instantCache = new Map<string, number | null>();

// A local date-time is wall-clock text: `YYYY-MM-DDTHH:mm`, or `YYYY-MM-DD` with no known time.

export function getDatePart(localDateTime: string | null): string | null {
  return localDateTime?.slice(0, 10) ?? null;
}

export function getTimePart(localDateTime: string | null): string | null {
  return localDateTime?.slice(11) || null;
}

export function joinDateAndTime(date: string | null, time: string | null): string | null {
  return date && time ? `${date}T${time}` : date;
}

/** `localDateTime` read as UTC, for the difference between two readings of one clock. */
export function getWallClockMs(localDateTime: string): number {
  return Date.parse(`${localDateTime}:00Z`);
}

/** Like `getInstantMs`, but a date without a time lasts until its last minute. */
export function getDueMs(localDateTime: string, timeZone: string): number {
  const dueAt = getTimePart(localDateTime) ? localDateTime : `${localDateTime}T23:59`;
  return getInstantMs(dueAt, timeZone) ?? getWallClockMs(dueAt);
}

/**
 * The instant at which the clocks of `timeZone` show `localDateTime`; null without a time or with
 * an unknown zone. A repeated time is its first occurrence and a skipped time moves forward.
 */
export function getInstantMs(localDateTime: string | null, timeZone: string): number | null {
  if (!localDateTime || !getTimePart(localDateTime)) {
    return null;
  }
  const key = localDateTime + timeZone;
  if (!instantCache.has(key)) {
    if (instantCache.size >= MAX_CACHED_INSTANT_COUNT) {
      instantCache.clear();
    }
    instantCache.set(key, convertWallClock(getWallClockMs(localDateTime), timeZone));
  }
  return instantCache.get(key) ?? null;
}

function convertWallClock(wallClockMs: number, timeZone: string): number | null {
  const getOffsetMs = (timeMs: number): number =>
    tzOffset(timeZone, new Date(timeMs)) * millisecondsInMinute;
  const earlierOffsetMs = getOffsetMs(wallClockMs - millisecondsInDay);
  if (Number.isNaN(earlierOffsetMs)) {
    return null;
  }
  const offsetMs = getOffsetMs(wallClockMs - earlierOffsetMs);
  const isAfterTransition =
    offsetMs !== earlierOffsetMs && getOffsetMs(wallClockMs - offsetMs) === offsetMs;
  return wallClockMs - (isAfterTransition ? offsetMs : earlierOffsetMs);
}
