import { UNIT, type NumberFormat } from '../../printed/numberFormat';
import type { AmountRole } from '../amounts/createLabelClassifier';
import type { Amount } from '../amounts/findAmounts';
import type { Total } from '../total/findTotal';
import { findMultiplication } from './findMultiplication';

/** One way in which a row can enter the sum. `cost` is 0 for the likeliest way. */
export interface LineReading {
  kind: 'item' | 'discount' | 'charge' | 'none';
  /** Unsigned thousandths. */
  value: number;
  cost: number;
}

/** A row with a number. `amount` is its last one. */
export interface ItemLine {
  amount: Amount;
  /** The likeliest first. */
  readings: [LineReading, ...LineReading[]];
  /** True for a sum of the rows above it. */
  isSum: boolean;
}

interface LinePosition {
  precedesItem: boolean;
  repeatsSum: boolean;
  /** Of the rows above. */
  itemCount: number;
}

const SUM_ROLES: AmountRole[] = ['due', 'total', 'subtotal'];
const CHARGE_ROLES: AmountRole[] = ['tax', 'taxTotal', 'tip', 'service'];
const PAYMENT_ROLES: AmountRole[] = [...SUM_ROLES, 'amount', 'cash', 'payment'];
/** More words are an item's name that happens to contain a term. */
const MAX_LABEL_WORD_COUNT = 2;
const COSTS = { likely: 0.3, possible: 0.6, unlikely: 1, rare: 1.5 };
/** `2 x 0.49`, `@1.50` or `3.90/kg`: the price of one, on a row without the line's amount. */
const UNIT_PRICE_PREFIX = /(\d[\p{L}. ]{0,6}[x×*]|[@单単])[\s\p{Sc}]*(\p{L}{1,3} ?)?$/iu;
const UNIT_PRICE_SUFFIX = /^[^\d\t]{0,5}\/ ?\p{L}|^ ?ea(ch)?\b/iu;
/** In line heights, from the right edge of the total. */
const MAX_COLUMN_OFFSET = 5;

/** Lists how each row down to the total can be read. */
export function listItemLines(amounts: Amount[], total: Total, format: NumberFormat): ItemLine[] {
  const lastRowIndex = Math.max(...total.occurrences.map(({ row }) => row.index));
  const column = amounts.filter(({ isLastInRow, row }) => isLastInRow && row.index <= lastRowIndex);
  let [runningSum, itemCount] = [0, 0];
  return column.map((amount, index) => {
    const { role, value, isPrice } = amount;
    const next = column[index + 1];
    const isSum =
      isPrice &&
      ((SUM_ROLES.includes(role) && column.slice(0, index).some(earlier => earlier.isPrice)) ||
        (itemCount > 0 && value === total.value) ||
        (itemCount > 1 && value === runningSum));
    const [likeliest, ...others] = listReadings(amount, total, {
      precedesItem: next?.role === 'item' && next.isPrice && next.value < total.value,
      repeatsSum: value === runningSum,
      itemCount,
    });
    runningSum += getSignedValue(likeliest);
    itemCount += Number(likeliest.kind === 'item');
    const rowAmounts = amounts.filter(({ row }) => row === amount.row);
    const corrections = listCorrections(amount, rowAmounts, format);
    return { amount, isSum, readings: [likeliest, ...others, ...corrections] };
  });
}

export function getSignedValue({ kind, value }: LineReading): number {
  return kind === 'discount' ? -value : value;
}

function listReadings(
  amount: Amount,
  total: Total,
  { precedesItem, repeatsSum, itemCount }: LinePosition,
): ItemLine['readings'] {
  const { role, row, value, isNegative } = amount;
  const [textBefore, textAfter] = [row.text.slice(0, amount.start), row.text.slice(amount.end)];
  const hasLongLabel = (textBefore.match(/\p{L}{2,}/gu)?.length ?? 0) > MAX_LABEL_WORD_COUNT;
  const createReading = (kind: LineReading['kind'], cost = 0): LineReading => ({
    kind,
    value: kind === 'none' ? 0 : value,
    cost,
  });
  if (value === 0 || (value === total.value && PAYMENT_ROLES.includes(role) && !hasLongLabel)) {
    return [createReading('none')];
  }
  if (SUM_ROLES.includes(role) || !amount.isPrice) {
    // The first price can take its label from the column's heading.
    const cost = amount.isPrice && !/\p{L}{3}/u.test(row.text) ? COSTS.likely : COSTS.rare;
    return [createReading('none'), createReading('item', cost)];
  }
  const isUnitPrice = UNIT_PRICE_PREFIX.test(textBefore) || UNIT_PRICE_SUFFIX.test(textAfter);
  if (isUnitPrice || !isInPriceColumn(amount, total)) {
    return [createReading('none'), createReading(isNegative ? 'discount' : 'item', COSTS.possible)];
  }
  const isBracketed = /\([\s\p{Sc}]*$/u.test(textBefore) && textAfter.startsWith(')');
  if (isNegative || isBracketed || role === 'discount') {
    return [
      createReading('discount'),
      createReading('none', COSTS.likely),
      createReading('item', isNegative ? COSTS.rare : COSTS.likely),
    ];
  }
  if (
    CHARGE_ROLES.includes(role) &&
    !(precedesItem && (role === 'service' || hasLongLabel || itemCount === 0))
  ) {
    return [createReading('none'), createReading('charge')];
  }
  // An item's name can contain a term, as in `6 pcs` or `Birthday card`.
  if (role !== 'item' && !precedesItem) {
    return [createReading('none'), createReading('item', COSTS.likely)];
  }
  const isPartOfItem = /^[-+>]/.test(row.text) || repeatsSum;
  return [
    createReading('item'),
    createReading('none', isPartOfItem ? COSTS.likely : COSTS.unlikely),
    createReading('discount', COSTS.rare),
  ];
}

/** Where prices have no fraction, a table number or a postal code has the same digits. */
function isInPriceColumn(amount: Amount, { value, occurrences: [source] }: Total): boolean {
  if (/^[^\t]*[a-z]{4}/i.test(amount.row.text.slice(amount.end).replace(/euro?s?|baht/i, ''))) {
    return false;
  }
  if (/[.,]/.test(amount.text) || amount.currencyMark?.isDistinct) {
    return amount.value <= 2 * value;
  }
  const [cell, totalCell] = [amount.row.cells.at(-1), source.row.cells.at(-1)];
  const isAligned =
    cell && totalCell && Math.abs(cell.right - totalCell.right) < MAX_COLUMN_OFFSET * cell.height;
  const lacksGrouping = amount.value >= 1000 * UNIT && /[.,]\d{3}/.test(source.text);
  const isReference = /([:#.\d/-]\s*|\p{L})$/u.test(amount.row.text.slice(0, amount.start));
  const isColumn = amount.isNegative || amount.row.text[amount.start - 1] === '\t';
  return (
    Boolean(isAligned) && !lacksGrouping && (isColumn || !isReference) && amount.value <= value
  );
}

/** What the line's amount may be if its last number is misread, or is not the amount. */
function listCorrections(
  amount: Amount,
  rowAmounts: Amount[],
  format: NumberFormat,
): LineReading[] {
  const multiplication = findMultiplication(amount.row, format);
  const product = multiplication && multiplication.quantity * multiplication.unitPrice;
  const step = UNIT / 10 ** format.fractionDigitCount;
  const corrections: [value: number | null, cost: number][] = [
    [product && Math.round(product / step) * step, COSTS.possible],
    [/^\d{3,}$/.test(amount.text) ? (amount.value / UNIT) * step : null, COSTS.possible],
    ...rowAmounts.map(({ value }): [number, number] => [value, COSTS.possible]),
  ];
  return corrections.flatMap(([value, cost]) =>
    value && value !== amount.value && amount.role === 'item'
      ? [{ kind: 'item' as const, value, cost }]
      : [],
  );
}
