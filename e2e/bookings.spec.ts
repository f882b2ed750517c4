import { getSampleText } from '@stopfolio/dev/bookings/readBookingSamples';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { fillField, getVisibleText, pickDate, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const seedStorage = async store => `/trips/${(await createTripFixture(store)).id}`;
const options = { now: '2027-05-20T10:00:00Z', isPro: true, seedStorage };
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

async function extractText(page, text) {
  await pressButton(page, 'Add booking');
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
  await expect(page.getByTestId('proposal')).toContainText(
    /Alder House Hotel.*3 Jun.*7 Jun.*AH-204817/,
  );
  await pressButton(page, 'Open Original');
  await expect(getVisibleText(page, 'Dear Ms Okafor')).toBeVisible();
  await page.keyboard.press('Escape');
  await pressButton(page, 'Edit');
  await expect(getField(page, 'Title')).toHaveValue(/Alder House Hotel/);
  await expect(getField(page, 'Confirmation number')).toHaveValue('AH-204817');
  await expect(page.getByRole('button', { name: /^Check-in date: 3 Jun 2027/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Check-out date: 7 Jun 2027/ })).toBeVisible();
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
  const editReturnLeg = () =>
    page.getByRole('button', { name: 'Edit', exact: true }).nth(1).click();
  await editReturnLeg();
  await expect(getField(page, 'Flight number')).toHaveValue('EI487');
  await pickDate(page, 'Arrival date', '2027-06-01');
  await pressButton(page, 'Show as ticket');
  await pressButton(page, 'Save 2 cards');
  await expect(getField(page, 'Flight number')).toHaveValue('EI487');
  await expect(getVisibleText(page, /before.*depart/)).toBeVisible();
  await page.reload();
  await editReturnLeg();
  await pressButton(page, /^Arrival date: /);
  await pressButton(page, 'Clear');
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

test('without Pro, Extract leads to the Paywall', async ({ openDevice }) => {
  const { page } = await openDevice({
    seedStorage: async () => '/add-booking',
  });
  await fillField(page, 'Booking confirmation', getSampleText('ferry'));
  await pressButton(page, 'Extract');
  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
});
