import type { Billing } from '@stopfolio/core/foundation/adapters/Billing';
import { openEntitlementStore, type EntitlementStore } from '@stopfolio/core/pro/EntitlementStore';
import type { AccountServices } from './createAccountServices';
import type { BaseServices } from './BaseServices';

export interface ProServices {
  billing: Billing;
  entitlementStore: EntitlementStore;
}

export async function createProServices(
  { adapters }: BaseServices,
  account: AccountServices,
): Promise<ProServices> {
  const billing = adapters.createBilling(() => account.fetchEntitlement());
  const entitlementStore = await openEntitlementStore({
    billing,
    keyValueStore: adapters.keyValueStore,
    reportEntitlement: entitlement => account.reportEntitlement(entitlement),
  });
  // Without a store, Pro belongs to the account and ends with signing out of it.
  let previousStatus = account.session.getState().status;
  account.session.subscribeToState(async () => {
    const { status } = account.session.getState();
    const hasSignedOut = status === 'guest' && previousStatus !== 'guest';
    previousStatus = status;
    if (hasSignedOut && !billing.hasStore) {
      await entitlementStore.clearEntitlement();
    }
  });
  return { billing, entitlementStore };
}
