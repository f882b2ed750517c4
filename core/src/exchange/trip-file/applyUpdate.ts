import { createVersionIdentity } from '../../records/merge/editedVersions';
import { getStamps } from '../../records/stamps';
import type { RecordStore } from '../../storage/RecordStore';
import type { Transaction } from '../../storage/Transaction';
import { restoreTrip } from '../../trash/deleteRecord';
import type { UpdatePlan } from './planUpdate';

/** A replaced value is kept as a conflict, and a deleted record in "Recently deleted". */
export async function applyUpdate(
  store: RecordStore,
  transaction: Transaction,
  { tripId, updates }: UpdatePlan,
): Promise<void> {
  await restoreTrip(store, transaction, tripId);
  for (const update of updates) {
    if (update.kind === 'deleted') {
      const { deletedAtMs } = update;
      const stored = await transaction.getEnvelope(update.record);
      await transaction.writeVersion(stored, {
        ...createVersionIdentity(Math.max(transaction.timeMs, deletedAtMs), [stored]),
        deleted: true,
        stamps: { ...getStamps(stored), deletedAtMs },
      });
    } else {
      await transaction.mergeRecord(update.version);
    }
  }
}
