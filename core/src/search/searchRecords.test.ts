import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import fc from 'fast-check';
import { deleteRecord } from '../trash/deleteRecord';
import { findMatchExcerpt, highlightMatches } from './highlightMatches';
import { rankByQuery } from '../foundation/text/rankByQuery';
import { searchRecords, splitSearchTerms } from './searchRecords';

async function createSearchFixture() {
  const { store } = await createStoreFixture();
  const trip = await createTripFixture(store);
  const addRecord = (type, data) =>
    store.runTransaction(transaction =>
      transaction.createRecord(type, { tripId: trip.id, ...data }),
    );
  const runSearch = (query, options = {}) =>
    searchRecords(store, splitSearchTerms(query), { groupLimit: 5, ...options });
  return { store, trip, addRecord, runSearch };
}

test.each([
  ['Đà Nẵng', 'da nang', 'Đà Nẵng'],
  ['Old Łódź', 'lodz', 'Łódź'],
  ['Old Łódź'.normalize('NFD'), 'LODZ', 'Łódź'.normalize('NFD')],
  ['ホテル京都駅前', '京都', '京都'],
  ['ホテル京都駅前', 'ﾎﾃﾙ', 'ホテル'],
  ['𠮷野家', '𠮷', '𠮷'],
  ['HX48-20931', '0931', '0931'],
  ['HX48-20931', ' hx48\u00a0209 ', 'HX48-209'],
  ['Große Straße', 'strasse', 'Straße'],
  ['İstanbul', 'istanbul', 'İstanbul'],
  ['عمّان', 'عمان', 'عمّان'],
])('%s is found by %s', async (title, query, expectedHighlight) => {
  const { addRecord, runSearch } = await createSearchFixture();
  const card = await addRecord('card', { type: 'other', title });
  await addRecord('card', { type: 'other', title: 'Unrelated' });
  expect(await runSearch(query)).toEqual([{ type: 'card', records: [card], hasMore: false }]);
  expect(
    highlightMatches(title, splitSearchTerms(query)).filter(segment => segment.isMatch),
  ).toEqual([{ text: expectedHighlight, isMatch: true }]);
});

test('groups by type, combines terms across fields and skips deleted records', async () => {
  const { store, addRecord, runSearch } = await createSearchFixture();
  const card = await addRecord('card', {
    type: 'hotel',
    title: 'Summer Inn',
    notes: 'Door code 4471',
  });
  await addRecord('document', { kind: 'visa', title: 'Summer visa' });
  expect((await runSearch('summer')).map(group => group.type)).toEqual([
    'trip',
    'card',
    'document',
  ]);
  expect(await runSearch('4471 inn')).toMatchObject([{ records: [{ id: card.id }] }]);
  expect(findMatchExcerpt(card, ['4471', 'inn'])).toBe('Door code 4471');
  await deleteRecord(store, card);
  expect(await runSearch('4471')).toEqual([]);
});

test('keeps the preferred trip within the limit', async () => {
  const { store, addRecord, runSearch } = await createSearchFixture();
  for (let index = 0; index < 40; index++) {
    await addRecord('card', { type: 'hotel', title: `Hotel ${index}` });
  }
  const currentTrip = await createTripFixture(store);
  const card = await addRecord('card', {
    tripId: currentTrip.id,
    type: 'hotel',
    title: 'Zed Hotel',
  });
  const [group] = await runSearch('hotel', { preferredTripId: currentTrip.id });
  expect([group.records[0].id, group.records.length, group.hasMore]).toEqual([card.id, 5, true]);
});

test('an excerpt never reveals a document number', async () => {
  const { addRecord } = await createSearchFixture();
  expect(
    findMatchExcerpt(
      await addRecord('document', { kind: 'passport', title: 'Passport', number: 'X1234567' }),
      ['123'],
    ),
  ).toBeUndefined();
});

test.each(
  ['%', '*', '[a-z]', "' OR 1=1 --", '', 'x'.repeat(200_000)].map(query => [
    query.slice(0, 12),
    query,
  ]),
)('treats "%s" as text', async (_label, query) => {
  expect(await (await createSearchFixture()).runSearch(query)).toEqual([]);
});

test('highlighting preserves the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(8), (text, start) => {
      const segments = highlightMatches(
        text,
        splitSearchTerms(`${text.slice(start, start + 3)} ${text.slice(0, 4)} a`),
      );
      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
    { seed: 58 },
  );
});

test('options rank exact matches before prefixes before the rest', () => {
  expect(rankByQuery(['Romania', 'Omani rial', 'Peru', 'Oman'], 'oman', name => [name])).toEqual([
    'Oman',
    'Omani rial',
    'Romania',
  ]);
});
