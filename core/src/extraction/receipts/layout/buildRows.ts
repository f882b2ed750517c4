import { rotatePoint, type Point } from '../../../foundation/geometry';
import type { TextBox } from '../../../foundation/adapters/TextRecognizer';
import { getTextAngle } from './textGeometry';

/** A text box in the receipt's own axes: `x` runs along the lines and `y` down the paper. */
export interface PlacedBox {
  box: TextBox;
  left: number;
  right: number;
  middleY: number;
  height: number;
  /** Rise of the box's own baseline, left over after the common rotation is removed. */
  slope: number;
}

/** Boxes with a smaller width-to-height ratio are too short for their angle to be reliable. */
const MIN_SLOPE_ASPECT = 3;
/** In line heights. */
const MAX_ROW_OFFSET = 0.55;
const MAX_OVERLAP = 0.8;
const SLOPE_RADIUS = 4;
/** Boxes further apart than this in top-to-bottom order are never compared. */
const MAX_NEIGHBOR_COUNT = 24;

const getWidth = (box: PlacedBox): number => box.right - box.left;
const getMiddleX = (box: PlacedBox): number => (box.left + box.right) / 2;

/**
 * Groups boxes into printed rows, top to bottom, on rotated, skewed or curled paper.
 * `columnOffset` is how far a box is expected below its left neighbor, in line heights.
 */
export function buildRows(boxes: TextBox[], columnOffset: number): PlacedBox[][] {
  const placedBoxes = placeBoxes(boxes).sort((upper, lower) => upper.middleY - lower.middleY);
  const rowsByBox = new Map(placedBoxes.map(box => [box, [box]]));
  for (const { first, second } of listRowLinks(placedBoxes, columnOffset)) {
    const firstRow = rowsByBox.get(first) ?? [];
    const secondRow = rowsByBox.get(second) ?? [];
    if (firstRow !== secondRow && !hasOverlap(firstRow, secondRow)) {
      firstRow.push(...secondRow);
      secondRow.forEach(box => rowsByBox.set(box, firstRow));
    }
  }
  const getMeanY = (row: PlacedBox[]): number =>
    row.reduce((sum, box) => sum + box.middleY, 0) / row.length;
  return [...new Set(rowsByBox.values())]
    .map(row => row.sort((first, second) => first.left - second.left))
    .sort((upper, lower) => getMeanY(upper) - getMeanY(lower));
}

/** Removes the boxes' common rotation. */
export function placeBoxes(boxes: TextBox[]): PlacedBox[] {
  const angle = getTextAngle(boxes);
  const rotateMidpoint = (first: Point, second: Point): Point =>
    rotatePoint({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 }, -angle);
  return boxes.map(box => {
    const [topLeft, topRight, bottomRight, bottomLeft] = box.corners;
    const start = rotateMidpoint(topLeft, bottomLeft);
    const end = rotateMidpoint(topRight, bottomRight);
    return {
      box,
      left: Math.min(start.x, end.x),
      right: Math.max(start.x, end.x),
      middleY: (start.y + end.y) / 2,
      height: Math.max(1, Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y)),
      slope: (end.y - start.y) / Math.max(1, end.x - start.x),
    };
  });
}

/** Pairs of boxes that may share a row, the best aligned first. */
function listRowLinks(
  boxes: PlacedBox[],
  columnOffset: number,
): { first: PlacedBox; second: PlacedBox }[] {
  const longBoxes = boxes.filter(box => getWidth(box) > MIN_SLOPE_ASPECT * box.height);
  return boxes
    .flatMap((first, index) => {
      const slope = estimateLocalSlope(first, longBoxes);
      return boxes.slice(index + 1, index + MAX_NEIGHBOR_COUNT).map(second => {
        const distanceX = getMiddleX(second) - getMiddleX(first);
        const distanceY = second.middleY - first.middleY - slope * distanceX;
        const offset = Math.abs(
          (2 * distanceY) / (first.height + second.height) - columnOffset * Math.sign(distanceX),
        );
        return { first, second, offset };
      });
    })
    .filter(link => link.offset < MAX_ROW_OFFSET)
    .sort((left, right) => left.offset - right.offset);
}

function estimateLocalSlope(origin: PlacedBox, longBoxes: PlacedBox[]): number {
  let [weightedSlopeSum, weightSum] = [0, 1];
  for (const box of longBoxes) {
    const distance = (box.middleY - origin.middleY) / (SLOPE_RADIUS * origin.height);
    const weight = getWidth(box) ** 2 / (1 + distance ** 2);
    weightedSlopeSum += weight * box.slope;
    weightSum += weight;
  }
  return weightedSlopeSum / weightSum;
}

function hasOverlap(firstRow: PlacedBox[], secondRow: PlacedBox[]): boolean {
  return firstRow.some(first =>
    secondRow.some(second => {
      const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
      const narrowestWidth = Math.min(getWidth(first), getWidth(second));
      return overlap > MAX_OVERLAP * Math.min(narrowestWidth, first.height + second.height);
    }),
  );
}
