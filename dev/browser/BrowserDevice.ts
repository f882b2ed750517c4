import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { STORAGE_KEYS } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import type { Settings } from '@stopfolio/core/settings/settings';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getLaunchOptions } from './launchOptions';
import { seedBrowserStorage, type SeedFunction } from './seedBrowserStorage';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const COMPUTER_VIEWPORT = { width: 1280, height: 800 };

export interface DeviceOptions extends BrowserContextOptions {
  /** The ISO instant at which the page's clock starts. Defaults to the real time. */
  now?: string;
  isPro?: boolean;
  settings?: Partial<Settings>;
  seedStorage?: SeedFunction;
  browserArguments?: string[];
  /** Leaves storage as a new profile has it. By default it is persistent, as in an installed app. */
  hasEvictableStorage?: boolean;
}

/** One Chromium profile that runs the production build. Its storage survives `restartBrowser`. */
export class BrowserDevice {
  context!: BrowserContext;
  page!: Page;
  /** Every URL that a page, a worker or the service worker requested. */
  readonly requestedUrls: string[] = [];
  /** Uncaught errors and console errors, which include Content-Security-Policy violations. */
  readonly errorMessages: string[] = [];
  readonly profileDirectory = mkdtempSync(join(tmpdir(), 'stopfolio-profile-'));

  constructor(
    readonly origin: string,
    private options: DeviceOptions,
  ) {}

  async startBrowser(): Promise<void> {
    const { now = new Date().toISOString(), isPro, settings, seedStorage } = this.options;
    await this.launchContext(false);
    const localItems = {
      ...(isPro && {
        [STORAGE_KEYS.entitlement]: this.serializeEntitlement(),
      }),
      ...(settings && { [STORAGE_KEYS.settings]: JSON.stringify(settings) }),
    };
    const path =
      (isPro || settings || seedStorage) &&
      (await seedBrowserStorage(this.context, this.origin, now, localItems, seedStorage));
    await this.page.goto(path || '/');
  }

  /** Takes effect at the next page load. */
  async grantPro(): Promise<void> {
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: STORAGE_KEYS.entitlement,
      value: this.serializeEntitlement(),
    });
  }

  /** Waits until the service worker holds the app, then disconnects the network. */
  async goOffline(): Promise<void> {
    await this.waitForServiceWorker();
    await this.context.setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.context.setOffline(false);
  }

  /** Replaces `context` and `page`, and resolves to the new page. */
  async restartBrowser({
    isOffline = false,
    path = '/',
    now = this.options.now,
  } = {}): Promise<Page> {
    await this.waitForServiceWorker();
    await this.context.close();
    this.options = { ...this.options, now };
    await this.launchContext(isOffline);
    await this.page.goto(path);
    return this.page;
  }

  async closeBrowser(): Promise<void> {
    await this.context.close();
    rmSync(this.profileDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  private serializeEntitlement(): string {
    const checkedAt = new Date(this.options.now ?? Date.now()).toISOString();
    return JSON.stringify({ pro: true, expiresAt: '2099-01-01T00:00:00.000Z', checkedAt });
  }

  private async waitForServiceWorker(): Promise<void> {
    await this.page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === 'activated',
      null,
      { timeout: 120_000, polling: 100 },
    );
  }

  private async launchContext(offline: boolean): Promise<void> {
    const {
      now,
      isPro,
      settings,
      seedStorage,
      browserArguments = [],
      hasEvictableStorage,
      ...contextOptions
    } = this.options;
    const { executablePath, args = [] } = getLaunchOptions();
    this.context = await chromium.launchPersistentContext(this.profileDirectory, {
      executablePath,
      args: [...args, ...browserArguments],
      baseURL: this.origin,
      viewport: PHONE_VIEWPORT,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      offline,
      ...contextOptions,
    });
    this.context.setDefaultTimeout(40_000);
    this.context.on('request', request => this.requestedUrls.push(request.url()));
    this.context.on('weberror', webError =>
      this.errorMessages.push(webError.error().stack ?? webError.error().message),
    );
    this.context.on('console', message => {
      // Chromium logs every failed request, and failing offline is expected.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        this.errorMessages.push(message.text());
      }
    });
    if (now) {
      // The app reads the time only through `Date.now`, so timers can stay real.
      await this.context.addInitScript(
        `{ const getRealTimeMs = Date.now; Date.now = () => getRealTimeMs() + ${Date.parse(now) - Date.now()}; }`,
      );
    }
    this.page = this.context.pages()[0] ?? (await this.context.newPage());
    if (!hasEvictableStorage) {
      const session = await this.context.browser()!.newBrowserCDPSession();
      await session.send('Browser.setPermission', {
        permission: { name: 'persistent-storage' },
        setting: 'granted',
      });
    }
  }
}
