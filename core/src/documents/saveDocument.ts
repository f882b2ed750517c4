import type { RecordData, TravelDocument } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { EditBase } from '../storage/Transaction';
import { assertNoIssues, findMissingFields } from '../foundation/validation/ValidationError';
import { DEFAULT_REMINDER_DAY_COUNT, type DocumentKind } from '../records/documentDeclaration';

export interface DocumentInput extends Omit<RecordData<'document'>, 'kind' | 'recognizedText'> {
  kind: DocumentKind | null;
}

const EMPTY_INPUT: DocumentInput = {
  tripId: null,
  kind: null,
  title: '',
  pages: [],
  holder: '',
  number: '',
  nationality: null,
  birthDate: null,
  expiresOn: null,
  replaced: false,
  reminderDaysBefore: DEFAULT_REMINDER_DAY_COUNT,
};

export function createDocumentInput(data: Partial<DocumentInput>): DocumentInput {
  const entries = Object.entries(data).filter(
    ([field, value]) => field in EMPTY_INPUT && value !== undefined,
  );
  return { ...EMPTY_INPUT, ...Object.fromEntries(entries) };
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

export function setDocumentReplaced(
  store: RecordStore,
  documentId: string,
  replaced: boolean,
): Promise<TravelDocument> {
  return store.runTransaction(transaction =>
    transaction.updateRecord('document', documentId, { replaced }),
  );
}
