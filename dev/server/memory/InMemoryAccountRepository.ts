import type {
  Account,
  AccountRepository,
  AccountSecrets,
  EntitlementRow,
} from '@stopfolio/backend/src/account/account.repository';
import { createSyncTables, type InMemoryTables } from './InMemoryTables';

export class InMemoryAccountRepository implements AccountRepository {
  constructor(private readonly tables: InMemoryTables) {}

  async createAccount(account: Account): Promise<boolean> {
    if (this.selectByEmail(account.email)) {
      return false;
    }
    const sync = createSyncTables();
    this.tables.set(account.id, { account, sessions: [], entitlements: new Map(), sync });
    return true;
  }

  async findAccount(accountId: string): Promise<Account | null> {
    return this.tables.get(accountId)?.account ?? null;
  }

  async findAccountByEmail(email: string): Promise<Account | null> {
    return this.selectByEmail(email);
  }

  async replaceSecrets(
    expected: Account,
    secrets: Partial<AccountSecrets>,
    keptSessionId?: string,
  ): Promise<boolean> {
    const entry = this.tables.get(expected.id);
    if (entry?.account !== expected) {
      return false;
    }
    entry.account = { ...expected, ...secrets };
    if (secrets.passwordHash) {
      entry.sessions = entry.sessions.filter(session => session.id === keptSessionId);
    }
    return true;
  }

  async deleteAccount(accountId: string): Promise<void> {
    this.tables.delete(accountId);
  }

  async saveEntitlement(entitlement: EntitlementRow): Promise<void> {
    this.tables.get(entitlement.accountId)?.entitlements.set(entitlement.source, entitlement);
  }

  async listEntitlements(accountId: string): Promise<EntitlementRow[]> {
    return [...(this.tables.get(accountId)?.entitlements.values() ?? [])];
  }

  private selectByEmail(email: string): Account | null {
    return [...this.tables.values()].find(entry => entry.account.email === email)?.account ?? null;
  }
}
