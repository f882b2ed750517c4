import type { AirportDirectory } from '@stopfolio/core/airports/AirportDirectory';
import { proposeCards } from '@stopfolio/core/extraction/bookings/proposeCards';
import { resolveSchedule } from '@stopfolio/core/cards/cardForm';
import { getDatePart } from '@stopfolio/core/foundation/time/localDateTimes';

const REPORTED_FIELDS = [
  'type',
  'transportMode',
  'title',
  'confirmation',
  'flightNumber',
  'startDate',
  'startTime',
  'endDate',
  'endTime',
  'origin',
  'originCode',
  'destination',
  'destinationCode',
  'address',
  'phone',
] as const;

/** The cards that Smart Paste would save for `text`. An empty field is null. */
export function summarizeCards(
  text: string,
  referenceDate: string,
  airports: AirportDirectory,
): Record<string, string | null>[] {
  return proposeCards(text, referenceDate, airports).map(({ form }) => {
    const values = { ...form, endDate: getDatePart(resolveSchedule(form, []).endAt) };
    return Object.fromEntries(REPORTED_FIELDS.map(field => [field, values[field] || null]));
  });
}
