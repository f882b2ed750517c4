import type { SqlDatabase } from '@stopfolio/core/foundation/adapters/SqlDatabase';
import { wrap } from 'comlink';

export interface BrowserDatabase extends SqlDatabase {
  /** Opens the file ahead of the first call, which repeats and reports a failed attempt. */
  openEarly(): void;
}

export function createBrowserDatabase(): BrowserDatabase {
  const worker = new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' });
  const remote = wrap<SqlDatabase>(worker) as SqlDatabase;
  // A call to a worker whose script failed would never settle.
  const workerStart = new Promise((resolve, reject) => {
    worker.onerror = event => reject(new Error(`the database worker failed: ${event.message}`));
    worker.addEventListener('message', resolve, { once: true });
  });
  const watchCall = <Result>(call: Promise<Result>): Promise<Result> =>
    Promise.all([call, workerStart]).then(([result]) => result);
  /* eslint-disable no-restricted-syntax -- This is the adapter itself. */
  return {
    openEarly: () =>
      void watchCall(remote.queryRows('SELECT count(*) FROM sqlite_master')).catch(() => undefined),
    queryRows: (sql, parameters) => watchCall(remote.queryRows(sql, parameters)),
    executeBatch: statements => watchCall(remote.executeBatch(statements)),
    deleteDatabase: () => watchCall(remote.deleteDatabase()),
  };
}
