import { ApiError } from '../api/ApiError';
import { hasPendingRecords } from './outboxBatch';
import { applyPage, pullChanges, type DecodedPage } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { restoreReturnedTrips } from './returnedTrips';
import { runSyncTransaction, type SyncContext } from './SyncContext';
import { resetSync, type SyncPosition } from './syncPosition';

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

/** Takes the place of a cycle when a waiting pull has already fetched `page` from `position`. */
export async function syncFetchedPage(
  context: SyncContext,
  position: SyncPosition,
  page: DecodedPage,
): Promise<void> {
  await applyPage(context, position, page);
  if (page.hasMore || (await finishPull(context))) {
    await syncRecords(context);
  }
}

async function exchangeRecords(context: SyncContext): Promise<void> {
  do {
    await pushOutbox(context);
    await pullChanges(context);
  } while (await finishPull(context));
}

/** Resolves to whether there are records to push. */
async function finishPull(context: SyncContext): Promise<boolean> {
  await runSyncTransaction(context, transaction =>
    restoreReturnedTrips(context.store, transaction),
  );
  return hasPendingRecords(context.store.database);
}
