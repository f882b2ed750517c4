import type { Traveler } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import {
  assertNoIssues,
  findMissingFields,
  ValidationError,
} from '../foundation/validation/ValidationError';

export function listActiveTravelers(travelers: Traveler[]): Traveler[] {
  return travelers.filter(({ data }) => !data.archived);
}

/** Adding the name of an archived traveler brings that traveler back. */
export function addTraveler(store: RecordStore, tripId: string, name: string): Promise<Traveler> {
  return store.runTransaction(async transaction => {
    const travelers = await store.listRecords('traveler', tripId);
    assertUsableName(name, listActiveTravelers(travelers));
    const archivedTraveler = findTravelerByName(travelers, name);
    if (archivedTraveler) {
      return transaction.updateRecord('traveler', archivedTraveler.id, { name, archived: false });
    }
    const order = Math.max(0, ...travelers.map(({ data }) => data.order + 1));
    return transaction.createRecord('traveler', { tripId, name, order });
  });
}

export function renameTraveler(
  store: RecordStore,
  traveler: Traveler,
  name: string,
): Promise<Traveler> {
  return store.runTransaction(async transaction => {
    const travelers = await store.listRecords('traveler', traveler.data.tripId);
    assertUsableName(
      name,
      travelers.filter(({ id }) => id !== traveler.id),
    );
    return transaction.updateRecord('traveler', traveler.id, { name });
  });
}

/** An archived traveler is left out of new expenses. Past expenses and balances do not change. */
export function setTravelerArchived(
  store: RecordStore,
  travelerId: string,
  archived: boolean,
): Promise<Traveler> {
  return store.runTransaction(transaction =>
    transaction.updateRecord('traveler', travelerId, { archived }),
  );
}

/** Two devices can each add one name, so the later of two equal names is numbered. */
export function numberEqualNames(travelers: Traveler[]): Traveler[] {
  const names = travelers.map(({ data }) => normalizeName(data.name));
  return travelers.map((traveler, index) => {
    const earlierCount = names.slice(0, index).filter(name => name === names[index]).length;
    const name = `${traveler.data.name} (${earlierCount + 1})`;
    return earlierCount > 0 ? { ...traveler, data: { ...traveler.data, name } } : traveler;
  });
}

function assertUsableName(name: string, otherTravelers: Traveler[]): void {
  assertNoIssues(findMissingFields({ name }, ['name']));
  if (findTravelerByName(otherTravelers, name)) {
    const message = `traveler.name (${name}) must be unique within the trip`;
    throw new ValidationError([{ field: 'name', code: 'travelerNameTaken', message }]);
  }
}

function findTravelerByName(travelers: Traveler[], name: string): Traveler | undefined {
  return travelers.find(({ data }) => normalizeName(data.name) === normalizeName(name));
}

/** Keeps accents, which tell names apart. */
function normalizeName(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();
}
