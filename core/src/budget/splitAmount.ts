import { roundToMinorUnits, type ExactDecimal } from '../foundation/money/exactDecimal';

export interface EqualSplit {
  /** The minor units that each of `debtorIds` owes the payer. */
  share: bigint;
  debtorIds: string[];
}

/** Divides the unrounded `value` among `participantIds`, each counted once. */
export function splitAmount(
  value: ExactDecimal,
  currency: string,
  payerId: string,
  participantIds: string[],
): EqualSplit {
  const debtorIds = participantIds.filter(
    (id, index) => id !== payerId && participantIds.indexOf(id) === index,
  );
  const participantCount = debtorIds.length + Number(participantIds.includes(payerId));
  return { share: roundToMinorUnits(value, currency, Math.max(participantCount, 1)), debtorIds };
}

/**
 * Each traveler's share in minor units. The payer takes the rounding remainder, even when not
 * among `participantIds`, so the shares add up to the rounded value.
 */
export function calculateShares(
  value: ExactDecimal,
  currency: string,
  payerId: string,
  participantIds: string[],
): Map<string, bigint> {
  const { share, debtorIds } = splitAmount(value, currency, payerId, participantIds);
  const payerShare = roundToMinorUnits(value, currency) - share * BigInt(debtorIds.length);
  return new Map([[payerId, payerShare], ...debtorIds.map(id => [id, share] as const)]);
}
