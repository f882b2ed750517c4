import { FakeClock } from '@stopfolio/dev/fakes/FakeClock';
import { createInMemoryDatabase } from '@stopfolio/dev/testing/InMemoryDatabase';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { searchRecords } from '../search/searchRecords';
import { queryRecords } from './recordRows';
import { openRecordStore } from './RecordStore';

const readFixture = name => readFileSync(join(__dirname, '../../../dev/fixtures/databases', name));
const indexById = records => Object.fromEntries(records.map(record => [record.id, record]));

test.each(['1.0.0'])('a database written by release %s opens whole', async release => {
  const expected = JSON.parse(readFixture(`${release}.generated.json`));
  const database = await createInMemoryDatabase(new Uint8Array(readFixture(`${release}.sqlite`)));
  const store = await openRecordStore(database, new FakeClock());

  expect(indexById(await queryRecords(database, '1'))).toMatchObject(indexById(expected.records));
  expect(Object.fromEntries(await store.listLocalValues(''))).toMatchObject(expected.localValues);
  expect(await database.queryRows('SELECT 1 FROM outbox')).toHaveLength(expected.records.length);
  const references = await database.queryRows('SELECT DISTINCT media_id FROM media_references');
  expect(references.map(row => row.media_id).sort()).toEqual(expected.mediaIds);
  expect(await searchRecords(store, ['orlem'], { groupLimit: 5 })).toContainEqual(
    expect.objectContaining({ type: 'card' }),
  );
});
