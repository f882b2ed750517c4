import { createBusyException } from './api-exception';

/** Runs the actions of each key one at a time, and drops those that waited over `maxWaitMs`. */
export class SerialQueue {
  private readonly lastRuns = new Map<string, Promise<unknown>>();

  constructor(private readonly maxWaitMs: number) {}

  async runAction<Result>(key: string, action: () => Promise<Result>): Promise<Result> {
    const deadlineMs = performance.now() + this.maxWaitMs;
    const startAction = (): Promise<Result> => {
      if (performance.now() > deadlineMs) {
        throw createBusyException(`the request waited over maxWaitMs (${this.maxWaitMs})`);
      }
      return action();
    };
    const run = (this.lastRuns.get(key) ?? Promise.resolve()).then(startAction, startAction);
    this.lastRuns.set(key, run);
    try {
      return await run;
    } finally {
      if (this.lastRuns.get(key) === run) {
        this.lastRuns.delete(key);
      }
    }
  }
}
