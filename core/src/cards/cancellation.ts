import { millisecondsInDay } from 'date-fns/constants';
import { getDueMs } from '../foundation/time/localDateTimes';
import type { Card } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { CardData } from './cardTimes';

const ENDING_SOON_MS = 3 * millisecondsInDay;

export interface FreeCancellation {
  /** As printed, in the zone of the card's start. */
  cancelBy: string;
  deadlineMs: number;
  state: 'open' | 'endingSoon' | 'ended';
}

/** Null without a deadline, and once the booking is cancelled. A date alone lasts the whole day. */
export function findFreeCancellation(
  { cancelBy, cancelled, startTimeZone }: CardData,
  nowMs: number,
  deviceTimeZone: string,
): FreeCancellation | null {
  if (!cancelBy || cancelled) {
    return null;
  }
  const deadlineMs = getDueMs(cancelBy, startTimeZone ?? deviceTimeZone);
  const openState = deadlineMs - nowMs <= ENDING_SOON_MS ? 'endingSoon' : 'open';
  return { cancelBy, deadlineMs, state: deadlineMs < nowMs ? 'ended' : openState };
}

export function setCardCancelled(
  store: RecordStore,
  cardId: string,
  cancelled: boolean,
): Promise<Card> {
  return store.runTransaction(transaction =>
    transaction.updateRecord('card', cardId, { cancelled }),
  );
}
