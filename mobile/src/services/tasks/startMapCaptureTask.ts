import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { CaptureQueue } from '@stopfolio/core/maps/CaptureQueue';
import { pruneLookupCaches } from '@stopfolio/core/maps/pruneLookupCaches';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { isAppInForeground, subscribeToAppState } from '../appState';
import type { AppServices } from '../createServices';
import { getAllowedMapRenderer } from '../getAllowedMapRenderer';
import type { TaskHost } from './TaskHost';

/** Runs the capture queue while the app is in the foreground and online. */
export async function startMapCaptureTask(
  scope: TaskScope,
  { store, settings, apiClient, adapters }: AppServices,
  host: TaskHost,
): Promise<void> {
  const { connectivity, snapshotFiles } = adapters;
  // A failure leaves only unused entries behind, until the next start.
  await pruneLookupCaches(store, snapshotFiles).catch(() => undefined);
  scope.watchValues(
    [connectivity.subscribeToChanges, subscribeToAppState, settings.subscribe],
    () => [
      connectivity.isOnline() && isAppInForeground(),
      isPurposeAllowed(settings.getState(), 'placeSearch'),
      getAllowedMapRenderer(adapters, settings.getState()),
      // Another server may have the providers that this one lacks.
      settings.getState().serverOrigin,
    ],
    ([isActive, canGeocode, renderer], childScope) => {
      if (!isActive) {
        return;
      }
      const queue = new CaptureQueue({
        store,
        snapshotFiles,
        apiClient: canGeocode ? apiClient : null,
        captureSnapshot: renderer && (request => renderer.captureSnapshot(request, apiClient)),
        imageSize: host.getCardSnapshotSize(),
      });
      childScope.addCleanup(() => queue.stopQueue());
      void queue.processBacklog();
    },
  );
}
