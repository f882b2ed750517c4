export interface Entitlement {
  pro: boolean;
  /** ISO instant; null when the store reports none. */
  expiresAt: string | null;
  /** ISO instant of the last successful check. */
  checkedAt: string;
}

/** A store's signed record of a subscription, which the server verifies. */
export interface PurchaseProof {
  store: 'appStore' | 'googlePlay';
  /** StoreKit's transaction as a JWS, or Play Billing's purchase JSON. */
  signedData: string;
  /** Google's signature of `signedData`, in Base64. */
  signature?: string;
}

export interface BillingProduct {
  id: string;
  title: string;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  /** ISO 8601 duration of one billing period, such as `P1M` or `P1Y`. */
  billingPeriod: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Every method rejects when the store refuses or cannot be reached. */
export interface Billing {
  /** False in a browser, where the entitlement comes from the account and nothing is sold. */
  readonly hasStore: boolean;
  getProducts(): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Of the subscriptions that the store lists now. */
  listProofs(): Promise<PurchaseProof[]>;
}
