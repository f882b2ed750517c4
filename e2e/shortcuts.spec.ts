import { createTripFixture } from '../dev/testing/storeFixtures';
import { getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test("the manifest's shortcuts open the next trip and its packing list, offline", async ({
  openDevice,
}) => {
  let tripId;
  const device = await openDevice({
    now: '2027-05-20T10:00:00Z',
    async seedStorage(store) {
      await createTripFixture(store, {
        name: 'Past',
        startDate: '2027-01-01',
        endDate: '2027-01-05',
      });
      await createTripFixture(store, {
        name: 'Later',
        startDate: '2027-09-01',
        endDate: '2027-09-05',
      });
      tripId = (await createTripFixture(store)).id;
      await store.runTransaction(transaction =>
        transaction.createRecord('packingItem', { tripId, name: 'Adapter' }),
      );
    },
  });
  const { page, origin } = device;
  const { shortcuts } = await (await page.request.get(`${origin}/manifest.webmanifest`)).json();
  expect(shortcuts.map(({ url }) => url)).toEqual(['/shortcuts/next-trip', '/shortcuts/packing']);
  await device.goOffline();

  await page.goto(`${origin}/shortcuts/next-trip`);
  await expect(page).toHaveURL(`${origin}/trips/${tripId}/cards`);
  await expect(getVisibleText(page, '12 days to go')).toBeVisible();

  await page.goto(`${origin}/shortcuts/packing`);
  await expect(page).toHaveURL(`${origin}/trips/${tripId}/packing`);
  await expect(getVisibleText(page, 'Adapter')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Later')).toBeVisible();
});

test('a shortcut with no upcoming trip offers to plan one', async ({ openDevice }) => {
  const { page } = await openDevice({ seedStorage: async () => '/shortcuts/packing' });
  await expect(getVisibleText(page, 'No upcoming trips')).toBeVisible();
  await pressButton(page, 'Plan a trip');
  await expect(page.getByLabel('Trip name')).toBeVisible();
});
