import type { ApiClient } from '@stopfolio/core/api/ApiClient';
import type { SnapshotImage, SnapshotRequest } from '@stopfolio/core/maps/mapSnapshots';
import {
  fetchTile,
  fetchTileAttribution,
  listViewportTiles,
  type PositionedTile,
} from '@stopfolio/core/maps/mapTiles';
import { drawRoute, ROUTE_METRICS, type RouteDrawing } from '@stopfolio/core/maps/routeDrawing';
import { STREET_MAP_COLORS } from '@stopfolio/mobile/src/features/maps/mapTokens';
import { fonts } from '@stopfolio/mobile/src/theme/tokens';

const PIXEL_RATIO = 2;
const JPEG_QUALITY = 0.8;

/** Draws the tiles on a 2D canvas, which unlike MapLibre needs neither WebGL nor a visible tab. */
export async function composeSnapshot(
  { viewport, route }: SnapshotRequest,
  apiClient: ApiClient,
): Promise<SnapshotImage> {
  const attribution = await fetchTileAttribution(apiClient);
  const canvas = new OffscreenCanvas(viewport.width * PIXEL_RATIO, viewport.height * PIXEL_RATIO);
  const context = canvas.getContext('2d', {
    willReadFrequently: true,
  }) as OffscreenCanvasRenderingContext2D;
  context.fillStyle = STREET_MAP_COLORS.background;
  context.fillRect(0, 0, canvas.width, canvas.height);
  await Promise.all(listViewportTiles(viewport).map(tile => paintTile(context, tile, apiClient)));
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  paintRoute(context, drawRoute(route, viewport));
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), attribution };
}

async function paintTile(
  context: OffscreenCanvasRenderingContext2D,
  { index, left, top, size }: PositionedTile,
  apiClient: ApiClient,
): Promise<void> {
  const bitmap = await createImageBitmap(
    new Blob([new Uint8Array(await fetchTile(apiClient, index))]),
  );
  // Whole pixels leave no seam between tiles.
  const sidePx = Math.ceil(size * PIXEL_RATIO);
  context.drawImage(
    bitmap,
    Math.round(left * PIXEL_RATIO),
    Math.round(top * PIXEL_RATIO),
    sidePx,
    sidePx,
  );
  bitmap.close();
}

function paintRoute(
  context: OffscreenCanvasRenderingContext2D,
  { linePath, markers }: RouteDrawing,
): void {
  const { lineWidth, haloWidth, markerRadius, fontSize, baselineOffset } = ROUTE_METRICS;
  context.lineJoin = 'round';
  context.lineWidth = lineWidth;
  context.strokeStyle = STREET_MAP_COLORS.accent;
  context.stroke(new Path2D(linePath));
  context.font = `${fontSize}px ${fonts.bold}`;
  context.textAlign = 'center';
  context.lineWidth = 2 * haloWidth;
  context.strokeStyle = STREET_MAP_COLORS.panel;
  for (const { x, y, text, width, label } of markers) {
    context.beginPath();
    context.roundRect(x - width / 2, y - markerRadius, width, 2 * markerRadius, markerRadius);
    context.stroke();
    context.fillStyle = STREET_MAP_COLORS.accentFill;
    context.fill();
    context.fillStyle = STREET_MAP_COLORS.textOnAccent;
    context.fillText(text, x, y + baselineOffset);
    if (label) {
      context.fillStyle = STREET_MAP_COLORS.textPrimary;
      context.strokeText(label.text, label.x, label.y + baselineOffset);
      context.fillText(label.text, label.x, label.y + baselineOffset);
    }
  }
}
