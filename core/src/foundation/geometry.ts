export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export interface Rectangle extends Point, Size {}

/**
 * The corners of a page, clockwise from the one that becomes its top left, as fractions of the
 * image's width and height. The order therefore also holds the page's rotation.
 */
export type Quadrilateral = readonly [Point, Point, Point, Point];

export const FULL_IMAGE_CORNERS: Quadrilateral = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Turns `point` clockwise about the origin by `angle` radians, with y pointing down. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** `points` must not be empty. */
export function getBounds(points: readonly Point[]): Rectangle {
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** `index` wraps around. */
export function getCorner(corners: Quadrilateral, index: number): Point {
  return corners[index % 4]!;
}

export function mapCorners(
  corners: Quadrilateral,
  convertCorner: (corner: Point, index: number) => Point,
): Quadrilateral {
  const [first, second, third, fourth] = corners;
  return [
    convertCorner(first, 0),
    convertCorner(second, 1),
    convertCorner(third, 2),
    convertCorner(fourth, 3),
  ];
}

export function scaleCorners(corners: Quadrilateral, { width, height }: Size): Quadrilateral {
  return mapCorners(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** The same region, with the page turned clockwise by `quarterTurnCount` (0 to 3) × 90°. */
export function rotateCorners(corners: Quadrilateral, quarterTurnCount: number): Quadrilateral {
  return mapCorners(corners, (_, index) => getCorner(corners, index + 4 - quarterTurnCount));
}

/** Positive when `point` is on the right of the ray from `start` to `end`, with y pointing down. */
function getCrossProduct(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

export function getArea([first, second, third, fourth]: Quadrilateral): number {
  return (getCrossProduct(first, second, third) + getCrossProduct(third, fourth, first)) / 2;
}

export function isConvexClockwise(corners: Quadrilateral): boolean {
  return corners.every(
    (corner, index) =>
      getCrossProduct(corner, getCorner(corners, index + 1), getCorner(corners, index + 2)) > 0,
  );
}

export function containsPoint(corners: Quadrilateral, point: Point): boolean {
  return corners.every(
    (corner, index) => getCrossProduct(corner, getCorner(corners, index + 1), point) >= 0,
  );
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Never enlarges. */
export function limitLongSide(size: Size, maxSidePx: number): Size {
  return scaleSize(size, Math.min(1, maxSidePx / Math.max(size.width, size.height)));
}
