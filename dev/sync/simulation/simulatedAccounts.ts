import { ApiException } from '@stopfolio/backend/src/common/api-exception';
import { SyncService } from '@stopfolio/backend/src/sync/sync.service';
import { generateAccountKey } from '@stopfolio/core/account/accountKeys';
import type { ApiRequest } from '@stopfolio/core/api/ApiClient';
import { ApiError } from '@stopfolio/core/api/ApiError';
import { pushRequestSchema } from '@stopfolio/core/sync/protocol';
import { syncRecords } from '@stopfolio/core/sync/syncRecords';
import { cheapCipher } from '../../fakes/nodeCipher';
import { DEV_CONFIG } from '../../server/devConfig';
import { FakeClock } from '../../fakes/FakeClock';
import { createInMemoryPersistence } from '../../server/memory/createInMemoryPersistence';
import { createSyncTables, type AccountTables } from '../../server/memory/InMemoryTables';
import type { TestServer } from '../startTestServer';
import { createDevice, createSignedInDevices, interceptRequests, syncDevices } from '../TestDevice';
import type { SimulatedAccount } from './Simulation';

const DEVICE_COUNT = 4;
const ACCOUNT_ID = 'account';
/** Far above what a seed needs, so that an endless exchange fails instead of hanging. */
const MAX_REQUEST_COUNT = 5000;

/** Syncs records and files over HTTP. */
export async function createHttpAccount(server: TestServer): Promise<SimulatedAccount> {
  const devices = await createSignedInDevices(server.origin, DEVICE_COUNT);
  devices.forEach(({ clock }) => (clock.timeMs = server.clock.timeMs));
  return {
    serverClock: server.clock,
    devices,
    syncsMedia: true,
    syncDevice: syncDevices,
    createBackup: server.createBackup,
  };
}

/** Syncs records only, by calling the server's service directly, which makes a seed cheap. */
export async function createInProcessAccount(): Promise<SimulatedAccount> {
  const serverClock = new FakeClock();
  const tables = { sync: createSyncTables() } as AccountTables;
  const { syncRepository, changeChannel } = createInMemoryPersistence(
    new Map([[ACCOUNT_ID, tables]]),
  );
  const service = new SyncService(syncRepository, changeChannel, DEV_CONFIG, serverClock);
  let requestCount = 0;

  async function handleRequest<Body>({ path, query, body }: ApiRequest): Promise<Body> {
    if (++requestCount > MAX_REQUEST_COUNT) {
      throw new Error(`requestCount exceeds the limit (${MAX_REQUEST_COUNT})`);
    }
    try {
      return JSON.parse(
        await (path === '/sync/push'
          ? service.pushRecords(ACCOUNT_ID, pushRequestSchema.parse(JSON.parse(String(body))))
          : service
              .pullRecords(ACCOUNT_ID, Number(query?.since), Number(query?.checkpoint))
              .then(page => page.json)),
      );
    } catch (error) {
      throw error instanceof ApiException
        ? new ApiError('rejected', error.message, { status: error.getStatus() })
        : error;
    }
  }

  const devices = await Promise.all(Array.from({ length: DEVICE_COUNT }, () => createDevice('')));
  const session = {
    ...{ origin: '', email: '', keyId: '', accessToken: '', refreshToken: '' },
    accountKey: await generateAccountKey(cheapCipher),
    acceptsPlaintext: false,
    isPasswordExposed: false,
  };
  for (const { database, account } of devices) {
    await account.startSession(session);
    // Emulated lock and journal files would take a third of the time.
    await database.queryRows('PRAGMA locking_mode = EXCLUSIVE');
    await database.queryRows('PRAGMA journal_mode = MEMORY');
  }
  return {
    serverClock,
    devices: devices.map(device => interceptRequests(device, handleRequest)),
    syncsMedia: false,
    syncDevice: syncRecords,
    createBackup: async () => {
      const backup = createSyncTables(tables.sync);
      return async () => void (tables.sync = backup);
    },
  };
}
