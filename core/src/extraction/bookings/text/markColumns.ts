import { isKeyword } from '../vocabulary/findConcept';
import { matchMeanings, splitAfter, type Token } from './Token';

const MAX_ROW_COUNT = 8;
const MAX_STACKED_LABEL_LENGTH = 5;
const isValue = matchMeanings('date time code flightCode money');
const isNameNoun = matchMeanings('station airport port lodging street venue restaurant airline');
const isOtherLabel = matchMeanings('from to seatLabel passLabel');
/** A label of the first kind requires a value of the second. */
const VALUE_TESTS = Object.entries({
  'dateLabel checkIn checkOut': 'date',
  'timeLabel boarding closing': 'time',
  'flight seat gate platform number': 'flightCode digits code',
}).map(([labels, values]) => [matchMeanings(labels), matchMeanings(values)] as const);

/** Sets `header` in the rows of tables, and in values that follow a block of their labels. */
export function markColumns(tokens: Token[]): void {
  const lines = splitAfter(tokens, 'newline');
  markTableRows(lines);
  markStackedValues(lines);
}

function isLabel(cell: Token[]): boolean {
  // "Airport" is a label, and "Nice Airport" is a value.
  const isNamed = cell.some(({ symbol }) => symbol === 'word');
  return (
    cell.some(
      token => (isKeyword(token.symbol) && !(isNamed && isNameNoun(token))) || isOtherLabel(token),
    ) && !cell.some(token => token.symbol === 'digits' || token.symbol === 'airportCode')
  );
}

function setHeader(cell: Token[] | undefined, header: Token[] | undefined): void {
  cell?.forEach(token => (token.header = header));
}

/** A row belongs to the header above it if it has as many cells, with or without the empty ones. */
function markTableRows(lines: Token[][]): void {
  let headers: Token[][][] = [];
  let rowCount = 0;
  lines.forEach((line, lineIndex) => {
    const cells = splitAfter(line, 'tab');
    rowCount++;
    if (cells.length < 2) {
      return;
    }
    const layouts = [cells, insertEmptyCells(cells, lines[lineIndex - 1]?.at(-1))];
    if (cells.filter(isLabel).length > Math.max(1, cells.length / 2) && !line.some(isValue)) {
      headers = layouts;
      rowCount = 0;
      return;
    }
    const isLabelAndValue = cells.length === 2 && isKeyword(line[0]?.symbol ?? '');
    const index = layouts.findIndex((row, layout) => row.length === headers[layout]?.length);
    if (rowCount <= MAX_ROW_COUNT && index >= 0 && !isLabelAndValue) {
      layouts[index]?.forEach((cell, column) => setHeader(cell, headers[index]?.[column]));
      rowCount -= Number(cells.length > 2);
    } else if (cells.length > (headers[1]?.length ?? 0)) {
      headers = [];
    }
  });
}

/** The tabs of empty cells are part of the separators around them. */
function insertEmptyCells(cells: Token[][], previousBreak: Token | undefined): Token[][] {
  const createEmptyCells = (tabs = ''): Token[][] => [...tabs].map(() => []);
  return [
    ...createEmptyCells(previousBreak?.text.split('\n')[1]),
    ...cells.flatMap(cell => [
      cell,
      ...createEmptyCells(/^\t*(?=[\t\n])/.exec(cell.at(-1)?.text ?? '')?.[0]),
    ]),
  ];
}

/** Copying a table can put each cell on a line of its own: first all labels, then all values. */
function markStackedValues(lines: Token[][]): void {
  let labels: Token[][] = [];
  lines.forEach((line, lineIndex) => {
    const isShortCell =
      line.length <= MAX_STACKED_LABEL_LENGTH && line[0]?.cellIndex === line.at(-1)?.cellIndex;
    if (isShortCell && isLabel(line) && isLabel(line.slice(0, 1)) && !line.some(isValue)) {
      labels.push(line);
      return;
    }
    // The block may begin with a heading or two.
    const stack = [0, 1, 2]
      .map(headingCount => labels.slice(headingCount))
      .find(candidate => isStackOf(candidate, lines.slice(lineIndex, lineIndex + labels.length)));
    stack?.forEach((label, index) => setHeader(lines[lineIndex + index], label));
    labels = [];
  });
}

function isStackOf(labels: Token[][], values: Token[][]): boolean {
  const results = labels.flatMap((label, index) => {
    const tests = VALUE_TESTS.filter(([isTypedLabel]) => label.some(isTypedLabel));
    return tests.length > 0 ? [tests.some(([, isTyped]) => values[index]?.some(isTyped))] : [];
  });
  return results.length >= 2 && results.every(Boolean);
}
