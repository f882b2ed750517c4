import { PRO_PRODUCT_IDS } from '@stopfolio/core/pro/purchases';
import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import nitroPackage from 'react-native-nitro-modules/package.json';
import {
  addInertMethods,
  createArrayBuffer,
  exposeConstants,
  type NativeHost,
  type NativeModules,
  type NativeValue,
} from '../NativeHost';
import { WINDOW_SIZE } from '../ViewTree';
import { createHybridObjects } from './createHybridObjects';

/** What the libraries keep between runs of the app, and the phone's own settings. */
export interface LibraryState {
  languageCode: string;
  countryCode: string;
  serverOrigin?: string;
  asyncStorage: Map<string, string>;
  keychain: Map<string, object>;
}

/** The modules of the libraries and of this app, except those for files, SQLite and the network. */
export function createLibraryModules(host: NativeHost, state: LibraryState): NativeModules {
  const { languageCode, countryCode, serverOrigin, asyncStorage, keychain } = state;
  const hybridFactories = createHybridObjects(host);
  const installGlobal = (name: string, value: object): boolean =>
    Reflect.set(host.globals, name, value);
  const resolveAll = (): object => addInertMethods({}, async () => undefined);
  return {
    RNLocalize: {
      getLocales: () => [{ languageCode, countryCode }],
      getCountry: () => countryCode,
      getTimeZone: () => 'Europe/London',
      uses24HourClock: () => true,
    },
    RNCConfigModule: { getConfig: () => ({ config: { SERVER_URL: serverOrigin } }) },
    RNCNetInfo: addInertMethods({
      getCurrentState: async () => ({
        type: serverOrigin ? 'wifi' : 'none',
        isConnected: Boolean(serverOrigin),
      }),
    }),
    RNAsyncStorage: {
      getValues: async (name: string, keys: string[]) =>
        keys.map(key => ({ key, value: asyncStorage.get(`${name}/${key}`) ?? null })),
      setValues: async (name: string, entries: { key: string; value: string }[]) =>
        entries.filter(({ key, value }) => asyncStorage.set(`${name}/${key}`, value)),
      removeValues: async (name: string, keys: string[]) =>
        keys.forEach(key => asyncStorage.delete(`${name}/${key}`)),
    },
    RNKeychainManager: {
      getGenericPasswordForOptions: async ({ service }: NativeValue) =>
        keychain.get(service) ?? false,
      setGenericPasswordForOptions: async (
        { service }: NativeValue,
        username: string,
        password: string,
      ) => keychain.set(service, { service, username, password }) && { service },
      resetGenericPasswordForOptions: async ({ service }: NativeValue) => keychain.delete(service),
    },
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
    },
    QuickBase64: {
      base64FromArrayBuffer: (data: ArrayBuffer) => Buffer.from(data).toString('base64'),
      base64ToArrayBuffer: (text: string) => createArrayBuffer(host, Buffer.from(text, 'base64')),
    },
    NitroModules: {
      install: () =>
        void installGlobal('NitroModulesProxy', {
          version: nitroPackage.version,
          createHybridObject: (name: string) => hybridFactories[name]?.() ?? {},
        }),
    },
    NotifeeApiModule: addInertMethods(
      { getNotificationSettings: async () => ({ authorizationStatus: 1 }) },
      async () => null,
    ),
    WorkletsModule: addInertMethods({
      installTurboModule: () =>
        installGlobal(
          '__workletsModuleProxy',
          addInertMethods({}, () => ({})),
        ),
    }),
    ReanimatedModule: {
      installTurboModule: () => installGlobal('__reanimatedModuleProxy', addInertMethods({})),
    },
    RNCSafeAreaContext: exposeConstants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...WINDOW_SIZE },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
    RNGestureHandlerModule: addInertMethods({ installUIRuntimeBindings: () => true }),
    RNShare: exposeConstants({}, { open: async () => ({ success: true }) }),
    RNSound: addInertMethods({ getDirectories: () => ({}) }),
    ...Object.fromEntries(
      [
        'RNCClipboard',
        'RNCWebViewModule',
        'RNSModule',
        'RNMapsAirModule',
        'HtmlToPdf',
        'DocumentScanner',
        'ScreenBrightness',
      ].map(name => [name, addInertMethods({})]),
    ),
    Checksum: { calculateCrc32: async (base64: string) => crc32(Buffer.from(base64, 'base64')) },
    StoreBilling: {
      getProducts: async () => [],
      getPurchases: async () => [
        {
          productId: PRO_PRODUCT_IDS[0],
          token: '1',
          signedData: 'unsigned',
          isPending: false,
          isAcknowledged: true,
        },
      ],
    },
    TripWidgets: resolveAll(),
    ...(host.platform === 'ios' && { LiveActivity: resolveAll(), LinkQueue: addInertMethods({}) }),
  };
}
