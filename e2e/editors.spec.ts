import { createTripFixture } from '../dev/testing/storeFixtures';
import { fillField, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('each failed Save scrolls to the first field in error', async ({ openDevice }) => {
  const { page } = await openDevice({
    viewport: { width: 320, height: 568 },
    seedStorage: async store => `/trips/${(await createTripFixture(store)).id}/edit-expense`,
  });
  const amountField = page.getByRole('textbox', { name: 'Amount', exact: true });
  for (let attemptCount = 0; attemptCount < 2; attemptCount++) {
    await amountField.hover();
    await page.mouse.wheel(0, 3000);
    await expect(amountField).not.toBeInViewport();
    await pressButton(page, 'Save');
    await expect(amountField).toBeInViewport({ ratio: 1 });
  }
});

for (const [type, label] of [
  ['trip', 'Trip name'],
  ['stop', 'Place'],
]) {
  test(`the ${type} editor restores the version from another device`, async ({ openDevice }) => {
    let path;
    const { page } = await openDevice({
      async seedStorage(store) {
        const trip = await createTripFixture(store);
        await store.runTransaction(transaction => {
          const { startDate: arrive, endDate: depart } = trip.data;
          const stop = transaction.createRecord('stop', {
            tripId: trip.id,
            order: 0,
            name: 'Porto',
            arrive,
            depart,
          });
          const record = type === 'trip' ? trip : stop;
          transaction.createRecord('conflict', {
            ...record,
            data: { ...record.data, name: 'Braga' },
          });
          path =
            type === 'trip' ? `/edit-trip/${trip.id}` : `/trips/${trip.id}/edit-stop/${stop.id}`;
        });
        return path;
      },
    });
    await pressButton(page, 'Compare versions');
    await pressButton(page, 'Use the other version');
    const nameField = page.getByRole('textbox', { name: label, exact: true });
    await expect(nameField).toHaveValue('Braga');
    await pressButton(page, 'Save');
    await expect(nameField).toBeHidden();
    await page.goto(path);
    await expect(nameField).toHaveValue('Braga');
    await expect(getVisibleText(page, 'Compare versions')).toBeHidden();
  });
}

test('a double click on Save writes one record and opens nothing beneath', async ({
  openDevice,
}) => {
  const { page } = await openDevice({
    seedStorage: async store => `/trips/${(await createTripFixture(store)).id}/budget`,
  });
  await pressButton(page, 'Add expense');
  await fillField(page, 'Amount', '12');
  await page.getByRole('button', { name: 'Save', exact: true }).dblclick({ delay: 60 });
  await expect(page.getByRole('button', { name: /12\.00/ })).toHaveCount(1);
  await expect(page.getByRole('tab', { name: 'Budget' })).toHaveAttribute('aria-selected', 'true');
});

test('a double click opens a sheet without closing it or choosing from it', async ({
  openDevice,
}) => {
  const { page } = await openDevice({
    seedStorage: async store => `/trips/${(await createTripFixture(store)).id}`,
  });
  for (const [role, name] of [
    ['tab', 'More'],
    ['button', 'Trip options'],
  ]) {
    await page.getByRole(role, { name }).dblclick({ delay: 60 });
    await expect(page.getByRole('dialog', { name })).toBeVisible();
    await page.mouse.click(10, 10);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('the focus returns to a field whose value was picked with the keyboard', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  await pressButton(page, 'Create trip');
  await page.getByRole('button', { name: /^Home currency/ }).press('Enter');
  await page.getByRole('dialog').getByRole('textbox').fill('usd');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Home currency: USD' })).toBeFocused();
  await expect(page.getByRole('dialog')).toBeHidden();
});
