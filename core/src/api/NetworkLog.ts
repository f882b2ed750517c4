import type { RecordStore } from '../storage/RecordStore';
import type { NetworkActivity } from './ApiClient';

export const NETWORK_LOG_KEY = 'networkLog';

const MAX_ENTRY_COUNT = 50;
const MERGE_WINDOW_MS = 60_000;

/** Holds no address, query or content. Requests of one purpose within a minute share an entry. */
export interface NetworkLogEntry extends NetworkActivity {
  timeMs: number;
  requestCount: number;
}

/** Keeps recent network activity, newest first, on this device only. */
export class NetworkLog {
  private readonly pendingActivities: NetworkActivity[] = [];

  constructor(private readonly store: RecordStore) {}

  /** Never rejects: a full disk must not fail the request that is being logged. */
  async recordActivity(activity: NetworkActivity): Promise<void> {
    if (this.pendingActivities.push(activity) > 1) {
      return;
    }
    await this.store
      .runTransaction(async transaction => {
        const activities = this.pendingActivities.splice(0);
        const entries = (await this.store.getLocalValue<NetworkLogEntry[]>(NETWORK_LOG_KEY)) ?? [];
        activities.forEach(pendingActivity =>
          addActivity(entries, pendingActivity, transaction.timeMs),
        );
        transaction.setLocalValue(NETWORK_LOG_KEY, entries.slice(0, MAX_ENTRY_COUNT));
      })
      .catch(() => undefined);
  }
}

function addActivity(entries: NetworkLogEntry[], activity: NetworkActivity, timeMs: number): void {
  const entry = entries.find(
    candidate =>
      candidate.purpose === activity.purpose &&
      Math.abs(timeMs - candidate.timeMs) < MERGE_WINDOW_MS,
  );
  if (entry) {
    entry.requestCount += 1;
    entry.sentByteCount += activity.sentByteCount;
    entry.receivedByteCount += activity.receivedByteCount;
  } else {
    entries.unshift({ ...activity, timeMs, requestCount: 1 });
  }
}
