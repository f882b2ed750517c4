import { isKeyword } from '../vocabulary/findConcept';
import { splitAfter, type Token } from './Token';

const VALUE_SYMBOLS = new Set(['date', 'time', 'code', 'flightCode', 'money']);
const MAX_ROW_COUNT = 8;

/** Sets `columnSymbols` in each row that has as many cells as the header above it. */
export function markColumns(tokens: Token[]): void {
  let header: string[][] = [];
  let rowCount = 0;
  for (const line of splitAfter(tokens, 'newline')) {
    const cells = splitAfter(line, 'tab');
    const keywords = cells.map(cell => cell.map(token => token.symbol).filter(isKeyword));
    const labelCount = keywords.filter(symbols => symbols.length > 0).length;
    const isLabelAndValue = cells.length === 2 && isKeyword(line[0]?.symbol ?? '');
    if (
      labelCount > Math.max(1, cells.length / 2) &&
      !line.some(token => VALUE_SYMBOLS.has(token.symbol))
    ) {
      header = keywords;
      rowCount = 0;
    } else if (rowCount++ < MAX_ROW_COUNT && cells.length === header.length && !isLabelAndValue) {
      cells.forEach((cell, index) => cell.forEach(token => (token.columnSymbols = header[index])));
    }
  }
}
