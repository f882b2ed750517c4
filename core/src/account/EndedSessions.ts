import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { ApiClient } from '../api/ApiClient';
import { STORAGE_KEYS, type SecretStore } from '../foundation/adapters/KeyValueStore';
import { refreshTokenSchema } from './accountProtocol';
import { readSecret } from './readSecret';

const MAX_SESSION_COUNT = 10;
const endedSessionSchema = refreshTokenSchema.extend({ origin: z.string() });

type EndedSession = z.output<typeof endedSessionSchema>;

export interface EndedSessionsDependencies {
  secretStore: SecretStore;
  getServerOrigin(): string | null;
  /** A getter, because the client in turn takes its token from the session. */
  getApi(): Pick<ApiClient, 'requestJson'>;
}

/** Keeps the refresh token of each session that this device has left until the server revokes it. */
export class EndedSessions {
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: EndedSessionsDependencies) {}

  /** Deletes the stored session with its key. It may be one from before encryption. */
  async endStoredSession(): Promise<void> {
    const { secretStore } = this.dependencies;
    const session = await readSecret(secretStore, STORAGE_KEYS.session, endedSessionSchema);
    await secretStore.removeItem(STORAGE_KEYS.session);
    if (session) {
      await this.updateSessions(sessions =>
        [session, ...sessions].slice(0, MAX_SESSION_COUNT),
      ).finally(() => void this.revokeSession(session));
    }
  }

  /** Never rejects. A session that cannot be revoked now stays for the next call. */
  async revokeSessions(): Promise<void> {
    await Promise.all((await this.listSessions()).map(session => this.revokeSession(session)));
  }

  private async revokeSession({ origin, refreshToken }: EndedSession): Promise<void> {
    if (origin === this.dependencies.getServerOrigin()) {
      await this.dependencies
        .getApi()
        .requestJson({
          purpose: 'signOut',
          method: 'POST',
          path: '/auth/logout',
          body: { refreshToken },
        })
        .then(() =>
          this.updateSessions(sessions =>
            sessions.filter(other => other.refreshToken !== refreshToken),
          ),
        )
        .catch(() => undefined);
    }
  }

  private async listSessions(): Promise<EndedSession[]> {
    const { secretStore } = this.dependencies;
    return (
      (await readSecret(secretStore, STORAGE_KEYS.endedSessions, endedSessionSchema.array())) ?? []
    );
  }

  private updateSessions(update: (sessions: EndedSession[]) => EndedSession[]): Promise<void> {
    const { secretStore } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const sessions = update(await this.listSessions());
      await (sessions.length > 0
        ? secretStore.setItem(STORAGE_KEYS.endedSessions, JSON.stringify(sessions))
        : secretStore.removeItem(STORAGE_KEYS.endedSessions));
    });
  }
}
