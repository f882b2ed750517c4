import type { Credentials } from '@stopfolio/core/account/accountSchemas';
import { openAccountSession, type AccountSession } from '@stopfolio/core/account/AccountSession';
import { registerAccount, signIn } from '@stopfolio/core/account/joinAccount';
import { ApiClient, type ApiRequest } from '@stopfolio/core/api/ApiClient';
import type { CipherLoader } from '@stopfolio/core/foundation/adapters/Cipher';
import type { RecordEnvelope } from '@stopfolio/core/records/recordTypes';
import { queryEnvelopes } from '@stopfolio/core/storage/recordRows';
import { openRecordStore } from '@stopfolio/core/storage/RecordStore';
import { downloadMedia } from '@stopfolio/core/sync/downloadMedia';
import { replacePlaintext } from '@stopfolio/core/sync/replacePlaintext';
import type { SyncContext } from '@stopfolio/core/sync/SyncContext';
import { syncRecords } from '@stopfolio/core/sync/syncRecords';
import { uploadMedia } from '@stopfolio/core/sync/uploadMedia';
import { encodeRecords } from '@stopfolio/core/sync/wireCodec';
import { FakeClock } from '../fakes/FakeClock';
import { InMemoryFileStore } from '../fakes/InMemoryFileStore';
import { InMemoryKeyValueStore } from '../fakes/InMemoryKeyValueStore';
import { cheapCipher } from '../fakes/nodeCipher';
import { createInMemoryDatabase, type InMemoryDatabase } from '../testing/InMemoryDatabase';
import { createCredentials } from './apiFixtures';

/** What survives a restart of the app. */
interface DeviceStorage {
  origin: string;
  loadCipher: CipherLoader;
  clock: FakeClock;
  database: InMemoryDatabase;
  fileStore: InMemoryFileStore;
  keyValueStore: InMemoryKeyValueStore;
  secretStore: InMemoryKeyValueStore;
}

/** The real storage, account and sync code on in-memory adapters, talking HTTP to `origin`. */
export type TestDevice = DeviceStorage & SyncContext & { account: AccountSession };

export type RequestInterceptor = <Body>(
  request: ApiRequest,
  sendRequest: () => Promise<Body>,
) => Promise<Body>;

/** Starts the app on existing storage. Passing a device restarts it. */
export async function startDevice(storage: DeviceStorage): Promise<TestDevice> {
  const store = await openRecordStore(storage.database, storage.clock);
  const getServerOrigin = (): string => storage.origin;
  const api: ApiClient = new ApiClient({
    getServerOrigin,
    isPurposeAllowed: () => true,
    getSession: () => account,
    recordActivity: () => undefined,
  });
  const { secretStore } = storage;
  const account = await openAccountSession({
    store,
    secretStore,
    getServerOrigin,
    getApi: () => api,
  });
  return { ...storage, store, api, account, signal: new AbortController().signal };
}

export async function createDevice(origin: string, cipher = cheapCipher): Promise<TestDevice> {
  return startDevice({
    origin,
    loadCipher: async () => cipher,
    clock: new FakeClock(),
    database: await createInMemoryDatabase(),
    fileStore: new InMemoryFileStore(),
    keyValueStore: new InMemoryKeyValueStore(),
    secretStore: new InMemoryKeyValueStore(),
  });
}

/** Devices signed in to one new account. */
export async function createSignedInDevices(
  origin: string,
  deviceCount: number,
  credentials: Credentials = createCredentials(),
): Promise<TestDevice[]> {
  const devices: TestDevice[] = [];
  while (devices.length < deviceCount) {
    const device = await createDevice(origin);
    await (devices.length === 0 ? registerAccount : signIn)(device, credentials);
    devices.push(device);
  }
  return devices;
}

/** Syncs records and media on each device in turn. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await syncRecords(device);
    await uploadMedia(device);
    await replacePlaintext(device);
    await downloadMedia(device);
  }
}

/** Sends `records` to the account as another device would, without storing them on this one. */
export async function pushForeignRecords(
  device: TestDevice,
  records: Omit<RecordEnvelope, 'changedAt'>[],
): Promise<void> {
  const outgoingRecords = records.map(({ data, stamps, ...envelope }) => ({
    envelope,
    contentJson: JSON.stringify({ data, stamps }),
  }));
  const body = `{"records":${await encodeRecords(device, outgoingRecords)}}`;
  await device.api.requestJson({ purpose: 'sync', method: 'POST', path: '/sync/push', body });
}

/** The same device behind a faulty network. */
export function interceptRequests(device: TestDevice, intercept: RequestInterceptor): TestDevice {
  return {
    ...device,
    api: {
      requestJson: request => intercept(request, () => device.api.requestJson(request)),
      requestBytes: request => intercept(request, () => device.api.requestBytes(request)),
    },
  };
}

export function listEnvelopes({ database }: TestDevice): Promise<RecordEnvelope[]> {
  return queryEnvelopes(database, 'ORDER BY type, id');
}
