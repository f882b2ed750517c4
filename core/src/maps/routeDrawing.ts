import type { RoutePoint } from './routePoints';
import { formatPathData } from './svgPath';
import { truncateLabel } from './truncateLabel';
import {
  alignRoute,
  fitViewport,
  getWorldSize,
  projectCoordinates,
  type Viewport,
} from './viewport';
import type { Point, Size } from '../foundation/geometry';

export const ROUTE_METRICS = {
  lineWidth: 3,
  markerRadius: 11,
  haloWidth: 2,
  fontSize: 12,
  baselineOffset: 4,
};

const ROUTE_PADDING_RATIO = 0.2;
const LABEL_GAP = 4;
const MAX_LISTED_STOP_COUNT = 3;
const NARROW_CHARACTER_RATIO = 0.62;
const FIRST_WIDE_CHARACTER = '\u2e80';

export interface RouteMarker extends Point {
  /** The number of each stop that it stands for. */
  text: string;
  width: number;
  /** Centred on its position; null when there is no room for it. */
  label: (Point & { text: string }) | null;
}

/** A route in the coordinates of a viewport. */
export interface RouteDrawing {
  linePath: string;
  markers: RouteMarker[];
}

/** A rectangle by its centre. */
type Box = Point & Size;
type MarkerBox = Box & { text: string; points: [RoutePoint & Point, ...(RoutePoint & Point)[]] };

export function fitRouteViewport(route: RoutePoint[], size: Size, maxZoom?: number): Viewport {
  return fitViewport(route, size, Math.min(size.width, size.height) * ROUTE_PADDING_RATIO, maxZoom);
}

export function projectRoute(route: RoutePoint[], viewport: Viewport): (RoutePoint & Point)[] {
  const center = projectCoordinates(viewport.center);
  const worldSize = getWorldSize(viewport.zoom);
  return alignRoute(route, viewport.center.lon).map(point => {
    const { x, y } = projectCoordinates(point);
    return {
      ...point,
      x: (x - center.x) * worldSize + viewport.width / 2,
      y: (y - center.y) * worldSize + viewport.height / 2,
    };
  });
}

/** Stops whose markers would overlap, as on a return to the first stop, share one marker. */
export function drawRoute(route: RoutePoint[], viewport: Viewport): RouteDrawing {
  const points = projectRoute(route, viewport);
  const markerBoxes: MarkerBox[] = [];
  for (const point of points) {
    const box = createMarkerBox([point]);
    const overlappedBox = markerBoxes.find(other => areOverlapping(other, box));
    if (overlappedBox) {
      Object.assign(overlappedBox, createMarkerBox([...overlappedBox.points, point]));
    } else {
      markerBoxes.push(box);
    }
  }
  const occupiedBoxes: Box[] = [...markerBoxes];
  const markers = markerBoxes.map(box => {
    const text = truncateLabel([...new Set(box.points.map(({ name }) => name))].join(', '));
    const pointIndex = points.indexOf(box.points[0]);
    const neighbors = [points[pointIndex - 1], points[pointIndex + 1]].filter(
      neighbor => neighbor !== undefined,
    );
    const labelBox = listLabelBoxes(box, text, neighbors).find(
      candidate =>
        isInside(candidate, viewport) &&
        !occupiedBoxes.some(other => areOverlapping(candidate, other)),
    );
    if (labelBox) {
      occupiedBoxes.push(labelBox);
    }
    return {
      x: box.x,
      y: box.y,
      text: box.text,
      width: box.width,
      label: labelBox ? { x: labelBox.x, y: labelBox.y, text } : null,
    };
  });
  return { linePath: formatPathData(points), markers };
}

function createMarkerBox(points: MarkerBox['points']): MarkerBox {
  const [{ x, y, stopNumber }] = points;
  const text =
    points.length > MAX_LISTED_STOP_COUNT
      ? `${stopNumber} +${points.length - 1}`
      : points.map(point => point.stopNumber).join('·');
  const height = 2 * ROUTE_METRICS.markerRadius;
  const width = Math.max(
    height,
    (text.length + 1) * ROUTE_METRICS.fontSize * NARROW_CHARACTER_RATIO,
  );
  return { x, y, width, height, text, points };
}

/** The four sides of a marker, those that point away from the lines to `neighbors` first. */
function listLabelBoxes(marker: Box, text: string, neighbors: Point[]): Box[] {
  const { fontSize } = ROUTE_METRICS;
  const width = [...text].reduce(
    (sum, character) =>
      sum + fontSize * (character < FIRST_WIDE_CHARACTER ? NARROW_CHARACTER_RATIO : 1),
    0,
  );
  const getLineAlignment = (angle: number): number =>
    Math.max(
      -1,
      ...neighbors.map(({ x, y }) => Math.cos(Math.atan2(y - marker.y, x - marker.x) - angle)),
    );
  return [0, Math.PI, Math.PI / 2, -Math.PI / 2]
    .sort((left, right) => getLineAlignment(left) - getLineAlignment(right))
    .map(angle => ({
      x: marker.x + Math.cos(angle) * ((marker.width + width) / 2 + LABEL_GAP),
      y: marker.y + Math.sin(angle) * ((marker.height + fontSize) / 2 + LABEL_GAP),
      width,
      height: fontSize,
    }));
}

function isInside(box: Box, { width, height }: Size): boolean {
  return (
    Math.abs(2 * box.x - width) + box.width <= width &&
    Math.abs(2 * box.y - height) + box.height <= height
  );
}

function areOverlapping(left: Box, right: Box): boolean {
  return (
    2 * Math.abs(left.x - right.x) < left.width + right.width &&
    2 * Math.abs(left.y - right.y) < left.height + right.height
  );
}
