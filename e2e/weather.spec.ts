import { getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { getDateAfter, seedTrip } from './support/maps';

const SAPPORO = { name: 'Sapporo', lat: 43.06667, lon: 141.35469 };

test('each forecast names its stop, and a stop with no coordinates has none', async ({
  openDevice,
}) => {
  const distantStop = {
    name: 'Kyoto',
    lat: 35,
    lon: 135.8,
    arrive: getDateAfter(40),
    depart: getDateAfter(42),
  };
  const device = await openDevice({
    seedStorage: seedTrip({ stops: [SAPPORO, { name: 'Naha' }, distantStop] }),
  });
  const { page } = device;
  await expect(
    page
      .getByRole('group', { name: 'Forecast for Sapporo' })
      .getByRole('img', { name: /high \d+°C/ }),
  ).toHaveCount(3);
  await expect(page.getByRole('group', { name: /^Forecast/ })).toHaveCount(1);
  await expect(getVisibleText(page, 'No location yet')).toBeVisible();
  await expect(
    getVisibleText(page, `The forecast for Kyoto starts on ${Number(getDateAfter(25).slice(-2))} `),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, /^\d+°C in Sapporo · /)).toBeVisible();
  expect(device.requestedUrls.filter(url => url.includes('/weather?'))).toEqual([
    `${device.origin}/weather?lat=43.07&lon=141.35`,
  ]);
});

test('weather is "Unavailable offline" until cached, then shows its age, in the user’s unit', async ({
  openDevice,
}) => {
  const device = await openDevice({
    locale: 'en-US',
    settings: { disabledPurposes: ['weather'] },
    seedStorage: seedTrip({ stops: [SAPPORO] }),
  });
  const path = device.page.url();
  await expect(
    getVisibleText(device.page, 'Forecast for Sapporo · Switched off in Privacy'),
  ).toBeVisible();
  await device.page.evaluate(() => localStorage.clear());
  let page = await device.restartBrowser({ isOffline: true, path });
  await expect(getVisibleText(page, 'Forecast for Sapporo · Unavailable offline')).toBeVisible();
  await device.goOnline();
  await expect(page.getByRole('img', { name: /high \d+°F/ })).toHaveCount(3);

  page = await device.restartBrowser({
    isOffline: true,
    path,
    now: new Date(Date.now() + 3.5 * 3_600_000).toISOString(),
  });
  await expect(page.getByRole('group', { name: 'Forecast for Sapporo' })).toContainText(
    '3 hours ago',
  );
  await page.goto('/settings');
  await page.getByText('Celsius').click();
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, /^\d+°C in Sapporo · .* · 3 hours ago$/)).toBeVisible();
});
