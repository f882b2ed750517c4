import * as z from 'zod';
import { STORAGE_KEYS, type SecretStore } from '../foundation/adapters/KeyValueStore';
import type { ApiClient } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import { ListenerSet } from '../foundation/async/ListenerSet';
import { hasAnyEnvelope } from '../storage/envelopeQueries';
import type { RecordStore } from '../storage/RecordStore';
import { resetSync } from '../sync/syncPosition';
import { tokensSchema } from './accountSchemas';
import { purgeEmergencyInfo } from './purgeEmergencyInfo';

const OWNER_KEY = 'account.owner';
const UNAUTHORIZED = 401;

const storedSessionSchema = tokensSchema.extend({ origin: z.string(), email: z.string() });

export type StoredSession = z.output<typeof storedSessionSchema>;

/** The account that the local records were last synced with. It outlives a sign-out. */
interface DataOwner {
  origin: string;
  email: string;
  hasSignedOut: boolean;
}

export type AccountState =
  { status: 'guest' } | { status: 'signedIn' | 'signInRequired'; email: string };

export interface AccountSessionDependencies {
  store: RecordStore;
  secretStore: SecretStore;
  getServerOrigin(): string | null;
  /** A getter, because the client in turn takes its token from the session. */
  getApi(): Pick<ApiClient, 'requestJson'>;
}

/** Holds this device's tokens. Nothing local depends on them. */
export class AccountSession {
  private state: AccountState;
  private renewal: Promise<boolean> | null = null;
  private readonly listeners = new ListenerSet<void, void | Promise<void>>();

  constructor(
    private readonly dependencies: AccountSessionDependencies,
    private owner: DataOwner | null,
    private session: StoredSession | null,
  ) {
    this.state = this.deriveState();
  }

  /** The result keeps its identity until it changes. */
  readonly getState = (): AccountState => this.state;

  /** `signOut` waits for a listener's promise, so sync can stop before anything is erased. */
  readonly subscribeToState = this.listeners.addListener;

  getServerOrigin(): string {
    return this.dependencies.getServerOrigin() ?? '';
  }

  getAccessToken(): string | null {
    return this.getUsableSession()?.accessToken ?? null;
  }

  /** Resolves to false when the user must sign in again. Concurrent calls share one request. */
  renewAccessToken(): Promise<boolean> {
    this.renewal ??= this.refreshSession().finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  /** The address of another account whose records are on this device, if there is one. */
  async findOtherOwner(email: string): Promise<string | null> {
    const { owner } = this;
    if (!owner || (owner.email === email && owner.origin === this.getServerOrigin())) {
      return null;
    }
    return (await hasAnyEnvelope(this.dependencies.store)) ? owner.email : null;
  }

  /** Joins the account: all but another person's Emergency Card is queued for upload. */
  async startSession(session: StoredSession): Promise<void> {
    const owner = { origin: session.origin, email: session.email, hasSignedOut: false };
    this.session = null;
    await this.publishState();
    const { store } = this.dependencies;
    await store.runTransaction(async transaction => {
      if (this.owner && this.owner.email !== session.email) {
        await purgeEmergencyInfo(store, transaction);
      }
      transaction.setLocalValue(OWNER_KEY, owner);
      resetSync(transaction);
    });
    this.owner = owner;
    await this.saveSession(session);
    await this.publishState();
  }

  /** Works offline, in which case the server's session is left to expire. Keeps local data. */
  async signOut(): Promise<void> {
    const session = this.getUsableSession();
    if (session) {
      this.sendRefreshToken('/auth/logout', session).catch(() => undefined);
    }
    this.session = null;
    this.owner &&= { ...this.owner, hasSignedOut: true };
    await this.publishState();
    await this.dependencies.secretStore.removeItem(STORAGE_KEYS.session);
    await this.dependencies.store.setLocalValue(OWNER_KEY, this.owner);
  }

  /**
   * Tokens go only to the server that issued them, and only with their own account's records:
   * the Keychain survives a reinstall, and a backup can restore another database.
   */
  private getUsableSession(): StoredSession | null {
    const { session, owner } = this;
    const isUsable =
      owner?.hasSignedOut === false &&
      session?.email === owner.email &&
      session.origin === owner.origin &&
      session.origin === this.getServerOrigin();
    return isUsable ? session : null;
  }

  private async refreshSession(): Promise<boolean> {
    const session = this.getUsableSession();
    if (!session) {
      return false;
    }
    try {
      const tokens = tokensSchema.parse(await this.sendRefreshToken('/auth/refresh', session));
      if (this.session !== session) {
        return false;
      }
      await this.saveSession({ ...session, ...tokens });
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== UNAUTHORIZED) {
        throw error;
      }
      if (this.session === session) {
        this.session = null;
        // Not awaited: sync's listener waits for the request that is waiting for this renewal.
        void this.publishState();
        await this.dependencies.secretStore.removeItem(STORAGE_KEYS.session);
      }
      return false;
    }
  }

  private sendRefreshToken(path: string, { refreshToken }: StoredSession): Promise<unknown> {
    return this.dependencies
      .getApi()
      .requestJson({ purpose: 'sync', method: 'POST', path, body: { refreshToken } });
  }

  private saveSession(session: StoredSession): Promise<void> {
    this.session = session;
    return this.dependencies.secretStore.setItem(STORAGE_KEYS.session, JSON.stringify(session));
  }

  private deriveState(): AccountState {
    if (!this.owner || this.owner.hasSignedOut) {
      return { status: 'guest' };
    }
    return {
      status: this.getUsableSession() ? 'signedIn' : 'signInRequired',
      email: this.owner.email,
    };
  }

  private async publishState(): Promise<void> {
    this.state = this.deriveState();
    await Promise.all(this.listeners.emitEvent());
  }
}

/** Needs no network. Unreadable tokens lead to `signInRequired`, never to a failed start. */
export async function openAccountSession(
  dependencies: AccountSessionDependencies,
): Promise<AccountSession> {
  const owner = await dependencies.store.getLocalValue<DataOwner>(OWNER_KEY);
  const session =
    owner &&
    (await dependencies.secretStore
      .getItem(STORAGE_KEYS.session)
      .then(text => storedSessionSchema.parse(JSON.parse(text ?? '')))
      .catch(() => null));
  return new AccountSession(dependencies, owner, session);
}
