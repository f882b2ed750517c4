import type { TextBox } from '../../../foundation/adapters/TextRecognizer';
import {
  containsPoint,
  FULL_IMAGE_CORNERS,
  getDistance,
  rotateCorners,
  scaleCorners,
  type Point,
  type Quadrilateral,
  type Size,
} from '../../../foundation/geometry';
import { encloseText } from '../layout/textGeometry';

/** Where the print is in a picture, in its pixels. */
export interface PrintLayout {
  /** A rectangle around the print, from the top left as it is read. */
  area: Quadrilateral;
  /** The first and last character of each legible line. A crop must contain them all. */
  points: Point[];
}

const MIN_LEGIBLE_CONFIDENCE = 0.7;
/** In line heights. */
const AREA_MARGIN = 1.5;

/** Null when nothing is legible. */
export function measurePrint(boxes: TextBox[]): PrintLayout | null {
  const lines = boxes.filter(
    ({ text, confidence = 1 }) =>
      /\d\d/.test(text) || (text.length > 1 && confidence >= MIN_LEGIBLE_CONFIDENCE),
  );
  return lines.length > 0
    ? { area: encloseText(lines, AREA_MARGIN), points: lines.flatMap(listLineEnds) }
    : null;
}

/** A box has a margin of about a third of its height. */
function listLineEnds({ corners: [topLeft, topRight, , bottomLeft] }: TextBox): Point[] {
  const inset = getDistance(topLeft, bottomLeft) / 3 / (getDistance(topLeft, topRight) || 1);
  return [inset, 1 - inset].map(fraction => ({
    x: Math.round((topLeft.x + bottomLeft.x) / 2 + (topRight.x - topLeft.x) * fraction),
    y: Math.round((topLeft.y + bottomLeft.y) / 2 + (topRight.y - topLeft.y) * fraction),
  }));
}

/** `corners`, in fractions of `size`, starting at the one that puts the print upright. */
export function turnUpright(
  corners: Quadrilateral,
  size: Size,
  { area }: PrintLayout,
): Quadrilateral {
  const getDirection = ([start, end]: Quadrilateral): number =>
    Math.atan2(end.y - start.y, end.x - start.x);
  const getAlignment = (turned: Quadrilateral): number =>
    Math.cos(getDirection(scaleCorners(turned, size)) - getDirection(area));
  return [1, 2, 3]
    .map(quarterTurnCount => rotateCorners(corners, quarterTurnCount))
    .reduce((best, turned) => (getAlignment(turned) > getAlignment(best) ? turned : best), corners);
}

/**
 * The paper if its edges cut off no print, or else the whole picture, upright in both cases. Null
 * when the picture stays as it is.
 */
export function selectCrop(
  paperCorners: Quadrilateral | null,
  size: Size,
  layout: PrintLayout,
): Quadrilateral | null {
  const paper = paperCorners && scaleCorners(paperCorners, size);
  const keepsPrint = paper && layout.points.every(point => containsPoint(paper, point));
  const corners = turnUpright(keepsPrint ? paperCorners : FULL_IMAGE_CORNERS, size, layout);
  return corners === FULL_IMAGE_CORNERS ? null : corners;
}
