import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { fillField, getVisibleText, openTab, pressButton } from './support/actions';
import { COMPUTER_VIEWPORT, expect, test } from './support/fixtures';

async function seedPlan(store) {
  const { id: tripId } = await createTripFixture(store);
  await store.runTransaction(transaction => {
    transaction.createRecord('stop', {
      tripId,
      order: 0,
      name: 'Lisbon',
      arrive: '2027-06-01',
      depart: '2027-06-10',
    });
    for (const card of [
      {
        type: 'flight',
        title: 'To London',
        originCode: 'DUB',
        destinationCode: 'LHR',
        startAt: '2027-06-01T07:00',
        endAt: '2027-06-01T08:20',
      },
      {
        type: 'flight',
        title: 'To Lisbon',
        originCode: 'LGW',
        destinationCode: 'LIS',
        startAt: '2027-06-01T12:30',
        endAt: '2027-06-01T15:10',
      },
      {
        type: 'hotel',
        title: 'Casa do Rio',
        startAt: '2027-06-01',
        endAt: '2027-06-06',
        lat: 38.71,
        lon: -9.13,
      },
      { type: 'restaurant', title: 'O Barco', startAt: '2027-06-02T20:00', lat: 38.7, lon: -9.2 },
      ...[3, 4, 5, 6, 7, 8].map(day => ({
        type: 'other',
        title: `Tour ${day}`,
        startAt: `2027-06-0${day}T10:00`,
      })),
      { type: 'flight', title: 'Home', originCode: 'LIS', startAt: '2027-06-10T00:35' },
    ]) {
      transaction.createRecord('card', { ...card, tripId });
    }
  });
  return `/trips/${tripId}/timeline`;
}

async function openPlan(openDevice, options) {
  const device = await openDevice({
    now: '2027-05-20T10:00:00Z',
    seedStorage: seedPlan,
    ...options,
  });
  await device.goOffline();
  return device.page;
}

test('the Timeline checks the plan, with a fix and a dismissal for each check', async ({
  openDevice,
}) => {
  const page = await openPlan(openDevice, { viewport: { width: 360, height: 2400 } });
  await expect(
    getVisibleText(page, '4 h 10 min to change airports, from LHR to LGW'),
  ).toBeVisible();
  await expect(getVisibleText(page, /Home departs at 00:35.*evening before/)).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('checks.png') });
  await pressButton(page, /^Dismiss: 4 h 10 min/);
  await pressButton(page, /^No stay for 3 nights/);
  await fillField(page, 'Title', 'Casa Azul');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Staying at Casa Azul')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'Staying at Casa Azul')).toBeVisible();
  await expect(page.getByText(/No stay|change airports/)).toHaveCount(0);
});

test('pasted ideas are listed under their stop, and one is put on a day', async ({
  openDevice,
}) => {
  const page = await openPlan(openDevice);
  await pressButton(page, 'Add ideas for Lisbon');
  await fillField(page, 'Ideas', 'To see:\n- Belém Tower, by tram\n2. Tile museum');
  await pressButton(page, 'Add');
  await expect(getVisibleText(page, '2 ideas added')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('ideas.png') });
  await pressButton(page, 'Put Tile museum on a day');
  await pressButton(page, /^Tue,? 1 Jun/);
  await expect(page.getByTestId('timeline-day').filter({ hasText: 'Tile museum' })).toContainText(
    '1 Jun',
  );
  await expect(page.getByTestId('timeline-stop')).toContainText(/Belém Tower, by tram$/);
});

test('a computer shows the selected day’s map, and the Day view opens on today', async ({
  openDevice,
}) => {
  const page = await openPlan(openDevice, { viewport: COMPUTER_VIEWPORT });
  await pressButton(page, /^Show the map of Wed,? 2 Jun/);
  await expect(getVisibleText(page, '1. Casa do Rio · 2. O Barco')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('map.png') });

  const midTripPage = await openPlan(openDevice, {
    now: '2027-06-06T08:00:00Z',
    settings: { cardGrouping: 'day' },
  });
  await openTab(midTripPage, 'Cards');
  await expect(midTripPage.getByRole('heading', { name: /^Today/ })).toBeInViewport();
});

test('Tab goes through the days of a mid-trip Timeline in order', async ({ openDevice }) => {
  const page = await openPlan(openDevice, { now: '2027-06-06T08:00:00Z' });
  await page.getByRole('button', { name: /^Tour 6/ }).focus();
  for (const [key, lastTitle, expectedDays] of [
    ['Shift+Tab', 'Tour 3', '543'],
    ['Tab', 'Tour 8', '45678'],
  ]) {
    let text = '';
    for (let pressCount = 0; pressCount < 40 && !text.includes(lastTitle); pressCount++) {
      await page.keyboard.press(key, { delay: 100 });
      text += await page.evaluate(() => document.activeElement.textContent.slice(0, 6));
    }
    expect(text.match(/(?<=Tour )\d/g).join('')).toBe(expectedDays);
  }
});
