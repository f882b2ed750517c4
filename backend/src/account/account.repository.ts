export interface AccountSecrets {
  passwordHash: string;
  recoveryCodeHash: string;
}

export interface Account extends AccountSecrets {
  id: string;
  email: string;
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
  /** Deletes the account and every row of it but its records, and lists it as a pending deletion. */
  abstract beginDeletion(accountId: string): Promise<void>;
  abstract listPendingDeletions(): Promise<string[]>;
  /** Deletes the records and the version log of a deleted account. */
  abstract deleteRecords(accountId: string): Promise<void>;
  abstract finishDeletion(accountId: string): Promise<void>;
}
