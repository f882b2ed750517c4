// Options that a hook and a background task both use, so that they share one cache entry or queue.
import type { NotificationPermission } from '@stopfolio/core/foundation/adapters/NotificationScheduler';
import { refreshRates } from '@stopfolio/core/rates/rateCache';
import type { MutationOptions } from '@tanstack/react-query';
import type { BaseServices } from './BaseServices';

interface PermissionQuery {
  queryKey: string[];
  queryFn: () => Promise<NotificationPermission>;
  staleTime: number;
}

export function createNotificationPermissionQuery({ adapters }: BaseServices): PermissionQuery {
  return {
    queryKey: ['notificationPermission'],
    queryFn: () => adapters.notificationScheduler.getPermission(),
    staleTime: Infinity,
  };
}

/** Refreshes share one scope and run in turn, so simultaneous callers make one request. */
export function createRateRefreshMutation({
  store,
  apiClient,
}: BaseServices): MutationOptions<void> {
  return { mutationFn: () => refreshRates(store, apiClient), scope: { id: 'rates' } };
}
