import { EMERGENCY_INFO_ID } from '../records/emergencyInfoDeclaration';
import { listEnvelopes } from '../storage/envelopeQueries';
import type { RecordStore } from '../storage/RecordStore';
import type { Transaction } from '../storage/Transaction';

const EDITOR_DRAFT_KEY = 'draft:emergencyInfo';

/**
 * Removes the Emergency Card from this device, with its conflicts and its draft. Every account's
 * card has the same id, so sync would merge one person's medical details into another's.
 */
export async function purgeEmergencyInfo(
  store: RecordStore,
  transaction: Transaction,
): Promise<void> {
  for (const { type, id, data } of await listEnvelopes(store)) {
    if ((type === 'conflict' ? data.id : id) === EMERGENCY_INFO_ID) {
      transaction.purgeRecord({ type, id });
    }
  }
  transaction.setLocalValue(EDITOR_DRAFT_KEY, null);
}
