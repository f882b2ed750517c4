import { and, eq, gt, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect-database';
import { accounts, entitlements, records, sessions, versions } from '../database/schema';
import type {
  Account,
  AccountRepository,
  AccountSecrets,
  EntitlementRow,
} from './account.repository';

export class PostgresAccountRepository implements AccountRepository {
  constructor(private readonly database: Database) {}

  async createAccount(account: Account): Promise<boolean> {
    const { rowCount } = await this.database.insert(accounts).values(account).onConflictDoNothing();
    return rowCount === 1;
  }

  findAccount(accountId: string): Promise<Account | null> {
    return this.selectAccount(eq(accounts.id, accountId));
  }

  findAccountByEmail(email: string): Promise<Account | null> {
    return this.selectAccount(eq(accounts.email, email));
  }

  replaceSecrets(
    expected: Account,
    secrets: Partial<AccountSecrets>,
    keptSessionId?: string,
  ): Promise<boolean> {
    return this.database.transaction(async transaction => {
      const { rowCount } = await transaction
        .update(accounts)
        .set(secrets)
        .where(
          and(
            eq(accounts.id, expected.id),
            eq(accounts.passwordHash, expected.passwordHash),
            eq(accounts.recoveryCodeHash, expected.recoveryCodeHash),
          ),
        );
      if (rowCount === 1 && secrets.passwordHash) {
        const isRevoked = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
        await transaction
          .delete(sessions)
          .where(and(eq(sessions.accountId, expected.id), isRevoked));
      }
      return rowCount === 1;
    });
  }

  deleteAccount(accountId: string): Promise<void> {
    return this.database.transaction(async transaction => {
      // Deleting this row first waits for a push that holds its lock.
      await transaction.delete(accounts).where(eq(accounts.id, accountId));
      await transaction.delete(versions).where(eq(versions.accountId, accountId));
      await transaction
        .delete(records)
        // Every changedAt is positive; the condition selects the partial index.
        .where(and(eq(records.accountId, accountId), gt(records.changedAt, 0)));
    });
  }

  async saveEntitlement(entitlement: EntitlementRow): Promise<void> {
    await this.database
      .insert(entitlements)
      .values(entitlement)
      .onConflictDoUpdate({
        target: [entitlements.accountId, entitlements.source],
        set: entitlement,
      });
  }

  listEntitlements(accountId: string): Promise<EntitlementRow[]> {
    return this.database.select().from(entitlements).where(eq(entitlements.accountId, accountId));
  }

  private async selectAccount(condition: SQL): Promise<Account | null> {
    const [account] = await this.database.select().from(accounts).where(condition);
    return account ?? null;
  }
}
