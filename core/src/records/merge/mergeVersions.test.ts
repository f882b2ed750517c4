import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { getDeclaration, RECORD_TYPES } from '../recordTypes';
import { formatStamp, getHistory, optionalStampsSchema } from '../stamps';
import {
  hasUndeclaredEdit,
  listLostUnits,
  mergeVersions,
  readStampedData,
  stampEdit,
} from './mergeVersions';

const createVersion = data =>
  readStampedData({
    type: 'emergencyInfo',
    updatedAt: new Date(1000).toISOString(),
    versionId: randomUUID(),
    data,
  });
const editVersion = (version, timeMs, patch) =>
  stampEdit(version, { ...version.data, ...patch }, formatStamp(timeMs, randomUUID()));
const createContacts = labels => [...labels].map(label => ({ label, phone: '' }));
const contactsArbitrary = fc
  .array(fc.constantFrom(...'abcde'), { maxLength: 6 })
  .map(createContacts);

test('an edit of a list, even one with equal items, merges into its base unchanged', () => {
  fc.assert(
    fc.property(contactsArbitrary, contactsArbitrary, (before, after) => {
      const base = createVersion({ contacts: before });
      const result = mergeVersions(base, editVersion(base, 2000, { contacts: after }));
      expect(result.data.contacts).toEqual(after);
      expect(listLostUnits(base, result)).toEqual([]);
    }),
  );
});

test('a reorder combines with a concurrent addition and removal, from either side', () => {
  const base = createVersion({ contacts: createContacts('abc') });
  const reordered = editVersion(base, 3000, { contacts: createContacts('cba') });
  const changed = editVersion(base, 2000, { contacts: createContacts('acd') });
  for (const result of [mergeVersions(reordered, changed), mergeVersions(changed, reordered)]) {
    expect(result.data.contacts).toEqual(createContacts('cda'));
    expect([reordered, changed].flatMap(version => listLostUnits(version, result))).toEqual([]);
    expect(mergeVersions(result, changed)).toBe(result);
  }
});

test('a long history keeps its oldest stamp, so the original value is not reported as lost', () => {
  const base = createVersion({ insurer: 'Original' });
  let version = base;
  for (let index = 0; index < 80; index++) {
    version = editVersion(version, 2000 + index, { insurer: `Insurer ${index}` });
  }
  expect(getHistory(version.stamps, 'insurer')).toHaveLength(50);
  expect(listLostUnits(base, version)).toEqual([]);
});

test.each(['#vaccination', 'doctors/1'])(
  'an edit of the newer unit %s is not taken as seen',
  key => {
    const base = createVersion({});
    const units = { [key]: [formatStamp(2000, randomUUID())] };
    const newer = { ...base, stamps: { ...base.stamps, units } };
    expect(hasUndeclaredEdit(newer, mergeVersions(base, newer))).toBe(true);
  },
);

test.each(
  [[], { base: 'zzzzzzzzzz-00000000', units: {} }, { units: { title: [] } }].map(value => [value]),
)('the invalid stamps %j are dropped', stamps =>
  expect(optionalStampsSchema.parse(stamps)).toBeUndefined(),
);

test.each(RECORD_TYPES)('no field of %s is in two groups or lists', type => {
  const { mergeGroups = {}, keyedLists = {} } = getDeclaration(type);
  const fields = [...Object.values(mergeGroups).flat(), ...Object.keys(keyedLists)];
  expect(fields).toEqual([...new Set(fields)]);
});
