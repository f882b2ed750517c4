import type { PlatformAdapters } from '@stopfolio/mobile/src/adapters/PlatformAdapters';
import { createInMemoryDatabase } from '../testing/InMemoryDatabase';
import { createFakeAudioAdapters } from './createFakeAudioAdapters';
import { createFakeMapAdapters } from './createFakeMapAdapters';
import { createFakeMediaAdapters } from './createFakeMediaAdapters';
import { createFakeNotificationAdapters } from './createFakeNotificationAdapters';
import { createFakeRecognitionAdapters } from './createFakeRecognitionAdapters';
import { createFakeSharingAdapters } from './createFakeSharingAdapters';
import { createFakeWidgetAdapters } from './createFakeWidgetAdapters';
import { createFakeBilling } from './createFakeBilling';
import { FakeClock } from './FakeClock';
import { InMemoryFileStore } from './InMemoryFileStore';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

/** An offline British phone with real SQLite, for component tests. */
export async function createFakeAdapters(
  overrides: Partial<PlatformAdapters> = {},
): Promise<PlatformAdapters> {
  let clipboardText = '';
  const adapters: PlatformAdapters = {
    database: await createInMemoryDatabase(),
    mediaFiles: new InMemoryFileStore(),
    snapshotFiles: new InMemoryFileStore(),
    keyValueStore: new InMemoryKeyValueStore(),
    secretStore: new InMemoryKeyValueStore(),
    clock: new FakeClock(),
    device: {
      locale: 'en-GB',
      countryCode: 'GB',
      defaultServerOrigin: null,
      canChangeServer: true,
    },
    connectivity: { isOnline: () => false, subscribeToChanges: () => () => {} },
    clipboard: {
      readText: async () => clipboardText,
      writeText: async text => {
        clipboardText = text;
      },
    },
    requestPersistentStorage: async () => true,
    deleteTemporaryFiles: async () => {},
    createBilling: () => createFakeBilling(adapters),
    ...createFakeAudioAdapters(),
    ...createFakeMapAdapters(),
    ...createFakeMediaAdapters(),
    ...createFakeNotificationAdapters(),
    ...createFakeRecognitionAdapters(),
    ...createFakeSharingAdapters(),
    ...createFakeWidgetAdapters(),
    ...overrides,
  };
  return adapters;
}
