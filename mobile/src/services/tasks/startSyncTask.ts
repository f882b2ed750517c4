import type { RequestPurpose } from '@stopfolio/core/api/requestPurposes';
import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { reindexUnreadableRecords } from '@stopfolio/core/sync/syncBacklog';
import { isAppInForeground, subscribeToAppState } from '../appState';
import type { AppServices } from '../createServices';

export function startSyncTask(
  scope: TaskScope,
  { store, settings, account: { syncEngine, session }, adapters: { connectivity } }: AppServices,
): void {
  // After a failure the records stay counted in sync status, and the next start tries again.
  reindexUnreadableRecords(store).catch(() => undefined);
  scope.addCleanup(syncEngine.startSyncing());
  scope.watchValues(
    [subscribeToAppState],
    () => [isAppInForeground()],
    ([isInForeground]) => syncEngine.setForeground(isInForeground),
  );
  const runWhenAllowed = (purpose: RequestPurpose, sendRequests: () => Promise<void>): void =>
    scope.watchValues(
      [connectivity.subscribeToChanges, settings.subscribe],
      () => [connectivity.isOnline() && isPurposeAllowed(settings.getState(), purpose)],
      ([isAllowed]) => isAllowed && sendRequests(),
    );
  runWhenAllowed('sync', () => syncEngine.syncNow());
  runWhenAllowed('signOut', () => session.endedSessions.revokeSessions());
}
