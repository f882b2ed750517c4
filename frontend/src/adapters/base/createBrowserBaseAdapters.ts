import type { KeyValueStore } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import type { SqlDatabase } from '@stopfolio/core/foundation/adapters/SqlDatabase';
import type { BaseAdapters, Connectivity } from '@stopfolio/mobile/src/adapters/BaseAdapters';
import { wrap } from 'comlink';
import { createBrowserFileStore } from './createBrowserFileStore';
import { deleteDirectory, TEMPORARY_DIRECTORY_NAME } from './privateFileSystem';

const localStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  clearItems: async () => localStorage.clear(),
};

const connectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribeToChanges(listener) {
    const controller = new AbortController();
    ['online', 'offline'].forEach(type => addEventListener(type, () => listener(), controller));
    return () => controller.abort();
  },
};

export function createBrowserBaseAdapters(): BaseAdapters {
  const worker = new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' });
  // Chromium on Linux can append a modifier, as in `en-US@posix`, which Intl rejects.
  const locale = navigator.language.replace(/@.*/, '');
  return {
    database: wrap<SqlDatabase>(worker) as SqlDatabase,
    mediaFiles: createBrowserFileStore('media'),
    snapshotFiles: createBrowserFileStore('snapshots'),
    keyValueStore: localStore,
    secretStore: localStore,
    clock: {
      getTimeMs: () => Date.now(),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    device: {
      locale,
      countryCode: new Intl.Locale(locale).maximize().region ?? null,
      defaultServerOrigin: location.origin,
      canChangeServer: false,
    },
    connectivity,
    clipboard: navigator.clipboard,
    requestPersistentStorage: () => navigator.storage.persist(),
    deleteTemporaryFiles: () => deleteDirectory(TEMPORARY_DIRECTORY_NAME),
  };
}
