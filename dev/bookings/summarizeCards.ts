import type { CardProposal } from '@stopfolio/core/extraction/bookings/proposeCards';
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
  'terminal',
  'gate',
  'address',
  'localName',
  'localAddress',
  'phone',
  'price',
  'link',
  'cancelBy',
] as const;

export type CardSummary = Record<string, string | string[] | null>;

/** The cards that saving `proposals` would give. An empty field is null. */
export function summarizeCards(proposals: CardProposal[]): CardSummary[] {
  return proposals.map(({ form, uncertainFields }) => {
    const values = { ...form, endDate: getDatePart(resolveSchedule(form, []).endAt) };
    return {
      ...Object.fromEntries(REPORTED_FIELDS.map(field => [field, values[field] || null])),
      travelers: form.travelers.map(({ name }) => name).join(', ') || null,
      seat: form.travelers[0]?.seat || form.seat || null,
      barcode: null,
      currency: form.priceCurrency,
      status: form.cancelled ? 'cancelled' : null,
      uncertainFields: uncertainFields.map(field =>
        field === 'priceCurrency' ? 'currency' : field,
      ),
    };
  });
}
