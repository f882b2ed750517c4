import { calculatePollDelayMs } from '../foundation/async/calculateRetryDelayMs';
import type { StoreChange } from '../storage/Transaction';
import { downloadMedia } from './downloadMedia';
import { hasClearedMediaStates } from './mediaStates';
import { RetryingTask } from '../foundation/async/RetryingTask';
import { RecordSyncTask } from './RecordSyncTask';
import { replacePlaintext } from './replacePlaintext';
import type { SyncContext, SyncDependencies } from './SyncContext';
import { uploadMedia } from './uploadMedia';

declare const AbortController: new () => { signal: SyncContext['signal']; abort(): void };

/** Lets a burst of writes, such as ticking off a packing list, share one request. */
const WRITE_DELAY_MS = 500;

export interface SyncRunnerCallbacks {
  isInForeground(): boolean;
  onStateChange(): void;
}

/** Syncs for one signed-in session. Records, uploads and downloads never wait for each other. */
export class SyncRunner {
  readonly recordTask: RetryingTask;
  readonly mediaTasks: RetryingTask[];
  private readonly recordSync: RecordSyncTask;
  private readonly abortController = new AbortController();
  private readonly unsubscribe: () => void;

  constructor(
    dependencies: SyncDependencies,
    { isInForeground, onStateChange }: SyncRunnerCallbacks,
  ) {
    const context = { ...dependencies, signal: this.abortController.signal };
    /** `transferFiles` resolves to whether it waits for another device, and is then repeated. */
    const createMediaTask = (transferFiles: () => Promise<boolean>): RetryingTask => {
      let pollCount = 0;
      const task: RetryingTask = new RetryingTask(async () => {
        if (!(await transferFiles())) {
          pollCount = 0;
        } else if (isInForeground()) {
          task.scheduleRun(calculatePollDelayMs(pollCount++));
        }
      }, onStateChange);
      return task;
    };
    this.recordSync = new RecordSyncTask(context, isInForeground, onStateChange);
    this.recordTask = this.recordSync.task;
    this.mediaTasks = [
      createMediaTask(() => uploadMedia(context).then(() => replacePlaintext(context))),
      createMediaTask(async () => (await downloadMedia(context)) > 0),
    ];
    this.unsubscribe = dependencies.store.subscribeToChanges(change => this.handleChange(change));
  }

  /** Skips any backoff. Resolves, also on failure, after records and then media have been tried. */
  async runAllTasks(): Promise<void> {
    await this.recordTask.runNow();
    await Promise.all(this.mediaTasks.map(task => task.runNow()));
  }

  /** Takes effect in the next run. */
  clearRejections(): void {
    this.recordSync.clearsRejections = true;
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
