import { ZodError } from 'zod';
import { ApiError } from '../api/ApiError';
import { ListenerSet } from '../foundation/async/ListenerSet';
import type { AccountKeySource, SyncDependencies } from './SyncContext';
import { SyncRunner } from './SyncRunner';

export type SyncFailure = 'blocked' | 'unreachable' | 'serverError' | 'storageError';

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last attempt failed. It is retried automatically. */
  failure: SyncFailure | null;
}

interface SignInState extends AccountKeySource {
  getState(): { status: string };
  subscribeToState(listener: () => void): () => void;
}

interface SyncEngineDependencies extends SyncDependencies {
  account: SignInState;
  abortStalledRequests?(): void;
}

/** Keeps the device in sync for as long as the account is signed in. */
export class SyncEngine {
  private runner: SyncRunner | null = null;
  private activity: SyncActivity = { isSyncing: false, failure: null };
  private isInForeground = true;
  private readonly listeners = new ListenerSet();

  constructor(private readonly dependencies: SyncEngineDependencies) {}

  /** Returns the function that stops it. */
  startSyncing(): () => Promise<void> {
    const { account } = this.dependencies;
    const followAccount = (): Promise<void> =>
      this.setRunning(account.getState().status === 'signedIn');
    const unsubscribe = account.subscribeToState(followAccount);
    void followAccount();
    return () => {
      unsubscribe();
      return this.setRunning(false);
    };
  }

  /** Skips any backoff and retries hung requests. Never rejects: a failure shows in the activity. */
  async syncNow(): Promise<void> {
    if (this.activity.isSyncing) {
      this.dependencies.abortStalledRequests?.();
    }
    await this.runner?.runAllTasks();
  }

  /** Like `syncNow`, and also repeats what the server has refused or sent damaged. */
  async retryAll(): Promise<void> {
    this.runner?.clearRejections();
    await this.syncNow();
  }

  /** Polling pauses in the background, and returning to the foreground syncs. */
  setForeground(isInForeground: boolean): void {
    const hasReturned = isInForeground && !this.isInForeground;
    this.isInForeground = isInForeground;
    if (hasReturned) {
      void this.syncNow();
    }
  }

  /** The result keeps its identity until it changes. */
  readonly getActivity = (): SyncActivity => this.activity;

  readonly subscribeToActivity = this.listeners.addListener;

  private async setRunning(shouldRun: boolean): Promise<void> {
    const { runner } = this;
    if (shouldRun && !runner) {
      this.runner = new SyncRunner(this.dependencies, {
        isInForeground: () => this.isInForeground,
        onStateChange: () => this.publishActivity(),
      });
      void this.syncNow();
    } else if (!shouldRun && runner) {
      this.runner = null;
      this.publishActivity();
      await runner.cancelTasks();
    }
  }

  private publishActivity(): void {
    const tasks = this.runner ? [this.runner.recordTask, ...this.runner.mediaTasks] : [];
    const isSyncing = tasks.some(task => task.isRunning);
    const error = tasks.find(task => task.lastError !== null)?.lastError;
    const failure = error === undefined ? null : classifyError(error);
    if (isSyncing !== this.activity.isSyncing || failure !== this.activity.failure) {
      this.activity = { isSyncing, failure };
      this.listeners.emitEvent();
    }
  }
}

function classifyError(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) {
    return error instanceof ZodError ? 'serverError' : 'storageError';
  }
  if (error.kind === 'rejected') {
    return 'serverError';
  }
  return error.kind === 'blocked' ? 'blocked' : 'unreachable';
}
