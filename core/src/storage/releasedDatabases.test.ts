import { FakeClock } from '@stopfolio/dev/fakes/FakeClock';
import { createInMemoryDatabase } from '@stopfolio/dev/testing/InMemoryDatabase';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { searchRecords } from '../search/searchRecords';
import { queryRecords } from './recordRows';
import { openRecordStore } from './RecordStore';
import { listConflicts } from '../trash/conflicts';
import { restoreConflict } from '../trash/resolveConflict';

const readFixture = name => readFileSync(join(__dirname, '../../../dev/fixtures/databases', name));
const indexById = records => Object.fromEntries(records.map(record => [record.id, record]));

test.each(['1.0.0', '2.0.0'])('a database written by release %s opens whole', async release => {
  const expected = JSON.parse(readFixture(`${release}.generated.json`));
  const database = await createInMemoryDatabase(new Uint8Array(readFixture(`${release}.sqlite`)));
  const store = await openRecordStore(database, new FakeClock());

  expect(indexById(await queryRecords(database, '1'))).toMatchObject(indexById(expected.records));
  expect(Object.fromEntries(await store.listLocalValues(''))).toMatchObject(expected.localValues);
  expect(await database.queryRows('SELECT 1 FROM outbox')).toHaveLength(
    expected.outboxCount ?? expected.records.length,
  );
  const references = await database.queryRows('SELECT DISTINCT media_id FROM media_references');
  expect(references.map(row => row.media_id).sort()).toEqual(expected.mediaIds);
  expect(await searchRecords(store, ['orlem'], { groupLimit: 5 })).toContainEqual(
    expect.objectContaining({ type: 'card' }),
  );
});

describe('upgrading from database 1', () => {
  const { records } = JSON.parse(readFixture('1.0.0.generated.json'));
  const hotel = records.find(({ type }) => type === 'card');
  const openDatabase = () => createInMemoryDatabase(new Uint8Array(readFixture('1.0.0.sqlite')));

  test('a draft gets the version that it opened, if the record still has it', async () => {
    const database = await openDatabase();
    const { id, versionId, ancestors, updatedAt, data } = hotel;
    const draft = { values: { notes: '"base":{' }, base: { id, versionId, ancestors } };
    const staleDraft = { ...draft, base: { ...draft.base, versionId: id } };
    await database.executeBatch(
      Object.entries({ draft, staleDraft }).map(([name, value]) => ({
        sql: 'INSERT INTO local_values VALUES (?, ?)',
        parameters: [`draft:${name}`, JSON.stringify(value)],
      })),
    );
    const store = await openRecordStore(database, new FakeClock());
    expect(Object.fromEntries(await store.listLocalValues('draft:'))).toMatchObject({
      'draft:draft': { ...draft, base: { id, versionId, updatedAt, data } },
    });
    expect(await store.getLocalValue('draft:staleDraft')).toEqual(staleDraft);
  });

  test('its conflict can be restored, which stamps only the field that differs', async () => {
    const store = await openRecordStore(await openDatabase(), new FakeClock());
    await restoreConflict(store, (await listConflicts(store))[0]);
    const { data, stamps } = await store.getRecord('card', hotel.id);
    expect(data).toMatchObject({ ...hotel.data, notes: 'Other version' });
    expect(Object.keys(stamps.units)).toEqual(['notes']);
    expect(await listConflicts(store)).toEqual([]);
  });
});
