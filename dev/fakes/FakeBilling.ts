import type { Clock } from '@stopfolio/core/foundation/adapters/Clock';
import type { KeyValueStore } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import type {
  Billing,
  BillingProduct,
  Entitlement,
  PurchaseProof,
  PurchaseResult,
} from '@stopfolio/core/foundation/adapters/Billing';
import { addMonths } from 'date-fns/addMonths';
import { createFakeProof } from './fakePurchaseProofs';

export const STORE_BEHAVIORS = ['grant', 'refuse', 'cancel', 'pending', 'unreachable'] as const;

const EXPIRY_KEY = 'stopfolio.dev.subscriptionExpiry';
const PRODUCTS: BillingProduct[] = [
  { id: 'pro.yearly', title: 'Pro yearly', displayPrice: '€19.99', billingPeriod: 'P1Y' },
  { id: 'pro.monthly', title: 'Pro monthly', displayPrice: '€2.99', billingPeriod: 'P1M' },
];

/** An app store whose subscription survives a restart. */
export class FakeBilling implements Billing {
  readonly hasStore = true;
  /** `unreachable` fails every call; the others decide how a purchase ends. */
  behavior: (typeof STORE_BEHAVIORS)[number] = 'grant';

  constructor(
    private readonly clock: Clock,
    private readonly keyValueStore: KeyValueStore,
  ) {}

  /** Subscribes outside the app, as on another phone, so that there is something to restore. */
  grantSubscription(monthCount = 12): Promise<void> {
    const expiresAt = addMonths(this.clock.getTimeMs(), monthCount).toISOString();
    return this.keyValueStore.setItem(EXPIRY_KEY, expiresAt);
  }

  expireSubscription(): Promise<void> {
    return this.keyValueStore.setItem(EXPIRY_KEY, new Date(this.clock.getTimeMs()).toISOString());
  }

  async getProducts(): Promise<BillingProduct[]> {
    this.assertReachable();
    return PRODUCTS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const product = (await this.getProducts()).find(({ id }) => id === productId);
    if (!product || this.behavior === 'refuse') {
      throw new Error(`the store refused productId (${productId})`);
    }
    if (this.behavior !== 'grant') {
      return { status: this.behavior === 'pending' ? 'pending' : 'cancelled' };
    }
    await this.grantSubscription(product.billingPeriod === 'P1Y' ? 12 : 1);
    return { status: 'purchased', entitlement: await this.getEntitlement() };
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    this.assertReachable();
    const expiresAt = await this.keyValueStore.getItem(EXPIRY_KEY);
    const checkedAt = new Date(this.clock.getTimeMs()).toISOString();
    return { pro: expiresAt !== null && expiresAt > checkedAt, expiresAt, checkedAt };
  }

  async listProofs(): Promise<PurchaseProof[]> {
    const { pro, expiresAt } = await this.getEntitlement();
    return pro && expiresAt
      ? [
          createFakeProof({
            id: expiresAt,
            paidAt: this.clock.getTimeMs(),
            expiresAt: Date.parse(expiresAt),
          }),
        ]
      : [];
  }

  private assertReachable(): void {
    if (this.behavior === 'unreachable') {
      throw new Error('the store is unreachable');
    }
  }
}
