import type { PurchaseProof } from '@stopfolio/core/foundation/adapters/Billing';
import { PRO_PRODUCT_IDS } from '@stopfolio/core/pro/purchases';
import { verify, X509Certificate, type KeyObject } from 'node:crypto';
import * as z from 'zod';
import { listExtensionIds } from './certificate-extensions';
import type { Purchase } from './entitlement.repository';
import { createProofException, parseProofJson, type PurchaseVerifier } from './purchase-verifier';

// Apple's root also certifies developers' own keys. Only the App Store's chain has these extensions.
/** 1.2.840.113635.100.6.11.1 */
const RECEIPT_SIGNER_EXTENSION_ID = '2a864886f76364060b01';
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_EXTENSION_ID = '2a864886f76364060201';

const certificateSchema = z
  .base64()
  .transform(text => new X509Certificate(Buffer.from(text, 'base64')));
const headerSchema = z.object({
  alg: z.literal('ES256'),
  x5c: z.tuple([certificateSchema, certificateSchema, z.string()]),
});
const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.enum(PRO_PRODUCT_IDS),
  // Sandbox purchases, as in TestFlight, are free and have the same signer.
  environment: z.literal('Production'),
  originalTransactionId: z.string(),
  purchaseDate: z.int(),
  expiresDate: z.int(),
  signedDate: z.int(),
  revocationDate: z.never({ error: 'the purchase was refunded' }).optional(),
});

/** Verifies a StoreKit 2 transaction, which is a JWS with its certificate chain in the header. */
export class AppStoreVerifier implements PurchaseVerifier {
  constructor(
    private readonly rootCertificate: X509Certificate,
    private readonly bundleId: string,
  ) {}

  verifyProof({ signedData }: PurchaseProof): Purchase {
    const [header = '', payload = '', signature = ''] = signedData.split('.');
    const [leaf, intermediate] = parseProofJson(decodeSegment(header), headerSchema).x5c;
    const transaction = parseProofJson(decodeSegment(payload), transactionSchema);
    const key = this.getSigningKey(leaf, intermediate, transaction.signedDate);
    const isSigned = verify(
      'sha256',
      Buffer.from(`${header}.${payload}`),
      { key, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    );
    if (!isSigned) {
      throw createProofException('the signature does not match signedData');
    }
    if (transaction.bundleId !== this.bundleId) {
      throw createProofException(`bundleId must be STORE_APP_ID (${this.bundleId})`);
    }
    return {
      id: transaction.originalTransactionId,
      paidAt: transaction.purchaseDate,
      expiresAt: transaction.expiresDate,
    };
  }

  /** A year's subscription can outlast its certificate, so validity is checked at `signedAtMs`. */
  private getSigningKey(
    leaf: X509Certificate,
    intermediate: X509Certificate,
    signedAtMs: number,
  ): KeyObject {
    const isTrusted =
      intermediate.verify(this.rootCertificate.publicKey) &&
      intermediate.ca &&
      leaf.verify(intermediate.publicKey) &&
      listExtensionIds(intermediate).includes(INTERMEDIATE_EXTENSION_ID) &&
      listExtensionIds(leaf).includes(RECEIPT_SIGNER_EXTENSION_ID) &&
      [leaf, intermediate, this.rootCertificate].every(
        ({ validFrom, validTo }) =>
          Date.parse(validFrom) <= signedAtMs && signedAtMs <= Date.parse(validTo),
      );
    if (!isTrusted) {
      throw createProofException("x5c is not the App Store's certificate chain");
    }
    return leaf.publicKey;
  }
}

function decodeSegment(segment: string): string {
  return Buffer.from(segment, 'base64url').toString();
}
