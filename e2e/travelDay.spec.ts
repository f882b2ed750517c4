import { getVisibleText, pressButton } from './support/actions';
import { decodeScreenshot } from './support/decodeScreenshot';
import { expect, test } from './support/fixtures';
import { listBrokenWords } from './support/listBrokenWords';
import { seedTravelDay, TRAVEL_DAY_NOW, TRAVELERS } from './support/seedTravelDay';

/** Starts the app offline on a small phone. Resolves to the page and the card ids. */
async function launchOffline(openDevice, { travelers, ...options } = {}) {
  let cardIds;
  const device = await openDevice({
    now: TRAVEL_DAY_NOW,
    timezoneId: 'Europe/Paris',
    viewport: { width: 360, height: 740 },
    ...options,
    seedStorage: async (store, mediaFiles) =>
      void (cardIds = await seedTravelDay(store, mediaFiles, travelers)),
  });
  await device.goOffline();
  await device.page.reload();
  return { page: device.page, cardIds };
}

const getAgenda = page => page.getByRole('region', { name: 'Now and next' });

test('the next journey leads the first screen, and one tap shows each barcode byte for byte', async ({
  openDevice,
}) => {
  const { page } = await launchOffline(openDevice, {
    travelers: TRAVELERS,
    colorScheme: 'dark',
    deviceScaleFactor: 2,
  });
  await expect(page.getByTestId('journey-ticket')).toContainText(
    /ZZ410.*CDG.*10:40.*LIS.*12:15.*Terminal2F.*GateF30.*Seat14A, 14B.*Delayed · 11:05.*Q7XK2P/,
  );
  await expect(getAgenda(page)).toContainText(
    /Show ticket.*Hôtel du CanalCheck-out 11:00.*Next.*Airport taxi.*TonightCasa do Rio.*Later.*20:00/,
  );
  await expect(page.getByRole('main')).toContainText(/Show ticket.*Summer trip/);
  await expect(page.getByRole('button', { name: 'Show ticket' })).toBeInViewport({ ratio: 1 });

  // Headless Chromium has no screen to keep awake.
  await page.evaluate(() => {
    window.wakeLockCount = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLockCount++;
      return { release: () => window.wakeLockCount-- };
    };
  });
  await pressButton(page, 'Show ticket');
  for (const { name, seat, barcode } of TRAVELERS) {
    await expect(page.getByRole('main')).toContainText(new RegExp(`${name}.*Seat${seat}Q7XK2P`));
    await expect(page.getByRole('img', { name: 'Ticket barcode' })).toBeInViewport({ ratio: 1 });
    const results = await decodeScreenshot(page);
    expect(
      results.map(({ bytes }) => Buffer.from(bytes).toString('base64')),
      barcode.format,
    ).toEqual([barcode.payload]);
    await pressButton(page, 'Next ticket');
  }
  await page.keyboard.press('ArrowLeft');
  await expect(getVisibleText(page, 'Ticket 5 of 5')).toBeVisible();
  await pressButton(page, 'Show original');
  await expect(page.getByRole('main').locator('img')).toHaveJSProperty('naturalWidth', 600);
  expect(await page.evaluate(() => window.wakeLockCount)).toBe(1);
  await page.keyboard.press('Escape');
  await expect(getAgenda(page)).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.wakeLockCount)).toBe(0);
});

test('after midnight on the last day, the night train still leads and shows its file', async ({
  openDevice,
}) => {
  const { page } = await launchOffline(openDevice, {
    now: '2027-06-10T23:05:00Z',
    timezoneId: 'Europe/Lisbon',
  });
  await expect(page.getByTestId('journey-ticket')).toContainText(
    /Now.*TH 332.*Platform3.*berth 42/,
  );
  await pressButton(page, 'Show ticket');
  await expect(page.getByRole('main').locator('img')).toHaveJSProperty('naturalWidth', 600);
});

test('a card has its ticket first and its notes last, and a cancelled one leaves the first screen', async ({
  openDevice,
}) => {
  const { page } = await launchOffline(openDevice);
  await pressButton(page, /ZZ410/);
  await expect(page.getByRole('main')).toContainText(
    /Show ticket.*ZZ410.*Rui Silva · 14B.*alert\(1\)$/s,
  );
  await page.evaluate(() => void (window.open = url => (window.openedUrl = url)));
  await page.getByRole('link').press('Enter');
  await expect
    .poll(() => page.evaluate(() => window.openedUrl))
    .toBe('https://example.com/checkin?ref=1');

  await pressButton(page, 'Card options');
  await pressButton(page, 'Mark as canceled');
  await expect(page.getByRole('main')).toContainText(/Canceled.*Q7XK2P/s);
  await expect(page.getByRole('button', { name: /Show ticket|Check status/ })).toHaveCount(0);
  await pressButton(page, 'Back');
  await expect(getAgenda(page)).toContainText('Airport taxi');
  await expect(getAgenda(page)).not.toContainText('ZZ410');
  await pressButton(page, /Summer trip/);
  await page.getByRole('radio', { name: 'Flights' }).click();
  await pressButton(page, /ZZ410 Canceled/);
  await pressButton(page, 'Card options');
  await pressButton(page, 'Mark as booked');
  await expect(page.getByRole('button', { name: 'Show ticket' })).toBeVisible();
});

test('at 360 points, no word breaks on a card', async ({ openDevice }) => {
  const { page, cardIds } = await launchOffline(openDevice);
  for (const cardId of [cardIds.nightTrain, cardIds.restaurant]) {
    await page.goto(`/cards/${cardId}`);
    await expect(page.getByRole('heading', { level: 2 })).toBeVisible();
    await expect.poll(() => listBrokenWords(page)).toEqual([]);
  }
  await pressButton(page, 'Show to driver');
  await expect(page.getByRole('dialog')).toContainText('Schwarzenbergplatz');
  await expect.poll(() => listBrokenWords(page)).toEqual([]);
});
