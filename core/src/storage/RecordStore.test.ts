import { assertAndroidSql } from '@stopfolio/dev/testing/assertAndroidSql';
import { createInMemoryDatabase } from '@stopfolio/dev/testing/InMemoryDatabase';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { migrateDatabase, NewerDatabaseError } from './migrations';
import { queryEnvelopes } from './recordRows';
import { openRecordStore } from './RecordStore';

const renameTrip = (store, id, name) =>
  store.runTransaction(transaction => transaction.updateRecord('trip', id, { name }));

describe('local writes', () => {
  test('stores the record and its outbox entry, and notifies subscribers', async () => {
    const { store, database } = await createStoreFixture();
    const listener = jest.fn();
    store.subscribeToChanges(listener);
    const trip = await createTripFixture(store);
    expect(await store.getRecord('trip', trip.id)).toEqual(trip);
    expect(await database.queryRows('SELECT type, id FROM outbox')).toEqual([
      { type: 'trip', id: trip.id },
    ]);
    expect(listener).toHaveBeenCalledWith(
      expect.objectContaining({ recordTypes: new Set(['trip']), hasOutboxEntries: true }),
    );
  });

  test('advances updatedAt when the clock moves backwards', async () => {
    const { store, clock } = await createStoreFixture();
    const trip = await createTripFixture(store);
    clock.timeMs -= 86_400_000;
    const renamedTrip = await renameTrip(store, trip.id, 'Renamed');
    expect(Date.parse(renamedTrip.updatedAt)).toBe(Date.parse(trip.updatedAt) + 1);
    expect(renamedTrip.ancestors).toEqual([trip.versionId]);
  });

  test('an editor that changed nothing writes nothing', async () => {
    const { store } = await createStoreFixture();
    const openedTrip = await createTripFixture(store);
    const renamedTrip = await renameTrip(store, openedTrip.id, 'Concurrent edit');
    const savedTrip = await store.runTransaction(transaction =>
      transaction.saveRecord('trip', openedTrip.data, openedTrip),
    );
    expect(savedTrip).toEqual(renamedTrip);
  });

  test('trims ancestors only outside the outbox', async () => {
    const { store, database } = await createStoreFixture();
    const { id } = await createTripFixture(store);
    for (let index = 0; index < 59; index++) {
      await renameTrip(store, id, `Name ${index}`);
    }
    expect((await renameTrip(store, id, 'Unsent')).ancestors).toHaveLength(60);
    await database.executeBatch([{ sql: 'DELETE FROM outbox' }]);
    expect((await renameTrip(store, id, 'Sent')).ancestors).toHaveLength(50);
  });

  test('a background write fills only empty fields and keeps the version', async () => {
    const { store } = await createStoreFixture();
    const trip = await createTripFixture(store);
    const card = await store.runTransaction(transaction =>
      transaction.createRecord('card', { tripId: trip.id, type: 'hotel', title: 'Inn' }),
    );
    await store.runTransaction(transaction =>
      transaction.fillEmptyFields('card', card.id, { lat: 1, title: 'Other' }),
    );
    expect(await store.getRecord('card', card.id)).toEqual({
      ...card,
      revision: 1,
      data: { ...card.data, lat: 1 },
    });
  });

  test('writes nothing when one record of a transaction is invalid', async () => {
    const { store } = await createStoreFixture();
    const { id: tripId } = await createTripFixture(store);
    const result = store.runTransaction(transaction => {
      transaction.createRecord('card', { tripId, type: 'other', title: 'Valid' });
      transaction.createRecord('card', {
        tripId,
        type: 'other',
        title: 'Long',
        notes: 'x'.repeat(100_001),
      });
    });
    await expect(result).rejects.toMatchObject({
      issues: [{ field: 'notes', code: 'tooLong', values: { limit: 100_000 } }],
    });
    expect(await store.listRecords('card')).toEqual([]);
  });

  test('keeps fields and record types from a newer release', async () => {
    const { store, database } = await createStoreFixture();
    const trip = await createTripFixture(store);
    await store.runTransaction(transaction => {
      transaction.storeRemoteRecord({ ...trip, data: { ...trip.data, mood: 'calm' } });
      transaction.storeRemoteRecord({ ...trip, type: 'journalEntry', data: { text: 'Hello' } });
    });
    expect((await renameTrip(store, trip.id, 'Renamed')).data.mood).toBe('calm');
    expect(await queryEnvelopes(database, "WHERE type = 'journalEntry'")).toMatchObject([
      { data: { text: 'Hello' } },
    ]);
  });

  test('deletes and restores a synced record that omits fields with a default', async () => {
    const { store } = await createStoreFixture();
    const trip = await createTripFixture(store);
    const card = { ...trip, type: 'card', data: { tripId: trip.id, type: 'other', title: 'Tour' } };
    await store.runTransaction(transaction => transaction.storeRemoteRecord(card));
    await store.runTransaction(transaction => transaction.setDeleted(card, true));
    expect(await store.listRecords('card')).toEqual([]);
    await store.runTransaction(transaction => transaction.setDeleted(card, false));
    expect(await store.listRecords('card')).toMatchObject([{ data: card.data }]);
  });
});

describe('opening', () => {
  test('reports a newer database and leaves it unchanged', async () => {
    const { store, database, clock } = await createStoreFixture();
    await createTripFixture(store);
    await database.executeBatch([{ sql: 'PRAGMA user_version = 99' }]);
    await expect(openRecordStore(database, clock)).rejects.toThrow(NewerDatabaseError);
    expect(await store.listRecords('trip')).toHaveLength(1);
  });

  test('reports a damaged database and leaves it unchanged', async () => {
    const damagedBytes = new Uint8Array(8192).fill(7);
    const database = await createInMemoryDatabase(damagedBytes);
    await expect(migrateDatabase(database)).rejects.toThrow('not a database');
    await expect(database.queryRows('SELECT name FROM sqlite_master')).rejects.toThrow(
      'not a database',
    );
  });

  test('rolls a failed migration back whole', async () => {
    const database = await createInMemoryDatabase();
    const migrations = [['CREATE TABLE first (id)'], ['CREATE TABLE second (id)', 'NOT SQL']];
    await expect(migrateDatabase(database, migrations)).rejects.toThrow('syntax error');
    expect(await database.queryRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
    expect(await database.queryRows('SELECT name FROM sqlite_master')).toEqual([{ name: 'first' }]);
  });
});

test.each([
  ['CREATE VIRTUAL TABLE texts USING fts5(text)', []],
  ['INSERT INTO t VALUES (1) ON CONFLICT (id) DO UPDATE SET id = 2', []],
  ['DELETE FROM t RETURNING id', []],
  ["SELECT json_extract(data, '$.a') FROM t", []],
  ['SELECT row_number() OVER () FROM t', []],
  ['SELECT 1 FROM t WHERE (type, id) IN (SELECT type, id FROM u)', []],
  ['REPLACE INTO t VALUES (1)', []],
  ['SELECT 1 FROM t WHERE id = ?', [null]],
  ['INSERT INTO t VALUES (?)', Array(1000).fill(1)],
])('the test database rejects %s', (sql, parameters) => {
  expect(() => assertAndroidSql(sql, parameters)).toThrow(/Android/);
});
