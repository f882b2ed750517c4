import { isPriceFormatted, readTokenValue, type NumberFormat } from '../../printed/numberFormat';
import { findNumberTokens } from '../amounts/findNumberTokens';
import type { ReceiptRow } from '../layout/ReceiptRow';

export interface Multiplication {
  quantity: number;
  /** In thousandths. */
  unitPrice: number;
}

const COUNT_PATTERN = /^[1-9]\d?([.,]00)?$/;
/** Between a count and a unit price: a column gap, a unit, a times sign or a currency sign. */
const GAP_PATTERN = /^[\s\p{L}.]{0,5}[x×*@à]?[\s\p{Sc}]*(\p{L}{1,3}[. ]?)?$/iu;

/** A count beside a price, in either order, as in `2 x 0.49`, `(3 @16.00)` or `4,000  2`. */
export function findMultiplication(row: ReceiptRow, format: NumberFormat): Multiplication | null {
  const tokens = findNumberTokens(row);
  const lineValue = readTokenValue(tokens.at(-1)?.text ?? '', format);
  const multiplications = tokens.flatMap((first, index) => {
    const second = tokens[index + 1];
    if (!second || !GAP_PATTERN.test(row.text.slice(first.end, second.start))) {
      return [];
    }
    return [[first, second] as const, [second, first] as const].flatMap(([count, price]) => {
      const unitPrice = isPriceFormatted(price, format) && readTokenValue(price.text, format);
      return COUNT_PATTERN.test(count.text) && unitPrice
        ? [{ quantity: parseInt(count.text, 10), unitPrice }]
        : [];
    });
  });
  return (
    multiplications.find(({ quantity, unitPrice }) => quantity * unitPrice === lineValue) ??
    multiplications[0] ??
    null
  );
}
