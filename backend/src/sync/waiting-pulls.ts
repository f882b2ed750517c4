import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { ChangeChannel } from './change.channel';

// Past these counts a pull is answered at once, and its device polls.
const MAX_ACCOUNT_WAIT_COUNT = 20;
const MAX_TOTAL_WAIT_COUNT = 2000;

/** Holds pulls until their account changes. A waiting pull uses no database connection. */
@Injectable()
export class WaitingPulls implements BeforeApplicationShutdown {
  private readonly wakersByAccount = new Map<string, Set<() => void>>();
  private waitCount = 0;
  private isShuttingDown = false;

  constructor(channel: ChangeChannel) {
    channel.addListener(accountId => this.wakePulls(accountId));
  }

  /** Resolves at the account's next change, after `waitMs`, or when `signal` aborts. */
  waitForChange(accountId: string, waitMs: number, signal: AbortSignal): Promise<void> {
    const wakers = this.wakersByAccount.get(accountId) ?? new Set();
    if (
      this.isShuttingDown ||
      wakers.size >= MAX_ACCOUNT_WAIT_COUNT ||
      this.waitCount >= MAX_TOTAL_WAIT_COUNT
    ) {
      return Promise.resolve();
    }
    return new Promise(resolve => {
      const wakePull = (): void => {
        clearTimeout(timer);
        signal.removeEventListener('abort', wakePull);
        wakers.delete(wakePull);
        this.waitCount--;
        if (wakers.size === 0) {
          this.wakersByAccount.delete(accountId);
        }
        resolve();
      };
      const timer = setTimeout(wakePull, waitMs);
      signal.addEventListener('abort', wakePull);
      this.wakersByAccount.set(accountId, wakers.add(wakePull));
      this.waitCount++;
    });
  }

  beforeApplicationShutdown(): void {
    this.isShuttingDown = true;
    this.wakePulls(null);
  }

  private wakePulls(accountId: string | null): void {
    for (const id of accountId === null ? this.wakersByAccount.keys() : [accountId]) {
      this.wakersByAccount.get(id)?.forEach(wakePull => wakePull());
    }
  }
}
