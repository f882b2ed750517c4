import type { RecordType } from '@stopfolio/core/records/recordTypes';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import type { StoreChange } from '@stopfolio/core/storage/Transaction';
import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';

/** The `meta` of a query that reads the local database. */
export interface StoreDependencies {
  recordTypes?: RecordType[];
  localKeyPrefixes?: string[];
}

export function isAffectedBy(
  { recordTypes = [], localKeyPrefixes = [] }: StoreDependencies,
  change: StoreChange,
): boolean {
  return (
    recordTypes.some(type => change.recordTypes.has(type)) ||
    localKeyPrefixes.some(prefix => [...change.localKeys].some(key => key.startsWith(prefix)))
  );
}

export function createQueryClient(store: RecordStore): QueryClient {
  // The default timer lets a frame pass between a read and its render.
  notifyManager.setScheduler(callback => void Promise.resolve().then(callback));
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  store.subscribeToChanges(change => {
    const predicate = (query: Query): boolean => isAffectedBy(query.meta ?? {}, change);
    // Removed rather than marked stale, so that an editor never opens on outdated values.
    queryClient.removeQueries({ predicate, type: 'inactive' });
    // A first read that is still in flight would otherwise be kept as current.
    void queryClient
      .cancelQueries({ predicate })
      .then(() => queryClient.invalidateQueries({ predicate }));
  });
  return queryClient;
}
