import { fetchTileAttribution } from '@stopfolio/core/maps/mapTiles';
import type { MapRenderer } from '@stopfolio/mobile/src/adapters/MapRenderer';
import { createLazyComponent } from '../../../../mobile/src/components/LazyComponent';

export const browserMapRenderer: MapRenderer = {
  vendor: null,
  MapView: createLazyComponent(async () => (await import('./MapLibreView')).MapLibreView),
  fetchAttribution: fetchTileAttribution,
  captureSnapshot: async (request, apiClient) =>
    (await import('./composeSnapshot')).composeSnapshot(request, apiClient),
};
