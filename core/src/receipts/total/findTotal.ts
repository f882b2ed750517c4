import type { Amount } from '../amounts/findAmounts';
import { getSpanConfidence, getSpanCorners } from '../layout/ReceiptRow';
import type { Finding } from '../ParsedReceipt';
import { listNetPayments } from './arithmeticChecks';
import { scoreCandidates, type TotalCandidate } from './scoreCandidates';

export interface Total extends Finding<number> {
  occurrences: TotalCandidate['occurrences'];
}

const MIN_SCORE = 1;
const MIN_CERTAIN_SCORE = 7.4;
const MIN_CERTAIN_MARGIN = 2.5;
/** Recognition confidence that lets a total stand with nothing to confirm it. */
const MIN_UNCONFIRMED_CONFIDENCE = 0.9;
const MAX_ROUNDING_FRACTION = 0.05;

export function findTotal(amounts: Amount[], currency: string | null): Total | null {
  const [best, runnerUp] = scoreCandidates(amounts, currency);
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  const [source] = best.occurrences;
  const isConfirmed =
    best.isVerified ||
    best.occurrences.length > 1 ||
    (getSpanConfidence(source.row, source) >= MIN_UNCONFIRMED_CONFIDENCE &&
      !amounts.some(({ role }) => ['subtotal', 'payment', 'change'].includes(role)));
  return {
    value: applyCashRounding(best, amounts),
    isCertain:
      isConfirmed &&
      best.score >= MIN_CERTAIN_SCORE &&
      best.score - (runnerUp?.score ?? 0) >= MIN_CERTAIN_MARGIN,
    corners: getSpanCorners(source.row, source),
    occurrences: best.occurrences,
  };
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
