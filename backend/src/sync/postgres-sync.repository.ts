import { and, eq, lte, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { createInvalidTokenException } from '../auth/principal';
import type { Database } from '../database/connect-database';
import { accounts, checkpoints, records } from '../database/schema';
import { PostgresAccountTransaction } from './postgres-account.transaction';
import type { AccountTransaction, SyncRepository } from './sync.repository';

export class PostgresSyncRepository implements SyncRepository {
  constructor(private readonly database: Database) {}

  runTransaction<Result>(
    accountId: string,
    action: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async transaction => {
      const { checkpoint, purgedThrough, byteCount, needsMediaSweep } = accounts;
      const [storedState] = await transaction
        .select({ checkpoint, purgedThrough, byteCount, needsMediaSweep })
        .from(accounts)
        .where(eq(accounts.id, accountId))
        .for('no key update');
      if (!storedState) {
        throw createInvalidTokenException();
      }
      const state = { ...storedState };
      const result = await action(new PostgresAccountTransaction(transaction, accountId, state));
      if (!isDeepStrictEqual(state, storedState)) {
        await transaction.update(accounts).set(state).where(eq(accounts.id, accountId));
      }
      if (state.checkpoint !== storedState.checkpoint) {
        await transaction.insert(checkpoints).values({ accountId, checkpoint: state.checkpoint });
      }
      return result;
    });
  }

  async listAccountIdsWithTombstones(maxChangedAt: number): Promise<string[]> {
    const rows = await this.database
      .selectDistinct({ accountId: records.accountId })
      .from(records)
      .where(and(sql`deleted`, lte(records.changedAt, maxChangedAt)));
    return rows.map(row => row.accountId);
  }
}
