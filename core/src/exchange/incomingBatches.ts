import type { Attachment } from '../records/attachment';
import type { RecordStore } from '../storage/RecordStore';

// A batch holds imported files until the user has chosen their destination and saved it.

export const BATCH_KEY_PREFIX = 'incomingBatch:';

export function getBatchKey(batchId: string): string {
  return BATCH_KEY_PREFIX + batchId;
}

export function appendToBatch(
  store: RecordStore,
  batchId: string,
  attachments: Attachment[],
): Promise<void> {
  const key = getBatchKey(batchId);
  return store.runTransaction(async transaction => {
    const storedAttachments = (await store.getLocalValue<Attachment[]>(key)) ?? [];
    transaction.setLocalValue(key, [...storedAttachments, ...attachments]);
  });
}

export function removeBatch(store: RecordStore, batchId: string): Promise<void> {
  return store.setLocalValue(getBatchKey(batchId), null);
}

export async function listBatches(
  store: RecordStore,
): Promise<{ batchId: string; attachments: Attachment[] }[]> {
  const values = await store.listLocalValues<Attachment[]>(BATCH_KEY_PREFIX);
  return [...values].map(([key, attachments]) => ({
    batchId: key.slice(BATCH_KEY_PREFIX.length),
    attachments,
  }));
}
