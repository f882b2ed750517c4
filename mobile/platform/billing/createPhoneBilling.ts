import type { Billing, Entitlement } from '@stopfolio/core/foundation/adapters/Billing';
import { PRO_PRODUCT_IDS } from '@stopfolio/core/pro/purchases';
import { Platform } from 'react-native';
import NativeStoreBilling, { type StorePurchase } from '../specs/NativeStoreBilling';

export function createPhoneBilling(): Billing {
  const getEntitlement = async (): Promise<Entitlement> =>
    createEntitlement(await reconcilePurchases());

  return {
    hasStore: true,
    getEntitlement,
    async listProofs() {
      const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
      return (await NativeStoreBilling.getPurchases())
        .filter(({ productId, isPending }) => PRO_PRODUCT_IDS.includes(productId) && !isPending)
        .map(({ signedData, signature }) => ({ store, signedData, signature }));
    },

    async getProducts() {
      const products = await NativeStoreBilling.getProducts(PRO_PRODUCT_IDS);
      return PRO_PRODUCT_IDS.flatMap(id => products.filter(product => product.id === id));
    },
    async purchase(productId) {
      const status = await NativeStoreBilling.purchaseProduct(productId);
      if (status === 'cancelled' || status === 'pending') {
        return { status };
      }
      const purchases = await reconcilePurchases();
      if (purchases.length === 0) {
        throw new Error(`the store lists no purchase after completing productId (${productId})`);
      }
      const entitlement = createEntitlement(purchases);
      return entitlement.pro ? { status: 'purchased', entitlement } : { status: 'pending' };
    },
    async restore() {
      await NativeStoreBilling.syncPurchases();
      return getEntitlement();
    },
  };
}

/**
 * Lists the Pro purchases and acknowledges the paid ones, which Play otherwise refunds after three
 * days. A failed acknowledgement does not withhold Pro: the next check repeats it.
 */
async function reconcilePurchases(): Promise<StorePurchase[]> {
  const purchases = (await NativeStoreBilling.getPurchases()).filter(purchase =>
    PRO_PRODUCT_IDS.includes(purchase.productId),
  );
  await Promise.allSettled(
    purchases
      .filter(purchase => !purchase.isPending && !purchase.isAcknowledged)
      .map(purchase => NativeStoreBilling.acknowledgePurchase(purchase.token)),
  );
  return purchases;
}

function createEntitlement(purchases: StorePurchase[]): Entitlement {
  const nowMs = Date.now();
  const paidPurchases = purchases.filter(purchase => !purchase.isPending);
  const expiresAtMs = Math.max(...paidPurchases.map(purchase => purchase.expiresAtMs ?? 0));
  return {
    pro: paidPurchases.length > 0,
    // In a billing grace period, StoreKit lists a subscription whose expiry has passed.
    expiresAt: expiresAtMs > nowMs ? new Date(expiresAtMs).toISOString() : null,
    checkedAt: new Date(nowMs).toISOString(),
  };
}
