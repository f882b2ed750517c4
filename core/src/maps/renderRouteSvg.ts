// Depends on the world's outline data: import this module with `import()`.
import escapeHtml from 'escape-html';
import type { Stop } from '../records/recordTypes';
import { drawOutline } from './outlineDrawing';
import { drawRoute, fitRouteViewport, ROUTE_METRICS, type RouteMarker } from './routeDrawing';
import { listRoutePoints } from './routePoints';
import type { Point, Size } from '../foundation/geometry';

const PRINT_COLORS = {
  water: '#e6f4ed',
  land: '#ffffff',
  border: '#c5d6cd',
  route: '#0a8058',
  text: '#18211d',
};

/** A self-contained `<svg>` of the route on the outline map, or null when no stop is located. */
export function renderRouteSvg(stops: Stop[], size: Size): string | null {
  const route = listRoutePoints(stops);
  if (route.length === 0) {
    return null;
  }
  const viewport = fitRouteViewport(route, size);
  const { landPath, borderPath } = drawOutline(viewport);
  const { linePath, markers } = drawRoute(route, viewport);
  return [
    `<svg viewBox="0 0 ${size.width} ${size.height}" stroke-linejoin="round" stroke-linecap="round" font-size="${ROUTE_METRICS.fontSize}" font-weight="700" text-anchor="middle">`,
    `<rect width="100%" height="100%" fill="${PRINT_COLORS.water}"/>`,
    `<path d="${landPath}" fill="${PRINT_COLORS.land}" stroke="${PRINT_COLORS.border}"/>`,
    `<path d="${borderPath}" fill="none" stroke="${PRINT_COLORS.border}"/>`,
    `<path d="${linePath}" fill="none" stroke="${PRINT_COLORS.route}" stroke-width="${ROUTE_METRICS.lineWidth}"/>`,
    ...markers.map(renderMarker),
    '</svg>',
  ].join('');
}

function renderMarker(marker: RouteMarker): string {
  const { x, y, width } = marker;
  const radius = ROUTE_METRICS.markerRadius;
  return [
    `<rect x="${(x - width / 2).toFixed(1)}" y="${(y - radius).toFixed(1)}" width="${width.toFixed(1)}" height="${2 * radius}" rx="${radius}" fill="${PRINT_COLORS.route}" stroke="${PRINT_COLORS.land}" stroke-width="${ROUTE_METRICS.haloWidth}"/>`,
    renderText(marker, marker.text, PRINT_COLORS.land),
    marker.label ? renderText(marker.label, marker.label.text, PRINT_COLORS.text) : '',
  ].join('');
}

function renderText({ x, y }: Point, text: string, color: string): string {
  return `<text x="${x.toFixed(1)}" y="${(y + ROUTE_METRICS.baselineOffset).toFixed(1)}" fill="${color}">${escapeHtml(text)}</text>`;
}
