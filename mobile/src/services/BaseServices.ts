import type { ApiClient } from '@stopfolio/core/api/ApiClient';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import type { PlatformAdapters } from '../adapters/PlatformAdapters';
import type { SettingsStore } from './createSettingsStore';

export interface BaseServices {
  adapters: PlatformAdapters;
  store: RecordStore;
  settings: SettingsStore;
  apiClient: ApiClient;
}
