import { useSyncExternalStore } from 'react';
import { useServices } from '../services/useServices';

/** Whether the device has a connection. The privacy switches are separate. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices().adapters;
  return useSyncExternalStore(connectivity.subscribeToChanges, connectivity.isOnline);
}
