import type { TextBox } from '../../../foundation/adapters/TextRecognizer';
import {
  FULL_IMAGE_CORNERS,
  getBounds,
  getDistance,
  mapCorners,
  rotatePoint,
  type Point,
  type Quadrilateral,
} from '../../../foundation/geometry';

const QUARTER_TURN = Math.PI / 2;
/** In radians. Print that is straighter than this counts as straight. */
const MIN_TILT = 0.02;

/** The direction in which the lines run, in radians clockwise. Long lines count most. */
export function getTextAngle(boxes: TextBox[]): number {
  const sumTopEdges = (axis: keyof Point): number =>
    boxes.reduce((sum, { corners }) => sum + corners[1][axis] - corners[0][axis], 0);
  return Math.atan2(sumTopEdges('y'), sumTopEdges('x'));
}

/** How far the lines are from level or vertical, in radians. */
export function getTextTilt(boxes: TextBox[]): number {
  const angle = getTextAngle(boxes);
  return angle - Math.round(angle / QUARTER_TURN) * QUARTER_TURN;
}

/** A rectangle around `boxes`, from the top left as they are read. `margin` is in line heights. */
export function encloseText(boxes: TextBox[], margin: number): Quadrilateral {
  const tilt = getTextTilt(boxes);
  const angle = getTextAngle(boxes) - (Math.abs(tilt) < MIN_TILT ? tilt : 0);
  const heightSum = boxes.reduce(
    (sum, { corners }) => sum + getDistance(corners[0], corners[3]),
    0,
  );
  const padding = (margin * heightSum) / boxes.length;
  const bounds = getBounds(
    boxes.flatMap(({ corners }) => corners.map(corner => rotatePoint(corner, -angle))),
  );
  return mapCorners(FULL_IMAGE_CORNERS, ({ x, y }) =>
    rotatePoint(
      {
        x: bounds.x - padding + x * (bounds.width + 2 * padding),
        y: bounds.y - padding + y * (bounds.height + 2 * padding),
      },
      angle,
    ),
  );
}
