import type { Attachment } from '@stopfolio/core/records/attachment';
import type { Card, RecordInput } from '@stopfolio/core/records/recordTypes';
import { v4 as createUuid } from 'uuid';
import type { TestDevice } from './TestDevice';

type CardFields = Partial<RecordInput<'card'>>;

export function addCard({ store }: TestDevice, fields: CardFields = {}): Promise<Card> {
  return store.runTransaction(transaction =>
    transaction.createRecord('card', {
      tripId: createUuid(),
      type: 'other',
      title: 'Museum',
      ...fields,
    }),
  );
}

export function editCard({ store }: TestDevice, id: string, fields: CardFields): Promise<Card> {
  return store.runTransaction(transaction => transaction.updateRecord('card', id, fields));
}

/** Writes a file to the device and returns the attachment that names it. */
export async function addFile({ fileStore }: TestDevice, byteCount = 100): Promise<Attachment> {
  const mediaId = createUuid();
  await fileStore.writeFile(mediaId, new Uint8Array(Buffer.alloc(byteCount, mediaId)));
  const imageFields = { width: null, height: null, thumbnailId: null };
  return { mediaId, mimeType: 'application/pdf', name: 'ticket.pdf', byteCount, ...imageFields };
}
