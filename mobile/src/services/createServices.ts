import { ApiClient } from '@stopfolio/core/api/ApiClient';
import { NetworkLog } from '@stopfolio/core/api/NetworkLog';
import { TaskSupervisor } from '@stopfolio/core/foundation/async/TaskSupervisor';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { openRecordStore } from '@stopfolio/core/storage/RecordStore';
import type { QueryClient } from '@tanstack/react-query';
import type { PlatformAdapters } from '../adapters/PlatformAdapters';
import { createFormatters, type Formatters } from '../format/createFormatters';
import type { BaseServices } from './BaseServices';
import { createAccountServices, type AccountServices } from './createAccountServices';
import { createProServices, type ProServices } from './createProServices';
import { createQueryClient } from './createQueryClient';
import { createSettingsStore } from './createSettingsStore';
import type { TaskName } from './taskNames';

export interface AppServices extends BaseServices {
  account: AccountServices;
  pro: ProServices;
  formatters: Formatters;
  queryClient: QueryClient;
  taskSupervisor: TaskSupervisor<TaskName>;
}

/** Opens the device's storage. Makes no network request. */
export async function createServices(adapters: PlatformAdapters): Promise<AppServices> {
  const [store, settings] = await Promise.all([
    openRecordStore(adapters.database, adapters.clock),
    createSettingsStore(adapters.keyValueStore),
  ]);
  // Removes what a killed app left behind. The next start tries again after a failure.
  adapters.deleteTemporaryFiles().catch(() => undefined);
  const networkLog = new NetworkLog(store);
  const apiClient = new ApiClient({
    getServerOrigin: () => settings.getState().serverOrigin ?? adapters.device.defaultServerOrigin,
    isPurposeAllowed: purpose => isPurposeAllowed(settings.getState(), purpose),
    binaryTransport: adapters.binaryTransport,
    getSession: () => account.session,
    recordActivity: activity => networkLog.recordActivity(activity),
  });
  adapters.textRecognizer.setDownloadPolicy?.({
    isAllowed: () => isPurposeAllowed(settings.getState(), 'scanner'),
    recordDownload: sizes => networkLog.recordActivity({ purpose: 'scanner', ...sizes }),
  });
  const baseServices = { adapters, store, settings, apiClient };
  const account: AccountServices = await createAccountServices(baseServices);
  const pro = await createProServices(baseServices, account);
  return {
    ...baseServices,
    account,
    pro,
    formatters: createFormatters(adapters.device.locale),
    queryClient: createQueryClient(store),
    taskSupervisor: new TaskSupervisor((name, error) =>
      // eslint-disable-next-line no-console -- The message is omitted, since it can hold user data.
      console.warn(`background task (${name}) failed with ${(error as Error | undefined)?.name}`),
    ),
  };
}
