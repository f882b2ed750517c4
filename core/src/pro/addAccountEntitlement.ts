import type { Billing, Entitlement } from '../foundation/adapters/Billing';
import { RecordStore } from '../storage/RecordStore';
import { hasProAccess } from './proAccess';

const ACCOUNT_ENTITLEMENT_KEY = 'accountEntitlement';

export interface EntitlementSource {
  /** Whether the device is signed in to the server that its build names. */
  isTrusted(): boolean;
  fetchEntitlement(): Promise<Entitlement>;
}

/** A store's billing that also honors the Pro of the account, as last seen. */
export function addAccountEntitlement(
  billing: Billing,
  store: RecordStore,
  account: EntitlementSource,
): Billing {
  async function combineEntitlements(storeAnswer: Promise<Entitlement>): Promise<Entitlement> {
    const timeMs = store.clock.getTimeMs();
    if (hasProAccess(await storeAnswer.catch(() => null), timeMs)) {
      return storeAnswer;
    }
    const cached = await store.getLocalValue<Entitlement>(ACCOUNT_ENTITLEMENT_KEY);
    const entitlement = account.isTrusted()
      ? await account.fetchEntitlement().catch(() => cached)
      : null;
    if (entitlement !== cached) {
      await store.setLocalValue(ACCOUNT_ENTITLEMENT_KEY, entitlement);
    }
    return entitlement && hasProAccess(entitlement, timeMs) ? entitlement : storeAnswer;
  }
  return {
    hasStore: billing.hasStore,
    getProducts: () => billing.getProducts(),
    purchase: productId => billing.purchase(productId),
    listProofs: () => billing.listProofs(),
    restore: () => combineEntitlements(billing.restore()),
    getEntitlement: () => combineEntitlements(billing.getEntitlement()),
  };
}
