import { createBudgetFixture } from '@stopfolio/dev/testing/budgetFixtures';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { randomUUID } from 'node:crypto';
import { createCardForm } from '../cards/cardForm';
import { saveCards } from '../cards/saveCard';
import { listConflicts, listFieldDifferences } from '../trash/conflicts';
import { deleteRecord } from '../trash/deleteRecord';
import { saveTrip } from '../trips/saveTrip';

const PDF = { mediaId: randomUUID(), mimeType: 'application/pdf', name: 'Voucher', byteCount: 1 };

let store;
let trip;
let card;

const updateCard = patch =>
  store.runTransaction(transaction => transaction.updateRecord('card', card.id, patch));
const listDifferences = async () =>
  (await listConflicts(store)).flatMap(details => listFieldDifferences(details));

async function saveDraft(changes, base = card) {
  const form = { ...createCardForm(card.data, []), ...changes };
  return (await saveCards(store, trip.id, [{ form, base }]))[0].data;
}

beforeEach(async () => {
  ({ store } = await createStoreFixture());
  trip = await createTripFixture(store);
  card = await store.runTransaction(transaction =>
    transaction.createRecord('card', {
      tripId: trip.id,
      type: 'hotel',
      title: 'Inn',
      address: 'Rua A',
      lat: 1,
      lon: 2,
      dayDate: '2027-06-02',
      startAt: '2027-06-02T15:00',
    }),
  );
});

test('a card’s draft saves only what the user changed, also after a stop was added', async () => {
  const laterChanges = {
    attachments: [PDF],
    address: 'Rua B',
    lat: 3,
    startAt: '2027-06-02T18:00',
  };
  await updateCard(laterChanges);
  await store.runTransaction(transaction =>
    transaction.createRecord('stop', {
      tripId: trip.id,
      order: 0,
      name: 'Porto',
      timeZone: 'Europe/Lisbon',
      arrive: '2027-06-01',
      depart: '2027-06-05',
    }),
  );
  expect(await saveDraft({ notes: 'Typed' })).toMatchObject({ ...laterChanges, notes: 'Typed' });
  expect(await listDifferences()).toEqual([]);
});

test('a value that a draft replaces unseen is kept as a conflict', async () => {
  await updateCard({ title: 'Synced' });
  expect(await saveDraft({ title: 'Typed' })).toMatchObject({ title: 'Typed' });
  expect(await listDifferences()).toEqual([
    { field: 'title', loserValue: 'Synced', winnerValue: 'Typed' },
  ]);
});

test('a draft whose base has no content erases nothing, and keeps what it replaces', async () => {
  await updateCard({ attachments: [PDF], confirmation: 'K7', title: 'Synced' });
  const { id, versionId } = card;
  expect(await saveDraft({ notes: 'Typed' }, { id, versionId })).toMatchObject({
    attachments: [PDF],
    confirmation: 'K7',
    notes: 'Typed',
    lat: 1,
  });
  expect(await listDifferences()).toEqual([
    { field: 'title', loserValue: 'Synced', winnerValue: 'Inn' },
  ]);
});

test('a note on an expense reverts no amount, though the rate became known meanwhile', async () => {
  const budget = await createBudgetFixture('EUR');
  const opened = await budget.saveExpense({ amount: '1000', currency: 'JPY' });
  await budget.receiveRates('EUR', { JPY: 160 });
  await budget.saveExpense({ amount: '2000' }, opened);
  const { data } = await budget.saveExpense({ notes: 'Lunch' }, opened);
  expect(data).toMatchObject({ amount: '2000', notes: 'Lunch', rateToHome: expect.any(String) });
  expect(await listConflicts(budget.store)).toEqual([]);
});

test('saving the editor of a trip that was deleted meanwhile restores its cards', async () => {
  await deleteRecord(store, trip);
  await saveTrip(store, { ...trip.data, name: 'Renamed', importedCover: null }, trip);
  expect(await store.listRecords('trip')).toMatchObject([{ data: { name: 'Renamed' } }]);
  expect(await store.listRecords('card')).toMatchObject([{ id: card.id }]);
});

describe('merging a version from another store', () => {
  let otherStore;
  const mergeRecord = (target, version) =>
    target.runTransaction(transaction => transaction.mergeRecord(version));
  const updateCopy = patch =>
    otherStore.runTransaction(transaction => transaction.updateRecord('card', card.id, patch));

  beforeEach(async () => {
    otherStore = (await createStoreFixture()).store;
    await mergeRecord(otherStore, card);
    otherStore.clock.timeMs += 1000;
  });

  test('keeps both sides’ edits and a replaced value, and a repeat changes nothing', async () => {
    await updateCard({ notes: 'Mine', title: 'My title' });
    const copy = await updateCopy({ seat: '2B', title: 'Their title' });
    const { data } = await mergeRecord(store, copy);
    expect(data).toMatchObject({ notes: 'Mine', seat: '2B', title: 'Their title' });
    expect(await listDifferences()).toMatchObject([{ loserValue: 'My title' }]);
    expect([await mergeRecord(store, copy), await mergeRecord(store, card)]).toEqual([null, null]);
  });

  test('restores a deleted record only for a later edit', async () => {
    store.clock.timeMs += 2000;
    await deleteRecord(store, card);
    expect(await mergeRecord(store, await updateCopy({ seat: '1A' }))).toBeNull();
    otherStore.clock.timeMs += 2000;
    expect(await mergeRecord(store, await updateCopy({ gate: '7' }))).toMatchObject({
      deleted: false,
      data: { seat: '1A', gate: '7' },
    });
  });
});
