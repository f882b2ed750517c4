import type { Transaction } from '../storage/Transaction';
import type { PushResponse } from './protocol';

/** Consecutive outbox entries, each confirmed with `changedAt = offset + sequence`. */
interface ConfirmedRange {
  offset: number;
  firstSequence: number;
  lastSequence: number;
}

const CONFIRM_RANGE_SQL = `UPDATE records
  SET changed_at = ? + (SELECT sequence FROM outbox WHERE type = records.type AND id = records.id)
  WHERE rowid IN (SELECT records.rowid FROM outbox CROSS JOIN records USING (type, id)
    WHERE sequence BETWEEN ? AND ?)`;

/**
 * `sequences` is in the order of the request. Returns those that leave the outbox. A record that
 * was edited since it was sent has a newer sequence, so no statement matches it.
 */
export function settleOutboxEntries(
  transaction: Transaction,
  sequences: number[],
  { rejected, confirmed }: PushResponse,
): Set<number> {
  const rejectedIndexes = new Set(rejected.map(({ index }) => index));
  const acceptedSequences = sequences.filter((_, index) => !rejectedIndexes.has(index));
  transaction.statements.push(
    ...listConfirmedRanges(sequences, confirmed).map(range => ({
      sql: CONFIRM_RANGE_SQL,
      parameters: [range.offset, range.firstSequence, range.lastSequence],
    })),
    ...rejected.map(({ index, reason }) => ({
      sql: 'UPDATE outbox SET rejection_reason = ? WHERE sequence = ?',
      parameters: [reason, sequences[index] ?? null],
    })),
    { sql: `DELETE FROM outbox WHERE sequence IN (${acceptedSequences.join()})` },
  );
  return new Set(acceptedSequences);
}

/** The server issues consecutive timestamps within a push, so a batch is usually one range. */
function listConfirmedRanges(
  sequences: number[],
  confirmed: PushResponse['confirmed'],
): ConfirmedRange[] {
  const timestamps = new Map(confirmed.map(({ index, changedAt }) => [index, changedAt]));
  const ranges: ConfirmedRange[] = [];
  sequences.forEach((sequence, index) => {
    const changedAt = timestamps.get(index);
    const range = ranges.at(-1);
    if (range?.lastSequence === sequence - 1 && changedAt === range.offset + sequence) {
      range.lastSequence = sequence;
    } else if (changedAt !== undefined) {
      ranges.push({
        offset: changedAt - sequence,
        firstSequence: sequence,
        lastSequence: sequence,
      });
    }
  });
  return ranges;
}
