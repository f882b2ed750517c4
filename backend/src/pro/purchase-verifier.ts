import { HttpStatus } from '@nestjs/common';
import type { PurchaseProof } from '@stopfolio/core/foundation/adapters/Billing';
import type * as z from 'zod';
import { ApiException } from '../common/api-exception';
import { describeIssues } from '../common/describe-issues';
import type { Purchase } from './entitlement.repository';

/** Checks a store's signature with no network request. */
export interface PurchaseVerifier {
  /** Throws unless `proof` is the store's record of a paid Pro subscription of this app. */
  verifyProof(proof: PurchaseProof, timeMs: number): Purchase;
}

/** Null where the operator has set no key. */
export type PurchaseVerifiers = Record<PurchaseProof['store'], PurchaseVerifier | null>;

export function createProofException(message: string): ApiException {
  return new ApiException(HttpStatus.BAD_REQUEST, 'invalid_proof', message);
}

export function parseProofJson<Output>(json: string, schema: z.ZodType<Output>): Output {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw createProofException(
      'issues' in (error as Error)
        ? describeIssues(error as z.ZodError)
        : 'signedData is malformed',
    );
  }
}
