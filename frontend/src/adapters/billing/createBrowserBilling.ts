import type { Billing, Entitlement } from '@stopfolio/core/foundation/adapters/Billing';

/** A browser has no store: Pro comes from the account. */
export function createBrowserBilling(getEntitlement: () => Promise<Entitlement>): Billing {
  return {
    hasStore: false,
    listProofs: async () => [],
    getProducts: async () => [],
    purchase: productId =>
      Promise.reject(new Error(`productId (${productId}) cannot be purchased in a browser`)),
    restore: getEntitlement,
    getEntitlement,
  };
}
