import type { Account } from '@stopfolio/backend/src/account/account.repository';
import type { Session } from '@stopfolio/backend/src/auth/session.repository';
import type {
  AccountSyncState,
  MediaRow,
  RecordRow,
} from '@stopfolio/backend/src/sync/sync.repository';

export interface SyncTables {
  state: AccountSyncState;
  checkpoints: Set<number>;
  versionIds: Set<string>;
  records: Map<string, RecordRow>;
  media: Map<string, MediaRow>;
}

export interface AccountTables {
  account: Account;
  sessions: Session[];
  grant?: { expiresAt: number | null };
  purchases: Map<string, { sessionId: string; expiresAt: number; revokedAt: number }>;
  sync: SyncTables;
}

/** Plain data keyed by account id, so `structuredClone` makes a backup. */
export type InMemoryTables = Map<string, AccountTables>;

/** Copies `source`, or without it creates empty tables. Rows are immutable and are shared. */
export function createSyncTables(source?: SyncTables): SyncTables {
  return {
    state: {
      checkpoint: 0,
      purgedThrough: 0,
      byteCount: 0,
      needsMediaSweep: false,
      ...source?.state,
    },
    checkpoints: new Set(source?.checkpoints),
    versionIds: new Set(source?.versionIds),
    records: new Map(source?.records),
    media: new Map(source?.media),
  };
}
