import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { createStoreFixture } from '@stopfolio/dev/testing/storeFixtures';
import { writeCompleteTrip } from '@stopfolio/dev/testing/writeCompleteTrip';
import fc from 'fast-check';
import { listEnvelopes } from '../storage/envelopeQueries';
import { omitDefaults, parseRecordData } from './recordData';
import { getDeclaration, RECORD_TYPES } from './recordTypes';

test('the parser agrees with the schema, and omitting defaults loses nothing', async () => {
  const { store } = await createStoreFixture();
  await writeCompleteTrip(store, new InMemoryFileStore());
  const values = fc.oneof(
    fc.constantFrom(undefined, null, '', ' a ', false, 0, []),
    fc.jsonValue(),
  );
  for (const { type, data } of await listEnvelopes(store)) {
    const names = fc.constantFrom(...Object.keys(data), 'futureField', 'constructor');
    fc.assert(
      fc.property(fc.dictionary(names, values, { maxKeys: 2 }), patch => {
        const stored = JSON.parse(JSON.stringify({ ...data, ...patch }));
        const expected = getDeclaration(type).schema.safeParse(stored).data;
        expect(parseRecordData(type, stored)).toEqual(expected);
        expect(parseRecordData(type, omitDefaults(type, stored))).toEqual(expected);
      }),
    );
  }
});

test('released defaults do not change, because stored records omit them', () => {
  const entries = RECORD_TYPES.map(
    type => `${type}: ${JSON.stringify(getDeclaration(type).defaults)}`,
  );
  expect(entries.join('\n')).toMatchSnapshot();
});
