import { CaptureQueue } from '@stopfolio/core/maps/CaptureQueue';
import { pruneLookupCaches } from '@stopfolio/core/maps/pruneLookupCaches';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../services/useServices';
import { getSnapshotSize } from './getSnapshotSize';
import { MAP_ASPECT_RATIOS } from './mapTokens';
import { useLookupBlocker } from './useLookupBlocker';
import { useMapRenderer } from './useMapRenderer';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Runs the capture queue while the app is in the foreground and online. */
export function MapCaptureTask(): ReactNode {
  const { store, apiClient, adapters } = useServices();
  const { snapshotFiles } = adapters;
  // Another server may have the providers that this one lacks.
  const { serverOrigin } = useSettings();
  const renderer = useMapRenderer();
  const canGeocode = useLookupBlocker('placeSearch') === null;
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const [isPruned, setIsPruned] = useState(false);
  const isActive = useIsOnline() && isInForeground && isPruned;

  useEffect(() => {
    const finishPruning = (): void => setIsPruned(true);
    // A failure leaves only unused entries behind, until the next start.
    pruneLookupCaches(store, snapshotFiles).then(finishPruning, finishPruning);
  }, [store, snapshotFiles]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const queue = new CaptureQueue({
      store,
      snapshotFiles,
      apiClient: canGeocode ? apiClient : null,
      captureSnapshot: renderer && (request => renderer.captureSnapshot(request, apiClient)),
      imageSize: getSnapshotSize(MAP_ASPECT_RATIOS.card),
    });
    void queue.processBacklog();
    return () => void queue.stopQueue();
  }, [isActive, store, snapshotFiles, apiClient, canGeocode, renderer, serverOrigin]);

  return renderer?.CaptureHost ? <renderer.CaptureHost /> : null;
}
