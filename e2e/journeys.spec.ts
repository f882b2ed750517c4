// Three whole trips, entered through the interface only.
import { createSampleReceipt, renderReceiptPhoto } from '../dev/receipts/renderReceipt';
import { registerAccount, signIn, waitUntilSynced } from './support/account';
import {
  addStop,
  createTrip,
  downloadFile,
  enterCard,
  fillField,
  getVisibleText,
  openTab,
  pickDate,
  pickOption,
  pressButton,
  pressRadio,
} from './support/actions';
import { pickFiles } from './support/files';
import { COMPUTER_VIEWPORT, expect, test } from './support/fixtures';

const HOTEL_MAIL = `Your booking at Lantern House Hoi An is confirmed.

Confirmation number: LH-55821
Check-in: Saturday, April 17, 2027 (from 2:00 PM)
Check-out: Wednesday, April 21, 2027 (until 11:00 AM)
Address: 18 Tran Phu Street, Hoi An, Vietnam`;

async function addExpense(page, { amount, currency, merchant, payer }) {
  await pressButton(page, 'Add expense');
  await fillField(page, 'Amount', amount);
  await fillField(page, 'Merchant', merchant);
  if (currency) {
    await pickOption(page, 'Currency', currency);
  }
  if (payer) {
    await pressRadio(page, payer);
  }
  await pressButton(page, 'Save');
  await expect(page.getByRole('tablist')).toBeVisible();
}

test('Japan and Vietnam: planned on a computer in Los Angeles, used offline on a phone', async ({
  openDevice,
}) => {
  test.slow();
  const computer = await openDevice({
    now: '2027-03-10T18:00:00Z',
    viewport: COMPUTER_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    isPro: true,
  });
  await createTrip(computer.page, 'Japan and Vietnam', '2027-04-01', '2027-04-21');
  await openTab(computer.page, 'Route');
  for (const [query, suggestion, departDate] of [
    ['Tokyo', /^Tokyo.*Japan/, '2027-04-08'],
    ['kyoto', /^Kyoto.*Japan/, '2027-04-13'],
    ['Hanoi', /^Hanoi.*Vietnam/, '2027-04-17'],
    ['hoi an', /^H.i An.*Vietnam/, '2027-04-21'],
  ]) {
    await pressButton(computer.page, 'Add stop');
    await fillField(computer.page, 'Place', query);
    await pressButton(computer.page, suggestion);
    await pickDate(computer.page, 'Leave', departDate);
    await pressButton(computer.page, 'Save');
  }
  await openTab(computer.page, 'Cards');
  await enterCard(computer.page, {
    type: 'Flight',
    texts: { Title: 'Flight to Tokyo', 'Confirmation number': 'R8WQ2L', From: 'LAX', To: 'HND' },
    dates: { 'Departure date': '2027-04-01' },
    times: { 'Departure time': '23:50', 'Arrival time': '04:40' },
  });
  await expect(getVisibleText(computer.page, '+2 days')).toBeVisible();
  await pressButton(computer.page, 'Add booking');
  await fillField(computer.page, 'Booking confirmation', HOTEL_MAIL);
  await pressButton(computer.page, 'Extract');
  await pressButton(computer.page, 'Save card');
  await expect(computer.page.getByRole('tablist')).toBeVisible();
  const credentials = await registerAccount(computer.page);

  const phone = await openDevice({
    now: '2027-03-30T03:00:00Z',
    locale: 'en-US',
    timezoneId: 'Asia/Ho_Chi_Minh',
  });
  await signIn(phone.page, credentials);
  await pressButton(phone.page, 'Back');
  await expect(getVisibleText(phone.page, 'Ready offline')).toBeVisible({ timeout: 90_000 });

  const page = await phone.restartBrowser({ isOffline: true, now: '2027-04-17T05:00:00Z' });
  await expect(getVisibleText(page, 'Day 17 of 21')).toBeVisible();
  await getVisibleText(page, 'LH-55821').click();
  await pressButton(page, 'Show to driver');
  await expect(page.getByRole('dialog')).toContainText('18 Tran Phu Street');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /Japan and Vietnam/);
  await openTab(page, 'Budget');
  await addExpense(page, { amount: '350.000', merchant: 'Taxi from the airport' });
  await expect(
    page.getByRole('button', { name: /Taxi from the airport.*₫350,000.*\$\d/ }),
  ).toBeVisible();

  await phone.goOnline();
  await page.goto('/settings');
  await waitUntilSynced(page);
  await computer.page.goto('/search');
  await fillField(computer.page, 'Search all trips', 'taxi');
  await expect(computer.page.getByRole('button', { name: /Taxi from the airport/ })).toBeVisible();
});

test('Europe: four people share costs in three currencies, and pass the trip on as a file', async ({
  openDevice,
}) => {
  const options = { now: '2027-07-06T10:00:00Z', locale: 'en-IE' };
  const organizer = await openDevice(options);
  const { page } = organizer;
  await createTrip(page, 'Rail week', '2027-07-01', '2027-07-09');
  await openTab(page, 'Route');
  await addStop(page, 'Vienna', 'Austria', '2027-07-03');
  await addStop(page, 'Zürich', 'Switzerland', '2027-07-05');
  await addStop(page, 'Prague', 'Czechia', '2027-07-09');
  await openTab(page, 'Tools');
  await expect(getVisibleText(page, 'Rates as of')).toBeVisible();
  await organizer.goOffline();

  await openTab(page, 'Budget');
  await pressButton(page, 'Add expense');
  await pressButton(page, 'Split with others');
  for (const name of ['Ana', 'Ben', 'Chloé', 'Dara']) {
    await fillField(page, 'Name', name);
    await page.keyboard.press('Enter');
  }
  await pressButton(page, 'Done');
  await fillField(page, 'Amount', '1.240,00');
  await pickOption(page, 'Currency', 'EUR');
  await pressButton(page, 'Save');
  await addExpense(page, { amount: '186.50', currency: 'CHF', merchant: 'Fondue', payer: 'Ben' });
  await addExpense(page, { amount: '2 350', merchant: 'River cruise', payer: 'Chloé' });
  await expect(page.getByRole('button', { name: /River cruise.*CZK\s2,350\.00/ })).toBeVisible();
  await pressRadio(page, 'Settle');
  await expect(page.getByTestId('transfer')).toHaveText([
    /^Dara owes Ana/,
    /^Chloé owes Ana/,
    /^Ben owes Ana/,
  ]);
  const expectedTransfers = await page.getByTestId('transfer').allTextContents();
  await pressButton(page, 'Trip options');
  await pressButton(page, 'Share or export');
  const files = await downloadFile(page, 'Download trip file');

  const recipient = await openDevice({ ...options, viewport: COMPUTER_VIEWPORT });
  await recipient.goOffline();
  await pressButton(recipient.page, 'Import a trip file');
  await pickFiles(recipient.page, 'Choose file', files);
  await pressButton(recipient.page, 'Import trip');
  await openTab(recipient.page, 'Budget');
  await pressRadio(recipient.page, 'Settle');
  await expect(recipient.page.getByTestId('transfer')).toHaveText(expectedTransfers);
});

test('a business trip: fifteen receipts scanned offline end in an expense report', async ({
  openDevice,
}) => {
  test.slow();
  const receipts = Array.from({ length: 15 }, (_, index) =>
    createSampleReceipt([450 + 35 * index, 280, 1610 + 120 * index]),
  );
  const photos = await Promise.all(
    receipts.map(async ({ lines }, index) => [`${index}.jpg`, await renderReceiptPhoto(lines)]),
  );
  const device = await openDevice({ now: '2027-06-05T10:00:00Z', locale: 'en-IE', isPro: true });
  const { page } = device;
  await createTrip(page, 'Lisbon office', '2027-06-01', '2027-06-05');
  await openTab(page, 'Route');
  await addStop(page, 'Lisbon', 'Portugal', '2027-06-05');
  await expect
    .poll(
      () => page.evaluate(async () => (await (await caches.open('recognition')).keys()).length),
      { timeout: 120_000 },
    )
    .toBeGreaterThanOrEqual(3);
  await device.goOffline();

  await openTab(page, 'Budget');
  await pressButton(page, 'Scan receipt');
  await pickFiles(page, 'Choose from library', Object.fromEntries(photos));
  await expect(getVisibleText(page, /^Saves the 15 receipts/)).toBeVisible({ timeout: 240_000 });
  await pressButton(page, 'Save all');
  await expect(page.getByTestId('budget-total')).toHaveText('€513.75', { timeout: 60_000 });

  await pressButton(page, 'Trip options');
  await pressButton(page, 'Share or export');
  await pressButton(page, /^Expense report PDF/);
  const report = page.frameLocator('iframe');
  await expect(report.locator('body')).toContainText('€513.75');
  await expect(report.locator('img')).toHaveCount(15);
});
