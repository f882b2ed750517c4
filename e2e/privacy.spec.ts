import { STORAGE_KEYS } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { createAgent } from '@stopfolio/dev/sync/apiFixtures';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { registerAccount } from './support/account';
import { getVisibleText, pressButton } from './support/actions';
import { transferFiles } from './support/files';
import { expect, test } from './support/fixtures';

const expectText = (page, text) => expect(getVisibleText(page, text)).toBeVisible();

test('"Stay offline" stops the download of the scanner, which is listed once it is allowed', async ({
  openDevice,
}) => {
  const device = await openDevice({
    isPro: true,
    settings: { staysOffline: true },
    seedStorage: async store => `/trips/${(await createTripFixture(store)).id}/scan`,
  });
  const { page } = device;
  await expectText(page, 'Scan');
  await transferFiles(page, 'drop', { 'receipt.png': await page.screenshot() });
  await expectText(page, 'The scanner isn’t downloaded yet');
  await page.goto('/settings/privacy');
  await expectText(page, 'Nothing has been sent or received.');
  // Outlasts the delay of the background download.
  await page.waitForTimeout(7000);
  expect(device.requestedUrls.filter(url => /\.onnx|ort-.*\.wasm|traineddata/.test(url))).toEqual(
    [],
  );

  await page.getByRole('switch', { name: 'Receipt scanner' }).click();
  await expectText(page, /\d\d(\.\d)? MB received/);
});

test('signing out with the Sync switch off revokes the session', async ({
  openDevice,
  serverOrigin,
}) => {
  const { page } = await openDevice();
  await registerAccount(page);
  const { accessToken, keyId } = JSON.parse(
    await page.evaluate(key => localStorage.getItem(key), STORAGE_KEYS.session),
  );
  const getStatus = async () =>
    (await createAgent(serverOrigin, accessToken, keyId).get('/sync/pull')).status;
  await page.goto('/settings/privacy');
  await page.getByRole('switch', { name: 'Sync' }).click();
  await page.goto('/settings/account');
  expect(await getStatus()).toBe(200);
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out and keep them');
  await expect.poll(getStatus).toBe(401);
});
