import { openRecordStore } from '@stopfolio/core/storage/RecordStore';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInContext, Script } from 'node:vm';
import type { SeedFunction } from '../browser/seedBrowserStorage';
import { FakeClock } from '../fakes/FakeClock';
import { InMemoryFileStore } from '../fakes/InMemoryFileStore';
import { getBundleDirectory, type PhonePlatform } from '../phone-bundles/bundlePaths';
import { createInMemoryDatabase, loadSqlite } from '../testing/InMemoryDatabase';
import { createHermesContext } from './createHermesContext';
import { createCoreModules } from './modules/createCoreModules';
import { CONTENT_URI_PREFIX, createFileModule } from './modules/createFileModule';
import { createLibraryModules, type LibraryState } from './modules/createLibraryModules';
import { createNetworkModules } from './modules/createNetworkModules';
import { SqliteModule } from './modules/SqliteModule';
import type { NativeHost, NativeValue } from './NativeHost';
import { ViewTree } from './ViewTree';

const WARNING_LOG_LEVEL = 2;

export interface PhoneOptions extends Partial<
  Pick<LibraryState, 'languageCode' | 'countryCode' | 'serverOrigin'>
> {
  seedStorage?: SeedFunction;
  /** Defaults to the output of `npm run bundle:phones`. */
  bundlePath?: string;
}

/** Runs a release bundle in Node, with stand-ins for the native layer only. */
export class PhoneDevice {
  /** Uncaught errors, and logged errors and warnings, such as that of a failed background task. */
  readonly errorMessages: string[] = [];
  views = new ViewTree();
  host!: NativeHost;
  private controller = new AbortController();
  private launchUrl: string | null = null;
  private rootTag = 1;
  private readonly script: Script;
  private readonly libraryState: LibraryState;

  constructor(
    readonly platform: PhonePlatform,
    readonly rootDirectory: string,
    readonly sqlite: SqliteModule,
    { bundlePath = join(getBundleDirectory(platform), 'main.js'), ...options }: PhoneOptions,
  ) {
    this.script = new Script(readFileSync(bundlePath, 'utf8'), { filename: bundlePath });
    this.libraryState = {
      languageCode: 'en',
      countryCode: 'GB',
      ...options,
      asyncStorage: new Map(),
      keychain: new Map(),
    };
  }

  /** Starts a new process, after ending the running one. */
  startApp(launchUrl: string | null = null): void {
    this.stopApp();
    this.controller = new AbortController();
    this.views = new ViewTree();
    const {
      platform,
      controller: { signal },
    } = this;
    const context = createHermesContext(platform, signal);
    const globals = runInContext('globalThis', context);
    const callableModules = new Map<string, () => NativeValue>();
    this.host = {
      platform,
      globals,
      signal,
      emitEvent: (name, payload) =>
        signal.aborted || callableModules.get('RCTDeviceEventEmitter')?.().emit(name, payload),
    };
    const reportError = (message: string): unknown =>
      signal.aborted || this.errorMessages.push(message);
    Object.assign(globals, {
      RN$Bridgeless: true,
      RN$registerCallableModule: (name: string, getModule: () => unknown) =>
        callableModules.set(name, getModule),
      RN$handleException: (error: Error) => reportError(error.stack ?? String(error)),
      __nativeComponentRegistry__hasComponent: () => true,
      nativePerformanceNow: () => performance.now(),
      nativeLoggingHook: (message: string, level: number) =>
        level >= WARNING_LOG_LEVEL && reportError(message),
      nativeFabricUIManager: this.views.createUiManager(this.host),
      nativeModuleProxy: {
        ...createCoreModules(this.host, () => this.launchUrl, reportError),
        ...createNetworkModules(this.host, this.libraryState.serverOrigin),
        ...createLibraryModules(this.host, this.libraryState),
        NativeDOMCxx: this.views.createDomModule(),
        RNFSManager: createFileModule(this.host, this.rootDirectory),
        SQLite: this.sqlite,
      },
    });
    this.script.runInContext(context);
    this.mountApp(launchUrl);
  }

  /** As after Back on Android's first screen: a new activity starts in the same process. */
  restartActivity(launchUrl: string): void {
    this.host.globals.RN$stopSurface(this.rootTag);
    this.rootTag += 10;
    this.mountApp(launchUrl);
  }

  openUrl(url: string): void {
    this.host.emitEvent('url', { url });
  }

  /** Writes a file where the system hands it to the app, and returns its URL. */
  offerFile(name: string, bytes: Uint8Array): string {
    const isIos = this.platform === 'ios';
    const path = join(this.rootDirectory, isIos ? 'Documents/Inbox' : '', name);
    writeFileSync(path, bytes);
    return (isIos ? 'file://' : CONTENT_URI_PREFIX) + encodeURI(path);
  }

  deleteDevice(): void {
    this.stopApp();
    rmSync(this.rootDirectory, { recursive: true, maxRetries: 3 });
  }

  private mountApp(launchUrl: string | null): void {
    this.launchUrl = launchUrl;
    const parameters = { rootTag: this.rootTag, initialProps: {}, fabric: true };
    this.host.globals.RN$AppRegistry.runApplication('Stopfolio', parameters);
  }

  private stopApp(): void {
    this.controller.abort();
    this.sqlite.closeConnection();
  }
}

export async function createPhoneDevice(
  platform: PhonePlatform,
  options: PhoneOptions = {},
): Promise<PhoneDevice> {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'stopfolio-phone-'));
  for (const directory of ['Documents/Inbox', 'Documents/media', 'Caches', 'tmp']) {
    mkdirSync(join(rootDirectory, directory), { recursive: true });
  }
  const database = await createInMemoryDatabase();
  const mediaFiles = new InMemoryFileStore();
  await options.seedStorage?.(
    await openRecordStore(database, new FakeClock(new Date().toISOString())),
    mediaFiles,
  );
  mediaFiles.files.forEach((bytes, id) =>
    writeFileSync(join(rootDirectory, 'Documents/media', id), bytes),
  );
  const sqlite = new SqliteModule(await loadSqlite(), platform, database.exportFileBytes());
  return new PhoneDevice(platform, rootDirectory, sqlite, options);
}
