import type { ApiClient, ApiRequest } from '../api/ApiClient';
import { MAX_TILE_ZOOM, tileSourceSchema, type TileIndex } from './tileSource';
import { getWorldSize, projectCoordinates, type Viewport } from './viewport';

/** A tile and its square in the coordinates of a viewport. */
export interface PositionedTile {
  index: TileIndex;
  left: number;
  top: number;
  size: number;
}

export async function fetchTileAttribution(apiClient: ApiClient): Promise<string> {
  const source = await apiClient.requestJson({ purpose: 'mapTiles', path: '/tiles/source' });
  return tileSourceSchema.parse(source).attribution;
}

export function fetchTile(
  apiClient: ApiClient,
  { z, x, y }: TileIndex,
  signal?: ApiRequest['signal'],
): Promise<Uint8Array> {
  return apiClient.requestBytes({ purpose: 'mapTiles', path: `/tiles/${z}/${x}/${y}`, signal });
}

/** The tiles that cover `viewport`. Columns wrap around the antimeridian. */
export function listViewportTiles({ center, zoom, width, height }: Viewport): PositionedTile[] {
  const z = Math.max(0, Math.min(MAX_TILE_ZOOM, Math.round(zoom)));
  const tileCount = 2 ** z;
  const worldSize = getWorldSize(zoom);
  const size = worldSize / tileCount;
  const { x, y } = projectCoordinates(center);
  const originX = x * worldSize - width / 2;
  const originY = y * worldSize - height / 2;
  const listIndices = (origin: number, length: number): number[] => {
    const firstIndex = Math.floor(origin / size);
    return Array.from(
      { length: Math.ceil((origin + length) / size) - firstIndex },
      (_, offset) => firstIndex + offset,
    );
  };
  return listIndices(originY, height)
    .filter(row => row >= 0 && row < tileCount)
    .flatMap(row =>
      listIndices(originX, width).map(column => ({
        index: { z, x: ((column % tileCount) + tileCount) % tileCount, y: row },
        left: column * size - originX,
        top: row * size - originY,
        size,
      })),
    );
}
