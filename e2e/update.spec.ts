import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WEB_DIRECTORY } from '../dev/browser/seedBrowserStorage';
import { spawnDevServer } from '../dev/server/spawnDevServer';
import { getVisibleText, openTab, pressButton } from './support/actions';
import { readStoredMedia } from './support/files';
import { expect, test } from './support/fixtures';
import { FILLED_TRIP_NOW, seedFilledTrip } from './support/seedFilledTrip';

/** Turns a build into a later release: the page changes, and every script gets a new name. */
function publishNextRelease(directory) {
  const scriptNames = readdirSync(join(directory, 'assets')).filter(name => name.endsWith('.js'));
  const getNextName = name => (scriptNames.includes(name) ? name.replace(/\.js$/, '2.js') : name);
  for (const path of ['index.html', 'sw.js', ...scriptNames.map(name => `assets/${name}`)]) {
    const text = readFileSync(join(directory, path), 'utf8')
      .replace(/(?<=\/)[\w.-]{1,80}\.js\b/g, getNextName)
      .replace('<html lang="en">', '<html lang="en" data-release="2">')
      .replace(/(index\.html",revision:")/, '$1next');
    writeFileSync(join(directory, path), text);
  }
  scriptNames.forEach(name =>
    renameSync(join(directory, 'assets', name), join(directory, 'assets', getNextName(name))),
  );
}

test('an update of the computer app keeps all data and files, and starts offline', async ({
  openDevice,
}, testInfo) => {
  const webDirectory = testInfo.outputPath('web');
  cpSync(WEB_DIRECTORY, webDirectory, { recursive: true, filter: path => !path.endsWith('.map') });
  const server = await spawnDevServer({ webDirectory });
  try {
    const device = await openDevice(
      {
        now: FILLED_TRIP_NOW,
        settings: { staysOffline: true },
        seedStorage: async (...args) => void (await seedFilledTrip(...args)),
      },
      server.origin,
    );
    const expectedMedia = await readStoredMedia(await device.restartBrowser());

    publishNextRelease(webDirectory);
    await device.page.evaluate(
      async () => void (await (await navigator.serviceWorker.ready).update()),
    );
    await pressButton(device.page, 'Reload');
    await expect(device.page.locator('html')).toHaveAttribute('data-release', '2');

    await server.killProcess();
    const page = await device.restartBrowser({ isOffline: true });
    await expect(page.locator('html')).toHaveAttribute('data-release', '2');
    await pressButton(page, /Japan, Korea and Vietnam/);
    await openTab(page, 'Documents');
    await expect(getVisibleText(page, 'My passport')).toBeVisible();
    expect(expectedMedia).toHaveLength(2);
    expect(await readStoredMedia(page)).toEqual(expectedMedia);
  } finally {
    await server.killProcess();
  }
});
