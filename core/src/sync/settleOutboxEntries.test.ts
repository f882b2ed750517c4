import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { settleOutboxEntries } from './settleOutboxEntries';

test('stamps confirmed records, and keeps rejected ones and those edited since sending', async () => {
  const { store, database } = await createStoreFixture();
  const ids = [];
  while (ids.length < 6) {
    ids.push((await createTripFixture(store)).id);
  }
  const sequences = (await database.queryRows('SELECT sequence FROM outbox ORDER BY 1')).map(
    row => row.sequence,
  );
  await store.runTransaction(transaction =>
    transaction.updateRecord('trip', ids[1], { name: 'Edited' }),
  );
  const response = {
    confirmed: [
      { index: 0, changedAt: 100 },
      { index: 1, changedAt: 101 },
      { index: 2, changedAt: 102 },
      { index: 4, changedAt: 104 },
      { index: 5, changedAt: 200 },
    ],
    rejected: [{ index: 3, reason: 'account_full' }],
  };

  await store.runTransaction(transaction => settleOutboxEntries(transaction, sequences, response));

  const trips = await Promise.all(ids.map(id => store.getRecord('trip', id)));
  expect(trips.map(trip => trip.changedAt)).toEqual([100, null, 102, null, 104, 200]);
  expect(
    await database.queryRows('SELECT id, rejection_reason FROM outbox ORDER BY sequence'),
  ).toEqual([
    { id: ids[3], rejection_reason: 'account_full' },
    { id: ids[1], rejection_reason: null },
  ]);
});
