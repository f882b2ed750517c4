import type { Session, SessionRepository } from '@stopfolio/backend/src/auth/session.repository';
import type { InMemoryTables } from './InMemoryTables';

export class InMemorySessionRepository implements SessionRepository {
  constructor(private readonly tables: InMemoryTables) {}

  async createSession(session: Session, passwordHash: string): Promise<boolean> {
    const entry = this.tables.get(session.accountId);
    if (entry?.account.passwordHash !== passwordHash) {
      return false;
    }
    entry.sessions.push(session);
    return true;
  }

  async hasSession(sessionId: string): Promise<boolean> {
    return this.listSessions().some(session => session.id === sessionId);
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
