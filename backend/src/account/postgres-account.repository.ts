import { and, eq, gt, ne, sql, type SQL, type Table } from 'drizzle-orm';
import type { Database } from '../database/connect-database';
import { runTransaction } from '../database/run-transaction';
import { accounts, deletions, records, sessions, versions } from '../database/schema';
import type { Account, AccountRepository, AccountSecrets } from './account.repository';

/** Keeps each statement within the database timeout, however large the account. */
const DELETION_BATCH_SIZE = 1000;

export class PostgresAccountRepository implements AccountRepository {
  constructor(private readonly database: Database) {}

  async createAccount(account: Account): Promise<void> {
    await this.database.insert(accounts).values(account).onConflictDoNothing();
  }

  findAccount(accountId: string): Promise<Account | null> {
    return this.selectAccount(eq(accounts.id, accountId));
  }

  findAccountByEmail(email: string): Promise<Account | null> {
    return this.selectAccount(eq(accounts.email, email));
  }

  replaceSecrets(
    expected: Account,
    secrets: AccountSecrets,
    keptSessionId?: string,
  ): Promise<boolean> {
    return runTransaction(this.database, async transaction => {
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
      if (rowCount === 1 && keptSessionId) {
        await transaction
          .delete(sessions)
          .where(and(eq(sessions.accountId, expected.id), ne(sessions.id, keptSessionId)));
      }
      return rowCount === 1;
    });
  }

  beginDeletion(accountId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      // Waits for a push that holds the row's lock. No later one can write.
      await transaction.delete(accounts).where(eq(accounts.id, accountId));
      await transaction.insert(deletions).values({ accountId }).onConflictDoNothing();
    });
  }

  async listPendingDeletions(): Promise<string[]> {
    return (await this.database.select().from(deletions)).map(row => row.accountId);
  }

  async deleteRecords(accountId: string): Promise<void> {
    // Every changedAt is positive; the condition selects the partial index.
    await this.deleteRows(records, and(eq(records.accountId, accountId), gt(records.changedAt, 0)));
    await this.deleteRows(versions, eq(versions.accountId, accountId));
  }

  async finishDeletion(accountId: string): Promise<void> {
    await this.database.delete(deletions).where(eq(deletions.accountId, accountId));
  }

  private async deleteRows(table: Table, condition: SQL | undefined): Promise<void> {
    const statement = sql`DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${DELETION_BATCH_SIZE} FOR UPDATE))`;
    let rowCount;
    do {
      ({ rowCount } = await this.database.execute(statement));
    } while (rowCount);
  }

  private async selectAccount(condition: SQL): Promise<Account | null> {
    const [account] = await this.database.select().from(accounts).where(condition);
    return account ?? null;
  }
}
