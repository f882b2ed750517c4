import type { Attachment } from '../records/attachment';
import type { TravelDocument } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { EditBase } from '../storage/Transaction';
import { assertNoIssues, findMissingFields } from '../foundation/validation/ValidationError';
import { DEFAULT_REMINDER_DAY_COUNT, type DocumentKind } from '../records/documentDeclaration';

export interface DocumentInput {
  tripId: string | null;
  kind: DocumentKind | null;
  title: string;
  pages: Attachment[];
  number: string;
  expiresOn: string | null;
  reminderDaysBefore: number;
}

export function createDocumentInput(data: Partial<DocumentInput>): DocumentInput {
  const {
    tripId = null,
    kind = null,
    title = '',
    pages = [],
    number = '',
    expiresOn = null,
    reminderDaysBefore = DEFAULT_REMINDER_DAY_COUNT,
  } = data;
  return { tripId, kind, title, pages, number, expiresOn, reminderDaysBefore };
}

/** A passport outlives the trip from which it is added. */
export function getDefaultTripId(kind: DocumentKind, openedTripId: string | null): string | null {
  return kind === 'passport' ? null : openedTripId;
}

export async function saveDocument(
  store: RecordStore,
  input: DocumentInput,
  base: EditBase | null,
): Promise<TravelDocument> {
  // The kind has no default: it decides whether a shared trip leaves the document out.
  assertNoIssues(findMissingFields(input, ['kind', 'title']));
  return store.runTransaction(transaction =>
    transaction.saveRecord('document', { ...input, kind: input.kind! }, base),
  );
}
