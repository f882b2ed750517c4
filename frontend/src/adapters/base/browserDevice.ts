import type { Clock } from '@stopfolio/core/foundation/adapters/Clock';
import type { Connectivity } from '@stopfolio/core/foundation/adapters/Connectivity';
import type { DeviceProfile } from '@stopfolio/core/foundation/adapters/DeviceProfile';
import type { KeyValueStore } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { parseBrowserLocale } from './parseBrowserLocale';

export const browserKeyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  clearItems: async () => localStorage.clear(),
};

export const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribeToChanges(listener) {
    const controller = new AbortController();
    ['online', 'offline'].forEach(type => addEventListener(type, () => listener(), controller));
    return () => controller.abort();
  },
};

export const browserClock: Clock = {
  getTimeMs: () => Date.now(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function readBrowserProfile(): DeviceProfile {
  const locale = parseBrowserLocale(navigator.language);
  return {
    locale: locale.toString(),
    countryCode: locale.maximize().region ?? null,
    defaultServerOrigin: location.origin,
    canChangeServer: false,
  };
}
