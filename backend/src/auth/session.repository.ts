export const MAX_ACCOUNT_SESSION_COUNT = 100;

/** One signed-in device. */
export interface Session {
  id: string;
  accountId: string;
  refreshTokenHash: string;
  expiresAt: number;
}

export abstract class SessionRepository {
  /**
   * Resolves to false, and stores nothing, unless the account still has `passwordHash`. A sign-in
   * that overlaps a password change therefore cannot outlive it. Past `MAX_ACCOUNT_SESSION_COUNT`,
   * the session that has gone unused the longest is revoked.
   */
  abstract createSession(session: Session, passwordHash: string): Promise<boolean>;
  /** Resolves to null for a revoked session. */
  abstract findSessionAccount(sessionId: string): Promise<{ keyId: string | null } | null>;
  /** Moves the expiry of a session that is still valid at `timeMs`; otherwise resolves to null. */
  abstract extendSession(
    refreshTokenHash: string,
    timeMs: number,
    expiresAt: number,
  ): Promise<Session | null>;
  abstract deleteSession(refreshTokenHash: string): Promise<void>;
  abstract deleteExpiredSessions(timeMs: number): Promise<void>;
}
