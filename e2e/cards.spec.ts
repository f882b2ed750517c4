import { WEB_DIRECTORY } from '../dev/browser/seedBrowserStorage';
import { writeSampleTrip } from '../dev/samples/writeSampleTrip';
import { spawnDevServer } from '../dev/server/spawnDevServer';
import { createTripFixture } from '../dev/testing/storeFixtures';
import {
  addStop,
  createTrip,
  enterCard,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from './support/actions';
import { COMPUTER_VIEWPORT, expect, test } from './support/fixtures';

const CARDS = [
  {
    type: 'Hotel',
    texts: {
      Title: 'Casa do Rio',
      'Confirmation number': 'HX48-20931',
      Address: 'Rua das Flores 12, Porto',
      Phone: '+351 22 555 0100',
      Email: 'stay@example.com',
      Notes: 'Door code 4729#',
    },
    dates: { 'Check-in date': '2027-06-01', 'Check-out date': '2027-06-03' },
    times: { 'Check-in time': '15:00' },
    expectedTexts: ['Day 1 · Porto', '1 Jun', '15:00', '3 Jun', '2 nights'],
  },
  {
    type: 'Flight',
    texts: {
      Title: 'Flight home',
      'Flight number': 'ZZ410',
      'Confirmation number': 'Q7XK2P',
      From: 'SVQ',
      To: 'LGW',
      Terminal: 'T1',
      Gate: 'B14',
      Seat: '23A',
    },
    dates: { 'Departure date': '2027-06-10' },
    times: { 'Departure time': '22:40', 'Arrival time': '00:25' },
    expectedTexts: [
      'Thu 10 Jun',
      '22:40',
      'Fri 11 Jun',
      '00:25',
      '2 h 45 min',
      '+1 day',
      'London time',
    ],
  },
  {
    type: 'Restaurant',
    texts: {
      Title: 'Tasca Azul',
      'Confirmation number': 'T-0219',
      Address: 'Rua Augusta 8, Lisboa',
    },
    dates: { Day: '2027-06-04' },
    times: { Time: '20:30' },
    expectedTexts: ['Day 4 · Lisbon', '4 June 2027', '20:30'],
  },
  {
    type: 'Transport',
    texts: {
      Title: 'Train south',
      'Confirmation number': 'CP-5512',
      From: 'Campanhã',
      To: 'Oriente',
      Platform: '8B',
      Seat: 'Car 2, 41',
    },
    dates: { 'Departure date': '2027-06-03' },
    times: { 'Departure time': '09:32', 'Arrival time': '12:22' },
    expectedTexts: ['Thu 3 Jun', '09:32', '12:22', '2 h 50 min'],
  },
  {
    type: 'Contact',
    texts: { Title: 'Inês', Phone: '+351 91 555 0123', Email: 'ines@example.com' },
  },
  {
    type: 'Other',
    texts: { Title: 'Alcázar tickets', 'Confirmation number': 'RA-77120', Notes: 'Bring ID' },
  },
];

test('acceptance check 1: a fresh install is empty, and a trip entered there works with no network or server', async ({
  openDevice,
}) => {
  const server = await spawnDevServer({ port: 0, webDirectory: WEB_DIRECTORY });
  let device;
  try {
    device = await openDevice({ now: '2027-05-20T10:00:00Z' }, server.origin);
    await expect(getVisibleText(device.page, 'No trips yet')).toBeVisible();
    await createTrip(device.page, 'Iberia', '2027-06-01', '2027-06-10');
    await openTab(device.page, 'Route');
    await addStop(device.page, 'Porto', 'Portugal', '2027-06-03');
    await addStop(device.page, 'Lisbon', 'Portugal', '2027-06-06');
    await addStop(device.page, 'Seville', 'Spain', '2027-06-10');
    await openTab(device.page, 'Cards');
    for (const card of CARDS) {
      await enterCard(device.page, card);
    }
    await device.goOffline();
  } finally {
    await server.killProcess();
  }

  const page = await device.restartBrowser({ isOffline: true });
  await expect(getVisibleText(page, 'Porto · Lisbon · Seville')).toBeVisible();
  await pressButton(page, /Iberia/);
  for (const { type, texts, expectedTexts = [] } of CARDS) {
    await page.getByRole('radio', { name: type }).click();
    await pressButton(page, new RegExp(`^${texts.Title}`));
    await expect(page.getByRole('heading', { name: texts.Title })).toBeVisible();
    for (const text of [...Object.values(texts), ...expectedTexts]) {
      await expect(getVisibleText(page, text)).toBeVisible();
    }
    await pressButton(page, 'Back');
  }

  await pressButton(page, /^Alcázar tickets/);
  await pressButton(page, 'Edit');
  await fillField(page, 'Confirmation number', 'RA-99004');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Alcázar tickets' })).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'RA-99004')).toBeVisible();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland', 'Pacific/Kiritimati']) {
  test(`a date and time picked in ${timezoneId} survive reopening and saving`, async ({
    openDevice,
  }) => {
    const { page } = await openDevice({
      timezoneId,
      now: '2027-01-20T10:00:00Z',
      seedStorage: async store =>
        `/trips/${(await createTripFixture(store, { startDate: '2027-02-01' })).id}`,
    });
    await enterCard(page, {
      type: 'Other',
      texts: { Title: 'Kayak' },
      dates: { Day: '2027-02-10' },
      times: { Time: '07:15' },
    });
    await pressButton(page, /^Kayak Wed 10 Feb · 07:15/);
    await pressButton(page, 'Edit');
    await fillField(page, 'Title', 'Sea kayak');
    await pressButton(page, 'Save');
    await expect(page.getByRole('main')).toContainText(/Sea kayak.*10 February 202707:15/);
  });
}

test('during a trip, confirmation numbers are on the first screen, and a wide window shows list and card together', async ({
  openDevice,
}) => {
  const device = await openDevice({
    now: '2027-06-06T00:20:00Z',
    timezoneId: 'Asia/Tokyo',
    viewport: COMPUTER_VIEWPORT,
    permissions: ['clipboard-read', 'clipboard-write'],
    seedStorage: async store => void (await writeSampleTrip(store, '2027-06-01')),
  });
  const page = await device.restartBrowser({ isOffline: true });
  await expect(page.getByRole('region', { name: 'Now and next' })).toContainText(
    /Next.*Shinkansen.*Platform17.*2048-7731.*Tonight.*Machiya Inn.*4471 902 118/,
  );

  await pressButton(page, /Japan, Korea and Vietnam/);
  await expect(page.getByRole('region', { name: 'Shinkansen Nozomi 225' })).toBeVisible();
  await pressButton(page, /^Tonight/);
  await expect(page.getByRole('region', { name: 'Machiya Inn Gion' })).toContainText(
    'Door code 4729#',
  );
  await pressButton(page, 'Copy confirmation number');
  await expect(getVisibleText(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('4471 902 118');
  await pressButton(page, 'Show to driver');
  await expect(page.getByRole('dialog')).toContainText(
    /住所.*町家の宿 祇園.*京都府京都市.*\+81 75-555-0187/,
  );
});
