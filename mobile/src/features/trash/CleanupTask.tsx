import {
  deleteUnreferencedFiles,
  purgeGuestTombstones,
} from '@stopfolio/core/trash/deleteExpiredData';
import { useQuery } from '@tanstack/react-query';
import { useToday } from '../../hooks/useCurrentTime';
import { useServices } from '../../services/useServices';

/** Runs at start and once a day. */
export function CleanupTask(): null {
  const { store, adapters } = useServices();
  useQuery({
    queryKey: ['cleanup', useToday()],
    staleTime: Infinity,
    async queryFn() {
      await purgeGuestTombstones(store);
      await deleteUnreferencedFiles(store, adapters.mediaFiles);
      // Some browsers ask the user, so the request waits until there is something to keep.
      return (await store.listRecords('trip')).length > 0 && adapters.requestPersistentStorage();
    },
  });
  return null;
}
