import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { randomUUID } from 'node:crypto';
import { resetSync } from '../sync/syncPosition';
import { listConflicts, listFieldDifferences } from './conflicts';
import { restoreConflict } from './resolveConflict';
import { deleteUnreferencedFiles, purgeGuestTombstones } from './deleteExpiredData';
import { deleteRecord, restoreRecord } from './deleteRecord';
import { listTrash } from './listTrash';

const DAY_MS = 86_400_000;

async function createTrashFixture() {
  const fixture = await createStoreFixture();
  const { store } = fixture;
  const trip = await createTripFixture(store);
  const addCard = (title, tripId = trip.id) =>
    store.runTransaction(transaction =>
      transaction.createRecord('card', { tripId, type: 'other', title }),
    );
  const listTrashIds = async () => (await listTrash(store)).map(record => record.id);
  const listCardTitles = async () =>
    (await store.listRecords('card')).map(card => card.data.title).sort();
  return { ...fixture, trip, addCard, listTrashIds, listCardTitles };
}

test('restoring a trip restores what was deleted with it, and not what was deleted before', async () => {
  const { store, trip, addCard, listTrashIds, listCardTitles } = await createTrashFixture();
  await addCard('Kept');
  const earlierCard = await addCard('Deleted earlier');
  await deleteRecord(store, earlierCard);
  await deleteRecord(store, trip);
  expect(await listCardTitles()).toEqual([]);
  expect(await listTrashIds()).toEqual([trip.id, earlierCard.id]);
  await restoreRecord(store, trip);
  expect(await listCardTitles()).toEqual(['Kept']);
});

test('a live card of a deleted trip is listed, and restoring it restores the trip', async () => {
  const { store, trip, addCard, listTrashIds } = await createTrashFixture();
  await deleteRecord(store, trip);
  const card = await addCard('Added elsewhere');
  expect(await listTrashIds()).toContain(card.id);
  await restoreRecord(store, card);
  expect(await listTrashIds()).toEqual([]);
});

test('restoring a card whose trip is gone creates the replacement trip', async () => {
  const { store, trip, addCard, listTrashIds } = await createTrashFixture();
  const card = await addCard('Orphan', randomUUID());
  await restoreRecord(store, card, { ...trip.data, name: 'Recovered' });
  expect(await store.getRecord('trip', card.data.tripId)).toMatchObject({
    data: { name: 'Recovered' },
  });
  expect(await listTrashIds()).toEqual([]);
});

test('a tombstone is listed for 30 days, and then purged only on a device that never synced', async () => {
  const { store, database, clock, addCard, listTrashIds } = await createTrashFixture();
  const card = await addCard('Old');
  await deleteRecord(store, card);
  const countTombstones = async () =>
    (await database.queryRows('SELECT 1 FROM records WHERE deleted = 1')).length;
  clock.timeMs += 29 * DAY_MS;
  await purgeGuestTombstones(store);
  expect(await listTrashIds()).toEqual([card.id]);

  clock.timeMs += 2 * DAY_MS;
  // Joining an account leaves every record in the outbox, as on a guest device.
  await store.runTransaction(resetSync);
  await purgeGuestTombstones(store);
  expect([await listTrashIds(), await countTombstones()]).toEqual([[], 1]);

  await database.executeBatch([{ sql: 'DELETE FROM local_values' }]);
  await purgeGuestTombstones(store);
  expect(await countTombstones()).toBe(0);
});

test('a conflict shows its differences and can replace the winner', async () => {
  const { store, addCard, listCardTitles } = await createTrashFixture();
  const card = await addCard('Winner');
  await store.runTransaction(transaction =>
    transaction.createRecord('conflict', { ...card, data: { ...card.data, title: 'Loser' } }),
  );
  const [details] = await listConflicts(store, card.id);
  expect(listFieldDifferences(details)).toEqual([
    { field: 'title', loserValue: 'Loser', winnerValue: 'Winner' },
  ]);
  await restoreConflict(store, details);
  expect([await listCardTitles(), await listConflicts(store)]).toEqual([['Loser'], []]);
});

test('only media that nothing has named for a day is deleted', async () => {
  const { store, clock } = await createStoreFixture();
  const mediaFiles = new InMemoryFileStore();
  const [coverId, draftFileId, unusedId] = [randomUUID(), randomUUID(), randomUUID()];
  await Promise.all(
    [coverId, draftFileId, unusedId].map(id => mediaFiles.writeFile(id, new Uint8Array(1))),
  );
  await deleteRecord(store, await createTripFixture(store, { coverPhotoId: coverId }));
  await store.setLocalValue('draft:card', { attachments: [{ mediaId: draftFileId }] });
  await deleteUnreferencedFiles(store, mediaFiles);
  expect(await mediaFiles.listFileIds()).toHaveLength(3);
  clock.timeMs += DAY_MS;
  await deleteUnreferencedFiles(store, mediaFiles);
  expect(await mediaFiles.listFileIds()).toEqual([coverId, draftFileId]);
});
