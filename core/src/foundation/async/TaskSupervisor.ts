import { calculateRetryDelayMs } from './calculateRetryDelayMs';
import { ListenerSet } from './ListenerSet';
import { TaskScope } from './TaskScope';

/** A run that has been idle and then lasts this long resets the backoff. */
const STABLE_RUN_MS = 60_000;

/** Starts one run of a task. The run stops with its `scope`. */
export type StartTask = (scope: TaskScope) => unknown;

interface SupervisedTask {
  startRun: StartTask;
  /** Null while the task waits for its restart. */
  scope: TaskScope | null;
  /** Resolves when the previous run has released everything. */
  previousStop?: Promise<void>;
  /** Restarts a failed task, or resets the backoff of a running one. */
  timer?: ReturnType<typeof setTimeout>;
  failureCount: number;
  hasFailed: boolean;
}

/** Runs tasks independently of each other, and restarts a failed one with exponential backoff. */
export class TaskSupervisor<Name extends string> {
  private readonly tasks = new Map<Name, SupervisedTask>();
  private readonly listeners = new ListenerSet();
  private failedTaskNames: Name[] = [];

  constructor(private readonly logError: (name: Name, error: unknown) => void) {}

  /**
   * A task is listed from its failure until a later run has finished its initial work. The result
   * keeps its identity until it changes.
   */
  readonly getFailedTaskNames = (): Name[] => this.failedTaskNames;

  readonly subscribeToFailures = this.listeners.addListener;

  /** Skips the backoff. */
  readonly restartFailedTasks = (): void => {
    this.tasks.forEach((task, name) => task.scope ?? this.runTask(name, task));
  };

  startTask(name: Name, startRun: StartTask): void {
    if (this.tasks.has(name)) {
      throw new Error(`a task with name (${name}) has already been started`);
    }
    const task: SupervisedTask = { startRun, scope: null, failureCount: 0, hasFailed: false };
    this.tasks.set(name, task);
    void this.runTask(name, task);
  }

  stopTasks(): void {
    this.tasks.forEach(stopRun);
    this.tasks.clear();
    this.publishFailures();
  }

  private async runTask(name: Name, task: SupervisedTask): Promise<void> {
    clearTimer(task);
    const scope = new TaskScope(error => this.handleFailure(name, task, error));
    task.scope = scope;
    await task.previousStop;
    scope.runAction(() => task.startRun(scope));
    await scope.waitUntilIdle();
    if (task.hasFailed && task.scope === scope) {
      task.hasFailed = false;
      task.timer = setTimeout(() => {
        task.failureCount = 0;
      }, STABLE_RUN_MS);
      this.publishFailures();
    }
  }

  private handleFailure(name: Name, task: SupervisedTask, error: unknown): void {
    stopRun(task);
    task.hasFailed = true;
    task.timer = setTimeout(
      () => void this.runTask(name, task),
      calculateRetryDelayMs(task.failureCount++),
    );
    this.logError(name, error);
    this.publishFailures();
  }

  private publishFailures(): void {
    const names = [...this.tasks].filter(([, task]) => task.hasFailed).map(([name]) => name);
    if (names.join() !== this.failedTaskNames.join()) {
      this.failedTaskNames = names;
      this.listeners.emitEvent();
    }
  }
}

function stopRun(task: SupervisedTask): void {
  clearTimer(task);
  task.previousStop = task.scope?.stopScope();
  task.scope = null;
}

function clearTimer({ timer }: SupervisedTask): void {
  if (timer !== undefined) {
    clearTimeout(timer);
  }
}
