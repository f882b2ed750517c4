import {
  createSampleReceipt,
  formatReceiptRow,
  renderReceipt,
  renderReceiptPhoto,
} from '../dev/receipts/renderReceipt';
import { createReceiptTripFixture } from '../dev/testing/receiptFixtures';
import { createTripFixture } from '../dev/testing/storeFixtures';
import sharp from 'sharp';
import { getVisibleText, pressButton } from './support/actions';
import { countCachedModels } from './support/countCachedModels';
import { pickFiles, readStoredMedia, transferFiles } from './support/files';
import { COMPUTER_VIEWPORT, expect, test } from './support/fixtures';

const NOW = '2027-06-05T10:00:00Z';
const RECOGNITION_TIMEOUT = { timeout: 120_000 };
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

test('offline, a tilted photo of a receipt becomes an expense, a debt and a searchable document', async ({
  openDevice,
}) => {
  const photo = await renderReceiptPhoto(createSampleReceipt([450, 280, 1610]).lines);
  const device = await openDevice({
    now: NOW,
    isPro: true,
    seedStorage: async store => `/trips/${(await createReceiptTripFixture(store)).id}/budget`,
  });
  await expect.poll(() => countCachedModels(device.page), RECOGNITION_TIMEOUT).toBe(3);
  const page = await device.restartBrowser({ isOffline: true, path: device.page.url() });

  await pressButton(page, 'Scan receipt');
  await pickFiles(page, 'Choose from library', { 'receipt.jpg': photo });
  await expect(getField(page, 'Amount')).toHaveValue('23.40', RECOGNITION_TIMEOUT);
  await expect(getVisibleText(page, '€23.40')).toBeVisible();
  await expect(getField(page, /^Tax/)).toHaveValue('2.69');
  await expect(page.getByRole('button', { name: /^Date.* 4 Jun/ })).toBeVisible();
  await expect(page.getByText('Check this')).toHaveCount(0);

  await pressButton(page, 'Use 50.00 as the total');
  await expect(getField(page, 'Amount')).toHaveValue('50.00');
  await pressButton(page, 'Use 23.40 as the total');
  await page.getByRole('radio', { name: 'Ana' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByTestId('budget-total')).toHaveText('€23.40');
  await page.getByRole('radio', { name: 'Settle' }).click();
  await expect(page.getByTestId('transfer')).toHaveText([/Ben owes Ana€11.70/]);

  await page.goto('/search');
  await page.getByRole('textbox').fill('sardinha');
  await expect(page.getByText('TASCA DO MIRADOURO').first()).toBeVisible();
});

test('a queue survives a reload, and an upside-down receipt keeps its own currency', async ({
  openDevice,
}) => {
  const receipt = await renderReceipt([
    'Pivnice U Mostu',
    formatReceiptRow('Svickova', '265'),
    formatReceiptRow('Pivo tmave', '120'),
    formatReceiptRow('Celkem', '385 Kč'),
  ]);
  const { page } = await openDevice({
    now: NOW,
    isPro: true,
    viewport: COMPUTER_VIEWPORT,
    seedStorage: async store => `/trips/${(await createReceiptTripFixture(store, 'USD')).id}/scan`,
  });
  await expect(getVisibleText(page, 'You can also drop or paste pictures here.')).toBeVisible();
  await transferFiles(page, 'drop', {
    'receipt.jpg': await sharp(receipt).rotate(180).toBuffer(),
    'sign.jpg': await renderReceipt(['Mind the gap']),
  });
  await expect(page.getByRole('button', { name: /^(Cancel|Discard) scan$/ })).toHaveCount(2);
  await page.reload();

  await expect(getVisibleText(page, "This doesn't look like a receipt")).toBeVisible(
    RECOGNITION_TIMEOUT,
  );
  await page.getByRole('button', { name: /Pivnice U Mostu/ }).click();
  await expect(getField(page, 'Amount')).toHaveValue('385.00');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('button', { name: /Pivnice U Mostu.*CZK\s385\.00.*\$\d/ }),
  ).toBeVisible();
  await expect(getVisibleText(page, '1 receipt to review')).toBeVisible();
});

test('a batch outlasts a restart, and "Save all" keeps each picture cropped and upright', async ({
  openDevice,
}) => {
  const photos = await Promise.all(
    [450, 550, 650].map(async (price, index) => {
      const photo = await renderReceiptPhoto(createSampleReceipt([price, 280, 1610]).lines);
      return [`${index}.jpg`, await sharp(photo).rotate(90).toBuffer()];
    }),
  );
  const device = await openDevice({
    now: NOW,
    isPro: true,
    seedStorage: async store => `/trips/${(await createReceiptTripFixture(store)).id}/scan`,
  });
  await pickFiles(device.page, 'Choose from library', Object.fromEntries(photos));
  await expect(device.page.getByRole('button', { name: /^(Cancel|Discard) scan$/ })).toHaveCount(3);
  const page = await device.restartBrowser({ path: device.page.url() });

  await expect(getVisibleText(page, /^Saves the 3 receipts/)).toBeVisible(RECOGNITION_TIMEOUT);
  await pressButton(page, 'Save all');
  await expect(page.getByTestId('budget-total')).toHaveText('€73.20', RECOGNITION_TIMEOUT);
  const sizes = await Promise.all(
    (await readStoredMedia(page)).map(bytes => sharp(bytes).metadata()),
  );
  // The photos lie on their side, 1,200 pixels high. Each picture has a thumbnail.
  expect(sizes.filter(({ width, height }) => width < height && width < 1000)).toHaveLength(6);
});

test("a stop's script is cached, so a Korean receipt is read offline, also after a crop", async ({
  openDevice,
}) => {
  const receipt = await renderReceipt([
    '      바다식당',
    '2027-06-04 12:30',
    '김치찌개          18,000',
    '된장찌개          12,000',
    '합계금액          30,000',
  ]);
  const device = await openDevice({
    now: NOW,
    isPro: true,
    viewport: COMPUTER_VIEWPORT,
    async seedStorage(store) {
      const tripId = (await createTripFixture(store)).id;
      const stop = { name: 'Seoul', countryCode: 'KR', arrive: '2027-06-01', depart: '2027-06-10' };
      await store.runTransaction(transaction =>
        transaction.createRecord('stop', { ...stop, tripId, order: 0 }),
      );
      return `/trips/${tripId}/scan`;
    },
  });
  await expect.poll(() => countCachedModels(device.page), RECOGNITION_TIMEOUT).toBe(5);
  const page = await device.restartBrowser({ isOffline: true, path: device.page.url() });

  await pickFiles(page, 'Choose photos', { 'receipt.jpg': receipt });
  await expect(getField(page, /^Merchant/)).toHaveValue('바다식당', RECOGNITION_TIMEOUT);
  await pressButton(page, 'Crop and read again');
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Use scan');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getField(page, 'Amount')).toHaveValue('30000', RECOGNITION_TIMEOUT);
});
