import type { Card, Expense, TravelDocument } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { Attachment } from './attachment';

export type AttachmentOwner = Card | Expense | TravelDocument;

/** Appends to the stored version of `owner`, which may be newer than the one passed in. */
export function attachToRecord(
  store: RecordStore,
  { type, id }: AttachmentOwner,
  attachments: Attachment[],
): Promise<void> {
  return store.runTransaction(async transaction => {
    const owner = (await store.getRecord(type, id)) as AttachmentOwner | null;
    if (!owner) {
      throw new Error(`no live record of type (${type}) has id (${id})`);
    }
    await transaction.updateRecord(
      type,
      id,
      owner.type === 'document'
        ? { pages: [...owner.data.pages, ...attachments] }
        : { attachments: [...owner.data.attachments, ...attachments] },
    );
  });
}
