// Holds the world's outline data: import this module with `import()`.
import { decode } from '@googlemaps/polyline-codec';
import outlineLevels from './outline.generated.json';
import { formatPathData } from './svgPath';
import { getWorldSize, projectCoordinates, type Viewport } from './viewport';
import type { Point, Size } from '../foundation/geometry';

const CLIP_MARGIN = 4;
const MIN_SEGMENT_LENGTH = 1;

/** A ring or line, whose longitudes run on past ±180 instead of jumping. */
export interface OutlineShape {
  /** West, south, east, north. */
  bounds: number[];
  polyline: string;
}

export interface OutlineLevel {
  /** The level serves from this zoom up to the next level's. */
  minZoom: number;
  /** Decimal digits of the encoded coordinates. */
  precision: number;
  land: OutlineShape[];
  borders: OutlineShape[];
}

/** SVG path data in the coordinates of a viewport. */
export interface OutlineDrawing {
  landPath: string;
  borderPath: string;
}

const LEVELS: OutlineLevel[] = outlineLevels;
const projectedShapes = new Map<OutlineShape, Point[]>();

export function drawOutline(viewport: Viewport): OutlineDrawing {
  const { land, borders, precision } = LEVELS.reduce((selected, level) =>
    viewport.zoom >= level.minZoom ? level : selected,
  );
  const drawShapes = (shapes: OutlineShape[]): string[] =>
    shapes.flatMap(shape => drawShape(shape, precision, viewport)).filter(Boolean);
  return {
    landPath: drawShapes(land)
      .map(pathData => `${pathData}Z`)
      .join(''),
    borderPath: drawShapes(borders).join(''),
  };
}

/** One path for each copy of the world in which the shape is visible. */
function drawShape(shape: OutlineShape, precision: number, viewport: Viewport): string[] {
  const [west = 0, south = 0, east = 0, north = 0] = shape.bounds;
  const worldSize = getWorldSize(viewport.zoom);
  const halfLonSpan = (180 * viewport.width) / worldSize;
  const firstTurn = Math.ceil((viewport.center.lon - halfLonSpan - east) / 360);
  const lastTurn = Math.floor((viewport.center.lon + halfLonSpan - west) / 360);
  if (firstTurn > lastTurn) {
    return [];
  }
  const center = projectCoordinates(viewport.center);
  const top = center.y * worldSize - viewport.height / 2;
  const getY = (lat: number): number => projectCoordinates({ lat, lon: 0 }).y * worldSize - top;
  if (getY(south) < 0 || getY(north) > viewport.height) {
    return [];
  }
  const points =
    projectedShapes.get(shape) ??
    decode(shape.polyline, precision).map(([lat, lon]) => projectCoordinates({ lat, lon }));
  projectedShapes.set(shape, points);
  return Array.from({ length: lastTurn - firstTurn + 1 }, (_, turnIndex) => {
    const left = (center.x - firstTurn - turnIndex) * worldSize - viewport.width / 2;
    return formatPathData(
      removeInvisiblePoints(
        points.map(({ x, y }) => ({ x: x * worldSize - left, y: y * worldSize - top })),
        viewport,
      ),
    );
  });
}

/**
 * Removes each point that is within a pixel of its predecessor, or that lies beyond one edge
 * together with both of its neighbours. The visible part of the shape is unchanged.
 */
function removeInvisiblePoints(points: Point[], size: Size): Point[] {
  let previous: Point | undefined;
  return points.filter((point, index) => {
    const next = points[index + 1];
    const isInvisible =
      previous &&
      next &&
      ((getOutcode(previous, size) & getOutcode(point, size) & getOutcode(next, size)) !== 0 ||
        Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y) < MIN_SEGMENT_LENGTH);
    previous = isInvisible ? previous : point;
    return !isInvisible;
  });
}

/** The Cohen–Sutherland code: one bit for each edge that the point lies beyond. */
function getOutcode({ x, y }: Point, { width, height }: Size): number {
  return (
    (x < -CLIP_MARGIN ? 1 : 0) |
    (x > width + CLIP_MARGIN ? 2 : 0) |
    (y < -CLIP_MARGIN ? 4 : 0) |
    (y > height + CLIP_MARGIN ? 8 : 0)
  );
}
