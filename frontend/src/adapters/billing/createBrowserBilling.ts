import type { Billing, Entitlement } from '@stopfolio/core/foundation/adapters/Billing';
import { OPEN_ENDED_LIFETIME_MS } from '@stopfolio/core/pro/reportedEntitlement';

/** A browser has no store: Pro comes from what the user's phone reported to the account. */
export function createBrowserBilling(fetchAccountEntitlement: () => Promise<Entitlement>): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const entitlement = await fetchAccountEntitlement();
    if (!entitlement.pro || entitlement.expiresAt !== null) {
      return entitlement;
    }
    const expiryTimeMs = Date.parse(entitlement.checkedAt) + OPEN_ENDED_LIFETIME_MS;
    return { ...entitlement, expiresAt: new Date(expiryTimeMs).toISOString() };
  }
  return {
    hasStore: false,
    getProducts: async () => [],
    purchase: productId =>
      Promise.reject(new Error(`productId (${productId}) cannot be purchased in a browser`)),
    restore: getEntitlement,
    getEntitlement,
  };
}
