import type { Principal } from '../auth/principal';

export interface Purchase {
  /** Identifies the subscription across its renewals. */
  id: string;
  /** The time of the latest payment that the store signed. */
  paidAt: number;
  expiresAt: number;
}

/** The account's operator grant and store purchases. An `expiresAt` of null never ends. */
export abstract class EntitlementRepository {
  /** The expiry of the grant and of each purchase. */
  abstract listExpiries(accountId: string): Promise<(number | null)[]>;
  abstract saveGrant(accountId: string, expiresAt: number | null): Promise<void>;
  /** Deletes the grant, and ends the account's purchases until they are paid again. */
  abstract revokeEntitlements(accountId: string, timeMs: number): Promise<void>;
  /**
   * Assigns a purchase to the account, and never shortens it. Resolves to false when it was revoked
   * after `purchase.paidAt`, or serves another account at `timeMs`.
   */
  abstract claimPurchase(owner: Principal, purchase: Purchase, timeMs: number): Promise<boolean>;
  /** Ends at `timeMs` the purchases that this session claimed last, except `keptIds`. */
  abstract endPurchases(owner: Principal, keptIds: string[], timeMs: number): Promise<void>;
}
