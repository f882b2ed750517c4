import type { ServerConfig } from '@stopfolio/backend/src/app.dependencies';
import { createApplication } from '@stopfolio/backend/src/create-application';
import { MaintenanceService } from '@stopfolio/backend/src/maintenance/maintenance.service';
import express from 'express';
import { FakeClock } from '../fakes/FakeClock';
import { createFakeProviders } from '../providers/createFakeProviders';
import { createSwitchRouter } from '../server/createSwitchRouter';
import { DEV_CONFIG } from '../server/devConfig';
import {
  createTestStorage,
  type StorageFixture,
  type StorageKind,
  type TestStorage,
} from './testStorage';

export const DAY_MS = 24 * 60 * 60_000;

export interface TestServer extends TestStorage {
  origin: string;
  clock: FakeClock;
  runMaintenance(): Promise<void>;
  stopServer(): Promise<void>;
}

/** The real application in this process, on a free loopback port, with a clock that tests set. */
export async function startTestServer(
  storageKind: StorageKind | StorageFixture,
  config: Partial<ServerConfig> = {},
  lookupProviders = createFakeProviders(),
): Promise<TestServer> {
  const storage = await createTestStorage(storageKind);
  // Starts at the real time, which is what the modification times of media files use.
  const clock = new FakeClock(new Date().toISOString());
  const application = await createApplication(
    {
      config: { ...DEV_CONFIG, ...config },
      clock,
      persistence: storage.persistence,
      lookupProviders,
    },
    express().use(createSwitchRouter()),
  );
  await application.listen(0, '127.0.0.1');
  return {
    ...storage,
    origin: await application.getUrl(),
    clock,
    runMaintenance: () => application.get(MaintenanceService).runMaintenance(),
    stopServer: async () => {
      application.getHttpServer().closeAllConnections();
      await application.close();
      await storage.deleteStorage();
    },
  };
}

/** One server for the enclosing `describe`. The result is filled in before its first test. */
export function setUpTestServer(...parameters: Parameters<typeof startTestServer>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => Object.assign(server, await startTestServer(...parameters)));
  afterAll(() => server.stopServer());
  return server;
}
