import type {
  Account,
  AccountRepository,
  AccountSecrets,
} from '@stopfolio/backend/src/account/account.repository';
import { createSyncTables, type InMemoryTables } from './InMemoryTables';

export class InMemoryAccountRepository implements AccountRepository {
  private readonly pendingDeletions = new Set<string>();

  constructor(private readonly tables: InMemoryTables) {}

  async createAccount(account: Account): Promise<void> {
    if (!this.selectByEmail(account.email)) {
      const sync = createSyncTables();
      this.tables.set(account.id, { account, sessions: [], purchases: new Map(), sync });
    }
  }

  async findAccount(accountId: string): Promise<Account | null> {
    return this.tables.get(accountId)?.account ?? null;
  }

  async findAccountByEmail(email: string): Promise<Account | null> {
    return this.selectByEmail(email);
  }

  async replaceSecrets(
    expected: Account,
    secrets: AccountSecrets,
    keptSessionId?: string,
  ): Promise<boolean> {
    const entry = this.tables.get(expected.id);
    if (entry?.account !== expected) {
      return false;
    }
    entry.account = { ...expected, ...secrets };
    if (keptSessionId) {
      entry.sessions = entry.sessions.filter(session => session.id === keptSessionId);
    }
    return true;
  }

  async beginDeletion(accountId: string): Promise<void> {
    this.tables.delete(accountId);
    this.pendingDeletions.add(accountId);
  }

  async listPendingDeletions(): Promise<string[]> {
    return [...this.pendingDeletions];
  }

  /** The records went with the account's entry. */
  async deleteRecords(): Promise<void> {}

  async finishDeletion(accountId: string): Promise<void> {
    this.pendingDeletions.delete(accountId);
  }

  private selectByEmail(email: string): Account | null {
    return [...this.tables.values()].find(entry => entry.account.email === email)?.account ?? null;
  }
}
