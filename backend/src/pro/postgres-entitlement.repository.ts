import { and, eq, gt, lt, lte, notInArray, or, sql } from 'drizzle-orm';
import type { Principal } from '../auth/principal';
import type { Database } from '../database/connect-database';
import { runTransaction } from '../database/run-transaction';
import { grants, purchases } from '../database/schema';
import type { EntitlementRepository, Purchase } from './entitlement.repository';

export class PostgresEntitlementRepository implements EntitlementRepository {
  constructor(private readonly database: Database) {}

  async listExpiries(accountId: string): Promise<(number | null)[]> {
    const rows = await this.database
      .select({ expiresAt: grants.expiresAt })
      .from(grants)
      .where(eq(grants.accountId, accountId))
      .unionAll(
        this.database
          .select({ expiresAt: purchases.expiresAt })
          .from(purchases)
          .where(eq(purchases.accountId, accountId)),
      );
    return rows.map(row => row.expiresAt);
  }

  async saveGrant(accountId: string, expiresAt: number | null): Promise<void> {
    await this.database
      .insert(grants)
      .values({ accountId, expiresAt })
      .onConflictDoUpdate({ target: grants.accountId, set: { expiresAt } });
  }

  revokeEntitlements(accountId: string, timeMs: number): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await transaction.delete(grants).where(eq(grants.accountId, accountId));
      await transaction
        .update(purchases)
        .set({ revokedAt: timeMs, expiresAt: sql`least(${purchases.expiresAt}, ${timeMs})` })
        .where(eq(purchases.accountId, accountId));
    });
  }

  async claimPurchase(
    { accountId, sessionId }: Principal,
    { id, paidAt, expiresAt }: Purchase,
    timeMs: number,
  ): Promise<boolean> {
    const { rowCount } = await this.database
      .insert(purchases)
      .values({ id, accountId, sessionId, expiresAt })
      .onConflictDoUpdate({
        target: purchases.id,
        set: {
          accountId,
          sessionId,
          expiresAt: sql`greatest(${purchases.expiresAt}, ${expiresAt})`,
        },
        setWhere: and(
          lt(purchases.revokedAt, paidAt),
          or(eq(purchases.accountId, accountId), lte(purchases.expiresAt, timeMs)),
        ),
      });
    return rowCount === 1;
  }

  async endPurchases(
    { accountId, sessionId }: Principal,
    keptIds: string[],
    timeMs: number,
  ): Promise<void> {
    await this.database
      .update(purchases)
      .set({ expiresAt: timeMs })
      .where(
        and(
          eq(purchases.accountId, accountId),
          eq(purchases.sessionId, sessionId),
          notInArray(purchases.id, keptIds),
          gt(purchases.expiresAt, timeMs),
        ),
      );
  }
}
