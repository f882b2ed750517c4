import { listDocuments } from '@stopfolio/core/documents/listDocuments';
import type { TravelDocument } from '@stopfolio/core/records/recordTypes';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useDocuments(tripId: string | undefined): TravelDocument[] | undefined {
  return useStoreQuery({
    key: ['documents', tripId],
    recordTypes: ['document'],
    read: store => listDocuments(store, tripId),
  });
}
