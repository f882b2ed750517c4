import { calculateRetryDelayMs } from './calculateRetryDelayMs';

/** Runs `action` one at a time, and after a failure again with exponential backoff. */
export class RetryingTask {
  /** The error of the last completed run, or null. */
  lastError: unknown = null;
  private failureCount = 0;
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isCancelled = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private timerDelayMs = Infinity;

  constructor(
    private readonly action: () => Promise<void>,
    private readonly onStateChange: () => void,
  ) {}

  get isRunning(): boolean {
    return this.activeRun !== null;
  }

  /** Resolves, also on failure, after a run that started no earlier than this call. */
  runNow(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= Promise.resolve().then(() => this.drainRequests());
    return this.activeRun;
  }

  /** Has no effect while a run is scheduled with the same or a shorter delay. */
  scheduleRun(delayMs: number): void {
    if (!this.isCancelled && delayMs < this.timerDelayMs) {
      this.clearTimer();
      this.timerDelayMs = delayMs;
      this.timer = setTimeout(() => {
        this.clearTimer();
        void this.runNow();
      }, delayMs);
    }
  }

  /** Permanent. Resolves once the active run, if any, has ended. */
  async cancelRuns(): Promise<void> {
    this.isCancelled = true;
    this.clearTimer();
    await this.activeRun;
  }

  private clearTimer(): void {
    if (this.timer !== undefined) {
      clearTimeout(this.timer);
    }
    this.timerDelayMs = Infinity;
  }

  private async drainRequests(): Promise<void> {
    this.onStateChange();
    while (this.isRunRequested && !this.isCancelled) {
      this.isRunRequested = false;
      this.clearTimer();
      try {
        await this.action();
        this.lastError = null;
        this.failureCount = 0;
      } catch (error) {
        this.lastError = error;
        this.scheduleRun(calculateRetryDelayMs(this.failureCount++));
      }
    }
    this.activeRun = null;
    this.onStateChange();
  }
}
