import { toByteArray } from 'base64-js';
import * as z from 'zod';
import { STORAGE_KEYS } from '../foundation/adapters/KeyValueStore';
import type { ApiSession } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import { ListenerSet } from '../foundation/async/ListenerSet';
import { hasAnyEnvelope } from '../storage/envelopeQueries';
import type { RecordStore } from '../storage/RecordStore';
import { KEY_ID_HEADER } from '../sync/protocol';
import type { AccountKeySource } from '../sync/SyncContext';
import { resetSync } from '../sync/syncPosition';
import { keyStateSchema } from './accountKeys';
import { tokensSchema } from './accountProtocol';
import { EndedSessions, type EndedSessionsDependencies } from './EndedSessions';
import { purgeEmergencyInfo } from './purgeEmergencyInfo';
import { readSecret } from './readSecret';

const OWNER_KEY = 'account.owner';
const UNAUTHORIZED = 401;

const storedSessionSchema = tokensSchema.extend({
  ...keyStateSchema.shape,
  origin: z.string(),
  email: z.string(),
  keyId: z.string(),
  /** The account's recovery code, until the user confirms having saved it. */
  unsavedRecoveryCode: z.string().optional(),
  /** A request to replace the recovery code got no answer, so it may or may not have changed. */
  isRecoveryCodeUncertain: z.boolean().optional(),
});

export type StoredSession = z.output<typeof storedSessionSchema>;

/** The account that the local records were last synced with. It outlives a sign-out. */
interface DataOwner {
  origin: string;
  email: string;
  hasSignedOut: boolean;
}

type SecretNotices = Pick<
  StoredSession,
  'isPasswordExposed' | 'unsavedRecoveryCode' | 'isRecoveryCodeUncertain'
>;

export type AccountState =
  | { status: 'guest' }
  | { status: 'signInRequired'; email: string }
  | ({ status: 'signedIn'; email: string } & SecretNotices);

export interface AccountSessionDependencies extends EndedSessionsDependencies {
  store: RecordStore;
}

/** Holds this device's tokens and account key. Nothing local depends on them. */
export class AccountSession implements ApiSession, AccountKeySource {
  readonly endedSessions: EndedSessions;
  private state: AccountState;
  private renewal: Promise<boolean> | null = null;
  private readonly listeners = new ListenerSet<void, void | Promise<void>>();

  constructor(
    private readonly dependencies: AccountSessionDependencies,
    private owner: DataOwner | null,
    private session: StoredSession | null,
  ) {
    this.endedSessions = new EndedSessions(dependencies);
    this.state = this.deriveState();
  }

  /** The result keeps its identity until it changes. */
  readonly getState = (): AccountState => this.state;

  /** `signOut` waits for a listener's promise, so sync can stop before anything is erased. */
  readonly subscribeToState = this.listeners.addListener;

  getServerOrigin(): string {
    return this.dependencies.getServerOrigin() ?? '';
  }

  getHeaders(): Record<string, string> {
    const session = this.getUsableSession();
    return session
      ? { Authorization: `Bearer ${session.accessToken}`, [KEY_ID_HEADER]: session.keyId }
      : {};
  }

  /** While signed out, throws as the server would. */
  requireSession(): StoredSession {
    const session = this.getUsableSession();
    if (!session) {
      const response = { status: UNAUTHORIZED, code: 'invalid_token' };
      throw new ApiError('rejected', 'the device has no session', response);
    }
    return session;
  }

  getAccountKey(): Uint8Array {
    return toByteArray(this.requireSession().accountKey);
  }

  acceptsPlaintext(): boolean {
    return this.getUsableSession()?.acceptsPlaintext ?? false;
  }

  refusePlaintext(): Promise<void> {
    return this.updateSession({ acceptsPlaintext: false });
  }

  /** Has no effect while signed out. */
  async updateSession(patch: Partial<StoredSession>): Promise<void> {
    const session = this.getUsableSession();
    if (session) {
      await this.saveSession({ ...session, ...patch });
      void this.publishState();
    }
  }

  async requireSignIn(): Promise<void> {
    this.session = null;
    // Not awaited: sync's listener waits for the request that has called this.
    void this.publishState();
    await this.endedSessions.endStoredSession();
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
    await this.endedSessions.endStoredSession();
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

  /** Works offline, in which case the server's session is revoked later. Keeps local data. */
  async signOut(): Promise<void> {
    this.session = null;
    this.owner &&= { ...this.owner, hasSignedOut: true };
    await this.publishState();
    await this.endedSessions.endStoredSession();
    await this.dependencies.secretStore.removeItem(STORAGE_KEYS.pendingKeys);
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
    const { refreshToken } = session;
    const isCurrent = (): boolean => this.session?.refreshToken === refreshToken;
    try {
      const response = await this.dependencies.getApi().requestJson({
        purpose: 'sync',
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken },
      });
      if (!isCurrent()) {
        return false;
      }
      await this.updateSession(tokensSchema.parse(response));
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== UNAUTHORIZED) {
        throw error;
      }
      if (isCurrent()) {
        await this.requireSignIn();
      }
      return false;
    }
  }

  private saveSession(session: StoredSession): Promise<void> {
    this.session = session;
    return this.dependencies.secretStore.setItem(STORAGE_KEYS.session, JSON.stringify(session));
  }

  private deriveState(): AccountState {
    if (!this.owner || this.owner.hasSignedOut) {
      return { status: 'guest' };
    }
    const session = this.getUsableSession();
    if (!session) {
      return { status: 'signInRequired', email: this.owner.email };
    }
    const { email, isPasswordExposed, unsavedRecoveryCode, isRecoveryCodeUncertain } = session;
    return {
      status: 'signedIn',
      email,
      isPasswordExposed,
      unsavedRecoveryCode,
      isRecoveryCodeUncertain,
    };
  }

  private async publishState(): Promise<void> {
    this.state = this.deriveState();
    await Promise.all(this.listeners.emitEvent());
  }
}

/** Needs no network. A session that is unreadable or has no key leads to `signInRequired`. */
export async function openAccountSession(
  dependencies: AccountSessionDependencies,
): Promise<AccountSession> {
  const owner = await dependencies.store.getLocalValue<DataOwner>(OWNER_KEY);
  const session =
    owner &&
    (await readSecret(dependencies.secretStore, STORAGE_KEYS.session, storedSessionSchema));
  return new AccountSession(dependencies, owner, session);
}
