import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { hasProAccess } from '@stopfolio/core/pro/proAccess';
import { millisecondsInHour } from 'date-fns/constants';
import { subscribeToActivation } from '../appState';
import { getMinuteStartMs, subscribeToTicks } from '../clockMinutes';
import type { AppServices } from '../createServices';

/** Checks at start, hourly, and on foreground, reconnection, sign-in and expiry. */
export function startEntitlementTask(scope: TaskScope, services: AppServices): void {
  const { clock, connectivity } = services.adapters;
  const { session } = services.account;
  const { entitlementStore } = services.pro;
  const checkEntitlement = (): Promise<void> => entitlementStore.checkEntitlement();
  scope.subscribeTo(subscribeToActivation, checkEntitlement);
  scope.watchValues(
    [
      connectivity.subscribeToChanges,
      session.subscribeToState,
      entitlementStore.subscribeToChanges,
      subscribeToTicks,
    ],
    () => [
      connectivity.isOnline(),
      session.getState(),
      hasProAccess(entitlementStore.getEntitlement(), getMinuteStartMs(clock)),
    ],
    (_values, childScope) => {
      const timer = setInterval(() => scope.runAction(checkEntitlement), millisecondsInHour);
      childScope.addCleanup(() => clearInterval(timer));
      return checkEntitlement();
    },
  );
}
