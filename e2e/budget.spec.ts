import { createFakeProof } from '@stopfolio/dev/fakes/fakePurchaseProofs';
import { nodeCipher } from '@stopfolio/dev/fakes/nodeCipher';
import { readFile } from 'node:fs/promises';
import { createAccountFixture } from '../dev/sync/apiFixtures';
import { createTripFixture } from '../dev/testing/storeFixtures';
import { fillCredentials } from './support/account';
import {
  createTrip,
  fillField,
  getVisibleText,
  openTab,
  pickDate,
  pickOption,
  pressButton,
  pressRadio,
} from './support/actions';
import { expect, test } from './support/fixtures';

const NOW = '2027-06-05T10:00:00Z';
const seedBudget = homeCurrency => async store =>
  `/trips/${(await createTripFixture(store, { homeCurrency })).id}/budget`;
const expectTotal = (page, total) => expect(page.getByTestId('budget-total')).toHaveText(total);

async function changeHomeCurrency(page, currency) {
  await pressButton(page, 'Trip options');
  await pressButton(page, 'Edit trip');
  await pickOption(page, 'Home currency', currency);
  await pressButton(page, 'Save');
}

test('acceptance check 5: B and C each owe A €30, until a refund and payments settle it', async ({
  openDevice,
}) => {
  const device = await openDevice({ now: NOW, seedStorage: seedBudget('EUR') });
  await device.goOffline();
  const { page } = device;
  await pressButton(page, 'Add expense');
  await fillField(page, 'Amount', '90');
  await pressButton(page, 'Split with others');
  for (const name of ['A', 'B', 'C']) {
    await fillField(page, 'Name', name);
    await page.keyboard.press('Enter');
  }
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, '€30.00 each')).toBeVisible();
  await pressButton(page, 'Save');
  await pressRadio(page, 'Settle');
  await expect(page.getByTestId('transfer')).toHaveText([/B owes A€30.00/, /C owes A€30.00/]);

  await pressRadio(page, 'Expenses');
  await pressButton(page, 'Add expense');
  await pressRadio(page, 'Refund');
  await fillField(page, 'Amount refunded', '28,50');
  await pressButton(page, 'Save');
  await expectTotal(page, '€61.50');
  await pressRadio(page, 'Settle');
  for (const name of ['B', 'C']) {
    await pressButton(page, `Mark as paid: ${name} to A`);
    await pressButton(page, 'Record payment');
  }
  await expect(getVisibleText(page, 'All settled up')).toBeVisible();
  await pressButton(page, 'Delete payment: C to A');
  await expect(page.getByTestId('transfer')).toHaveText([/C owes A€20.50/]);
});

test('a solo traveler saves expenses with no rate; one is typed and one arrives', async ({
  openDevice,
}) => {
  const device = await openDevice({ now: NOW });
  await device.goOffline();
  const { page } = device;
  await createTrip(page, 'Vietnam', '2027-06-01', '2027-06-10');
  await changeHomeCurrency(page, 'USD');
  await openTab(page, 'Budget');
  for (const [amount, currency] of [
    ['110', 'EUR'],
    ['2,500,000', 'VND'],
  ]) {
    await pressButton(page, 'Add expense');
    await pickOption(page, 'Currency', currency);
    await fillField(page, 'Amount', amount);
    await pressButton(page, 'Save');
  }
  await expect(getVisibleText(page, /^2 expenses aren’t in the total/)).toBeVisible();
  await expectTotal(page, 'US$0.00');

  await pressButton(page, 'Enter a rate');
  await fillField(page, 'VND per USD', '25,400');
  await pressButton(page, 'Save');
  await expectTotal(page, 'US$98.43');
  // The dev server has 1 EUR = 1.1 USD = 160 JPY.
  await device.goOnline();
  await expectTotal(page, 'US$219.43');
  await changeHomeCurrency(page, 'JPY');
  await expectTotal(page, 'JP¥31,916');
});

test('the date survives a time zone change in the list, the editor and the CSV', async ({
  openDevice,
}) => {
  const { page, context } = await openDevice({
    now: NOW,
    timezoneId: undefined,
    seedStorage: seedBudget('EUR'),
  });
  const session = await context.newCDPSession(page);
  async function changeTimeZone(timezoneId) {
    await session.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.reload();
  }
  await changeTimeZone('Pacific/Honolulu');
  await pressButton(page, 'Add expense');
  await fillField(page, 'Amount', '2.315,60');
  await fillField(page, 'Merchant', '+44 Diner');
  await pickDate(page, 'Date', '2027-03-01');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: /Mon,? 1 Mar/ })).toBeVisible();

  await changeTimeZone('Pacific/Kiritimati');
  await expect(page.getByRole('heading', { name: /Mon,? 1 Mar/ })).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export as CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `2027-03-01,"'+44 Diner",Food,2315.60,EUR`,
  );
  await pressButton(page, /\+44 Diner/);
  await expect(page.getByRole('button', { name: 'Date: 1 Mar 2027' })).toBeVisible();
});

test("the computer Paywall previews every feature and restores the phone's purchase", async ({
  openDevice,
  serverOrigin,
}) => {
  const { page } = await openDevice({ now: NOW, seedStorage: seedBudget('EUR') });
  await pressButton(page, 'Scan receipt');
  await expect(page.getByRole('img', { name: 'Receipt scanner preview' })).toBeVisible();
  for (const feature of ['Smart Paste', 'Flight status', 'Route maps', 'Widgets', 'PDF export']) {
    await pressRadio(page, feature);
    await expect(page.getByRole('img', { name: `${feature} preview` })).toBeVisible();
  }
  await expect(getVisibleText(page, /^Buy Pro in Stopfolio on your phone/)).toBeVisible();

  const account = await createAccountFixture(serverOrigin, nodeCipher);
  const report = {
    proofs: [
      createFakeProof({
        id: account.email,
        paidAt: Date.now(),
        expiresAt: Date.UTC(2099, 0, 1, 12),
      }),
    ],
  };
  await account.agent.put('/account/entitlement').send(report).expect(204);
  await pressButton(page, 'Restore purchase');
  await page.getByText('I have an account').click();
  await fillCredentials(page, account);
  await page.keyboard.press('Enter');
  await expect(getVisibleText(page, 'Valid through 1 Jan 2099')).toBeVisible();
});
