import { foldText } from '../../printed/foldText';
import { getMatchSpan, type Span } from '../../printed/Span';
import { findConcept, isKeyword } from '../vocabulary/findConcept';

interface Cell extends Span {
  text: string;
}

interface Row {
  line: string;
  cells: Cell[];
  header: Cell[];
  wrappedLineCount: number;
}

/** The width that a cell between tabs is given, so that both kinds of table compare by offsets. */
const TAB_WIDTH = 1000;
const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 16;
const MAX_WRAPPED_LINE_COUNT = 3;
const TIME_PATTERN = /\d[:h]\d\d/;
/** A time or a label. A terminal belongs to the airport above it. */
const NEW_ROW_PATTERN = /\dh\d\d|:(?<!terminal ?:)/i;

/**
 * Rewrites the rows of tables with one tab per column: a cell that wraps is joined, and an empty
 * cell keeps its column. Other lines are unchanged.
 */
export function alignColumns(lines: string[]): string[] {
  const rows: Row[] = [];
  let header: Cell[] = [];
  for (const line of lines) {
    const cells = splitCells(line);
    const row = rows.at(-1);
    const isHeaderLine = isHeader(line, cells);
    if (row && !isHeaderLine && appendWrappedCells(row, line, cells)) {
      continue;
    }
    if (isHeaderLine || cells.length < 2) {
      header = isHeaderLine ? cells : [];
    }
    rows.push({ line, cells, header, wrappedLineCount: 0 });
  }
  return rows.map(formatRow);
}

function splitCells(line: string): Cell[] {
  const cells = line.includes('\t')
    ? line.split('\t').map((text, index) => ({
        text: text.trim(),
        start: index * TAB_WIDTH,
        end: index * TAB_WIDTH + text.length,
      }))
    : [...line.matchAll(/\S+(?: \S+)*/g)].map(match => ({
        text: match[0],
        ...getMatchSpan(match),
      }));
  return cells.length > MAX_COLUMN_COUNT ? [] : cells.filter(cell => cell.text);
}

function isHeader(line: string, cells: Cell[]): boolean {
  const isLabel = ({ text }: Cell): boolean =>
    foldText(text)
      .split(/[^a-z]+/, 3)
      .some(word => isKeyword(findConcept(word) ?? ''));
  return (
    cells.length >= MIN_COLUMN_COUNT &&
    !/\d/.test(line) &&
    cells.filter(isLabel).length >= Math.max(MIN_COLUMN_COUNT, cells.length / 2)
  );
}

/** The column that each cell overlaps most; undefined unless all differ. */
function findColumnIndexes(cells: Cell[], columns: Cell[]): number[] | undefined {
  const indexes = cells.map(cell => {
    const overlaps = columns.map(
      column => Math.min(cell.end, column.end) - Math.max(cell.start, column.start),
    );
    return overlaps.indexOf(Math.max(1, ...overlaps));
  });
  return indexes.includes(-1) || new Set(indexes).size < indexes.length ? undefined : indexes;
}

/** Returns false, and changes nothing, if `line` does not continue the cells of a timetable's `row`. */
function appendWrappedCells(row: Row, line: string, cells: Cell[]): boolean {
  const indexes =
    row.cells.length >= MIN_COLUMN_COUNT &&
    row.wrappedLineCount < MAX_WRAPPED_LINE_COUNT &&
    cells.length > 0 &&
    cells.length < row.cells.length &&
    TIME_PATTERN.test(row.line) &&
    !NEW_ROW_PATTERN.test(line) &&
    row.line.split('\t').length === line.split('\t').length &&
    findColumnIndexes(cells, row.cells);
  const isWrapped = (cell: Cell, columnIndex = 0): boolean => {
    const columnEnd = row.cells[columnIndex + 1]?.start ?? Infinity;
    const unwrappedEnd = (row.cells[columnIndex]?.end ?? 0) + `${cell.text} `.indexOf(' ') + 3;
    // A short line at the margin is a new paragraph, unless its first word had no room above.
    const isParagraph =
      cells.length === 1 && columnIndex === 0 && (unwrappedEnd < columnEnd || /\d/.test(line));
    return cell.end < columnEnd && !isParagraph;
  };
  if (!indexes || !cells.every((cell, index) => isWrapped(cell, indexes[index]))) {
    return false;
  }
  indexes.forEach((columnIndex, index) => {
    const cell = row.cells[columnIndex] as Cell;
    cell.text += `${/\S-$/.test(cell.text) ? '' : ' '}${cells[index]?.text}`;
  });
  row.wrappedLineCount++;
  return true;
}

function formatRow({ line, cells, header, wrappedLineCount }: Row): string {
  const indexes =
    cells.length < header.length && !line.includes('\t') && findColumnIndexes(cells, header);
  if (indexes) {
    return header.map((_, index) => cells[indexes.indexOf(index)]?.text ?? '').join('\t');
  }
  return wrappedLineCount > 0 ? cells.map(cell => cell.text).join('\t') : line;
}
