import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type StoreProduct = {
  id: string;
  title: string;
  displayPrice: string;
  /** ISO 8601 duration. */
  billingPeriod: string;
};

export type StorePurchase = {
  productId: string;
  /** The Play purchase token or the StoreKit transaction id. */
  token: string;
  /** StoreKit's transaction as a JWS, or Play's purchase JSON. */
  signedData: string;
  /** Absent on iOS, where `signedData` holds it. */
  signature?: string;
  isPending: boolean;
  isAcknowledged: boolean;
  /** Absent on Android, where the client is not told. */
  expiresAtMs?: number;
};

export interface Spec extends TurboModule {
  /** Omits ids that the store does not know. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Shows the store's sheet. Resolves to `completed`, `pending` or `cancelled`. */
  purchaseProduct(productId: string): Promise<string>;
  /** The subscriptions that the store account holds now. */
  getPurchases(): Promise<StorePurchase[]>;
  acknowledgePurchase(token: string): Promise<void>;
  /** Refreshes the device's record of purchases. iOS may ask the user to sign in. */
  syncPurchases(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
