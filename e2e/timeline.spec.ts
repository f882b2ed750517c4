import { writeSampleTrip } from '../dev/samples/writeSampleTrip';
import { createTripFixture } from '../dev/testing/storeFixtures';
import { fillField, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const seedEmptyTrip = async store => `/trips/${(await createTripFixture(store)).id}`;
const getRows = page => page.getByTestId(/^timeline-/);

test('acceptance check 2: ten days without cards collapse into one row, offline', async ({
  openDevice,
}) => {
  const device = await openDevice({ now: '2027-05-20T10:00:00Z', seedStorage: seedEmptyTrip });
  await device.goOffline();
  const { page } = device;
  await openTab(page, 'Timeline');
  await expect(getRows(page)).toHaveText([/^Free days 1–10/]);

  await pressButton(page, /^Free days 1–10/);
  await pressButton(page, 'Add a card on 4 Jun');
  await fillField(page, 'Title', 'Guesthouse');
  await pressButton(page, 'Save');
  await expect(getRows(page)).toHaveCount(3);
  for (const text of [/^Free days 1–3/, /^Day 4.*Guesthouse/, /^Free days 5–10/]) {
    await expect(getRows(page).filter({ hasText: text })).toBeInViewport();
  }
});

for (const [timezoneId, now] of [
  ['Pacific/Honolulu', '2027-06-05T23:00:00-10:00'],
  ['Pacific/Kiritimati', '2027-06-05T00:30:00+14:00'],
]) {
  test(`acceptance check 3: on 5 June in ${timezoneId}, day 5 has the green marker`, async ({
    openDevice,
  }) => {
    const device = await openDevice({ timezoneId, now, seedStorage: seedEmptyTrip });
    await device.goOffline();
    await openTab(device.page, 'Timeline');
    await expect(getRows(device.page)).toHaveText([/^Free days 1–10.*Today · Day 5$/]);
    await expect(device.page.getByTestId('marker-today')).toHaveCSS(
      'background-color',
      'rgb(12, 148, 102)',
    );
  });
}

test('today is scrolled into view and stays there after visiting a card and another tab', async ({
  openDevice,
}) => {
  const { page } = await openDevice({
    now: '2027-06-15T10:00:00Z',
    seedStorage: async store =>
      `/trips/${(await writeSampleTrip(store, '2027-06-01')).id}/timeline`,
  });
  const todayHeading = page.getByRole('heading', { name: 'Today · Day 15' });
  await expect(todayHeading).toBeInViewport();
  await pressButton(page, 'Staying at Lotus Lane Hotel');
  await expect(page.getByRole('heading', { name: 'Lotus Lane Hotel' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(todayHeading).toBeInViewport();
  await openTab(page, 'Cards');
  await expect(page.getByRole('radio', { name: 'Day' })).toBeVisible();
  await openTab(page, 'Timeline');
  await expect(todayHeading).toBeInViewport();
});

test('today stays in view when a tablet is rotated', async ({ openDevice }) => {
  const { page } = await openDevice({
    now: '2027-04-12T03:00:00Z',
    viewport: { width: 820, height: 1180 },
    seedStorage: async store =>
      `/trips/${(await writeSampleTrip(store, '2027-04-01')).id}/timeline`,
  });
  await expect(page.getByTestId('marker-today')).toBeInViewport();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByRole('tab', { name: 'Gallery' })).toBeVisible();
  await expect(page.getByTestId('marker-today')).toBeInViewport();
});
