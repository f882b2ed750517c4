import type Big from 'big.js';
import { divideInCurrency, roundToCurrency } from '../money/minorUnits';
import { addToSum } from './amountSums';

/**
 * Each traveler's share of the unrounded `value`. The payer takes the rounding remainder, even
 * when not among `participantIds`, so the shares add up to the rounded value.
 */
export function splitAmount(
  value: Big,
  currency: string,
  payerId: string,
  participantIds: string[],
): Map<string, Big> {
  const uniqueIds = [...new Set(participantIds)];
  const share = divideInCurrency(value, Math.max(uniqueIds.length, 1), currency);
  const shares = new Map(uniqueIds.map(travelerId => [travelerId, share]));
  addToSum(shares, payerId, roundToCurrency(value, currency).minus(share.times(uniqueIds.length)));
  return shares;
}
