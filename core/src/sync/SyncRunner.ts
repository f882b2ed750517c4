import type { StoreChange } from '../storage/Transaction';
import { downloadMedia } from './downloadMedia';
import { hasClearedMediaStates } from './mediaStates';
import { RetryingTask } from '../foundation/async/RetryingTask';
import { LAST_SYNC_TIME_KEY } from './syncPosition';
import { runSyncTransaction, type SyncContext, type SyncDependencies } from './SyncContext';
import { syncRecords } from './syncRecords';
import { uploadMedia } from './uploadMedia';

declare const AbortController: new () => { signal: SyncContext['signal']; abort(): void };

/** Lets a burst of writes, such as ticking off a packing list, share one request. */
const WRITE_DELAY_MS = 500;
const POLL_INTERVAL_MS = 30_000;

export interface SyncRunnerCallbacks {
  isInForeground(): boolean;
  onStateChange(): void;
}

/** Syncs for one signed-in session. Records, uploads and downloads never wait for each other. */
export class SyncRunner {
  readonly recordTask: RetryingTask;
  readonly mediaTasks: RetryingTask[];
  private readonly abortController = new AbortController();
  private readonly unsubscribe: () => void;

  constructor(
    dependencies: SyncDependencies,
    { isInForeground, onStateChange }: SyncRunnerCallbacks,
  ) {
    const context = { ...dependencies, signal: this.abortController.signal };
    const schedulePoll = (task: RetryingTask): void => {
      if (isInForeground()) {
        task.scheduleRun(POLL_INTERVAL_MS);
      }
    };
    this.recordTask = new RetryingTask(async () => {
      await syncRecords(context);
      await runSyncTransaction(context, transaction =>
        transaction.setLocalValue(LAST_SYNC_TIME_KEY, transaction.timeMs),
      );
      schedulePoll(this.recordTask);
    }, onStateChange);
    const downloadTask: RetryingTask = new RetryingTask(async () => {
      const unavailableCount = await downloadMedia(context);
      if (unavailableCount > 0) {
        schedulePoll(downloadTask);
      }
    }, onStateChange);
    this.mediaTasks = [new RetryingTask(() => uploadMedia(context), onStateChange), downloadTask];
    this.unsubscribe = dependencies.store.subscribeToChanges(change => this.handleChange(change));
  }

  /** Skips any backoff. Resolves, also on failure, after records and then media have been tried. */
  async runAllTasks(): Promise<void> {
    await this.recordTask.runNow();
    await Promise.all(this.mediaTasks.map(task => task.runNow()));
  }

  /** Aborts the requests in flight. Once it resolves, nothing more is written. */
  async cancelTasks(): Promise<void> {
    this.unsubscribe();
    this.abortController.abort();
    await Promise.all([this.recordTask, ...this.mediaTasks].map(task => task.cancelRuns()));
  }

  private handleChange(change: StoreChange): void {
    if (change.hasOutboxEntries) {
      this.recordTask.scheduleRun(WRITE_DELAY_MS);
    }
    if (change.recordTypes.size > 0 || hasClearedMediaStates(change)) {
      this.mediaTasks.forEach(task => task.scheduleRun(WRITE_DELAY_MS));
    }
  }
}
