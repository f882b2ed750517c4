import { and, eq, lte, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { createInvalidTokenException } from '../auth/principal';
import { SerialQueue } from '../common/serial-queue';
import { DATABASE_TIMEOUT_MS, type Database } from '../database/connect-database';
import { runTransaction } from '../database/run-transaction';
import { accounts, checkpoints, records } from '../database/schema';
import { PostgresAccountTransaction } from './postgres-account.transaction';
import type { AccountTransaction, SyncRepository } from './sync.repository';

export class PostgresSyncRepository implements SyncRepository {
  /** Requests wait here and not at the row lock, so one account cannot take the whole pool. */
  private readonly accountQueue = new SerialQueue(DATABASE_TIMEOUT_MS);

  constructor(private readonly database: Database) {}

  runTransaction<Result>(
    accountId: string,
    action: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.accountQueue.runAction(accountId, () => this.runLocked(accountId, action));
  }

  private runLocked<Result>(
    accountId: string,
    action: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result> {
    return runTransaction(this.database, async transaction => {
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
