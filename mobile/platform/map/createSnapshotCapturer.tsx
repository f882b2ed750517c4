import type { SnapshotImage, SnapshotRequest } from '@stopfolio/core/maps/mapSnapshots';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createStore, useStore } from 'zustand';
import type { MapRenderer } from '../../src/adapters/MapRenderer';
import { createLazyComponent } from '../../src/components/LazyComponent';
import type { SnapshotViewProps } from './SnapshotView';

const CAPTURE_TIMEOUT_MS = 20_000;

const SnapshotView = createLazyComponent(async () => (await import('./SnapshotView')).SnapshotView);

/** Both platforms capture only a mounted map, so each request mounts one in `CaptureHost`. */
export function createSnapshotCapturer(): Pick<MapRenderer, 'captureSnapshot' | 'CaptureHost'> {
  const pendingCaptures = createStore<(SnapshotViewProps & { captureId: number })[]>(() => []);
  let nextCaptureId = 0;

  async function captureSnapshot(request: SnapshotRequest): Promise<SnapshotImage> {
    const captureId = nextCaptureId++;
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      const bytes = await new Promise<Uint8Array>((onCapture, onFailure) => {
        timer = setTimeout(
          () =>
            onFailure(
              new Error(`the map did not load within the timeout (${CAPTURE_TIMEOUT_MS} ms)`),
            ),
          CAPTURE_TIMEOUT_MS,
        );
        pendingCaptures.setState(
          captures => [...captures, { captureId, request, onCapture, onFailure }],
          true,
        );
      });
      return { bytes, attribution: '' };
    } finally {
      clearTimeout(timer);
      pendingCaptures.setState(
        captures => captures.filter(capture => capture.captureId !== captureId),
        true,
      );
    }
  }

  function CaptureHost(): ReactNode {
    return useStore(pendingCaptures).map(({ captureId, ...props }) => (
      <ErrorBoundary key={captureId} fallback={null} onError={props.onFailure}>
        <SnapshotView {...props} />
      </ErrorBoundary>
    ));
  }

  return { captureSnapshot, CaptureHost };
}
