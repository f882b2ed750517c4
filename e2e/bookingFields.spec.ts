import { createTripFixture } from '../dev/testing/storeFixtures';
import {
  fillField,
  getVisibleText,
  pickDate,
  pickOption,
  pickTime,
  pressButton,
  pressRadio,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { seedTravelDay } from './support/seedTravelDay';

test('offline, typing a flight takes nine taps, and its title follows its route', async ({
  openDevice,
}) => {
  const device = await openDevice({
    now: '2027-05-20T10:00:00Z',
    seedStorage: async store => `/trips/${(await createTripFixture(store)).id}`,
  });
  await device.goOffline();
  const { page } = device;
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, true);
  });
  const getTextbox = name => page.getByRole('textbox', { name, exact: true });
  async function typeText(name, text) {
    await expect(getTextbox(name)).toBeFocused();
    await page.keyboard.type(text);
  }

  await pressButton(page, 'Add card');
  await pressRadio(page, 'Flight');
  await typeText('Flight number', 'ZZ337');
  for (const [name, code] of Object.entries({ From: 'KIX', To: 'DAD' })) {
    await getTextbox(name).click();
    await typeText(name, code);
  }
  await pressButton(page, /^Departure date/);
  await page.getByTestId('cell-2027-06-04').click();
  for (const [name, time] of Object.entries({ Departure: '0930', Arrival: '1255' })) {
    await pressButton(page, new RegExp(`^${name} time:`));
    await typeText('Type the time', time);
  }
  await pressButton(page, 'Save');
  await expect(page.getByTestId('card-panel')).toContainText(
    /Osaka → Da Nang.*ZZ337.*09:30.*4 Jun.*5 h 25 min.*12:55/,
  );
  expect(await page.evaluate(() => window.tapCount)).toBe(9);

  await pressButton(page, /^Osaka → Da Nang/);
  await pressButton(page, 'Edit');
  await fillField(page, 'To', 'HAN');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Osaka → Hanoi' })).toBeVisible();
});

test('offline, travelers, price, link and deadline are edited, shown, found and exported', async ({
  openDevice,
}) => {
  const device = await openDevice({
    now: '2027-05-28T10:00:00Z',
    permissions: ['clipboard-read', 'clipboard-write'],
    seedStorage: async (store, mediaFiles) =>
      `/cards/${(await seedTravelDay(store, mediaFiles)).nightTrain}`,
  });
  await device.goOffline();
  const { page } = device;
  await pressButton(page, 'Edit');
  await pressButton(page, 'Add traveler');
  const tripPath = new URL(page.url()).pathname.replace(/\/edit-card.*/, '');
  await fillField(page, 'Traveler 1 name', 'Zoë Brandt');
  await pressButton(page, 'Add traveler');
  await fillField(page, 'Traveler 2 name', 'Kai Brandt');
  await fillField(page, 'Traveler 2 seat', 'Berth 43');
  await pickOption(page, 'Traveler 2 ticket', 'Photo 1');
  await pressButton(page, 'Add price, link or cancellation');
  await fillField(page, 'Price', '1.204,5');
  await pickOption(page, 'Currency', 'EUR');
  await fillField(page, 'Link', 'javascript:alert(1)');
  await pickDate(page, 'Free cancellation until', '2027-05-30');
  await pickTime(page, 'Deadline, in the booking’s local time', '18:00');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Enter a web address')).toBeVisible();
  await fillField(page, 'Link', 'rail.example.com/booking/7');
  await pressButton(page, 'Save');
  await expect(page.getByRole('main')).toContainText(
    /Zoë Brandt · Car 11, berth 42.Kai Brandt · Berth 43.*€1,204.50.*30 May · 18:00Ends soon.*rail.example.com/s,
  );
  await pressButton(page, 'Show ticket');
  await expect(page.getByRole('heading', { name: 'Kai Brandt · Berth 43' })).toBeVisible();

  await page.goto('/search');
  await page.getByRole('textbox').fill('zoe');
  await expect(page.getByRole('button', { name: /Lisbon → Madrid/ })).toBeVisible();

  await page.goto(`${tripPath}/share`);
  await pressButton(page, /^Text/);
  await pressButton(page, 'Copy text');
  await expect(getVisibleText(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /10:40–12:15.*Kai Brandt \(Berth 43\).*Price: €1,204.50.*until: Sun 30 May · 18:00.*Link: https:\/\/rail.example.com\/booking\/7/s,
  );
});
