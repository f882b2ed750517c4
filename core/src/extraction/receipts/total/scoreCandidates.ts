import type { AmountRole } from '../amounts/createLabelClassifier';
import type { Amount } from '../amounts/findAmounts';
import {
  findCashPayments,
  findDerivations,
  findTaxesByGross,
  isItemSum,
  listNetPayments,
  listPriceColumn,
  type Derivation,
} from './arithmeticChecks';

/** One distinct value, with each of its occurrences, the highest score first. */
export interface TotalCandidate {
  value: number;
  occurrences: [Amount, ...Amount[]];
  score: number;
  /** The value follows from other printed amounts. */
  isVerified: boolean;
}

const ROLE_SCORES: Record<AmountRole, number> = {
  due: 6,
  total: 5,
  payment: 3.5,
  subtotal: 2.5,
  amount: 2.5,
  cash: 2,
  item: 0,
  count: 0,
  taxTotal: 0,
  rounding: 0,
  net: -1,
  tax: -1,
  service: -1,
  tip: -2,
  discount: -2,
  change: -3,
  conversion: -3,
  unrelated: -4,
};
const WEIGHTS = {
  tabular: -3,
  bareInteger: -3.5,
  foreignCurrency: -2.5,
  secondLabel: 1,
  repetition: 0.6,
  netPayment: 4,
  followedByChange: 3,
  derived: 2.5,
  itemSum: 2,
  netPlusTax: 1.5,
  superseded: -4,
  intermediate: -1.5,
  tendered: -3,
  magnitude: 2.5,
};
const MAX_REPETITION_COUNT = 3;

/** Ranks the printed values by how likely each is the amount payable. */
export function scoreCandidates(amounts: Amount[], currency: string | null): TotalCandidate[] {
  const column = listPriceColumn(amounts);
  const derivations = findDerivations(column).filter(isTowardTotal);
  const netPayments = listNetPayments(amounts);
  const taxesByGross = findTaxesByGross(amounts);
  const itemSums = column.filter((_, index) => isItemSum(column, index)).map(({ value }) => value);
  const cashPayments = findCashPayments(amounts);
  const netValues = column
    .filter(({ role, isTabular }) => ROLE_SCORES[role] >= ROLE_SCORES.total && !isTabular)
    .map(({ value }) => value - (taxesByGross.get(value)?.value ?? NaN));
  const referenceValue = getReferenceValue(column);
  const hasChange = amounts.some(amount => amount.role === 'change' && amount.value > 0);
  const scoreLabel = (amount: Amount): number => scoreOccurrence(amount, currency);

  return groupByValue(amounts)
    .map(occurrences => {
      const [best] = occurrences.sort((first, second) => scoreLabel(second) - scoreLabel(first));
      const { value } = best;
      const bases = derivations
        .filter(({ result }) => result.value === value)
        .map(({ base }) => base);
      const roles = new Set(
        occurrences.filter(amount => scoreLabel(amount) >= 2).map(({ role }) => role),
      );
      const rowCount = new Set(occurrences.filter(({ isPrice }) => isPrice).map(({ row }) => row))
        .size;
      const arithmeticScore =
        Math.max(
          WEIGHTS.netPayment * Number(netPayments.includes(value)),
          WEIGHTS.followedByChange *
            Number(cashPayments.some(({ total }) => total.value === value)),
        ) +
        Math.max(
          WEIGHTS.derived * Number(bases.length > 0),
          WEIGHTS.itemSum * Number(itemSums.includes(value)),
        ) +
        WEIGHTS.netPlusTax * Number(taxesByGross.has(value));
      const score =
        // An adjusted total is still the total, even when its own label is unreadable.
        Math.max(scoreLabel(best), ...bases.map(scoreLabel)) +
        arithmeticScore +
        WEIGHTS.secondLabel * Number(roles.size > 1) +
        WEIGHTS.repetition * Math.min(MAX_REPETITION_COUNT, Math.max(0, rowCount - 1)) +
        WEIGHTS.superseded *
          Number(isSuperseded(occurrences, derivations) || netValues.includes(value)) +
        WEIGHTS.intermediate * Number(isIntermediate(best, column, hasChange)) +
        WEIGHTS.tendered * Number(!netPayments.includes(value) && isTendered(occurrences)) +
        WEIGHTS.magnitude * (rowCount > 0 ? Math.min(1, value / referenceValue) : 0);
      return { value, occurrences, score, isVerified: arithmeticScore > 0 };
    })
    .sort((first, second) => second.score - first.score);

  function isTendered([best, ...others]: TotalCandidate['occurrences']): boolean {
    const isPayment = ['cash', 'payment'].includes(best.role);
    const precedesChange = cashPayments.some(
      ({ total, tendered }) =>
        tendered === best && (isPayment || [...netPayments, ...itemSums].includes(total.value)),
    );
    return (isPayment && hasChange) || (precedesChange && others.length === 0);
  }

  /** Excludes chance sums among items, and `total + change = cash`. */
  function isTowardTotal({ base, adjustments, result }: Derivation): boolean {
    const isLabeled = adjustments.every(({ role, isNegative }) => role !== 'item' || isNegative);
    const isBaseSum =
      ['due', 'total', 'subtotal', 'amount', 'net', 'count'].includes(base.role) ||
      (base.role === 'item' && (isLabeled || isItemSum(column, column.indexOf(base))));
    const canBeTotal = result.role === 'cash' ? isLabeled : ROLE_SCORES[result.role] >= 0;
    const isPlausible =
      isLabeled || (2 * result.value > base.value && base.role !== 'due' && !result.isTabular);
    return isBaseSum && canBeTotal && isPlausible;
  }
}

function scoreOccurrence(amount: Amount, currency: string | null): number {
  const { role, currencyMark } = amount;
  const isForeign =
    currency && currencyMark?.isDistinct && !currencyMark.currencies.includes(currency);
  return (
    ROLE_SCORES[role] +
    WEIGHTS.tabular * Number(amount.isTabular && ROLE_SCORES[role] > 2) +
    WEIGHTS.bareInteger * Number(!amount.isPrice || (role === 'item' && isBareInteger(amount))) +
    WEIGHTS.foreignCurrency * Number(Boolean(isForeign))
  );
}

function isBareInteger({ text, currencyMark }: Amount): boolean {
  return /^[\d ]+$/.test(text) && !currencyMark;
}

/** True when the receipt adjusts the value and does not come back to it as a total or payment. */
function isSuperseded(occurrences: Amount[], derivations: Derivation[]): boolean {
  return derivations.some(
    ({ base, result }) =>
      occurrences.includes(base) &&
      !occurrences.some(
        ({ row, role, isTabular }) =>
          row.index > result.row.index && !isTabular && ROLE_SCORES[role] >= ROLE_SCORES.payment,
      ),
  );
}

/** True for a weakly labeled amount that a larger total or an exact payment follows. */
function isIntermediate(amount: Amount, column: Amount[], hasChange: boolean): boolean {
  const finalRoles = hasChange ? ['due', 'total'] : ['due', 'total', 'payment'];
  return (
    ROLE_SCORES[amount.role] < ROLE_SCORES.payment &&
    column.some(
      ({ row, role, value }) =>
        row.index > amount.row.index && value > amount.value && finalRoles.includes(role),
    )
  );
}

/** The largest charge. A total is rarely much smaller. */
function getReferenceValue(column: Amount[]): number {
  const charges = column.filter(
    amount =>
      ['due', 'total', 'subtotal', 'net'].includes(amount.role) ||
      (amount.role === 'item' && !isBareInteger(amount)),
  );
  return Math.max(1, ...charges.map(amount => amount.value));
}

function groupByValue(amounts: Amount[]): [Amount, ...Amount[]][] {
  const groups = new Map<number, [Amount, ...Amount[]]>();
  for (const amount of amounts.filter(({ value }) => value > 0)) {
    const group = groups.get(amount.value);
    groups.set(amount.value, group ? [...group, amount] : [amount]);
  }
  return [...groups.values()];
}
