import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { TravelDocument, Trip } from '../records/recordTypes';
import { countDaysBetween } from '../foundation/time/calendarDates';

const PASSPORT_VALIDITY_MONTH_COUNT = 6;

export interface DocumentExpiry {
  status: 'valid' | 'expiring' | 'expired';
  expiresOn: string;
  remainingDayCount: number;
}

export interface PassportWarning {
  passport: TravelDocument;
  expiresOn: string;
  reason: 'beforeTripEnd' | 'withinSixMonths';
}

/** A document is valid through its expiry date, and expiring from the day of its reminder. */
export function getDocumentExpiry({ data }: TravelDocument, today: string): DocumentExpiry | null {
  const { expiresOn, reminderDaysBefore } = data;
  if (!expiresOn) {
    return null;
  }
  const remainingDayCount = countDaysBetween(today, expiresOn);
  const unexpiredStatus = remainingDayCount <= reminderDaysBefore ? 'expiring' : 'valid';
  return {
    status: remainingDayCount < 0 ? 'expired' : unexpiredStatus,
    expiresOn,
    remainingDayCount,
  };
}

/** `documents` are those that apply to `trip`. A trip that has ended has no warnings. */
export function listPassportWarnings(
  trip: Trip,
  documents: TravelDocument[],
  today: string,
): PassportWarning[] {
  const { endDate } = trip.data;
  const requiredDate = formatISO(addMonths(parseISO(endDate), PASSPORT_VALIDITY_MONTH_COUNT), {
    representation: 'date',
  });
  return documents.flatMap((passport): PassportWarning[] => {
    const { kind, expiresOn } = passport.data;
    return kind === 'passport' && expiresOn && expiresOn < requiredDate && today <= endDate
      ? [{ passport, expiresOn, reason: expiresOn < endDate ? 'beforeTripEnd' : 'withinSixMonths' }]
      : [];
  });
}
