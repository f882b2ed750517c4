import { createTripFixture } from '../dev/testing/storeFixtures';
import {
  addStop,
  createTrip,
  fillField,
  getVisibleText,
  openTab,
  pickDate,
  pickDateRange,
  pressButton,
} from './support/actions';
import { COMPUTER_VIEWPORT, expect, test } from './support/fixtures';

const expectStopOrder = (page, names) =>
  expect(page.getByText(/, (Portugal|Spain)$/).filter({ visible: true })).toHaveText(
    names.map(name => new RegExp(`^${name}`)),
  );

test('stops are validated, reordered by drag and keyboard, and open offline from a deep link', async ({
  openDevice,
}) => {
  const device = await openDevice({ now: '2027-05-20T10:00:00Z', viewport: COMPUTER_VIEWPORT });
  await device.goOffline();
  const { page } = device;
  await createTrip(page, 'Iberia', '2027-06-01', '2027-06-10');
  await expect(getVisibleText(page, '12 days to go')).toBeVisible();
  await openTab(page, 'Route');
  await addStop(page, 'Porto', 'Portugal', '2027-06-03');
  await addStop(page, 'Lisbon', 'Portugal', '2027-06-06');
  await addStop(page, 'Seville', 'Spain', '2027-06-10');

  await pressButton(page, /Lisbon, Portugal/);
  await pickDate(page, 'Leave', '2027-06-02');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, "You can't leave before you arrive.")).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');

  await page.getByRole('button', { name: 'Reorder Porto' }).focus();
  await page.keyboard.press('ArrowDown');
  await pressButton(page, 'Reorder and change dates');
  await expectStopOrder(page, ['Lisbon', 'Porto', 'Seville']);
  await expect(page.getByRole('button', { name: /^2 Porto.*4.*6.*2 nights/ })).toBeVisible();
  await page.getByRole('button', { name: 'Reorder Porto' }).focus();
  await page.keyboard.press('ArrowDown');
  await pressButton(page, 'Reorder and change dates');
  await expectStopOrder(page, ['Lisbon', 'Seville', 'Porto']);

  const targetBox = await page.getByRole('button', { name: 'Reorder Lisbon' }).boundingBox();
  await page.getByRole('button', { name: 'Reorder Porto' }).hover();
  await page.mouse.down();
  await page.mouse.move(targetBox.x + 20, targetBox.y + 10, { steps: 20 });
  await page.mouse.up();
  await pressButton(page, 'Reorder and change dates');
  await expectStopOrder(page, ['Porto', 'Lisbon', 'Seville']);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const restartedPage = await device.restartBrowser({
    isOffline: true,
    path: new URL(page.url()).pathname,
    now: '2027-06-05T10:00:00Z',
  });
  await expectStopOrder(restartedPage, ['Porto', 'Lisbon', 'Seville']);
  await expect(getVisibleText(restartedPage, 'Day 5 of 10')).toBeVisible();
});

test('a draft survives a killed browser, and the Back button asks before dropping it', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await pressButton(device.page, 'Create trip');
  await fillField(device.page, 'Trip name', 'Half-typed');
  await pickDateRange(device.page, 'Dates', '2027-06-01', '2027-06-10');
  const page = await device.restartBrowser();
  await pressButton(page, 'Create trip');
  await expect(page.getByRole('textbox', { name: 'Trip name' })).toHaveValue('Half-typed');
  await page.goBack();
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Trip name' })).toHaveValue('Half-typed');
  await expect(page).toHaveURL(/edit-trip/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');
  await pressButton(page, 'Create trip');
  await expect(page.getByRole('textbox', { name: 'Trip name' })).toHaveValue('');
});

test('a second tab waits, then takes over with all data', async ({ openDevice }) => {
  const device = await openDevice({
    seedStorage: async store => void (await createTripFixture(store)),
  });
  await expect(getVisibleText(device.page, 'Summer trip')).toBeVisible();
  const secondPage = await device.context.newPage();
  await secondPage.goto('/');
  await pressButton(secondPage, 'Use here');
  await expect(getVisibleText(secondPage, 'Summer trip')).toBeVisible();
  await expect(getVisibleText(device.page, 'Stopfolio is open in another tab')).toBeVisible();
  await secondPage.close();
  await expect(getVisibleText(device.page, 'Summer trip')).toBeVisible();
});
