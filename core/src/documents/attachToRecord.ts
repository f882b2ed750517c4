import { listDocuments } from './listDocuments';
import type { Card, Expense, TravelDocument } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { compareCards } from '../timeline/cardEvents';
import type { Attachment } from '../records/attachment';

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

/** A trip's cards by day, then its documents, then its expenses from the latest. */
export async function listAttachmentOwners(
  store: RecordStore,
  tripId: string,
): Promise<AttachmentOwner[]> {
  const [cards, documents, expenses] = await Promise.all([
    store.listRecords('card', tripId),
    listDocuments(store, tripId),
    store.listRecords('expense', tripId),
  ]);
  return [
    ...cards.sort(compareCards),
    ...documents.filter(({ data }) => data.kind !== 'receipt'),
    ...expenses.sort((left, right) => right.data.date.localeCompare(left.data.date)),
  ];
}
