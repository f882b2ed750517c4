import type { AccountClients } from '@stopfolio/core/account/AccountClients';
import type { AccountState } from '@stopfolio/core/account/AccountSession';
import { RECORD_TYPES } from '@stopfolio/core/records/recordTypes';
import { readSyncBacklog, type SyncBacklog } from '@stopfolio/core/sync/syncBacklog';
import { useSyncExternalStore } from 'react';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { StoreDependencies } from '../../services/createQueryClient';
import { useServices } from '../../services/useServices';

export const SYNC_DEPENDENCIES: StoreDependencies = {
  recordTypes: RECORD_TYPES,
  localKeyPrefixes: ['sync.'],
};

export function useAccountState(): AccountState {
  const { session } = useServices().account;
  return useSyncExternalStore(session.subscribeToState, session.getState);
}

export function useAccountClients(): AccountClients {
  const { apiClient, account, adapters } = useServices();
  const { secretStore, loadCipher } = adapters;
  return { api: apiClient, account: account.session, secretStore, loadCipher };
}

export function useSyncBacklog(): SyncBacklog | undefined {
  const { mediaFiles } = useServices().adapters;
  return useStoreQuery({
    ...SYNC_DEPENDENCIES,
    key: ['syncBacklog'],
    read: store => readSyncBacklog({ store, fileStore: mediaFiles }),
  });
}
