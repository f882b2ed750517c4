import type { PurchaseProof } from '@stopfolio/core/foundation/adapters/Billing';

interface FakePurchase {
  id: string;
  paidAt: number;
  expiresAt: number;
}

/** An unsigned proof, which only the development server accepts. */
export function createFakeProof(purchase: FakePurchase): PurchaseProof {
  return { store: 'appStore', signedData: JSON.stringify(purchase) };
}

export function readFakeProof({ signedData }: PurchaseProof): FakePurchase {
  return JSON.parse(signedData);
}
