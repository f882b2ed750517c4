import {
  MAX_ACCOUNT_SESSION_COUNT,
  type Session,
  type SessionRepository,
} from '@stopfolio/backend/src/auth/session.repository';
import type { InMemoryTables } from './InMemoryTables';

export class InMemorySessionRepository implements SessionRepository {
  constructor(private readonly tables: InMemoryTables) {}

  async createSession(session: Session, passwordHash: string): Promise<boolean> {
    const entry = this.tables.get(session.accountId);
    if (entry?.account.passwordHash !== passwordHash) {
      return false;
    }
    const others = entry.sessions.sort((left, right) => right.expiresAt - left.expiresAt);
    entry.sessions = [session, ...others].slice(0, MAX_ACCOUNT_SESSION_COUNT);
    return true;
  }

  async findSessionAccount(sessionId: string): Promise<{ keyId: string | null } | null> {
    const entries = [...this.tables.values()];
    return (
      entries.find(({ sessions }) => sessions.some(({ id }) => id === sessionId))?.account ?? null
    );
  }

  async extendSession(
    refreshTokenHash: string,
    timeMs: number,
    expiresAt: number,
  ): Promise<Session | null> {
    const session = this.listSessions().find(row => row.refreshTokenHash === refreshTokenHash);
    return session && session.expiresAt > timeMs ? Object.assign(session, { expiresAt }) : null;
  }

  async deleteSession(refreshTokenHash: string): Promise<void> {
    this.filterSessions(session => session.refreshTokenHash !== refreshTokenHash);
  }

  async deleteExpiredSessions(timeMs: number): Promise<void> {
    this.filterSessions(session => session.expiresAt > timeMs);
  }

  private listSessions(): Session[] {
    return [...this.tables.values()].flatMap(entry => entry.sessions);
  }

  private filterSessions(isKept: (session: Session) => boolean): void {
    for (const entry of this.tables.values()) {
      entry.sessions = entry.sessions.filter(isKept);
    }
  }
}
