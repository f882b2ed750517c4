import { registerAccount } from './support/account';
import { createTrip, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { FILLED_TRIP_NOW, seedFilledTrip } from './support/seedFilledTrip';

/** Every stored byte that the app can write, one character per byte, and every cached URL. */
function readBrowserStorage(page) {
  return page.evaluate(async () => {
    const texts = [
      JSON.stringify([localStorage, sessionStorage, document.cookie, await indexedDB.databases()]),
    ];
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') {
          directories.push(handle);
        } else {
          texts.push(
            new TextDecoder('latin1').decode(await (await handle.getFile()).arrayBuffer()),
          );
        }
      }
    }
    for (const cacheName of await caches.keys()) {
      texts.push(...(await (await caches.open(cacheName)).keys()).map(request => request.url));
    }
    return texts.join('\n');
  });
}

test('erasing the device leaves no text, image or token, and the app starts afresh', async ({
  openDevice,
}) => {
  const device = await openDevice({
    now: FILLED_TRIP_NOW,
    seedStorage: async (...args) => void (await seedFilledTrip(...args)),
  });
  const { page } = device;
  const { email } = await registerAccount(page);
  const jpegSignature = 'ÿØÿ';
  const markers = [
    'Kyoto',
    'kyoto',
    'Penicillin',
    'X7741209',
    'refreshToken',
    email.toLowerCase(),
    jpegSignature,
  ];
  const findMarkers = async () => {
    // A static file, so that the app writes nothing while its storage is read.
    await page.goto('/icon.svg');
    const storageText = await readBrowserStorage(page);
    return markers.filter(marker => storageText.includes(marker));
  };
  expect(await findMarkers()).toEqual(markers);

  await page.goto('/settings/privacy');
  await pressButton(page, /^Erase this device/);
  await pressButton(page, 'Erase everything');
  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
  await expect(getVisibleText(page, 'Everything was erased')).toBeVisible();
  await createTrip(page, 'Fresh start', '2027-06-01', '2027-06-02');
  expect(await findMarkers()).toEqual([]);
});
