import { HttpStatus, Injectable } from '@nestjs/common';
import type { Entitlement, PurchaseProof } from '@stopfolio/core/foundation/adapters/Billing';
import { createHash } from 'node:crypto';
import { ServerClock, ServerConfig } from '../app.dependencies';
import type { Principal } from '../auth/principal';
import { ApiException } from '../common/api-exception';
import { EntitlementRepository } from './entitlement.repository';

/** Pro comes from the operator or from a store's signature, never from a client's word. */
@Injectable()
export class EntitlementService {
  constructor(
    private readonly repository: EntitlementRepository,
    private readonly config: ServerConfig,
    private readonly clock: ServerClock,
  ) {}

  async getEntitlement(accountId: string): Promise<Entitlement> {
    const timeMs = this.clock.getTimeMs();
    const expiries = this.config.includesPro
      ? [null]
      : await this.repository.listExpiries(accountId);
    const expiryTimeMs = Math.max(...expiries.map(expiresAt => expiresAt ?? Infinity));
    return {
      pro: expiryTimeMs > timeMs,
      expiresAt: Number.isFinite(expiryTimeMs) ? new Date(expiryTimeMs).toISOString() : null,
      checkedAt: new Date(timeMs).toISOString(),
    };
  }

  /**
   * Replaces the purchases of one device, so a tablet on another store cannot end the phone's. A
   * refused proof does not hold back the others; the first refusal is thrown at the end.
   */
  async reportPurchases(principal: Principal, proofs: PurchaseProof[]): Promise<void> {
    const claimedIds: string[] = [];
    let refusal: ApiException | undefined;
    for (const proof of proofs) {
      try {
        claimedIds.push(await this.claimPurchase(principal, proof));
      } catch (error) {
        if (!(error instanceof ApiException)) {
          throw error;
        }
        refusal ??= error;
      }
    }
    if (refusal) {
      throw refusal;
    }
    await this.repository.endPurchases(principal, claimedIds, this.clock.getTimeMs());
  }

  /** Resolves to the stored id, a hash that cannot be used at the store. */
  private async claimPurchase(principal: Principal, proof: PurchaseProof): Promise<string> {
    const verifier = this.config.purchaseVerifiers[proof.store];
    if (!verifier) {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'store_not_configured',
        `store (${proof.store}) has no key on this server`,
      );
    }
    const timeMs = this.clock.getTimeMs();
    const purchase = verifier.verifyProof(proof, timeMs);
    const id = createHash('sha256').update(`${proof.store}/${purchase.id}`).digest('base64url');
    if (!(await this.repository.claimPurchase(principal, { ...purchase, id }, timeMs))) {
      throw new ApiException(
        HttpStatus.CONFLICT,
        'purchase_unavailable',
        'the purchase serves another account, or the operator has revoked it',
      );
    }
    return id;
  }
}
