import { days } from '@nestjs/throttler';
import type { PurchaseProof } from '@stopfolio/core/foundation/adapters/Billing';
import { PRO_PRODUCT_IDS } from '@stopfolio/core/pro/purchases';
import { verify, type KeyObject } from 'node:crypto';
import * as z from 'zod';
import type { Purchase } from './entitlement.repository';
import { createProofException, parseProofJson, type PurchaseVerifier } from './purchase-verifier';

/** Google signs no expiry and no renewal, so a purchase lasts while a phone keeps presenting it. */
const PROOF_LIFETIME_MS = days(45);
const PURCHASED_STATE = 0;

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.enum(PRO_PRODUCT_IDS),
  purchaseState: z.literal(PURCHASED_STATE),
  purchaseTime: z.int(),
  purchaseToken: z.string(),
});

/** Verifies Play Billing's purchase JSON against the app's licensing key. */
export class GooglePlayVerifier implements PurchaseVerifier {
  constructor(
    private readonly publicKey: KeyObject,
    private readonly packageName: string,
  ) {}

  verifyProof({ signedData, signature = '' }: PurchaseProof, timeMs: number): Purchase {
    if (
      !verify('sha1', Buffer.from(signedData), this.publicKey, Buffer.from(signature, 'base64'))
    ) {
      throw createProofException('the signature does not match signedData');
    }
    const purchase = parseProofJson(signedData, purchaseSchema);
    if (purchase.packageName !== this.packageName) {
      throw createProofException(`packageName must be STORE_APP_ID (${this.packageName})`);
    }
    return {
      id: purchase.purchaseToken,
      paidAt: purchase.purchaseTime,
      expiresAt: timeMs + PROOF_LIFETIME_MS,
    };
  }
}
