import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import {
  addPackingItems,
  copyPackingList,
  getPackingProgress,
  groupPackingItems,
  setItemPacked,
} from './packingList';

test.each([
  [4, 10, 40],
  [0, 0, null],
  [299, 300, 99],
  [3, 3, 100],
])('%i of %i packed is %s percent', (packedCount, itemCount, expectedPercent) => {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    data: { packed: index < packedCount },
  }));
  expect(getPackingProgress(items).percent).toBe(expectedPercent);
});

test('copying a list adds only missing items, unpacked', async () => {
  const { store } = await createStoreFixture();
  const [sourceTrip, targetTrip] = [await createTripFixture(store), await createTripFixture(store)];
  await addPackingItems(
    store,
    sourceTrip.id,
    ['Socks', 'Hat'].map(name => ({ name, category: 'Clothes' })),
  );
  for (const item of await store.listRecords('packingItem')) {
    await setItemPacked(store, item.id, true);
  }
  await addPackingItems(store, targetTrip.id, [{ name: 'socks', category: 'clothes' }]);
  expect(await copyPackingList(store, sourceTrip.id, targetTrip.id)).toBe(1);
  expect(groupPackingItems(await store.listRecords('packingItem', targetTrip.id))).toMatchObject([
    { items: [{ data: { name: 'socks' } }, { data: { name: 'Hat', packed: false } }] },
  ]);
});
