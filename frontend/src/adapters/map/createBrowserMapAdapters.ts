import { fetchTileAttribution } from '@stopfolio/core/maps/mapTiles';
import type { MapAdapters } from '@stopfolio/mobile/src/adapters/MapAdapters';
import { createLazyComponent } from '../../../../mobile/src/components/LazyComponent';

export function createBrowserMapAdapters(): MapAdapters {
  return {
    mapRenderer: {
      vendor: null,
      MapView: createLazyComponent(async () => (await import('./MapLibreView')).MapLibreView),
      fetchAttribution: fetchTileAttribution,
      captureSnapshot: async (request, apiClient) =>
        (await import('./composeSnapshot')).composeSnapshot(request, apiClient),
    },
  };
}
