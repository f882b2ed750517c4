import type { Point } from '../foundation/geometry';

/** SVG path data of an open polyline, to 0.1 points; empty for fewer than two points. */
export function formatPathData(points: Point[]): string {
  return points.length < 2
    ? ''
    : `M${points.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`).join('L')}`;
}
