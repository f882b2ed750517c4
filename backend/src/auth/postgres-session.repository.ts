import { and, desc, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Database } from '../database/connect-database';
import { runTransaction } from '../database/run-transaction';
import { accounts, sessions } from '../database/schema';
import {
  MAX_ACCOUNT_SESSION_COUNT,
  type Session,
  type SessionRepository,
} from './session.repository';

export class PostgresSessionRepository implements SessionRepository {
  constructor(private readonly database: Database) {}

  createSession(session: Session, passwordHash: string): Promise<boolean> {
    return runTransaction(this.database, async transaction => {
      const [account] = await transaction
        .select({ id: accounts.id })
        .from(accounts)
        .where(and(eq(accounts.id, session.accountId), eq(accounts.passwordHash, passwordHash)))
        .for('share');
      if (account) {
        const excessIds = transaction
          .select({ id: sessions.id })
          .from(sessions)
          .where(eq(sessions.accountId, account.id))
          .orderBy(desc(sessions.expiresAt))
          .offset(MAX_ACCOUNT_SESSION_COUNT - 1);
        await transaction.delete(sessions).where(inArray(sessions.id, excessIds));
        await transaction.insert(sessions).values(session);
      }
      return account !== undefined;
    });
  }

  async findSessionAccount(sessionId: string): Promise<{ keyId: string | null } | null> {
    const [account] = await this.database
      .select({ keyId: accounts.keyId })
      .from(sessions)
      .innerJoin(accounts, eq(accounts.id, sessions.accountId))
      .where(eq(sessions.id, sessionId));
    return account ?? null;
  }

  async extendSession(
    refreshTokenHash: string,
    timeMs: number,
    expiresAt: number,
  ): Promise<Session | null> {
    const [session] = await this.database
      .update(sessions)
      .set({ expiresAt })
      .where(and(eq(sessions.refreshTokenHash, refreshTokenHash), gt(sessions.expiresAt, timeMs)))
      .returning();
    return session ?? null;
  }

  async deleteSession(refreshTokenHash: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.refreshTokenHash, refreshTokenHash));
  }

  async deleteExpiredSessions(timeMs: number): Promise<void> {
    await this.database.delete(sessions).where(lte(sessions.expiresAt, timeMs));
  }
}
