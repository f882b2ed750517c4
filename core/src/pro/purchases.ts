import * as z from 'zod';
import type { PurchaseProof } from '../foundation/adapters/Billing';

/** The same in App Store Connect and the Play Console, in the Paywall's order. */
export const PRO_PRODUCT_IDS = ['app.stopfolio.pro.yearly', 'app.stopfolio.pro.monthly'];

const MAX_PROOF_COUNT = 4;
const MAX_PROOF_LENGTH = 15_000;

const purchaseProofSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  signedData: z.string().max(MAX_PROOF_LENGTH),
  signature: z.string().max(MAX_PROOF_LENGTH).optional(),
}) satisfies z.ZodType<PurchaseProof>;

/** The body of `PUT /account/entitlement`. */
export const purchaseReportSchema = z.object({
  proofs: z.array(purchaseProofSchema).max(MAX_PROOF_COUNT),
});
