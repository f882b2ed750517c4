export interface AccountSecrets {
  /** Each hash is that of the `authKey` which a device derives from the secret. */
  passwordHash: string;
  recoveryCodeHash: string;
  /** Set only for an account from before encryption, in which the fields below are null. */
  legacySalt: string | null;
  keyId: string | null;
  passwordWrappedKey: string | null;
  recoveryWrappedKey: string | null;
}

export interface Account extends AccountSecrets {
  id: string;
  email: string;
}

export abstract class AccountRepository {
  /** Has no effect when `account.email` is in use. */
  abstract createAccount(account: Account): Promise<void>;
  abstract findAccount(accountId: string): Promise<Account | null>;
  abstract findAccountByEmail(email: string): Promise<Account | null>;
  /**
   * Compare-and-set: resolves to false when the stored secrets are no longer those of `expected`.
   * With `keptSessionId`, it also revokes every other session, atomically.
   */
  abstract replaceSecrets(
    expected: Account,
    secrets: AccountSecrets,
    keptSessionId?: string,
  ): Promise<boolean>;
  /** Deletes the account and every row of it but its records, and lists it as a pending deletion. */
  abstract beginDeletion(accountId: string): Promise<void>;
  abstract listPendingDeletions(): Promise<string[]>;
  /** Deletes the records and the version log of a deleted account. */
  abstract deleteRecords(accountId: string): Promise<void>;
  abstract finishDeletion(accountId: string): Promise<void>;
}
