import type { Point } from '../../../foundation/geometry';
import { normalizeNumberText } from '../../../foundation/money/numberReadings';
import type { TextCorners } from '../../../foundation/adapters/TextRecognizer';
import type { Span } from '../../printed/Span';
import type { PlacedBox } from './buildRows';
import { repairDigits } from './repairDigits';

/** Separates columns in a row's text. Words of one column are separated by a space. */
export const COLUMN_SEPARATOR = '\t';
/** In line heights. */
const MIN_COLUMN_GAP = 1.2;

export interface ReceiptRow {
  index: number;
  /** Normalized: ASCII digits and separators. */
  text: string;
  cells: (PlacedBox & Span)[];
}

export function createRow(boxes: PlacedBox[], index: number): ReceiptRow {
  let text = '';
  const cells = boxes.map((placedBox, boxIndex) => {
    const previous = boxes[boxIndex - 1];
    if (previous) {
      const isNewColumn = placedBox.left - previous.right > MIN_COLUMN_GAP * placedBox.height;
      text += isNewColumn ? COLUMN_SEPARATOR : ' ';
    }
    const start = text.length;
    text += repairDigits(normalizeNumberText(placedBox.box.text));
    return { ...placedBox, start, end: text.length };
  });
  return { index, text, cells };
}

export function joinRows(rows: ReceiptRow[]): string {
  return rows.map(row => row.text).join('\n');
}

function listCells(row: ReceiptRow, { start, end }: Span): ReceiptRow['cells'] {
  return row.cells.filter(cell => cell.start < end && start < cell.end);
}

export function getSpanConfidence(row: ReceiptRow, span: Span): number {
  return Math.min(1, ...listCells(row, span).map(cell => cell.box.confidence ?? 1));
}

/** The image region of part of a row, taking the characters of a box to be equally wide. */
export function getSpanCorners(row: ReceiptRow, span: Span): TextCorners | undefined {
  const cells = listCells(row, span);
  const [firstCell, lastCell] = [cells[0], cells.at(-1)];
  if (!firstCell || !lastCell) {
    return undefined;
  }
  const [topLeft, bottomLeft] = getVerticalEdge(firstCell, Math.max(span.start, firstCell.start));
  const [topRight, bottomRight] = getVerticalEdge(lastCell, Math.min(span.end, lastCell.end));
  return [topLeft, topRight, bottomRight, bottomLeft];
}

function getVerticalEdge(cell: PlacedBox & Span, offset: number): [Point, Point] {
  const fraction = (offset - cell.start) / Math.max(1, cell.end - cell.start);
  const interpolatePoint = (from: Point, to: Point): Point => ({
    x: Math.round(from.x + (to.x - from.x) * fraction),
    y: Math.round(from.y + (to.y - from.y) * fraction),
  });
  const [topLeft, topRight, bottomRight, bottomLeft] = cell.box.corners;
  return [interpolatePoint(topLeft, topRight), interpolatePoint(bottomLeft, bottomRight)];
}
