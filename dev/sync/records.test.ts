import { STORAGE_KEYS } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { ApiError } from '@stopfolio/core/api/ApiError';
import { readSyncBacklog, reindexUnreadableRecords } from '@stopfolio/core/sync/syncBacklog';
import { syncRecords } from '@stopfolio/core/sync/syncRecords';
import { deleteRecord } from '@stopfolio/core/trash/deleteRecord';
import { randomUUID } from 'node:crypto';
import { createTripFixture } from '../testing/storeFixtures';
import { createRecordFixture } from './apiFixtures';
import { addCard, editCard } from './cardFixtures';
import { DAY_MS, setUpTestServer } from './startTestServer';
import {
  createSignedInDevices,
  interceptRequests,
  listEnvelopes,
  pushForeignRecords,
  syncDevices,
} from './TestDevice';

const server = setUpTestServer('memory');
let phone;
let tablet;

const listTitles = async ({ store }) =>
  (await store.listRecords('card')).map(card => card.data.title).sort();

beforeEach(async () => {
  [phone, tablet] = await createSignedInDevices(server.origin, 2);
});

test('edits still arrive after one from a clock set to 2031', async () => {
  const [first, second] = [await addCard(phone), await addCard(phone)];
  phone.clock.timeMs = Date.parse('2031-01-01T00:00:00Z');
  await editCard(phone, first.id, { title: 'From 2031' });
  await syncDevices(phone, tablet);
  await editCard(tablet, first.id, { title: 'First' });
  await editCard(tablet, second.id, { title: 'Second' });
  await syncDevices(tablet, phone);
  expect(await listTitles(phone)).toEqual(['First', 'Second']);
  expect(await phone.store.listRecords('conflict')).toEqual([]);
});

test('a tablet unused for 45 days reverts nothing', async () => {
  const [edited, deleted] = [await addCard(phone), await addCard(phone)];
  await syncDevices(phone, tablet);
  server.clock.timeMs += 2 * DAY_MS;
  await editCard(phone, edited.id, { title: 'New X' });
  await deleteRecord(phone.store, deleted);
  await syncDevices(phone);
  server.clock.timeMs += 43 * DAY_MS;
  await syncDevices(tablet, phone);
  for (const device of [phone, tablet]) {
    expect(await listEnvelopes(device)).toMatchObject([{ data: { title: 'New X' } }]);
  }
});

test('trips remain and are uploaded again after the server loses them', async () => {
  const restoreBackup = await server.createBackup();
  await Promise.all([1, 2, 3].map(() => createTripFixture(phone.store)));
  await syncDevices(phone);
  await restoreBackup();
  await syncDevices(phone, tablet);
  expect(await phone.store.listRecords('trip')).toHaveLength(3);
  expect(await tablet.store.listRecords('trip')).toHaveLength(3);
});

test('three expenses arrive once each when the first response is lost', async () => {
  const [tripId, payerId] = [randomUUID(), randomUUID()];
  const expense = { tripId, payerId, splitAmong: [payerId], currency: 'EUR', homeCurrency: 'EUR' };
  await phone.store.runTransaction(transaction =>
    ['1', '2', '3'].map(amount =>
      transaction.createRecord('expense', { ...expense, amount, date: '2027-06-01' }),
    ),
  );
  const phoneWithLostResponses = interceptRequests(phone, async (_request, sendRequest) => {
    await sendRequest();
    throw new ApiError('unreachable', 'response lost');
  });
  await expect(syncDevices(phoneWithLostResponses)).rejects.toThrow('response lost');
  await syncDevices(phone, tablet);
  expect(await listEnvelopes(phone)).toHaveLength(3);
  expect(await listEnvelopes(tablet)).toEqual(await listEnvelopes(phone));
});

test('a conflict record that a restored server derives again replaces the earlier one', async () => {
  const card = await addCard(phone);
  await syncDevices(phone, tablet);
  await editCard(phone, card.id, { title: 'Loser' });
  await syncDevices(phone);
  const restoreBackup = await server.createBackup();
  await phone.store.runTransaction(transaction =>
    transaction.fillEmptyFields('card', card.id, { lat: 38 }),
  );
  tablet.clock.timeMs += DAY_MS;
  const winner = await editCard(tablet, card.id, { title: 'Winner' });
  await syncDevices(phone, tablet);
  await restoreBackup();
  server.clock.timeMs += DAY_MS;
  await pushForeignRecords(phone, [winner]);
  await syncDevices(phone, tablet);
  expect(await listEnvelopes(tablet)).toEqual(await listEnvelopes(phone));
});

test('an edit made while its record is being pushed is sent in the same cycle', async () => {
  const card = await addCard(phone);
  const titles = ['Typed meanwhile'];
  await syncRecords(
    interceptRequests(phone, async (_request, sendRequest) => {
      await Promise.all(titles.splice(0).map(title => editCard(phone, card.id, { title })));
      return sendRequest();
    }),
  );
  await syncDevices(tablet);
  expect(await listTitles(tablet)).toEqual(['Typed meanwhile']);
});

test('a device does not download what it has just pushed', async () => {
  await addCard(phone);
  const recordCounts = [];
  await syncRecords(
    interceptRequests(phone, async (_request, sendRequest) => {
      const body = await sendRequest();
      recordCounts.push(body.records.length);
      return body;
    }),
  );
  expect(recordCounts).toEqual([0, 0]);
});

test('any text survives, across several batches and pages', async () => {
  const notes = '\u0000 \ud83d "%s" \\ \'\n東京 🧳 '.repeat(4000);
  const card = { tripId: randomUUID(), type: 'other', title: 'Note' };
  await phone.store.runTransaction(transaction => {
    for (let index = 0; index < 1100; index++) {
      transaction.createRecord('card', { ...card, notes: index % 30 === 0 ? notes : '' });
    }
  });
  await syncDevices(phone, tablet);
  expect(
    JSON.stringify(await listEnvelopes(tablet)) === JSON.stringify(await listEnvelopes(phone)),
  ).toBe(true);
  expect(
    (await tablet.store.listRecords('card')).filter(({ data }) => data.notes === notes),
  ).toHaveLength(37);
});

test('a record too large for a proxy blocks no other, and is sent after an edit', async () => {
  const proxiedPhone = interceptRequests(phone, ({ body }, sendRequest) =>
    body?.length > 5000
      ? Promise.reject(new ApiError('rejected', 'too large', { status: 413 }))
      : sendRequest(),
  );
  const large = await addCard(phone, { title: 'Large', notes: 'x'.repeat(6000) });
  await addCard(phone, { title: 'Small' });
  await syncDevices(proxiedPhone, tablet);
  expect(await listTitles(tablet)).toEqual(['Small']);
  expect(await readSyncBacklog(phone)).toMatchObject({ rejectedCount: 1, pendingRecordCount: 0 });
  await editCard(phone, large.id, { notes: '' });
  await syncDevices(proxiedPhone, tablet);
  expect(await listTitles(tablet)).toEqual(['Large', 'Small']);
});

test.each(['9999999999999', 'damaged'])(
  'a restored cursor copy (%s) skips no change',
  async cursor => {
    await addCard(phone);
    await syncDevices(phone);
    await tablet.keyValueStore.setItem(STORAGE_KEYS.syncCursor, cursor);
    await syncDevices(tablet);
    expect(await listTitles(tablet)).toEqual(['Museum']);
  },
);

test('keeps the fields and counts the records of a newer release', async () => {
  const data = { tripId: randomUUID(), type: 'other', title: 'Known', loyaltyTier: 'gold' };
  const records = [{ data }, { type: 'visaRule', data: {} }, { data: { ...data, title: 7 } }].map(
    createRecordFixture,
  );
  await pushForeignRecords(phone, records);
  await syncDevices(phone);
  await editCard(phone, records[0].id, { title: 'Edited' });
  await syncDevices(phone, tablet);
  expect(await tablet.store.listRecords('card')).toMatchObject([
    { data: { title: 'Edited', loyaltyTier: 'gold' } },
  ]);
  expect(await readSyncBacklog(tablet)).toMatchObject({ unreadableRecordCount: 2 });

  await tablet.database.executeBatch([{ sql: 'UPDATE records SET readable = 0' }]);
  await reindexUnreadableRecords(tablet.store);
  expect(await listTitles(tablet)).toEqual(['Edited']);
});
