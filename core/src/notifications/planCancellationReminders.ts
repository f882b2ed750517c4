import { millisecondsInDay } from 'date-fns/constants';
import { findFreeCancellation } from '../cards/cancellation';
import { REMINDER_TIME } from '../documents/planReminders';
import { addCalendarDays, getLocalDateTime, getToday } from '../foundation/time/calendarDates';
import { getDueMs } from '../foundation/time/localDateTimes';
import { getOwningTripId } from '../records/recordData';
import type { Trip } from '../records/recordTypes';
import { findRecords } from '../storage/recordQueries';
import type { RecordStore } from '../storage/RecordStore';
import { loadItinerary } from '../timeline/loadItinerary';
import { getLockScreenTitle } from '../widgets/lockScreenTitle';
import { listUnfinishedTrips } from '../widgets/upcomingTrips';

export interface CancellationReminder {
  cardId: string;
  /** Without the confirmation number. */
  title: string;
  cancelBy: string;
  triggerAtMs: number;
}

/** One for each open deadline, at the device's last 09:00 that leaves a full day to act. */
export async function planCancellationReminders(
  store: RecordStore,
): Promise<CancellationReminder[]> {
  const { clock } = store;
  const deviceTimeZone = clock.getTimeZone();
  const reminders: CancellationReminder[] = [];
  for (const trip of await listTripsWithDeadlines(store)) {
    for (const card of (await loadItinerary(store, trip)).cards) {
      const cancellation = findFreeCancellation(card.data, clock.getTimeMs(), deviceTimeZone);
      if (cancellation && cancellation.state !== 'ended') {
        reminders.push({
          cardId: card.id,
          title: getLockScreenTitle(card),
          cancelBy: cancellation.cancelBy,
          triggerAtMs: getTriggerMs(cancellation.deadlineMs, deviceTimeZone),
        });
      }
    }
  }
  return reminders;
}

async function listTripsWithDeadlines(store: RecordStore): Promise<Trip[]> {
  const [trips, cards] = await Promise.all([
    listUnfinishedTrips(store, getToday(store.clock)),
    findRecords(store, { types: ['card'], deleted: false, filledField: 'cancelBy' }),
  ]);
  return trips.filter(({ id }) => cards.some(card => getOwningTripId(card) === id));
}

function getTriggerMs(deadlineMs: number, timeZone: string): number {
  const [date = '', time = ''] = getLocalDateTime(deadlineMs - millisecondsInDay, timeZone).split(
    'T',
  );
  const triggerDate = time < REMINDER_TIME ? addCalendarDays(date, -1) : date;
  return getDueMs(`${triggerDate}T${REMINDER_TIME}`, timeZone);
}
