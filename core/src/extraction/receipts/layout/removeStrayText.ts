import type { TextBox } from '../../../foundation/adapters/TextRecognizer';
import { placeBoxes, type PlacedBox } from './buildRows';

/** Fewer boxes do not show where the receipt is. */
const MIN_BOX_COUNT = 10;
/** The share of the boxes at each side that may lie outside the receipt. */
const OUTLIER_SHARE = 0.1;
/** As a share of the receipt's width. */
const SIDE_MARGIN = 0.1;
/** In line heights. */
const MAX_GAP = 4;
const MAX_ROW_SLOPE = 0.1;

/** Leaves out the print around a receipt, such as that of a menu, a keyboard or a newspaper. */
export function removeStrayText(boxes: TextBox[]): TextBox[] {
  if (boxes.length < MIN_BOX_COUNT) {
    return boxes;
  }
  const placedBoxes = placeBoxes(boxes);
  const getQuantile = (key: 'left' | 'right' | 'height', share: number): number =>
    placedBoxes.map(box => box[key]).sort((first, second) => first - second)[
      Math.round(share * (boxes.length - 1))
    ] ?? 0;
  const [left, right] = [
    getQuantile('left', OUTLIER_SHARE),
    getQuantile('right', 1 - OUTLIER_SHARE),
  ];
  const lineHeight = getQuantile('height', 0.5);
  const isLevel = ({ slope }: PlacedBox): boolean => Math.abs(slope) <= MAX_ROW_SLOPE;
  const bodyBoxes = placedBoxes.filter(
    box =>
      Math.abs(box.left + box.right - left - right) / 2 <= (0.5 + SIDE_MARGIN) * (right - left),
  );
  const hasNeighbor = (box: PlacedBox, maxDistance: number): boolean =>
    bodyBoxes.some(other => other !== box && Math.abs(other.middleY - box.middleY) <= maxDistance);
  const isOnReceipt = (box: PlacedBox): boolean =>
    bodyBoxes.includes(box)
      ? isLevel(box) || hasNeighbor(box, MAX_GAP * lineHeight)
      : // A ticket's only amount can stand far to the right of everything else.
        /\d/.test(box.box.text) && isLevel(box) && hasNeighbor(box, lineHeight);
  return placedBoxes.filter(isOnReceipt).map(({ box }) => box);
}
