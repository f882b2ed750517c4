import { isTotalRole, type AmountRole } from '../amounts/createLabelClassifier';
import type { Amount } from '../amounts/findAmounts';
import { UNIT } from '../../printed/numberFormat';

/** `result` is `base` plus or minus every amount in `adjustments`. */
export interface Derivation {
  base: Amount;
  adjustments: Amount[];
  result: Amount;
}

/** The factors with which an amount can enter the total. Tax can already be included. */
const ADJUSTMENT_FACTORS: Partial<Record<AmountRole, number[]>> = {
  tax: [1, 0],
  taxTotal: [1, 0],
  tip: [1, 0],
  service: [1, 0],
  discount: [-1, 0],
  rounding: [1, -1],
  item: [1, -1],
};
/** An item's name can contain a term, as in `Cover charge`, `6 pcs` or `Birthday card`. */
const ITEM_ROLE_SETS: AmountRole[][] = [
  ['item', 'discount'],
  ['item', 'discount', 'service', 'count', 'tip', 'cash', 'payment', 'amount'],
];
const MAX_ADJUSTMENT_COUNT = 6;
const CASH_STEP = 0.05 * UNIT;
const MAX_ITEM_COUNT = 150;
const TAX_RATE_RANGE = [0.02, 0.28] as const;

/** The rightmost price of each row, top to bottom. */
export function listPriceColumn(amounts: Amount[]): Amount[] {
  return amounts.filter(
    ({ isLastInRow, isPrice, value, role }) =>
      isLastInRow && isPrice && value > 0 && role !== 'unrelated',
  );
}

/** Finds each `subtotal + tax + tip − discount ± rounding` that the receipt prints. */
export function findDerivations(column: Amount[]): Derivation[] {
  return column.flatMap((base, baseIndex) => {
    const derivations: Derivation[] = [];
    let sums = [{ value: base.value, adjustments: [] as Amount[] }];
    for (const amount of column.slice(baseIndex + 1, baseIndex + MAX_ADJUSTMENT_COUNT + 2)) {
      const match = sums.find(sum => sum.value === amount.value && sum.value !== base.value);
      if (match) {
        derivations.push({ base, adjustments: match.adjustments, result: amount });
      } else if (isRoundedTotal(base, amount)) {
        derivations.push({ base, adjustments: [], result: amount });
      }
      const factors = amount.value < base.value ? listFactors(amount) : [0];
      sums = sums.flatMap(sum =>
        factors.map(factor => ({
          value: sum.value + factor * amount.value,
          adjustments: factor === 0 ? sum.adjustments : [...sum.adjustments, amount],
        })),
      );
    }
    return derivations;
  });
}

/** Rounding to 0.05 explains a second total even when the rounding row is misread. */
function isRoundedTotal(base: Amount, result: Amount): boolean {
  return (
    (isTotalRole(result.role) ||
      (isTotalRole(base.role) && result.role === 'item' && !result.isTabular)) &&
    base.value % CASH_STEP !== 0 &&
    result.value % CASH_STEP === 0 &&
    Math.abs(result.value - base.value) < CASH_STEP
  );
}

function listFactors({ role, isNegative }: Amount): number[] {
  return role === 'item' && isNegative ? [-1] : (ADJUSTMENT_FACTORS[role] ?? [0]);
}

/** Whether two or more consecutive items above `column[index]` add up to it. */
export function isItemSum(column: Amount[], index: number): boolean {
  const expectedSum = column[index]?.value;
  const preceding = column.slice(Math.max(0, index - MAX_ITEM_COUNT), index).reverse();
  const isFirstSum = !preceding.some(({ role }) => isTotalRole(role) || role === 'subtotal');
  return ITEM_ROLE_SETS.slice(0, isFirstSum ? undefined : 1).some(roles => {
    let sum = 0;
    return preceding
      .filter(({ role }) => roles.includes(role))
      .some((item, itemIndex) => {
        sum += getSignedValue(item);
        return itemIndex > 0 && sum === expectedSum;
      });
  });
}

function getSignedValue({ value, role, isNegative }: Amount): number {
  return isNegative || role === 'discount' ? -value : value;
}

export function sumSignedValues(amounts: Amount[]): number {
  return amounts.reduce((sum, amount) => sum + getSignedValue(amount), 0);
}

/** Each `tendered − change`, where a label names at least one of the two. */
export function listNetPayments(amounts: Amount[]): number[] {
  const column = amounts.filter(
    amount => amount.isLastInRow && (amount.isPrice || amount.role === 'change'),
  );
  return column.flatMap((tendered, index) => {
    const isTender = tendered.role === 'cash' || tendered.role === 'payment';
    const next = column[index + 1];
    const change = isTender
      ? (column.slice(index + 1).find(amount => amount.role === 'change') ??
        (tendered.role === 'cash' && next?.role === 'item' && !next.isTabular ? next : null))
      : next?.role === 'change' &&
        (tendered.role === 'item' || isMislabeledTender(tendered, next, column[index - 1])) &&
        next;
    return change && change.value < tendered.value ? [tendered.value - change.value] : [];
  });
}

/** Some tills call the cash a total, as in `Total accepted`. */
function isMislabeledTender(tendered: Amount, change: Amount, previous?: Amount): boolean {
  return change.value > 0 && tendered.value - change.value === previous?.value;
}

/** Each amount that a sum and its change follow, one of them round, whatever their labels. */
export function findCashPayments(amounts: Amount[]): { total: Amount; tendered: Amount }[] {
  const column = listPriceColumn(amounts);
  // Cash and change can share a row.
  const prices = amounts.filter(
    (amount, index) =>
      column.includes(amount) ||
      (amount.isPrice &&
        amount.value > 0 &&
        amounts[index - 1]?.row !== amount.row &&
        !amount.isLastInRow &&
        amounts[index + 1]?.isLastInRow),
  );
  return prices.flatMap((total, index) => {
    const following = total.isLastInRow
      ? prices.slice(index + 1, index + MAX_ADJUSTMENT_COUNT)
      : [];
    return following
      .filter(({ value }, offset) => {
        const next = following[offset + 1];
        const change = next && !['tax', 'taxTotal'].includes(next.role) ? next.value : NaN;
        const isRound = value % (5 * UNIT) === 0 || change % (50 * UNIT) === 0;
        return isRound && value - change === total.value;
      })
      .map(tendered => ({ total, tendered }));
  });
}

/** Maps `net + tax` to the tax, for neighboring prices that stand in the ratio of a tax rate. */
export function findTaxesByGross(amounts: Amount[]): Map<number, Amount> {
  const prices = amounts.filter(
    ({ isPrice, role }) =>
      isPrice && !['change', 'cash', 'discount', 'tip', 'service'].includes(role),
  );
  const taxesByGross = new Map<number, Amount>();
  prices.forEach((first, index) => {
    const second = prices[index + 1] ?? first;
    const [tax, net] = first.value < second.value ? [first, second] : [second, first];
    const rate = tax.value / net.value;
    if (rate >= TAX_RATE_RANGE[0] && rate <= TAX_RATE_RANGE[1] && !tax.isNegative) {
      taxesByGross.set(net.value + tax.value, tax);
    }
  });
  return taxesByGross;
}
