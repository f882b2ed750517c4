import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { getToday } from '@stopfolio/core/foundation/time/calendarDates';
import {
  deleteUnreferencedFiles,
  purgeGuestTombstones,
} from '@stopfolio/core/trash/deleteExpiredData';
import type { AppServices } from '../createServices';
import { watchMinutes } from './watchMinutes';

/** Runs at start and once a day. */
export function startCleanupTask(scope: TaskScope, { store, adapters }: AppServices): void {
  scope.watchValues(
    [watchMinutes(scope, adapters.clock)],
    () => [getToday(adapters.clock)],
    async () => {
      await purgeGuestTombstones(store);
      await deleteUnreferencedFiles(store, adapters.mediaFiles);
      // Some browsers ask the user, so the request waits until there is something to keep.
      if ((await store.listRecords('trip')).length > 0) {
        await adapters.requestPersistentStorage();
      }
    },
  );
}
