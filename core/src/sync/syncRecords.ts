import { ApiError } from '../api/ApiError';
import { hasPendingRecords } from './outboxBatch';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { restoreReturnedTrips } from './returnedTrips';
import { runSyncTransaction, type SyncContext } from './SyncContext';
import { resetSync } from './syncPosition';

const GONE = 410;

/** One cycle: push, pull, and repeat while the outbox has entries. Cycles must not overlap. */
export async function syncRecords(context: SyncContext): Promise<void> {
  try {
    await exchangeRecords(context);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== GONE) {
      throw error;
    }
    // The server was restored from a backup, and may lack anything that it once acknowledged.
    await runSyncTransaction(context, resetSync);
    await exchangeRecords(context);
  }
}

async function exchangeRecords(context: SyncContext): Promise<void> {
  do {
    await pushOutbox(context);
    await pullChanges(context);
    await runSyncTransaction(context, transaction =>
      restoreReturnedTrips(context.store, transaction),
    );
  } while (await hasPendingRecords(context.store.database));
}
