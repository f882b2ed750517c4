import { createCredentials } from '@stopfolio/dev/sync/apiFixtures';
import { cpSync, readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { WEB_DIRECTORY } from '../dev/browser/seedBrowserStorage';
import { spawnDevServer } from '../dev/server/spawnDevServer';
import { createTripFixture } from '../dev/testing/storeFixtures';
import { fillCredentials, saveRecoveryCode } from './support/account';
import { getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('"Ready offline" waits for the app itself, whose failed download is repeated', async ({
  openDevice,
}, testInfo) => {
  const webDirectory = testInfo.outputPath('web');
  cpSync(WEB_DIRECTORY, webDirectory, {
    recursive: true,
    filter: path => !/\.(map|br|gz)$/.test(path),
  });
  const scriptName = readdirSync(join(webDirectory, 'assets')).find(name =>
    /^AboutScreen.*\.js$/.test(name),
  );
  const scriptPath = join(webDirectory, 'assets', scriptName);
  const server = await spawnDevServer({ webDirectory });
  try {
    renameSync(scriptPath, `${scriptPath}.absent`);
    const { page, requestedUrls } = await openDevice(
      {
        settings: { staysOffline: true },
        seedStorage: async store => void (await createTripFixture(store)),
      },
      server.origin,
    );
    await expect.poll(() => requestedUrls.join(), { timeout: 60_000 }).toContain(scriptName);
    await expect
      .poll(() => page.evaluate(async () => !(await navigator.serviceWorker.getRegistration())))
      .toBe(true);
    await expect(getVisibleText(page, 'App not saved yet')).toBeVisible();

    renameSync(`${scriptPath}.absent`, scriptPath);
    await expect(getVisibleText(page, 'Ready offline')).toBeVisible({ timeout: 60_000 });
    await server.killProcess();
    await page.reload();
    await expect(getVisibleText(page, 'Summer trip')).toBeVisible();
  } finally {
    await server.killProcess();
  }
});

test('the app opens after a first start that was interrupted while it created its storage', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ seedStorage: async () => '/icon.svg' });
  await expect(() =>
    page.evaluate(async () => {
      let directory = await navigator.storage.getDirectory();
      await directory.removeEntry('database', { recursive: true });
      for (const name of ['database', '.opaque']) {
        directory = await directory.getDirectoryHandle(name, { create: true });
      }
      await directory.getFileHandle('first', { create: true });
    }),
  ).toPass();
  await page.goto('/');
  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
});

test('a trip that the browser may delete says so until sync is on', async ({ openDevice }) => {
  const { page } = await openDevice({
    hasEvictableStorage: true,
    seedStorage: async store => void (await createTripFixture(store)),
  });
  await expect(getVisibleText(page, 'This browser may delete it')).toBeVisible({ timeout: 60_000 });
  await expect(getVisibleText(page, 'Install Stopfolio from the address bar')).toBeVisible();
  await pressButton(page, 'Turn on sync');
  await fillCredentials(page, createCredentials());
  await pressButton(page, 'Create account');
  await saveRecoveryCode(page);
  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
});
