import type { FileStore } from '@stopfolio/core/foundation/adapters/FileStore';
import type { Attachment } from '@stopfolio/core/records/attachment';
import type { Card, RecordInput, TravelDocument } from '@stopfolio/core/records/recordTypes';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import { randomUUID } from 'node:crypto';

/** Stores `bytes` as a 400 × 300 photo, without importing it. */
export async function seedImage(
  mediaFiles: FileStore,
  name: string,
  bytes: Uint8Array = new Uint8Array(1),
): Promise<Attachment> {
  const mediaId = randomUUID();
  await mediaFiles.writeFile(mediaId, bytes);
  return {
    mediaId,
    name,
    mimeType: 'image/jpeg',
    byteCount: bytes.length,
    width: 400,
    height: 300,
    thumbnailId: null,
  };
}

export function seedTrainCard(
  store: RecordStore,
  tripId: string,
  attachments: Attachment[] = [],
): Promise<Card> {
  return store.runTransaction(transaction =>
    transaction.createRecord('card', {
      tripId,
      type: 'transport',
      title: 'Night train',
      attachments,
    }),
  );
}

/** By default, a passport for all trips. */
export function seedDocument(
  store: RecordStore,
  fields: Partial<RecordInput<'document'>>,
): Promise<TravelDocument> {
  return store.runTransaction(transaction =>
    transaction.createRecord('document', { kind: 'passport', title: 'Ana’s passport', ...fields }),
  );
}
