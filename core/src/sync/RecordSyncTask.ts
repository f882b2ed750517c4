import { calculatePollDelayMs } from '../foundation/async/calculateRetryDelayMs';
import { RetryingTask } from '../foundation/async/RetryingTask';
import { MAX_PULL_WAIT_MS } from './protocol';
import { fetchPage, type DecodedPage } from './pullChanges';
import { clearRejections } from './syncBacklog';
import { runSyncTransaction, type SyncContext } from './SyncContext';
import { LAST_SYNC_TIME_KEY, loadPosition, type SyncPosition } from './syncPosition';
import { syncFetchedPage, syncRecords } from './syncRecords';

declare const AbortController: new () => { signal: SyncContext['signal']; abort(): void };

/** Runs cycles, and between them keeps one pull waiting for the changes of other devices. */
export class RecordSyncTask {
  readonly task: RetryingTask;
  /** Set to have the next cycle start with `clearRejections`, which must not overlap a pull. */
  clearsRejections = false;
  private waitController = new AbortController();
  private fetched: { position: SyncPosition; page: DecodedPage } | null = null;
  private failedWaitCount = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly isInForeground: () => boolean,
    onStateChange: () => void,
  ) {
    this.task = new RetryingTask(() => this.runCycle(), onStateChange);
    context.signal.addEventListener?.('abort', () => this.waitController.abort());
  }

  private async runCycle(): Promise<void> {
    const { context, fetched, clearsRejections } = this;
    this.waitController.abort();
    this.fetched = null;
    this.clearsRejections = false;
    if (clearsRejections) {
      await clearRejections(context.store);
    }
    await (fetched && !clearsRejections
      ? syncFetchedPage(context, fetched.position, fetched.page)
      : syncRecords(context));
    await runSyncTransaction(context, transaction =>
      transaction.setLocalValue(LAST_SYNC_TIME_KEY, transaction.timeMs),
    );
    const position = await loadPosition(context);
    if (this.isInForeground() && !context.signal.aborted) {
      void this.waitForChange(position);
    }
  }

  private async waitForChange(position: SyncPosition): Promise<void> {
    this.waitController = new AbortController();
    const { signal } = this.waitController;
    let isEarly = true;
    const timer = setTimeout(() => (isEarly = false), MAX_PULL_WAIT_MS / 2);
    const page = await fetchPage({ ...this.context, signal }, position, MAX_PULL_WAIT_MS).catch(
      () => null,
    );
    clearTimeout(timer);
    if (signal.aborted) {
      return;
    }
    if (!page || (isEarly && page.checkpoint === position.checkpoint)) {
      // The server or a proxy does not hold requests. The cycle reports a failure that lasts.
      this.task.scheduleRun(calculatePollDelayMs(this.failedWaitCount++));
    } else {
      this.failedWaitCount = 0;
      this.fetched = { position, page };
      await this.task.runNow();
    }
  }
}
