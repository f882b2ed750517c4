import NetInfo from '@react-native-community/netinfo';
import { SqliteModule } from '@stopfolio/dev/phone-boot/modules/SqliteModule';
import { loadSqlite } from '@stopfolio/dev/testing/InMemoryDatabase';
import { createTripFixture } from '../../../dev/testing/storeFixtures';
import { openRecordStore } from '@stopfolio/core/storage/RecordStore';
import { NativeModules } from 'react-native';
import RNFS from 'react-native-fs';
import * as Keychain from 'react-native-keychain';
import { createPhoneConnectivity } from './createPhoneConnectivity';
import { createPhoneDatabase } from './createPhoneDatabase';
import { createPhoneSecretStore } from './createPhoneSecretStore';
import { phoneClock, readPhoneProfile } from './phoneDevice';
import { phoneMediaFiles, phoneSnapshotFiles } from './phoneFiles';

const mockFiles = new Map();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-config', () => ({ SERVER_URL: 'https://trips.example/' }));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  getLocales: () => [{ languageCode: 'en' }],
  getTimeZone: () => 'Europe/Berlin',
  uses24HourClock: () => true,
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-fs', () => {
  const listPaths = root =>
    [...mockFiles.keys()].filter(path => path === root || path.startsWith(`${root}/`));
  return {
    DocumentDirectoryPath: '/old',
    mkdir: jest.fn(),
    writeFile: jest.fn(async (path, base64) => mockFiles.set(path, base64)),
    readFile: async path => mockFiles.get(path),
    exists: async path => listPaths(path).length > 0,
    readdir: async root => listPaths(root).map(path => path.slice(root.length + 1)),
    unlink: async root => listPaths(root).forEach(path => mockFiles.delete(path)),
    moveFile: async (source, target) => mockFiles.set(target, mockFiles.get(source)).delete(source),
  };
});

test('the database migrates, commits, rolls a failed batch back and is deleted', async () => {
  jest.spyOn(console, 'log').mockImplementation();
  NativeModules.SQLite = new SqliteModule(await loadSqlite(), 'android');
  const database = createPhoneDatabase();
  jest
    .spyOn(NativeModules.SQLite, 'open')
    .mockImplementationOnce((_options, _onSuccess, onFailure) =>
      setTimeout(() => onFailure('cannot open')),
    );
  await expect(openRecordStore(database, phoneClock)).rejects.toThrow(Error);

  const store = await openRecordStore(database, phoneClock);
  const trip = await createTripFixture(store);
  await expect(
    database.executeBatch([
      { sql: 'DELETE FROM records' },
      { sql: 'INSERT INTO absent VALUES (1)' },
    ]),
  ).rejects.toThrow('no such table');
  expect(await store.listRecords('trip')).toEqual([trip]);

  // The large record fills the disk, which ends the transaction. The small ones after it would fit.
  NativeModules.SQLite.limitGrowth(2);
  await expect(
    store.runTransaction(transaction =>
      ['x'.repeat(90_000), '', ''].forEach(notes =>
        transaction.createRecord('card', { tripId: trip.id, type: 'other', title: 'Card', notes }),
      ),
    ),
  ).rejects.toThrow('disk is full');
  expect(await store.listRecords('card')).toEqual([]);

  const keys = Array.from({ length: 600 }, (_, index) => String(index));
  NativeModules.SQLite.limitGrowth(1000);
  await store.runTransaction(transaction =>
    keys.forEach(key => transaction.setLocalValue(key, key)),
  );
  expect(await store.listLocalValues('')).toEqual(new Map(keys.map(key => [key, key])));

  await database.deleteDatabase();
  expect(await (await openRecordStore(database, phoneClock)).listRecords('trip')).toEqual([]);
});

test('a file opens after the app directory has moved', async () => {
  await phoneMediaFiles.writeFile('scan', Uint8Array.of(1, 2, 255));
  await RNFS.moveFile('/old/media/scan', '/new/media/scan');
  RNFS.DocumentDirectoryPath = '/new';
  expect(await phoneMediaFiles.getFileUri('scan')).toBe('file:///new/media/scan');
  expect([...(await phoneMediaFiles.readFile('scan'))]).toEqual([1, 2, 255]);
  await phoneMediaFiles.deleteAllFiles();
  expect(await phoneMediaFiles.listFileIds()).toEqual([]);
});

test('an interrupted write leaves no file, and snapshots are excluded from backups', async () => {
  RNFS.writeFile.mockImplementationOnce(async path => {
    mockFiles.set(path, 'AA==');
    throw new Error('ENOSPC');
  });
  await expect(phoneSnapshotFiles.writeFile('map', new Uint8Array(9))).rejects.toThrow('ENOSPC');
  expect(mockFiles.size).toBe(0);
  expect(RNFS.mkdir).toHaveBeenLastCalledWith(expect.stringContaining('snapshots'), {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('secrets stay on this device, and a refusal is reported', async () => {
  const secretStore = createPhoneSecretStore();
  Keychain.setGenericPassword.mockResolvedValueOnce({}).mockResolvedValueOnce(false);
  await secretStore.setItem('key', 'token');
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('key', 'token', {
    service: 'key',
    accessible: 'thisDeviceOnly',
  });
  await expect(secretStore.setItem('key', 'token')).rejects.toThrow('refused');
  Keychain.getGenericPassword
    .mockResolvedValueOnce({ password: 'token' })
    .mockResolvedValueOnce(false);
  expect([await secretStore.getItem('key'), await secretStore.getItem('other')]).toEqual([
    'token',
    null,
  ]);
});

test('the reachability probe is disabled before the first listener', () => {
  jest.clearAllMocks();
  const device = readPhoneProfile();
  const connectivity = createPhoneConnectivity(device.defaultServerOrigin);
  const [configuration] = NetInfo.configure.mock.calls[0];
  expect([configuration.reachabilityShouldRun(), configuration.reachabilityUrl]).toEqual([
    false,
    'https://trips.example/health',
  ]);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
  NetInfo.addEventListener.mock.calls[0][0]({ isConnected: false });
  expect([connectivity.isOnline(), device.locale]).toEqual([false, 'en-DE-u-hc-h23']);
});
