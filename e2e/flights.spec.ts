import {
  fillField,
  getVisibleText,
  openTab,
  pickDate,
  pressButton,
  pressRadio,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getDateAfter, seedTrip } from './support/maps';

const seedStorage = seedTrip({
  cards: [
    {
      type: 'flight',
      title: 'To Bodø',
      flightNumber: 'zz 410',
      originCode: 'TRD',
      destinationCode: 'BOO',
      startAt: `${getDateAfter(3)}T09:25`,
    },
  ],
});

test('acceptance check 11: without Pro, "Check status" shows the Paywall’s flight status preview', async ({
  openDevice,
}) => {
  const { page, requestedUrls } = await openDevice({ seedStorage });
  await pressButton(page, 'Check status');
  await expect(page.getByRole('img', { name: 'Flight status preview' })).toBeInViewport();
  expect(requestedUrls.filter(url => url.includes('/flights/'))).toEqual([]);
});

test('the editor checks the flight as typed, before the card is saved', async ({ openDevice }) => {
  const { page } = await openDevice({ isPro: true, seedStorage: seedTrip({}) });
  await openTab(page, 'Cards');
  await pressButton(page, 'Add card');
  await pressRadio(page, 'Flight');
  await expect(page.getByRole('button', { name: 'Check status' })).toBeDisabled();
  await fillField(page, 'Flight number', 'ZZ410');
  await pickDate(page, 'Departure date', getDateAfter(3));
  await pressButton(page, 'Check status');
  await expect(getVisibleText(page, 'Delayed')).toBeVisible();
});

test('the status is that of the card’s leg, and offline it is kept with its age', async ({
  openDevice,
}) => {
  const device = await openDevice({ isPro: true, seedStorage });
  await device.goOffline();
  await pressButton(device.page, 'Check status');
  await expect(getVisibleText(device.page, 'Unavailable offline')).toBeVisible();

  await device.goOnline();
  await pressButton(device.page, 'Check status');
  await expect(getVisibleText(device.page, 'Delayed')).toBeVisible();
  await expect(getVisibleText(device.page, '10:00')).toBeVisible();
  await expect(device.page.getByText(/OSL|Landed|Unavailable offline/)).toHaveCount(0);

  const page = await device.restartBrowser({
    isOffline: true,
    path: device.page.url(),
    now: new Date(Date.now() + 2.5 * 3_600_000).toISOString(),
  });
  await expect(getVisibleText(page, 'Checked 2 hours ago')).toBeVisible();
  await expect(getVisibleText(page, 'Gate 31')).toBeVisible();
});
