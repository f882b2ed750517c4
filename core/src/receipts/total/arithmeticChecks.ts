import type { AmountRole } from '../amounts/createLabelClassifier';
import type { Amount } from '../amounts/findAmounts';
import { UNIT } from '../amounts/numberFormat';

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
    ['due', 'total'].includes(result.role) &&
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
  const items = column
    .slice(Math.max(0, index - MAX_ITEM_COUNT), index)
    .filter(amount => amount.role === 'item' || amount.role === 'discount')
    .reverse();
  let sum = 0;
  return items.some((item, itemIndex) => {
    sum += item.isNegative || item.role === 'discount' ? -item.value : item.value;
    return itemIndex > 0 && sum === expectedSum;
  });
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
      : tendered.role === 'item' && next?.role === 'change' && next;
    return change && change.value < tendered.value ? [tendered.value - change.value] : [];
  });
}

/** Whether a sum and its change, one of them round, follow `column[index]`, whatever their labels. */
export function isFollowedByChange(column: Amount[], index: number): boolean {
  const following = column.slice(index + 1, index + MAX_ADJUSTMENT_COUNT);
  return following.some(({ value: tendered }, offset) => {
    const change = following[offset + 1]?.value ?? NaN;
    const isRound = tendered % (5 * UNIT) === 0 || change % (50 * UNIT) === 0;
    return isRound && tendered - change === column[index]?.value;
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
