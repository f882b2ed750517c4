import type { Billing } from '@stopfolio/core/foundation/adapters/Billing';
import { addAccountEntitlement } from '@stopfolio/core/pro/addAccountEntitlement';
import { openEntitlementStore, type EntitlementStore } from '@stopfolio/core/pro/EntitlementStore';
import type { AccountServices } from './createAccountServices';
import type { BaseServices } from './BaseServices';

export interface ProServices {
  billing: Billing;
  entitlementStore: EntitlementStore;
}

export async function createProServices(
  { adapters, store, apiClient }: BaseServices,
  account: AccountServices,
): Promise<ProServices> {
  const billing = adapters.createBilling(() => account.fetchEntitlement());
  const entitlementSource = {
    isTrusted: () =>
      account.session.getState().status !== 'guest' &&
      apiClient.getServerOrigin() === adapters.device.defaultServerOrigin,
    fetchEntitlement: () => account.fetchEntitlement(),
  };
  const entitlementStore = await openEntitlementStore({
    billing: billing.hasStore ? addAccountEntitlement(billing, store, entitlementSource) : billing,
    keyValueStore: adapters.keyValueStore,
    reportPurchases: proofs => account.reportPurchases(proofs),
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
