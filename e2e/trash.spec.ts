import { createTripFixture } from '../dev/testing/storeFixtures';
import { fillField, getVisibleText, openTab, pickDateRange, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function seedTripWithDinner(store) {
  const { id: tripId } = await createTripFixture(store);
  await store.runTransaction(transaction => {
    const stop = transaction.createRecord('stop', {
      tripId,
      order: 0,
      name: 'Đà Nẵng',
      arrive: '2027-06-01',
      depart: '2027-06-05',
    });
    transaction.createRecord('card', {
      tripId,
      stopId: stop.id,
      type: 'restaurant',
      title: 'Farewell dinner',
      dayDate: '2027-06-09',
      confirmation: 'HX48-20931',
    });
  });
  return `/trips/${tripId}/route`;
}

test('new trip dates and a deleted stop show the affected card and keep it searchable', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ seedStorage: seedTripWithDinner });
  await pressButton(page, 'Trip options');
  await pressButton(page, 'Edit trip');
  await pickDateRange(page, 'Dates', '2027-06-01', '2027-06-06');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Farewell dinner');
  await pressButton(page, 'Change trip dates only');

  await pressButton(page, /^1 Đà Nẵng/);
  await pressButton(page, 'Delete stop');
  await expect(page.getByRole('dialog')).toContainText('Farewell dinner');
  await pressButton(page, 'Delete stop');
  await expect(getVisibleText(page, 'No stops yet')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Search');
  await fillField(page, 'Search all trips', 'hx4820');
  await expect(page.getByTestId('search-match')).toHaveText('HX48-20');
  await pressButton(page, /Farewell dinner/);
  await expect(page).toHaveURL(/\/cards\//);
});

test('a deleted trip comes back through Undo and through Recently deleted', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ seedStorage: seedTripWithDinner });
  const deleteTrip = async () => {
    await pressButton(page, 'Trip options');
    await pressButton(page, 'Delete trip');
    await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
  };
  await deleteTrip();
  await pressButton(page, 'Undo');
  await pressButton(page, /Summer trip/);
  await deleteTrip();

  await page.goto('/settings/deleted');
  await pressButton(page, 'Restore Summer trip');
  await expect(getVisibleText(page, 'Nothing here')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /Summer trip/);
  await openTab(page, 'Route');
  await expect(getVisibleText(page, 'Đà Nẵng')).toBeVisible();
});
