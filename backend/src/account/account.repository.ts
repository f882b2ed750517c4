export const OPERATOR_SOURCE = 'operator';

export interface AccountSecrets {
  passwordHash: string;
  recoveryCodeHash: string;
}

export interface Account extends AccountSecrets {
  id: string;
  email: string;
}

export interface EntitlementRow {
  accountId: string;
  /** The id of the session that reported it, or `OPERATOR_SOURCE`. */
  source: string;
  pro: boolean;
  expiresAt: number | null;
  checkedAt: number;
}

export abstract class AccountRepository {
  /** Resolves to false when `account.email` is in use. */
  abstract createAccount(account: Account): Promise<boolean>;
  abstract findAccount(accountId: string): Promise<Account | null>;
  abstract findAccountByEmail(email: string): Promise<Account | null>;
  /**
   * Compare-and-set: resolves to false when the stored secrets are no longer those of `expected`.
   * A new password also revokes, atomically, every session except `keptSessionId`.
   */
  abstract replaceSecrets(
    expected: Account,
    secrets: Partial<AccountSecrets>,
    keptSessionId?: string,
  ): Promise<boolean>;
  /** Deletes the account and every row that belongs to it. */
  abstract deleteAccount(accountId: string): Promise<void>;
  /** Replaces the row of the same account and source. */
  abstract saveEntitlement(entitlement: EntitlementRow): Promise<void>;
  abstract listEntitlements(accountId: string): Promise<EntitlementRow[]>;
}
