import type { Point } from '../../media/geometry';
import { normalizeNumberText } from '../../money/numberReadings';
import type { TextCorners } from '../TextRecognizer';
import type { PlacedBox } from './buildRows';

/** Separates columns in a row's text. Words of one column are separated by a space. */
export const COLUMN_SEPARATOR = '\t';
/** In line heights. */
const MIN_COLUMN_GAP = 1.2;

export interface Span {
  start: number;
  end: number;
}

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

/** Undoes common misreadings: `1 , 071` and `10--04`, `14-10` for 14.10, and `RMO.5O` for RM0.50. */
function repairDigits(text: string): string {
  return text
    .replace(/(\d) ([.,:]) ?(?=\d)/g, '$1$2')
    .replace(/(\d)([.,-])[.,-](?=\d)/g, '$1$2')
    .replace(/^((?:\p{Sc}|\p{Lu}{2,3} )?\d{1,4})[-· ](\d\d)$/u, '$1.$2')
    .replace(/(\d)[用丹]$/, '$1円')
    .replace(/(\d\/)[(|!](?=\d)/g, '$1')
    .replace(/[OD](?=[.,] ?(?:\d[\dO]|O\d)(?![\d/-]))/g, (letter, offset: number) =>
      /(^|\d|\P{L}\p{L}{0,2}|^\p{L}{2})$/u.test(text.slice(0, offset)) &&
      !/N$/i.test(text.slice(0, offset))
        ? '0'
        : letter,
    )
    .replace(/\d[.,](\d[Oo]|[Oo][\dOo])(?!\p{L}{2})/gu, match => match.replace(/o/gi, '0'));
}

export function getMatchSpan(match: RegExpMatchArray): Span {
  const start = match.index ?? 0;
  return { start, end: start + match[0].length };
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
  const interpolate = (from: Point, to: Point): Point => ({
    x: Math.round(from.x + (to.x - from.x) * fraction),
    y: Math.round(from.y + (to.y - from.y) * fraction),
  });
  const [topLeft, topRight, bottomRight, bottomLeft] = cell.box.corners;
  return [interpolate(topLeft, topRight), interpolate(bottomLeft, bottomRight)];
}
