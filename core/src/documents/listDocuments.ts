import type { TravelDocument } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { DOCUMENT_KINDS } from '../records/documentDeclaration';

const GROUP_NAMES = ['allTrips', 'oneTrip', 'receipts'] as const;

export interface DocumentGroup {
  name: (typeof GROUP_NAMES)[number];
  documents: TravelDocument[];
}

/** A trip's own documents and those for all trips; without `tripId`, every document. */
export async function listDocuments(
  store: RecordStore,
  tripId?: string,
): Promise<TravelDocument[]> {
  const scopes = tripId ? [tripId, null] : [undefined];
  const documents = await Promise.all(scopes.map(scope => store.listRecords('document', scope)));
  return documents
    .flat()
    .sort(
      ({ data: left }, { data: right }) =>
        DOCUMENT_KINDS.indexOf(left.kind) - DOCUMENT_KINDS.indexOf(right.kind) ||
        left.title.localeCompare(right.title),
    );
}

/** Receipts come last, since a trip can have hundreds. */
export function groupDocuments(documents: TravelDocument[]): DocumentGroup[] {
  return GROUP_NAMES.map(name => ({
    name,
    documents: documents.filter(document => getGroupName(document) === name),
  })).filter(group => group.documents.length > 0);
}

function getGroupName({ data }: TravelDocument): DocumentGroup['name'] {
  if (data.kind === 'receipt') {
    return 'receipts';
  }
  return data.tripId ? 'oneTrip' : 'allTrips';
}
