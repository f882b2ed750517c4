import type { RecordInput, Trip } from '@stopfolio/core/records/recordTypes';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import type { Transaction } from '@stopfolio/core/storage/Transaction';
import { addCalendarDays } from '@stopfolio/core/foundation/time/calendarDates';
import { getDatePart, joinDateAndTime } from '@stopfolio/core/foundation/time/localDateTimes';
import sample from './sampleTrip.json';

/** `start` and `end` are a trip day number, optionally followed by a time: `2 15:00`. */
type SampleCard = Omit<RecordInput<'card'>, 'tripId' | 'attachments' | 'travelers'> & {
  start?: string;
  end?: string;
};

/**
 * Writes three weeks in Japan, Korea and Vietnam: five stops, 40 cards, three travellers, expenses
 * and a packing list. Businesses, people, phone numbers and booking codes are invented.
 */
export function writeSampleTrip(store: RecordStore, startDate: string): Promise<Trip> {
  const getDate = (dayNumber: number): string => addCalendarDays(startDate, dayNumber - 1);
  return store.runTransaction(transaction => {
    const trip = transaction.createRecord('trip', {
      name: sample.name,
      startDate,
      endDate: getDate(sample.dayCount),
      homeCurrency: sample.homeCurrency,
      createdAt: new Date(transaction.timeMs).toISOString(),
    });
    const tripId = trip.id;
    sample.stops.forEach((stop, order) =>
      transaction.createRecord('stop', {
        ...stop,
        tripId,
        order,
        arrive: getDate(stop.arrive),
        depart: getDate(stop.depart),
      }),
    );
    writeCards(transaction, tripId, getDate);
    writeExpenses(transaction, tripId, getDate);
    sample.packingItems.forEach((item, order) =>
      transaction.createRecord('packingItem', { ...item, tripId, order }),
    );
    return trip;
  });
}

function writeCards(
  transaction: Transaction,
  tripId: string,
  getDate: (dayNumber: number) => string,
): void {
  const parseSampleTime = (text = ''): string | null => {
    const [dayNumber, time = null] = text.split(' ');
    return dayNumber ? joinDateAndTime(getDate(Number(dayNumber)), time) : null;
  };
  for (const { start, end, ...fields } of sample.cards as SampleCard[]) {
    const card = { ...fields, startAt: parseSampleTime(start), endAt: parseSampleTime(end) };
    transaction.createRecord('card', { ...card, tripId, dayDate: getDatePart(card.startAt) });
  }
}

function writeExpenses(
  transaction: Transaction,
  tripId: string,
  getDate: (dayNumber: number) => string,
): void {
  const travelers = sample.travelers.map(name =>
    transaction.createRecord('traveler', { tripId, name }),
  );
  for (const { day, payer, ...expense } of sample.expenses) {
    transaction.createRecord('expense', {
      ...expense,
      tripId,
      date: getDate(day),
      homeCurrency: sample.homeCurrency,
      payerId: travelers.find(traveler => traveler.data.name === payer)?.id,
      splitAmong: travelers.map(traveler => traveler.id),
    } as RecordInput<'expense'>);
  }
}
