/** Adds a listener, and returns the function that removes it. */
export type Subscribe<Arguments extends unknown[] = []> = (
  listener: (...args: Arguments) => void,
) => () => void;

/** One run of a task. It collects what the run must release, and catches the run's errors. */
export class TaskScope {
  private isStopped = false;
  private readonly cleanups = new Set<() => unknown>();

  constructor(
    private readonly onError: (error: unknown) => void,
    private readonly pendingActions = new Set<Promise<void>>(),
  ) {}

  /** `cleanup` runs when the scope stops, or at once if it already has. */
  addCleanup(cleanup: () => unknown): void {
    this.cleanups.add(cleanup);
    if (this.isStopped) {
      void this.stopScope();
    }
  }

  /** Calls `action` at once, unless the scope has stopped. A throw or rejection fails the task. */
  runAction(action: () => unknown): void {
    if (this.isStopped) {
      return;
    }
    const completion: Promise<void> = this.reportFailure(action).finally(() =>
      this.pendingActions.delete(completion),
    );
    this.pendingActions.add(completion);
  }

  /** Runs `listener` as an action on each event, until the scope stops. */
  subscribeTo<Arguments extends unknown[]>(
    subscribe: Subscribe<Arguments>,
    listener: (...args: NoInfer<Arguments>) => unknown,
  ): void {
    this.addCleanup(subscribe((...args) => this.runAction(() => listener(...args))));
  }

  /**
   * Runs `onChange` now, and again when an event of `sources` finds an element of `getValues()`
   * changed. Each call gets a child scope, which stops before the next call.
   */
  watchValues<const Values extends readonly unknown[]>(
    sources: Subscribe[],
    getValues: () => Values,
    onChange: (values: Values, childScope: TaskScope) => unknown,
  ): void {
    let current: { values: Values; childScope: TaskScope } | undefined;
    const compareValues = (): void => {
      const values = getValues();
      if (!current?.values.every((value, index) => Object.is(value, values[index]))) {
        void current?.childScope.stopScope();
        const childScope = new TaskScope(this.onError, this.pendingActions);
        current = { values, childScope };
        childScope.runAction(() => onChange(values, childScope));
      }
    };
    this.addCleanup(() => current?.childScope.stopScope());
    sources.forEach(subscribe => this.subscribeTo(subscribe, compareValues));
    this.runAction(compareValues);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.pendingActions.size > 0) {
      await Promise.all(this.pendingActions);
    }
  }

  /** Starts every cleanup at once, and resolves when all have ended, also if some fail. */
  async stopScope(): Promise<void> {
    this.isStopped = true;
    const cleanups = [...this.cleanups];
    this.cleanups.clear();
    await Promise.allSettled(cleanups.map(async cleanup => cleanup()));
  }

  private async reportFailure(action: () => unknown): Promise<void> {
    try {
      await action();
    } catch (error) {
      if (!this.isStopped) {
        this.onError(error);
      }
    }
  }
}
