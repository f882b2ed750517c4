import {
  STORAGE_KEYS,
  type KeyValueStore,
} from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { settingsSchema, type Settings } from '@stopfolio/core/settings/settings';
import { createStore, type StoreApi } from 'zustand';

export interface SettingsStore extends Omit<StoreApi<Settings>, 'setState'> {
  /** Takes effect at once; the promise reports whether it was also stored. */
  updateSettings: (patch: Partial<Settings>) => Promise<void>;
}

export async function createSettingsStore(keyValueStore: KeyValueStore): Promise<SettingsStore> {
  const storedText = await keyValueStore.getItem(STORAGE_KEYS.settings);
  const state = createStore<Settings>(() => settingsSchema.parse(JSON.parse(storedText ?? '{}')));
  return {
    ...state,
    updateSettings(patch) {
      state.setState(patch);
      return keyValueStore.setItem(STORAGE_KEYS.settings, JSON.stringify(state.getState()));
    },
  };
}
