import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { reindexUnreadableRecords } from '@stopfolio/core/sync/syncBacklog';
import { isAppInForeground, subscribeToAppState } from '../appState';
import type { AppServices } from '../createServices';

export function startSyncTask(
  scope: TaskScope,
  { store, settings, account: { syncEngine }, adapters: { connectivity } }: AppServices,
): void {
  // After a failure the records stay counted in sync status, and the next start tries again.
  reindexUnreadableRecords(store).catch(() => undefined);
  scope.addCleanup(syncEngine.startSyncing());
  scope.watchValues(
    [subscribeToAppState],
    () => [isAppInForeground()],
    ([isInForeground]) => syncEngine.setForeground(isInForeground),
  );
  scope.watchValues(
    [connectivity.subscribeToChanges, settings.subscribe],
    () => [connectivity.isOnline() && isPurposeAllowed(settings.getState(), 'sync')],
    ([canSync]) => canSync && syncEngine.syncNow(),
  );
}
