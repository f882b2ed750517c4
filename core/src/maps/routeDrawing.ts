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
const NARROW_CHARACTER_RATIO = 0.62;
const FIRST_WIDE_CHARACTER = '\u2e80';

export interface RouteMarker extends Point {
  stopNumber: number;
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

export function fitRouteViewport(route: RoutePoint[], size: Size): Viewport {
  return fitViewport(route, size, Math.min(size.width, size.height) * ROUTE_PADDING_RATIO);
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

/** A marker that would cover an earlier one, as on a return to the first stop, is omitted. */
export function drawRoute(route: RoutePoint[], viewport: Viewport): RouteDrawing {
  const diameter = 2 * ROUTE_METRICS.markerRadius;
  const boxes = projectRoute(route, viewport).map(point => ({
    ...point,
    width: diameter,
    height: diameter,
  }));
  const visibleBoxes: typeof boxes = [];
  for (const box of boxes) {
    if (
      visibleBoxes.every(
        other => Math.hypot(other.x - box.x, other.y - box.y) > ROUTE_METRICS.markerRadius,
      )
    ) {
      visibleBoxes.push(box);
    }
  }
  const occupiedBoxes: Box[] = [...visibleBoxes];
  const markers = visibleBoxes.map(box => {
    const text = truncateLabel(box.name);
    const boxIndex = boxes.indexOf(box);
    const neighbors = [boxes[boxIndex - 1], boxes[boxIndex + 1]].filter(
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
      stopNumber: box.stopNumber,
      label: labelBox ? { x: labelBox.x, y: labelBox.y, text } : null,
    };
  });
  return { linePath: formatPathData(boxes), markers };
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
