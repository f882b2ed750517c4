import { storePdf } from '@stopfolio/core/media/importAttachment';
import { buildTicketPdf } from '@stopfolio/dev/bookings/files/ticketBuilders';
import { createSampleReceipt, renderReceiptPhoto } from '@stopfolio/dev/receipts/renderReceipt';
import { createReceiptTripFixture } from '@stopfolio/dev/testing/receiptFixtures';
import { fillField, getVisibleText, pressButton, pressRadio } from './support/actions';
import { transferFiles } from './support/files';
import { expect, test } from './support/fixtures';

const now = '2027-06-05T10:00:00Z';

async function seedGroup(store) {
  const { id: tripId } = await createReceiptTripFixture(store);
  await store.runTransaction(transaction =>
    transaction.createRecord('card', {
      tripId,
      type: 'hotel',
      title: 'Casa do Rio',
      price: '600.00',
      priceCurrency: 'EUR',
    }),
  );
  return `/trips/${tripId}/budget`;
}

test('a scanned receipt is split by item, and "View receipt" shows its picture', async ({
  openDevice,
}) => {
  const photo = await renderReceiptPhoto(createSampleReceipt([450, 280, 1610]).lines);
  const { page } = await openDevice({ now, isPro: true, seedStorage: seedGroup });
  await pressButton(page, 'Scan receipt');
  await expect(page).toHaveURL(/scan/);
  await expect(page.getByRole('heading', { level: 1, name: /Scan/ })).toBeVisible();
  await transferFiles(page, 'drop', { 'receipt.jpg': photo });
  await page.getByRole('button', { name: 'Split by item' }).click({ timeout: 120_000 });
  const items = page.getByRole('group').filter({ hasText: '€' });
  await expect(items).toHaveCount(3);
  for (const [itemIndex, travelerIndex] of [0, 0, 1].entries()) {
    await items.nth(itemIndex).getByRole('checkbox').nth(travelerIndex).click();
  }
  await expect(page.getByTestId('item-share').nth(1)).toContainText('€16.10');
  await page.screenshot({ path: test.info().outputPath('items.png') });
  await pressButton(page, 'Correct the items');
  await fillField(page, 'Price', '7.30');
  await expect(page.getByTestId('item-share').nth(1)).toContainText('€11.70');
  await page.screenshot({ path: test.info().outputPath('corrections.png') });
  await pressButton(page, 'Save');
  await pressButton(page, /€23\.40/);
  await pressButton(page, /^View receipt/);
  await expect(page.getByRole('dialog').locator('img').first()).toBeAttached();
});

test('a booking’s price, a target, a questioned amount and a shared summary', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ now, seedStorage: seedGroup });
  await pressButton(page, 'Add to budget');
  await expect(page.getByTestId('budget-total')).toHaveText('€600.00');
  await pressButton(page, 'Set a spending target');
  await fillField(page, 'Amount in EUR', '1200');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, '€100.00 a day to spend')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('target.png') });

  await pressButton(page, 'Add expense');
  await fillField(page, 'Amount', '€12.345');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Is €12,345.00 right?')).toBeVisible();
  await pressButton(page, 'Correct it');
  await fillField(page, 'Amount', '12€30');
  await pressButton(page, 'Split unequally');
  await pressRadio(page, 'Percent');
  await page
    .getByRole('textbox', { name: /^Percent for/ })
    .first()
    .fill('60');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'must add up to 100. 40% still to assign')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('percent.png') });
  await page
    .getByRole('textbox', { name: /^Percent for/ })
    .last()
    .fill('40');
  await pressButton(page, 'Save');

  await pressRadio(page, 'Settle');
  await pressButton(page, 'Share who pays whom');
  await expect(getVisibleText(page, 'Summary copied')).toBeVisible();
  await pressButton(page, /^Mark as paid/);
  await fillField(page, 'Amount paid in EUR', '2000');
  await pressButton(page, 'Record payment');
  await expect(getVisibleText(page, 'The debt is only')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('overpayment.png') });
});

test('the expense report shows every page of a PDF receipt, and can be limited', async ({
  openDevice,
}) => {
  const { page } = await openDevice({
    now,
    isPro: true,
    async seedStorage(store, mediaFiles) {
      const { id: tripId } = await createReceiptTripFixture(store);
      const pdf = await buildTicketPdf([{ rows: [['Invoice']] }, { rows: [['Total 80.00']] }]);
      const attachments = [await storePdf({ mediaFiles }, pdf, 'invoice.pdf')];
      await store.runTransaction(transaction =>
        transaction.createRecord('expense', {
          tripId,
          amount: '80.00',
          currency: 'EUR',
          homeCurrency: 'EUR',
          date: '2027-06-02',
          attachments,
        }),
      );
      return `/trips/${tripId}/share`;
    },
  });
  await pressButton(page, /^Expense report PDF/);
  const report = page.frameLocator('iframe');
  await expect(report.locator('img')).toHaveCount(2);
  await pressButton(page, 'Limit the report');
  await pressRadio(page, 'Food');
  await page.screenshot({ path: test.info().outputPath('filter.png') });
  await pressButton(page, 'Show report');
  await expect(report.getByText('Food · 0 expenses')).toBeVisible();
});
