import type { CipherLoader } from '../foundation/adapters/Cipher';
import type { FileStore } from '../foundation/adapters/FileStore';
import type { KeyValueStore } from '../foundation/adapters/KeyValueStore';
import type { ApiClient, ApiRequest } from '../api/ApiClient';
import type { RecordStore } from '../storage/RecordStore';
import type { Transaction } from '../storage/Transaction';

/** A full page of records on a slow mobile connection. */
const RECORD_TIMEOUT_MS = 120_000;

export interface AccountKeySource {
  /** Throws while signed out. */
  getAccountKey(): Uint8Array;
  /** True from the sign-in to an account that predates encryption until `refusePlaintext`. */
  acceptsPlaintext(): boolean;
  refusePlaintext(): Promise<void>;
}

export interface SyncDependencies {
  account: AccountKeySource;
  loadCipher: CipherLoader;
  store: RecordStore;
  api: Pick<ApiClient, 'requestJson' | 'requestBytes'>;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
}

export interface SyncContext extends SyncDependencies {
  /** Aborted at sign-out, after which nothing may be sent or written for that account. */
  signal: NonNullable<ApiRequest['signal']>;
}

function assertActive({ signal }: SyncContext): void {
  if (signal.aborted) {
    throw new Error('sync was cancelled');
  }
}

export function buildSyncRequest(
  context: SyncContext,
  request: Omit<ApiRequest, 'purpose' | 'signal'>,
): ApiRequest {
  assertActive(context);
  return { purpose: 'sync', signal: context.signal, timeoutMs: RECORD_TIMEOUT_MS, ...request };
}

export function runSyncTransaction<Result>(
  context: SyncContext,
  buildStatements: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return context.store.runTransaction(transaction => {
    assertActive(context);
    return buildStatements(transaction);
  });
}
