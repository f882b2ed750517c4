import { getSampleText } from '@stopfolio/dev/bookings/readBookingSamples';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { fillField, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const seedStorage = async store => `/trips/${(await createTripFixture(store)).id}`;
const options = { now: '2027-05-20T10:00:00Z', isPro: true, seedStorage };
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

async function extractText(page, text) {
  await pressButton(page, 'Paste');
  await fillField(page, 'Booking confirmation', text);
  await pressButton(page, 'Extract');
}

test('acceptance check 8: a pasted hotel confirmation prefills name, dates and number, offline', async ({
  openDevice,
}) => {
  const device = await openDevice(options);
  const { page } = device;
  await device.goOffline();
  await extractText(page, getSampleText('English form with address and phone'));
  await expect(getField(page, 'Title')).toHaveValue(/Alder House Hotel/);
  await expect(getField(page, 'Confirmation number')).toHaveValue('AH-204817');
  await expect(page.getByRole('button', { name: /^Check-in date: 3 Jun 2027/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Check-out date: 7 Jun 2027/ })).toBeVisible();
  await expect(getField(page, 'Notes')).toHaveValue(/Dear Ms Okafor/);
  await fillField(page, 'Title', 'Alder House');
  await pressButton(page, 'Save card');
  await expect(page.getByRole('heading', { name: 'Summer trip' })).toBeVisible();
  await expect(getVisibleText(page, /^Alder House$/)).toBeVisible();
  await expect(getVisibleText(page, '4 nights')).toBeVisible();
});

test('each leg is a card, the review survives a reload, and an error opens its leg', async ({
  openDevice,
}) => {
  const { page } = await openDevice(options);
  await extractText(page, getSampleText('return flight with labelled times'));
  await page.getByRole('radio', { name: '2. Lisbon → Dublin' }).click();
  await expect(getField(page, 'Flight number')).toHaveValue('EI487');
  await fillField(page, 'Title', '');
  await page.getByRole('radio', { name: '1. Dublin → Lisbon' }).click();
  await pressButton(page, 'Save 2 cards');
  await expect(getField(page, 'Flight number')).toHaveValue('EI487');
  await expect(getVisibleText(page, 'Please fill this in.')).toBeVisible();
  await page.reload();
  await page.getByRole('radio', { name: /^2\./ }).click();
  await fillField(page, 'Title', 'Flight home');
  await pressButton(page, 'Save 2 cards');
  await expect(page.getByRole('heading', { name: 'Summer trip' })).toBeVisible();
  await expect(getVisibleText(page, 'Flight home')).toBeVisible();
  await expect(getVisibleText(page, 'Dublin → Lisbon')).toBeVisible();
});

test('a text that is no booking is kept as notes, and an oversized one is refused', async ({
  openDevice,
}) => {
  const { page } = await openDevice(options);
  await extractText(page, 'word '.repeat(20_001));
  await expect(getVisibleText(page, 'The limit is 100,000 characters.')).toBeVisible();
  await fillField(page, 'Booking confirmation', getSampleText('recipe'));
  await pressButton(page, 'Extract');
  await expect(getVisibleText(page, 'No booking found')).toBeVisible();
  await pressButton(page, 'Save card');
  await expect(page.getByRole('heading', { name: 'Summer trip' })).toBeVisible();
  await getVisibleText(page, 'Pasted note').click();
  await expect(getVisibleText(page, 'Mix 200 g of flour')).toBeVisible();
});

test('without Pro, the screen’s own address leads to the Paywall', async ({ openDevice }) => {
  const { page } = await openDevice({
    seedStorage: async store => `${await seedStorage(store)}/paste`,
  });
  await fillField(page, 'Booking confirmation', getSampleText('ferry'));
  await pressButton(page, 'Extract');
  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
});
