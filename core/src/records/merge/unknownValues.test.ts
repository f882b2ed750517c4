import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { createBudgetFixture } from '@stopfolio/dev/testing/budgetFixtures';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { randomUUID } from 'node:crypto';
import { findEnvelope } from '../../storage/envelopeQueries';
import { deleteUnreferencedFiles } from '../../trash/deleteExpiredData';
import { UNKNOWN_MIME_TYPE } from '../attachment';
import { getDeclaration, RECORD_TYPES } from '../recordTypes';

const storeRecord = (store, record) =>
  store.runTransaction(transaction => transaction.storeRemoteRecord(record));

async function storeNewerCard(store) {
  const trip = await createTripFixture(store);
  const data = {
    tripId: trip.id,
    type: 'cruise',
    transportMode: 'hovercraft',
    title: 'Crossing',
    attachments: [{ mediaId: randomUUID(), mimeType: 'video/mp4', name: 'Deck', byteCount: 1 }],
    travelers: [
      { id: randomUUID(), name: 'Ana', barcode: { format: 'maxiCode', payload: 'QQ==' } },
    ],
  };
  const card = { ...trip, type: 'card', id: randomUUID(), data };
  await storeRecord(store, card);
  return card;
}

test('a card with a newer release’s values is shown with fallbacks, and saved with the originals', async () => {
  const { store } = await createStoreFixture();
  const card = await storeNewerCard(store);
  const opened = await store.getRecord('card', card.id);
  expect(opened.data).toMatchObject({
    type: 'other',
    transportMode: null,
    attachments: [{ mimeType: UNKNOWN_MIME_TYPE }],
    travelers: [{ barcode: null }],
  });
  await store.runTransaction(async transaction => {
    const attachments = [{ ...opened.data.attachments[0], name: 'Cabin' }];
    const travelers = [{ ...opened.data.travelers[0], seat: '4' }];
    await transaction.saveRecord('card', { ...opened.data, title: 'Saved', attachments }, opened);
    await transaction.updateRecord('card', card.id, { travelers });
    await transaction.fillEmptyFields('card', card.id, { lat: 1 });
  });
  expect((await findEnvelope(store, card)).data).toMatchObject({
    ...card.data,
    title: 'Saved',
    lat: 1,
    attachments: [{ mimeType: 'video/mp4', name: 'Cabin' }],
    travelers: [{ ...card.data.travelers[0], seat: '4' }],
  });

  await store.runTransaction(transaction =>
    transaction.saveRecord('card', { ...opened.data, type: 'transport' }, opened),
  );
  expect((await findEnvelope(store, card)).data).toMatchObject({
    type: 'transport',
    transportMode: 'hovercraft',
  });
});

test('an expense of an unknown category counts in the balances and keeps its category', async () => {
  const budget = await createBudgetFixture('EUR', ['Ana', 'Ben']);
  const expense = await budget.saveExpense({ amount: '10' });
  await storeRecord(budget.store, { ...expense, data: { ...expense.data, category: 'fuel' } });
  await budget.saveExpense({ amount: '30' }, await budget.store.getRecord('expense', expense.id));
  expect((await budget.listBalances()).map(Number)).toEqual([15, -15]);
  expect((await findEnvelope(budget.store, expense)).data.category).toBe('fuel');
});

test('clean-up keeps the files of unknown attachment types, fields and record types', async () => {
  const { store, clock } = await createStoreFixture();
  const card = await storeNewerCard(store);
  const fileIds = [card.data.attachments[0].mediaId, randomUUID(), randomUUID()];
  await storeRecord(store, { ...card, data: { ...card.data, voiceNoteId: fileIds[1] } });
  await storeRecord(store, { ...card, type: 'journalEntry', data: { sketchId: fileIds[2] } });
  const mediaFiles = new InMemoryFileStore();
  await Promise.all(fileIds.map(id => mediaFiles.writeFile(id, new Uint8Array(1))));
  await deleteUnreferencedFiles(store, mediaFiles);
  clock.timeMs += 2 * 86_400_000;
  await deleteUnreferencedFiles(store, mediaFiles);
  expect(await mediaFiles.listFileIds()).toEqual(fileIds);
});

function listEnumsWithoutFallback({ def }, path) {
  if (def.type === 'enum' || def.type === 'catch') {
    return def.type === 'enum' ? [path] : [];
  }
  const wrapped = [def.innerType, def.element, def.valueType, def.in, ...(def.options ?? [])];
  return [
    ...wrapped.filter(Boolean).flatMap(schema => listEnumsWithoutFallback(schema, path)),
    ...Object.entries(def.shape ?? {}).flatMap(([name, schema]) =>
      listEnumsWithoutFallback(schema, `${path}.${name}`),
    ),
  ];
}

test.each(RECORD_TYPES)('every enum of %s has a fallback', type => {
  expect(listEnumsWithoutFallback(getDeclaration(type).schema, type)).toEqual([]);
});
