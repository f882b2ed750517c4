import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import type { Clock } from '@stopfolio/core/foundation/adapters/Clock';
import type { DeviceProfile } from '@stopfolio/core/foundation/adapters/DeviceProfile';
import type { KeyValueStore } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import type { TextClipboard } from '@stopfolio/core/foundation/adapters/TextClipboard';
import Config from 'react-native-config';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

export const phoneClock: Clock = { getTimeMs: () => Date.now(), getTimeZone };

export const phoneClipboard: TextClipboard = {
  writeText: async text => Clipboard.setString(text),
  readText: () => Clipboard.getString(),
};

export function readPhoneProfile(): DeviceProfile {
  const defaultServerOrigin = Config.SERVER_URL?.replace(/\/+$/, '') || null;
  const countryCode = getCountry() || null;
  const language = getLocales()[0]?.languageCode ?? 'en';
  const locale = [language, countryCode, 'u-hc', uses24HourClock() ? 'h23' : 'h12']
    .filter(Boolean)
    .join('-');
  return { locale, countryCode, defaultServerOrigin, canChangeServer: true };
}

export function createPhoneKeyValueStore(): KeyValueStore {
  const asyncStorage = createAsyncStorage('stopfolio');
  return {
    getItem: key => asyncStorage.getItem(key),
    setItem: (key, value) => asyncStorage.setItem(key, value),
    removeItem: key => asyncStorage.removeItem(key),
    clearItems: () => asyncStorage.clear(),
  };
}
