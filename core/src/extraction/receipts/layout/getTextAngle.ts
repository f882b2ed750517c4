import type { TextBox } from '../../../foundation/adapters/TextRecognizer';
import type { Point } from '../../../foundation/geometry';

/** The direction in which the lines run, in radians clockwise. Long lines count most. */
export function getTextAngle(boxes: TextBox[]): number {
  const sumTopEdges = (axis: keyof Point): number =>
    boxes.reduce((sum, { corners }) => sum + corners[1][axis] - corners[0][axis], 0);
  return Math.atan2(sumTopEdges('y'), sumTopEdges('x'));
}
