import { createTripFixture } from '../dev/testing/storeFixtures';
import { fillField, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance check 4: four of ten items packed reads 40%', async ({ openDevice }) => {
  const device = await openDevice({
    async seedStorage(store) {
      await createTripFixture(store, { name: 'Winter trip' });
      return `/trips/${(await createTripFixture(store)).id}/packing`;
    },
  });
  await device.goOffline();
  const { page } = device;
  await expect(getVisibleText(page, 'No items')).toBeVisible();
  await fillField(
    page,
    'Add items',
    'Passport, Tickets, Charger, Adapter, Socks, Hat, Shirt, Coat, Soap, Tovel',
  );
  await page.keyboard.press('Enter');
  for (const name of ['Passport', 'Tickets', 'Charger', 'Adapter']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(getVisibleText(page, '40%')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Packing progress' })).toHaveAttribute(
    'aria-valuenow',
    '40',
  );

  await pressButton(page, 'Edit Tovel');
  await fillField(page, 'Item', 'Towel');
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit Hat');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, '4 of 9 packed')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /Winter trip/);
  await openTab(page, 'Packing');
  await pressButton(page, 'Copy from another trip');
  await pressButton(page, /Summer trip/);
  await expect(getVisibleText(page, '0 of 9 packed')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Towel' }).press('Space');
  await expect(getVisibleText(page, '1 of 9 packed')).toBeVisible();
});
