import type { AccountSyncState } from './sync.repository';

/** Strictly increasing within an account, even when the server's clock steps back. */
export function issueTimestamp(state: AccountSyncState, timeMs: number): number {
  state.checkpoint = Math.max(timeMs, state.checkpoint + 1);
  return state.checkpoint;
}
