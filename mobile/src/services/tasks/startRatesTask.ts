import { watchForMissingRates } from '@stopfolio/core/budget/completeMissingRates';
import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { MutationObserver } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { subscribeToTicks } from '../clockMinutes';
import type { AppServices } from '../createServices';
import { createRateRefreshMutation } from '../sharedQueries';
import { watchStore } from './watchStore';

const ATTEMPT_INTERVAL_MS = 15 * millisecondsInMinute;

/** Keeps the rate table current from the moment there is a trip, so it is there when offline. */
export function startRatesTask(scope: TaskScope, services: AppServices): void {
  const { store, settings, queryClient } = services;
  const { clock, connectivity } = services.adapters;
  const refresh = new MutationObserver(queryClient, createRateRefreshMutation(services));
  const trips = watchStore(scope, store, {
    recordTypes: ['trip'],
    read: () => store.listRecords('trip'),
  });
  scope.watchValues(
    [
      trips.subscribeToResults,
      connectivity.subscribeToChanges,
      settings.subscribe,
      subscribeToTicks,
    ],
    () => [
      Boolean(trips.getResult()?.length) &&
        connectivity.isOnline() &&
        isPurposeAllowed(settings.getState(), 'rates'),
      Math.floor(clock.getTimeMs() / ATTEMPT_INTERVAL_MS),
      settings.getState().serverOrigin,
    ],
    // A server that is unreachable or has no rates is normal; the next interval tries again.
    ([canRefresh]) => canRefresh && refresh.mutate().catch(() => undefined),
  );
  scope.addCleanup(watchForMissingRates(store));
}
