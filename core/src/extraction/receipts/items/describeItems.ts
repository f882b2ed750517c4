import { isPriceFormatted, UNIT, type NumberFormat } from '../../printed/numberFormat';
import { findNumberTokens } from '../amounts/findNumberTokens';
import type { ReceiptRow } from '../layout/ReceiptRow';
import { countLetters, isBoilerplate } from '../merchant/listNameLines';
import { findMultiplication } from './findMultiplication';

export interface Item {
  row: ReceiptRow;
  /** In thousandths. */
  value: number;
}

export interface DescribedItem extends Item {
  name: string;
  quantity: number;
  /** The first row that belongs to the item. */
  firstRowIndex: number;
}

const MAX_NAME_LENGTH = 80;
const LEADING_COUNT_PATTERN =
  /^\(?([1-9]\d?)(?:[.,]00)?\)?(?:\s*[x×*]\s+|[x×](?=\p{L})|\s+(?!\d*[.,]\d)|(?=\p{L}{4}|\p{Lu}\p{Ll}{2} |\[))/iu;
/** Product codes, rates, and everything from a multiplication or a weight's price onward. */
const NOISE_PATTERN =
  /\d{5,}|\d+[点個份개]\S?|\d+([.,]\d+)? ?%|\(?\d+([.,]\d+)? ?(\p{L}{1,3}\.? ){0,2}[x×*@]\s*(\p{L}{1,3} ?|\p{Sc})?$|(\s+[x×]?\d{1,2}[x×]?)?[\s@=]*(\p{Sc}|\b(Rp|RM|Rs)\.?)?\s*$/giu;
const CODE_PATTERN = /^[A-Z]{0,4}\d+[A-Z]{0,3}$/;
const EDGE_PATTERN = /^[^\p{L}\p{N}([]+|[^\p{L}\p{M}\p{N})\]]+$/gu;
/** Says how an item is served, on the row that has its price. */
const SERVING_PATTERN = /^(dine|eat) ?in|^take ?(away|out)|^to go/i;

/** Names each item from its own row, or else from the row above or below it. */
export function describeItems(
  items: Item[],
  rows: ReceiptRow[],
  format: NumberFormat,
): DescribedItem[] {
  const itemRows = new Set(items.map(({ row }) => row));
  const hasName = (row: ReceiptRow): boolean =>
    countLetters(readName(row, format).replace(CODE_PATTERN, '')) >= 3 &&
    !SERVING_PATTERN.test(row.text);
  const findNameRow = ({ row }: Item, offset: number): ReceiptRow | undefined => {
    const neighbor = rows[row.index + offset];
    const isName =
      neighbor &&
      !itemRows.has(neighbor) &&
      hasName(neighbor) &&
      !isBoilerplate(neighbor.text) &&
      !/:|\t\D{0,4}\d+[.,]\d{2,3}$/.test(neighbor.text);
    return isName ? neighbor : undefined;
  };
  const unnamedItems = items.filter(({ row }) => !hasName(row));
  const countNames = (offset: number): number =>
    unnamedItems.filter(item => findNameRow(item, offset)).length;
  const nameOffset = countNames(1) > countNames(-1) ? 1 : -1;

  return items.map(item => {
    const nameRow = (unnamedItems.includes(item) && findNameRow(item, nameOffset)) || item.row;
    const detailRows = [1, -1]
      .flatMap(offset => rows[item.row.index + offset] ?? [])
      .filter(row => !itemRows.has(row));
    const [own, ...others] = [item.row, ...detailRows].map(row => findMultiplication(row, format));
    const multiplication = [own, ...others].find(
      candidate => candidate && candidate.quantity * candidate.unitPrice === item.value,
    );
    const leadingCount = Number(LEADING_COUNT_PATTERN.exec(nameRow.text)?.[1]);
    const columnCount = Number(/\t[x×]?([1-9]\d?)[x×]?\s[^\t]*$/.exec(item.row.text)?.[1]);
    // A number that does not divide the amount is a tax code or a line number.
    const priceStep = UNIT / 10 ** format.fractionDigitCount;
    const count = [leadingCount, columnCount].find(value => item.value % (value * priceStep) === 0);
    return {
      ...item,
      name: readName(nameRow, format),
      quantity: multiplication?.quantity ?? count ?? 1,
      firstRowIndex: Math.min(item.row.index, nameRow.index),
    };
  });
}

function readName(row: ReceiptRow, format: NumberFormat): string {
  // The prices begin at the first one that no word follows.
  const firstPrice = findNumberTokens(row).find(
    token =>
      isPriceFormatted(token, format) &&
      (/\D/.test(token.text) ||
        token.currencyMark ||
        /(^|\t)$/.test(row.text.slice(0, token.start)) ||
        token.end === row.text.length) &&
      !/\p{L}{4}|[\u3040-\ud7af]{2}/u.test(row.text.slice(token.end)) &&
      !/^ ?([mc]?l|k?g|oz)\b.*\t/i.test(row.text.slice(token.end).replace(/[x×*@].*/i, '')),
  );
  const name = row.text
    .slice(0, firstPrice?.start)
    .replace(NOISE_PATTERN, '')
    .replace(LEADING_COUNT_PATTERN, '')
    .replace(/\t[\p{L}\d]?\s*$/u, '')
    .replace(/\s+/g, ' ')
    .replace(/(\p{Ll}) s\b/gu, "$1's")
    .slice(0, MAX_NAME_LENGTH)
    .replace(EDGE_PATTERN, '');
  return /\p{L}/u.test(name) ? name : '';
}
