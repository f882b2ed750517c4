import {
  multiplyDecimal,
  roundToMinorUnits,
  type ExactDecimal,
} from '../foundation/money/exactDecimal';
import type { RecordData } from '../records/recordTypes';
import { addToSum, sumAmounts } from './amountSums';

export type Split = Pick<
  RecordData<'expense'>,
  'splitAmong' | 'splitMethod' | 'splitParts' | 'items'
> & { payerId: string };

/** `decimalSchema` stores at most 20 fraction digits, so every weight is whole at this scale. */
const WEIGHT_SCALE = 20;

export function isShared<Data extends { payerId: string | null }>(
  expense: Data,
): expense is Data & { payerId: string } {
  return expense.payerId !== null;
}

/**
 * Each traveler's share of the unrounded `value`, in minor units, the payer's first. The payer takes
 * the rounding remainder, even without a part, so the shares add up to the rounded value.
 */
export function calculateShares(
  value: ExactDecimal,
  currency: string,
  split: Split,
): [travelerId: string, share: bigint][] {
  const participantIds = split.splitAmong.filter((id, index, ids) => ids.indexOf(id) === index);
  const weights = listWeights(split, participantIds);
  const weightSum = sumAmounts(weights);
  const equalShare = roundToMinorUnits(value, currency, participantIds.length || 1);
  const payerShare: [string, bigint] = [split.payerId, roundToMinorUnits(value, currency)];
  const shares = [payerShare];
  participantIds.forEach((id, index) => {
    if (id !== split.payerId) {
      const share =
        weightSum > 0n
          ? roundToMinorUnits(multiplyDecimal(value, String(weights[index])), currency, weightSum)
          : equalShare;
      payerShare[1] -= share;
      shares.push([id, share]);
    }
  });
  return shares;
}

/** Only the ratios count, so tax, tip, discounts and conversion are shared in proportion. */
function listWeights(
  { splitMethod, splitParts, items }: Split,
  participantIds: string[],
): bigint[] {
  if (splitMethod === 'equal') {
    return [];
  }
  if (splitMethod !== 'items') {
    return participantIds.map(id =>
      parseWeight(splitParts.find(part => part.travelerId === id)?.value ?? '0'),
    );
  }
  const sums = new Map<string, bigint>();
  for (const { amount, travelerIds } of items) {
    const assignedIds = participantIds.filter(id => travelerIds.includes(id));
    const ownerIds = assignedIds.length > 0 ? assignedIds : participantIds;
    ownerIds.forEach(id => addToSum(sums, id, parseWeight(amount) / BigInt(ownerIds.length)));
  }
  return participantIds.map(id => sums.get(id) ?? 0n);
}

function parseWeight(text: string): bigint {
  const [integerDigits, fractionDigits = ''] = text.replace('-', '').split('.');
  return BigInt(integerDigits + fractionDigits.padEnd(WEIGHT_SCALE, '0'));
}
