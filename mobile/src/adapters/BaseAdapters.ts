import type { Clock } from '@stopfolio/core/foundation/adapters/Clock';
import type { FileStore } from '@stopfolio/core/foundation/adapters/FileStore';
import type { KeyValueStore, SecretStore } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import type { SqlDatabase } from '@stopfolio/core/foundation/adapters/SqlDatabase';

export interface DeviceProfile {
  /** BCP 47 tag for dates and numbers. */
  locale: string;
  countryCode: string | null;
  defaultServerOrigin: string | null;
  /** False in a browser, which talks only to its own origin. */
  canChangeServer: boolean;
}

export interface Connectivity {
  isOnline: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribeToChanges: (listener: () => void) => () => void;
}

export interface TextClipboard {
  writeText(text: string): Promise<void>;
  readText(): Promise<string>;
}

export interface BaseAdapters {
  database: SqlDatabase;
  /** The user's photos, scans and PDFs: synced, exported and backed up. */
  mediaFiles: FileStore;
  /** Map snapshots: kept for offline use, but never synced, exported or backed up. */
  snapshotFiles: FileStore;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  clock: Clock;
  device: DeviceProfile;
  connectivity: Connectivity;
  clipboard: TextClipboard;
  /** Asks the system never to evict the app's data, and resolves to whether it agreed. */
  requestPersistentStorage(): Promise<boolean>;
  /** Removes what pickers, scanners and exports left in the app's temporary directories. */
  deleteTemporaryFiles(): Promise<void>;
}
