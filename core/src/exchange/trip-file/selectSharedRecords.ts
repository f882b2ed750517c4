import type { DocumentKind } from '../../records/documentDeclaration';
import {
  getDeclaration,
  isRecordType,
  RECORD_TYPES,
  type AnyRecord,
  type RecordType,
  type TravelDocument,
} from '../../records/recordTypes';
import { findRecords } from '../../storage/recordQueries';
import { getOwningTripId, parseRecordData } from '../../records/recordData';
import type { RecordStore } from '../../storage/RecordStore';
import { getDeletionTimeMs } from '../../records/stamps';
import { listPurgedRecords } from '../../storage/trashQueries';
import { listAttachments } from './fileRecords';
import { getDeletionKey, type FileRecord } from './tripFileFormat';

export interface ShareSelection {
  includesPacking: boolean;
  /** Expenses, their receipts, travelers and payments. */
  includesBudget: boolean;
  /** The user's choices by document id. Other documents follow `isDocumentSelected`. */
  documentChoices: Record<string, boolean>;
}

export const DEFAULT_SHARE_SELECTION: ShareSelection = {
  includesPacking: true,
  includesBudget: true,
  documentChoices: {},
};

const PRIVATE_DOCUMENT_KINDS: DocumentKind[] = ['passport', 'visa', 'insurance'];
const SELECTABLE_TYPES = RECORD_TYPES.filter(
  type => getDeclaration(type).audience === 'selectedRecipients',
);

/** The trip's live records, and the selectable ones that belong to all trips. */
export async function loadShareableRecords(
  store: RecordStore,
  tripId: string,
): Promise<AnyRecord[]> {
  const recordGroups = await Promise.all([
    findRecords(store, { tripId, deleted: false }),
    findRecords(store, { types: SELECTABLE_TYPES, tripId: null, deleted: false }),
  ]);
  return recordGroups.flat();
}

/** The documents that the user chooses one by one: all but the receipts of expenses. */
export function listSelectableDocuments(records: AnyRecord[]): TravelDocument[] {
  const receiptIds = new Set(
    records.map(record => record.type === 'expense' && record.data.receiptDocId),
  );
  return records
    .filter(record => record.type === 'document')
    .filter(({ id, data }) => !(data.kind === 'receipt' && receiptIds.has(id)))
    .sort((left, right) => left.data.title.localeCompare(right.data.title));
}

/**
 * Passports, visas, insurance and the documents of all trips are shared only by choice. So is a
 * receipt when the budget is left out.
 */
export function isDocumentSelected(
  { id, data }: TravelDocument,
  selection: ShareSelection,
): boolean {
  return (
    selection.documentChoices[id] ??
    (data.tripId !== null &&
      !PRIVATE_DOCUMENT_KINDS.includes(data.kind) &&
      (data.kind !== 'receipt' || selection.includesBudget))
  );
}

/** The records of a trip file: all belong to the trip, and none refers to a record left out. */
export function selectSharedRecords(
  records: AnyRecord[],
  tripId: string,
  selection: ShareSelection,
): FileRecord[] {
  const selectableIds = new Set(listSelectableDocuments(records).map(({ id }) => id));
  const sharedRecords = records.filter(record => isRecordShared(record, selection, selectableIds));
  const sharedIds = new Set(sharedRecords.map(({ id }) => id));
  const mediaIds = new Set<unknown>(
    sharedRecords.flatMap(listAttachments).map(file => file.mediaId),
  );
  return sharedRecords.map(record => {
    const data = removeDanglingReferences(record, sharedIds);
    return {
      ...record,
      ancestors: [],
      data: {
        ...data,
        ...(!getOwningTripId(record) && { tripId }),
        ...(record.type === 'trip' && !mediaIds.has(data.coverPhotoId) && { coverPhotoId: null }),
      },
    };
  });
}

/** The manifest's `deletions`: those in the parts that `selection` includes. */
export async function loadSharedDeletions(
  store: RecordStore,
  tripId: string,
  selection: ShareSelection,
): Promise<Record<string, string>> {
  const tombstones = await findRecords(store, { tripId, deleted: true });
  const selectableIds = new Set(tombstones.map(({ id }) => id));
  const deletions = [
    ...(await listPurgedRecords(store, tripId)).filter(
      ({ type }) => isRecordType(type) && isAudienceIncluded(type, selection),
    ),
    ...tombstones.filter(
      record => !record.stamps?.deletedWithTrip && isRecordShared(record, selection, selectableIds),
    ),
  ];
  return Object.fromEntries(
    deletions.map(record => [
      getDeletionKey(record.id),
      new Date(getDeletionTimeMs(record)).toISOString(),
    ]),
  );
}

function isRecordShared(
  record: AnyRecord,
  selection: ShareSelection,
  selectableIds: Set<string>,
): boolean {
  if (getDeclaration(record.type).audience !== 'selectedRecipients') {
    return isAudienceIncluded(record.type, selection);
  }
  // `selection` has choices for documents only. An expense's receipt is selected with the budget.
  return (
    record.type === 'document' &&
    (selectableIds.has(record.id)
      ? isDocumentSelected(record, selection)
      : selection.includesBudget)
  );
}

function isAudienceIncluded(type: RecordType, selection: ShareSelection): boolean {
  switch (getDeclaration(type).audience) {
    case 'allRecipients':
    case 'selectedRecipients':
      return true;
    case 'packingRecipients':
      return selection.includesPacking;
    case 'budgetRecipients':
      return selection.includesBudget;
    case 'ownerOnly':
      return false;
  }
}

function removeDanglingReferences(
  record: AnyRecord,
  sharedIds: Set<unknown>,
): Record<string, unknown> {
  const data: Record<string, unknown> = record.data;
  const clearedFields = Object.keys(getDeclaration(record.type).references)
    .filter(field => typeof data[field] === 'string' && !sharedIds.has(data[field]))
    .map(field => [field, null]);
  // A reference that the schema requires stays as it is.
  return (
    (clearedFields.length > 0 &&
      parseRecordData(record.type, { ...data, ...Object.fromEntries(clearedFields) })) ||
    data
  );
}
