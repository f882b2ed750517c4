import { test } from '@playwright/test';
import { spawnDevServer } from '@stopfolio/dev/server/spawnDevServer';
import { launch } from 'puppeteer-core';
import which from 'which';
import { WEB_DIRECTORY } from '../../dev/browser/seedBrowserStorage';
import { createActions, openTicket, walkThroughApp } from './walkThroughApp';

test('Firefox creates a card, opens a PDF, scans, round-trips a trip file and restarts offline', async () => {
  const server = await spawnDevServer({ webDirectory: WEB_DIRECTORY });
  const startFirefox = () =>
    launch({
      browser: 'firefox',
      executablePath:
        process.env.FIREFOX_PATH ??
        which.sync('firefox-esr', { nothrow: true }) ??
        which.sync('firefox'),
      userDataDir: test.info().outputPath('profile'),
    });
  let browser = await startFirefox();
  try {
    let page = await browser.newPage();
    await walkThroughApp(page, server.origin);
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
    await browser.close();
    await server.killProcess();

    browser = await startFirefox();
    page = await browser.newPage();
    await page.goto(server.origin);
    const { waitForText, pressButton } = createActions(page);
    // Firefox's question about persistent storage has stayed unanswered.
    await waitForText('Allow persistent storage when it asks');
    await pressButton('Day 1');
    await openTicket(page);
  } finally {
    await browser.close();
    await server.killProcess();
  }
});
