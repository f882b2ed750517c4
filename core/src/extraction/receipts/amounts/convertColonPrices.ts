import type { ReceiptRow } from '../layout/ReceiptRow';
import { isTotalRole, type LabelClassifier } from './createLabelClassifier';

const COLON_PRICE_PATTERN = /((?:^|[^\d:])\d+):(\d\d(?: ?[^\d\s]{1,3})?)$/;
const DATE_OR_TIME_PATTERN = /\d[./-]\d+[./-]\d|\d:\d\d.*:|\d ?[ap]m\b/i;

/** `22:50` is a time, unless the receipt prints its total that way. Keeps every text offset. */
export function convertColonPrices(
  rows: ReceiptRow[],
  classifyLabel: LabelClassifier,
): ReceiptRow[] {
  const colonRows = rows.filter(
    ({ text }) => COLON_PRICE_PATTERN.test(text) && !DATE_OR_TIME_PATTERN.test(text),
  );
  if (!colonRows.some(({ text }) => isTotalRole(classifyLabel(text)))) {
    return rows;
  }
  return rows.map(row =>
    colonRows.includes(row)
      ? { ...row, text: row.text.replace(COLON_PRICE_PATTERN, '$1.$2') }
      : row,
  );
}
