import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Clock } from '../adapters/Clock';

export interface DateRange {
  startDate: string;
  endDate: string;
}

// A calendar date is `YYYY-MM-DD` text. Arithmetic runs in UTC, where every day has 24 hours.

/** `year` has four digits and `month` counts from 1. Undefined for a day that the calendar lacks. */
export function buildCalendarDate(year: number, month: number, day: number): string | undefined {
  const instant = new Date(Date.UTC(year, month - 1, day));
  const isValid = instant.getUTCMonth() === month - 1 && instant.getUTCDate() === day;
  return isValid ? instant.toISOString().slice(0, 10) : undefined;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** `endDate − startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Every date from `startDate` to `endDate`, inclusive. */
export function listCalendarDates(startDate: string, endDate: string): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addCalendarDays(startDate, index),
  );
}

export function isDateWithin(date: string, startDate: string, endDate: string): boolean {
  return startDate <= date && date <= endDate;
}

/** The wall-clock time `YYYY-MM-DDTHH:mm` in `timeZone` at the instant `timeMs`. */
export function getLocalDateTime(timeMs: number, timeZone: string): string {
  const offsetMs = tzOffset(timeZone, new Date(timeMs)) * millisecondsInMinute;
  return new Date(timeMs + offsetMs).toISOString().slice(0, 16);
}

/** The device's local date. */
export function getToday(clock: Clock): string {
  return getLocalDateTime(clock.getTimeMs(), clock.getTimeZone()).slice(0, 10);
}

/** The first day of the month that is `monthCount` months from the month of `date`. */
export function addCalendarMonths(date: string, monthCount: number): string {
  const instant = new Date(date);
  instant.setUTCMonth(instant.getUTCMonth() + monthCount, 1);
  return instant.toISOString().slice(0, 10);
}

/** Moves `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm` by whole days and keeps the time. */
export function shiftLocalDateTime(localDateTime: string, dayCount: number): string {
  return addCalendarDays(localDateTime.slice(0, 10), dayCount) + localDateTime.slice(10);
}
