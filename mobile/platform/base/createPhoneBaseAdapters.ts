import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import Config from 'react-native-config';
import RNFS from 'react-native-fs';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { BaseAdapters } from '../../src/adapters/BaseAdapters';
import { createPhoneConnectivity } from './createPhoneConnectivity';
import { createPhoneDatabase } from './createPhoneDatabase';
import { createPhoneFileStore, deletePath } from './createPhoneFileStore';
import { createPhoneSecretStore } from './createPhoneSecretStore';

export function createPhoneBaseAdapters(): BaseAdapters {
  const asyncStorage = createAsyncStorage('stopfolio');
  const defaultServerOrigin = Config.SERVER_URL?.replace(/\/+$/, '') || null;
  const countryCode = getCountry() || null;
  const language = getLocales()[0]?.languageCode ?? 'en';
  const locale = [language, countryCode, 'u-hc', uses24HourClock() ? 'h23' : 'h12']
    .filter(Boolean)
    .join('-');
  return {
    database: createPhoneDatabase(),
    mediaFiles: createPhoneFileStore('media', { isBackedUp: true }),
    snapshotFiles: createPhoneFileStore('snapshots', { isBackedUp: false }),
    keyValueStore: {
      getItem: key => asyncStorage.getItem(key),
      setItem: (key, value) => asyncStorage.setItem(key, value),
      removeItem: key => asyncStorage.removeItem(key),
      clearItems: () => asyncStorage.clear(),
    },
    secretStore: createPhoneSecretStore(),
    clock: { getTimeMs: () => Date.now(), getTimeZone },
    device: { locale, countryCode, defaultServerOrigin, canChangeServer: true },
    connectivity: createPhoneConnectivity(defaultServerOrigin),
    clipboard: {
      writeText: async text => Clipboard.setString(text),
      readText: () => Clipboard.getString(),
    },
    requestPersistentStorage: async () => true,
    async deleteTemporaryFiles() {
      for (const directory of new Set([RNFS.CachesDirectoryPath, RNFS.TemporaryDirectoryPath])) {
        // The system keeps entries of its own here, which the app may not delete.
        await Promise.allSettled(
          (await RNFS.readDir(directory)).map(entry => deletePath(entry.path)),
        );
      }
    },
  };
}
