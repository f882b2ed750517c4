import type { SyncBacklog } from './syncBacklog';
import type { SyncActivity, SyncFailure } from './SyncEngine';

export type SyncStatus =
  SyncFailure | 'signInRequired' | 'offline' | 'syncing' | 'waiting' | 'incomplete' | 'upToDate';

export interface SyncConditions extends SyncActivity {
  isSignedIn: boolean;
  /** The privacy switches permit sync. */
  isAllowed: boolean;
  isOnline: boolean;
}

/** The one thing to tell the user, most fundamental obstacle first. */
export function getSyncStatus(conditions: SyncConditions, backlog: SyncBacklog): SyncStatus {
  const transferCount =
    backlog.pendingRecordCount + backlog.pendingFileCount + backlog.absentFileCount;
  return (
    (!conditions.isSignedIn && 'signInRequired') ||
    (!conditions.isAllowed && 'blocked') ||
    (!conditions.isOnline && 'offline') ||
    (conditions.isSyncing && 'syncing') ||
    conditions.failure ||
    ((transferCount > 0 || backlog.lastSyncTimeMs === null) && 'waiting') ||
    (backlog.rejectedCount + backlog.damagedCount > 0 && 'incomplete') ||
    'upToDate'
  );
}
