import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { TravelDocument, Trip } from '../records/recordTypes';
import { countDaysBetween } from '../foundation/time/calendarDates';

const CHECKED_KINDS = ['passport', 'visa', 'insurance'] as const;
const PASSPORT_VALIDITY_MONTH_COUNT = 6;

export interface DocumentExpiry {
  status: 'valid' | 'expiring' | 'expired' | 'replaced';
  expiresOn: string;
  remainingDayCount: number;
}

export interface DocumentWarning {
  document: TravelDocument;
  kind: (typeof CHECKED_KINDS)[number];
  /** A document that expires later may be the same person's. */
  hasSuccessor: boolean;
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
  const status = remainingDayCount < 0 ? 'expired' : unexpiredStatus;
  return {
    status: data.replaced ? 'replaced' : status,
    expiresOn,
    remainingDayCount,
  };
}

/** `documents` are those that apply to `trip`. A trip that has ended has no warnings. */
export function listDocumentWarnings(
  trip: Trip,
  documents: TravelDocument[],
  today: string,
): DocumentWarning[] {
  const { endDate } = trip.data;
  const requiredDate = formatISO(addMonths(parseISO(endDate), PASSPORT_VALIDITY_MONTH_COUNT), {
    representation: 'date',
  });
  return documents.flatMap((document): DocumentWarning[] => {
    const { tripId, holder, expiresOn, replaced } = document.data;
    const kind = CHECKED_KINDS.find(checkedKind => checkedKind === document.data.kind);
    if (!kind || !expiresOn || replaced || today > endDate) {
      return [];
    }
    // A visa or a policy for all trips that has already expired was for an earlier one.
    const isAffected =
      kind === 'passport'
        ? expiresOn < requiredDate
        : expiresOn < endDate && (tripId !== null || expiresOn >= today);
    const hasSuccessor = documents.some(
      ({ data }) =>
        data.kind === kind &&
        (data.expiresOn ?? '') > expiresOn &&
        (!holder || !data.holder || data.holder === holder),
    );
    const reason = expiresOn < endDate ? 'beforeTripEnd' : 'withinSixMonths';
    return isAffected ? [{ document, kind, expiresOn, reason, hasSuccessor }] : [];
  });
}
