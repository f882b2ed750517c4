import { createTripFileDevice } from '@stopfolio/dev/testing/TripFileDevice';
import { writeCompleteTrip } from '@stopfolio/dev/testing/writeCompleteTrip';
import { strFromU8, unzipSync } from 'fflate';
import { listConflicts, listFieldDifferences } from '../../trash/conflicts';
import { purgeGuestTombstones } from '../../trash/deleteExpiredData';
import { deleteRecord, restoreRecord } from '../../trash/deleteRecord';

let owner;
let friend;
let trip;
let flight;

function advanceClocks(durationMs = 60_000) {
  [owner, friend].forEach(({ store }) => (store.clock.timeMs += durationMs));
}

async function sendFile(sender, recipient, selection) {
  const bytes = await sender.exportTrip(trip.id, selection);
  advanceClocks();
  await recipient.importFile(bytes, { updatesCopy: true });
  advanceClocks();
  return bytes;
}

async function editFlight({ store }, patch) {
  advanceClocks();
  await store.runTransaction(transaction => transaction.updateRecord('card', flight.id, patch));
  advanceClocks();
}

const readFlight = async ({ store }) => (await store.getRecord('card', flight.id))?.data;

beforeEach(async () => {
  [owner, friend] = [await createTripFileDevice(), await createTripFileDevice()];
  trip = await writeCompleteTrip(owner.store, owner.mediaFiles);
  flight = (await owner.store.listRecords('card')).find(({ data }) => data.type === 'flight');
  await sendFile(owner, friend);
});

test('previews a moved flight and merges it, in both directions', async () => {
  await editFlight(friend, { notes: 'Bring snacks' });
  const expense = await friend.store.runTransaction(transaction =>
    transaction.createRecord('expense', {
      tripId: trip.id,
      amount: '12.00',
      currency: 'EUR',
      homeCurrency: 'EUR',
      date: '2027-06-02',
    }),
  );
  await editFlight(owner, { startAt: '2027-06-04T07:00' });
  expect((await friend.previewFile(await owner.exportTrip(trip.id))).update.updates).toMatchObject([
    {
      kind: 'changed',
      previous: { data: { startAt: flight.data.startAt } },
      record: { data: { startAt: '2027-06-04T07:00' } },
    },
  ]);
  await sendFile(owner, friend);
  const bytes = await sendFile(friend, owner);
  for (const device of [owner, friend]) {
    expect(await readFlight(device)).toMatchObject({
      startAt: '2027-06-04T07:00',
      notes: 'Bring snacks',
    });
    expect(await device.store.getRecord('expense', expense.id)).not.toBeNull();
    expect(await device.store.listRecords('trip')).toHaveLength(1);
    expect(await listConflicts(device.store)).toEqual([]);
    expect((await device.previewFile(bytes)).update.updates).toEqual([]);
  }
});

test('keeps the replaced value of a field that both changed', async () => {
  await editFlight(friend, { seat: '1A' });
  await editFlight(owner, { seat: '2B' });
  await sendFile(owner, friend);
  expect((await listConflicts(friend.store)).flatMap(entry => listFieldDifferences(entry))).toEqual(
    [{ field: 'seat', loserValue: '1A', winnerValue: '2B' }],
  );
});

test.each([0, 45])('carries a deletion of %i days ago, without its content', async dayCount => {
  await deleteRecord(owner.store, flight);
  advanceClocks(dayCount * 86_400_000);
  await purgeGuestTombstones(owner.store);
  await sendFile(friend, owner);
  const bytes = await sendFile(owner, friend);
  expect([await readFlight(owner), await readFlight(friend)]).toEqual([undefined, undefined]);
  const text = Object.values(unzipSync(bytes))
    .map(entry => strFromU8(entry, true))
    .join();
  expect(text).not.toMatch(new RegExp(`${flight.data.title}|${flight.id}`));
});

test('applies a deletion that precedes the import of an earlier edit', async () => {
  await editFlight(owner, { seat: '2B' });
  const olderBytes = await owner.exportTrip(trip.id);
  await deleteRecord(owner.store, flight);
  advanceClocks();
  await friend.importFile(olderBytes, { updatesCopy: true });
  await sendFile(owner, friend);
  await friend.importFile(olderBytes, { updatesCopy: true });
  expect(await readFlight(friend)).toBeUndefined();
});

test('an edit after the deletion keeps the record', async () => {
  await deleteRecord(owner.store, flight);
  await editFlight(friend, { seat: '1A' });
  await sendFile(owner, friend);
  await sendFile(friend, owner);
  expect([await readFlight(owner), await readFlight(friend)]).toMatchObject([
    { seat: '1A' },
    { seat: '1A' },
  ]);
});

test('a restore outlasts the echo of its deletion', async () => {
  await deleteRecord(owner.store, flight);
  const bytes = await owner.exportTrip(trip.id);
  advanceClocks();
  await restoreRecord(owner.store, flight);
  advanceClocks();
  await friend.importFile(bytes, { updatesCopy: true });
  await sendFile(friend, owner);
  await sendFile(owner, friend);
  expect([await readFlight(owner), await readFlight(friend)]).toEqual([flight.data, flight.data]);
});

test('a part that is left out deletes nothing', async () => {
  const [expense] = await friend.store.listRecords('expense');
  await deleteRecord(friend.store, expense);
  const expectedRecords = await owner.listEnvelopes();
  await sendFile(friend, owner, { includesBudget: false, includesPacking: false });
  expect(await owner.listEnvelopes()).toEqual(expectedRecords);
});

test('never changes a document that belongs to all trips', async () => {
  const [passport] = await owner.store.listRecords('document', null);
  const selection = { documentChoices: { [passport.id]: true } };
  await sendFile(owner, friend, selection);
  await friend.store.runTransaction(transaction =>
    transaction.updateRecord('document', passport.id, { number: 'X' }),
  );
  await sendFile(friend, owner, selection);
  await deleteRecord(friend.store, passport);
  await sendFile(friend, owner, selection);
  expect(await owner.store.listRecords('document', null)).toEqual([passport]);
});

test('brings a deleted trip back whole, with the changes of the file', async () => {
  await deleteRecord(friend.store, trip);
  await deleteRecord(owner.store, flight);
  await sendFile(owner, friend);
  expect(await friend.store.listRecords('trip')).toMatchObject([{ id: trip.id }]);
  expect(await friend.store.listRecords('card')).toHaveLength(2);
});

test('labels a separate copy', async () => {
  const { tripIds } = await friend.importFile(await owner.exportTrip(trip.id));
  expect((await friend.store.getRecord('trip', tripIds[0])).data.copiedAt).toBe(
    new Date(friend.store.clock.timeMs).toISOString(),
  );
});
