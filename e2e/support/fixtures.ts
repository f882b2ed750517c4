import { test as baseTest, expect } from '@playwright/test';
import { BrowserDevice, type DeviceOptions } from '../../dev/browser/BrowserDevice';
import { WEB_DIRECTORY } from '../../dev/browser/seedBrowserStorage';
import { spawnDevServer } from '../../dev/server/spawnDevServer';

interface TestFixtures {
  /** Starts a fresh profile on the shared server, or on `origin`. */
  openDevice: (options?: DeviceOptions, origin?: string) => Promise<BrowserDevice>;
}

export const test = baseTest.extend<TestFixtures, { serverOrigin: string }>({
  serverOrigin: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      const server = await spawnDevServer({ port: 0, webDirectory: WEB_DIRECTORY });
      await provideFixture(server.origin);
      await server.killProcess();
    },
    { scope: 'worker' },
  ],
  async openDevice({ serverOrigin }, provideFixture, testInfo) {
    const devices: BrowserDevice[] = [];
    await provideFixture(async (options = {}, origin = serverOrigin) => {
      const device = new BrowserDevice(origin, options);
      devices.push(device);
      await device.startBrowser();
      return device;
    });
    for (const [index, device] of devices.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !device.page.isClosed()) {
        await device.page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      }
      await device.closeBrowser();
    }
    for (const device of devices) {
      const foreignUrls = device.requestedUrls.filter(
        url => !url.startsWith('data:') && new URL(url).origin !== device.origin,
      );
      expect(foreignUrls, 'requests to another origin').toEqual([]);
      expect(device.errorMessages, 'browser console errors').toEqual([]);
    }
  },
});

export { expect };
export { COMPUTER_VIEWPORT, PHONE_VIEWPORT } from '../../dev/browser/BrowserDevice';
