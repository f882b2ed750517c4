import { ListenerSet } from '../foundation/async/ListenerSet';

interface AbortSignal {
  readonly aborted: boolean;
  addEventListener?(type: 'abort', listener: () => void): void;
  removeEventListener?(type: 'abort', listener: () => void): void;
}

declare const AbortController: new () => { signal: AbortSignal; abort(): void };

const STALL_TIMEOUT_MS = 30_000;
const SHORT_STALL_TIMEOUT_MS = 3000;

export interface MonitoredRequest {
  /** Aborted when the request stalls, or when the caller's signal is. */
  signal: AbortSignal;
  reportProgress: () => void;
  stopMonitoring: () => void;
}

/** Aborts requests that move no bytes, long before the total timeout that a large file needs. */
export class StallMonitor {
  /** Each stall doubles a path's timeout: a slow link drains its send buffer with no progress event. */
  private readonly stallCountsByPath = new Map<string, number>();
  private readonly shorteningListeners = new ListenerSet();

  monitorRequest({ path, signal }: { path: string; signal?: AbortSignal }): MonitoredRequest {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const stallCount = this.stallCountsByPath.get(path) ?? 0;
    this.stallCountsByPath.delete(path);
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    let shortTimer: ReturnType<typeof setTimeout> | undefined;
    const clearTimers = (): void => {
      [stallTimer, shortTimer].forEach(timer => timer !== undefined && clearTimeout(timer));
      shortTimer = undefined;
    };
    let isStopped = false;
    const reportProgress = (): void => {
      clearTimers();
      // axios throttles its progress events, so one can follow the response.
      if (!isStopped) {
        stallTimer = setTimeout(
          () => {
            this.stallCountsByPath.set(path, stallCount + 1);
            abortRequest();
          },
          STALL_TIMEOUT_MS * 2 ** stallCount,
        );
      }
    };
    const removeListener = this.shorteningListeners.addListener(() => {
      shortTimer ??= signal && setTimeout(abortRequest, SHORT_STALL_TIMEOUT_MS);
    });
    signal?.addEventListener?.('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    reportProgress();
    return {
      signal: controller.signal,
      reportProgress,
      stopMonitoring() {
        isStopped = true;
        clearTimers();
        removeListener();
        signal?.removeEventListener?.('abort', abortRequest);
      },
    };
  }

  /**
   * Aborts each request in flight, unless it makes progress within a few seconds. One without a
   * `signal`, such as a password change, may not be safe to repeat, and keeps its timeout.
   */
  shortenTimeouts(): void {
    this.shorteningListeners.emitEvent();
  }
}
