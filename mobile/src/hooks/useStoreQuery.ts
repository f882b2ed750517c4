import type { RecordType, StoredRecord } from '@stopfolio/core/records/recordTypes';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import { keepPreviousData, useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import { useState } from 'react';
import type { StoreDependencies } from '../services/createQueryClient';
import { useServices } from '../services/useServices';

export interface StoreQuery<Result> extends StoreDependencies {
  /** Identifies the read, with every argument that `read` uses. */
  key: unknown[];
  /** Must not resolve to undefined. */
  read: (store: RecordStore) => Promise<Result>;
  /** Returns the previous key's result while a new key loads. */
  keepsPreviousResult?: boolean;
}

/** For `useQuery`, or for `fetchQuery` in a read that builds on this one. */
export function buildQueryOptions<Result>(
  store: RecordStore,
  { key, read, recordTypes, localKeyPrefixes }: StoreQuery<Result>,
): FetchQueryOptions<Result> {
  return {
    queryKey: ['store', ...key],
    queryFn: () => read(store),
    meta: { recordTypes, localKeyPrefixes },
    staleTime: Infinity,
  };
}

/**
 * Reads the local database, and reads again when a dependency changes. Returns undefined while
 * loading. A failed read reaches the screen's error boundary.
 */
export function useStoreQuery<Result>(query: StoreQuery<Result>): Result | undefined {
  const { store } = useServices();
  return useQuery({
    ...buildQueryOptions(store, query),
    throwOnError: true,
    placeholderData: query.keepsPreviousResult ? keepPreviousData : undefined,
  }).data;
}

/** Undefined while loading; null when the record is absent or deleted, or when there is no `id`. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): StoredRecord<Type> | null | undefined {
  const record = useStoreQuery({
    key: ['record', type, id],
    recordTypes: [type],
    read: async store => (id ? store.getRecord(type, id) : null),
  });
  return id ? record : null;
}

/** See `RecordStore.listRecords` for `tripId`. */
export function useRecords<Type extends RecordType>(
  type: Type,
  tripId?: string | null,
): StoredRecord<Type>[] | undefined {
  return useStoreQuery({
    key: ['records', type, tripId === undefined ? 'all' : tripId],
    recordTypes: [type],
    read: store => store.listRecords(type, tripId),
  });
}

export function useLocalValue<Value>(key: string): Value | null | undefined {
  return useStoreQuery({
    key: ['localValue', key],
    localKeyPrefixes: [key],
    read: store => store.getLocalValue<Value>(key),
  });
}

/** Like `useRecord`, for an editor: it keeps the last version when sync deletes the record. */
export function useOpenedRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): StoredRecord<Type> | null | undefined {
  const record = useRecord(type, id);
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) {
    setLastRecord(record);
  }
  return record === null && lastRecord && lastRecord.id === id ? lastRecord : record;
}
