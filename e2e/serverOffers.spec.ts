import { capabilitiesSchema } from '@stopfolio/core/api/capabilities';
import { writeCompleteTrip } from '@stopfolio/dev/testing/writeCompleteTrip';
import { fillField, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('the app offers only what its server has, also offline, and the converter takes a typed rate', async ({
  openDevice,
}) => {
  let tripPath;
  const device = await openDevice({
    now: '2027-01-10T10:00:00Z',
    seedStorage: async (store, mediaFiles) =>
      void (tripPath = `/trips/${(await writeCompleteTrip(store, mediaFiles)).id}`),
    settings: { disabledPurposes: ['rates'] },
  });
  const json = Object.fromEntries(
    Object.keys(capabilitiesSchema.shape).map(name => [name, name === 'requiresInvitation']),
  );
  await device.page.context().route('**/capabilities', route => route.fulfill({ json }));
  await device.page.goto(`${device.origin}/pro/flightStatus`);
  await expect(device.page.getByRole('img', { name: 'Receipt scanner preview' })).toBeVisible();
  await expect(device.page.getByText('Flight status')).toHaveCount(0);
  await pressButton(device.page, 'Restore purchase');
  await expect(device.page.getByRole('textbox', { name: 'Invitation code' })).toBeVisible();

  const page = await device.restartBrowser({ isOffline: true, path: `${tripPath}/route` });
  await expect(getVisibleText(page, 'Wrocław, Poland')).toBeVisible();
  await expect(page.getByText(/forecast/i)).toHaveCount(0);
  await openTab(page, 'Tools');
  await pressButton(page, /^Currency converter/);
  await expect(getVisibleText(page, 'Exchange rates are switched off')).toBeVisible();
  await fillField(page, 'PLN per EUR', '4,25');
  await fillField(page, 'Amount', '85');
  await expect(page.getByTestId('converted-amount')).toHaveText('€20.00');
});
