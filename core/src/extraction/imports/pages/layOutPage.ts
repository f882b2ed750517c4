import type { TextBox } from '../../../foundation/adapters/TextRecognizer';
import { getDistance, type Size } from '../../../foundation/geometry';
import { buildRows, type PlacedBox } from '../../receipts/layout/buildRows';

/** Words that stand together in a row. */
export interface Cell {
  text: string;
  left: number;
  right: number;
  middleY: number;
  height: number;
}

/** Gaps, in line heights. */
const MIN_WORD_GAP = 0.12;
const MIN_CELL_GAP = 0.9;
/** Bounds the cost of a page that draws each letter of its small print separately. */
const MAX_BOX_COUNT = 4000;
const MAX_COLUMN_INDEX = 200;
const MIN_PHONE_ASPECT_RATIO = 1.7;
const STATUS_BAR_FRACTION = 0.06;

/** The rows of a page. Text that runs in another direction, such as a ticket's stub, comes last. */
export function layOutPage(boxes: TextBox[]): Cell[][] {
  const groups: TextBox[][] = [[], [], [], []];
  for (const box of boxes.slice(0, MAX_BOX_COUNT)) {
    const [start, end] = box.corners;
    const quarterTurnCount = Math.round(
      Math.atan2(end.y - start.y, end.x - start.x) / (Math.PI / 2),
    );
    groups.at(quarterTurnCount)?.push(box);
  }
  return groups
    .sort((left, right) => right.length - left.length)
    .flatMap(group => buildRows(removeOverprints(group), 0))
    .map(joinBoxes);
}

/** A line per row, with each cell indented to its column. */
export function formatRows(rows: Cell[][]): string {
  const widths = rows
    .flat()
    .map(({ text, left, right }) => (right - left) / text.length)
    .sort((left, right) => left - right);
  const characterWidth = widths[widths.length >> 2] || 1;
  const margin = Math.min(...rows.map(row => row[0]?.left ?? Infinity));
  const formatRow = (row: Cell[]): string =>
    row.reduce(
      (line, { text, left }) =>
        (line && `${line}  `).padEnd(
          Math.min(MAX_COLUMN_INDEX, Math.round((left - margin) / characterWidth)),
        ) + text,
      '',
    );
  return rows.map(formatRow).join('\n');
}

/** The clock at the top of a phone's screenshot is no time of the booking. */
export function removeStatusBar(boxes: TextBox[], { width, height }: Size): TextBox[] {
  const isAtTop = ({ corners }: TextBox): boolean => corners[3].y < STATUS_BAR_FRACTION * height;
  const hasClock = boxes.some(box => isAtTop(box) && /^\d\d?[:.]\d\d\b/.test(box.text));
  return hasClock && height > MIN_PHONE_ASPECT_RATIO * width
    ? boxes.filter(box => !isAtTop(box))
    : boxes;
}

/** Some programs make text bold by printing it twice. */
function removeOverprints(boxes: TextBox[]): TextBox[] {
  const lastBoxes = new Map<string, TextBox>();
  return boxes.filter(box => {
    const [topLeft, , , bottomLeft] = box.corners;
    const previous = lastBoxes.get(box.text)?.corners[0];
    lastBoxes.set(box.text, box);
    return (
      !previous || getDistance(previous, topLeft) > MIN_WORD_GAP * getDistance(topLeft, bottomLeft)
    );
  });
}

function joinBoxes(row: PlacedBox[]): Cell[] {
  const cells: Cell[] = [];
  for (const { box, left, right, middleY, height } of row) {
    const cell = cells.at(-1);
    const gap = cell ? (left - cell.right) / Math.min(height, cell.height) : Infinity;
    if (cell && gap < MIN_CELL_GAP) {
      // A recognizer reports whole words, and a PDF any run of letters.
      cell.text += (gap > MIN_WORD_GAP || box.confidence !== undefined ? ' ' : '') + box.text;
      cell.right = right;
    } else {
      cells.push({ text: box.text, left, right, middleY, height });
    }
  }
  return cells.map(cell => ({ ...cell, text: cell.text.trim() }));
}
