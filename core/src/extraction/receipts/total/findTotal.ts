import { distance as getEditDistance } from 'fastest-levenshtein';
import { isTotalRole } from '../amounts/createLabelClassifier';
import type { Amount } from '../amounts/findAmounts';
import { getSpanConfidence, getSpanCorners } from '../layout/ReceiptRow';
import type { Finding } from '../ParsedReceipt';
import { listNetPayments, listPriceColumn } from './arithmeticChecks';
import { listComputedTotals } from './listComputedTotals';
import { scoreCandidates, type TotalCandidate } from './scoreCandidates';

export type Total = Finding<number> & TotalCandidate;

const MIN_SCORE = 1;
const MIN_CERTAIN_SCORE = 7.4;
/** For a value that is printed twice and follows from arithmetic, which needs no label. */
const MIN_CROSS_CHECKED_SCORE = 5;
const MIN_CERTAIN_MARGIN = 2.5;
/** Recognition confidence that lets a total stand with nothing to confirm it. */
const MIN_UNCONFIRMED_CONFIDENCE = 0.9;
const MAX_ROUNDING_FRACTION = 0.05;

export function findTotal(amounts: Amount[], currency: string | null): Total | null {
  const candidates = scoreCandidates(amounts, currency);
  const [best, runnerUp] = candidates;
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  const computedTotals = listComputedTotals(amounts);
  const correction = findCorrection(best, candidates, computedTotals, listNetPayments(amounts));
  const total = correction ?? { ...best, value: applyCashRounding(best, amounts) };
  const [source] = total.occurrences;
  return {
    ...total,
    isCertain:
      !correction &&
      best.score - (runnerUp?.score ?? 0) >= MIN_CERTAIN_MARGIN &&
      isConfirmed(best, amounts, computedTotals) &&
      !isProvisional(total, amounts),
    corners: getSpanCorners(source.row, source),
  };
}

/** Replaces a misread or missing total with a value on which two other sources agree. */
function findCorrection(
  best: TotalCandidate,
  candidates: TotalCandidate[],
  computedTotals: number[],
  netPayments: number[],
): TotalCandidate | null {
  const findCandidate = (value: number): TotalCandidate | undefined =>
    candidates.find(candidate => candidate.value === value);
  const countSources = (value: number): number =>
    computedTotals.filter(computed => computed === value).length +
    (findCandidate(value)?.occurrences.length ?? 0);
  const [source] = best.occurrences;
  const isUnsupported = !best.isVerified && countSources(best.value) === 1;
  const isWeaklyLabeled =
    source.role === 'subtotal' || (isUnsupported && !isTotalRole(source.role));
  const value = computedTotals.find((computed, index) => {
    const isComputedTwice = computedTotals.lastIndexOf(computed) > index;
    const isPrintedAndPaid =
      netPayments.includes(computed) && findCandidate(computed) !== undefined;
    return (
      (isComputedTwice && (isWeaklyLabeled || (isPrintedAndPaid && !best.isVerified))) ||
      (isUnsupported && differsByOneDigit(computed, best.value) && countSources(computed) > 1)
    );
  });
  return value === undefined || value === best.value
    ? null
    : (findCandidate(value) ?? { ...best, value });
}

function isConfirmed(
  { value, occurrences, score, isVerified }: TotalCandidate,
  amounts: Amount[],
  computedTotals: number[],
): boolean {
  const [source] = occurrences;
  const isRepeated = occurrences.some(({ row }) => row !== source.row);
  if (isVerified && isRepeated) {
    return score >= MIN_CROSS_CHECKED_SCORE;
  }
  const isUnambiguous =
    getSpanConfidence(source.row, source) >= MIN_UNCONFIRMED_CONFIDENCE &&
    !amounts.some(
      ({ role, isPrice }) =>
        ['subtotal', 'payment', 'change'].includes(role) || (role === 'amount' && isPrice),
    ) &&
    !computedTotals.some(computed => differsByOneDigit(computed, value));
  return (
    score >= MIN_CERTAIN_SCORE &&
    (isVerified || isRepeated || computedTotals.includes(value) || isUnambiguous)
  );
}

/** True for a subtotal, or a total that is adjusted further, unless it is also what was paid. */
function isProvisional({ value, occurrences }: TotalCandidate, amounts: Amount[]): boolean {
  if (
    listNetPayments(amounts).includes(value) ||
    amounts.some(amount => amount.value === value && ['cash', 'payment'].includes(amount.role))
  ) {
    return false;
  }
  const [source] = occurrences;
  const lastRowIndex = Math.max(
    source.row.index,
    ...occurrences.filter(({ isTabular }) => !isTabular).map(({ row }) => row.index),
  );
  const next = listPriceColumn(amounts).find(({ row }) => row.index > lastRowIndex);
  return (
    source.role === 'subtotal' ||
    (source.role !== 'due' &&
      next !== undefined &&
      ['rounding', 'discount', 'service', 'due'].includes(next.role))
  );
}

export function differsByOneDigit(first: number, second: number): boolean {
  return getEditDistance(String(first), String(second)) === 1;
}

/** Some receipts print the rounding under the total, and never the rounded total. */
function applyCashRounding({ value, occurrences }: TotalCandidate, amounts: Amount[]): number {
  const lastTotal = occurrences
    .filter(({ role, isTabular }) => !isTabular && ['due', 'total', 'payment'].includes(role))
    .reduce((last, amount) => (amount.row.index > last.row.index ? amount : last), occurrences[0]);
  const rounding = amounts.find(
    amount =>
      amount.role === 'rounding' &&
      amount.row.index > lastTotal.row.index &&
      amount.value < value * MAX_ROUNDING_FRACTION,
  );
  const paidValues = [
    ...listNetPayments(amounts),
    ...amounts.filter(({ role }) => role === 'cash').map(amount => amount.value),
  ];
  return paidValues.find(paid => Math.abs(paid - value) === rounding?.value) ?? value;
}
