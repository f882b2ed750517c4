import initSqlite, {
  type Database,
  type PreparedStatement,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import type { SqlDatabase, SqlStatement } from '@stopfolio/core/foundation/adapters/SqlDatabase';
import { expose } from 'comlink';
import { openDirectory, type WorkerFileHandle } from './privateFileSystem';

const DIRECTORY_NAME = 'database';
const FILE_NAME = '/stopfolio.db';
/** The database, its journal and a temporary file. */
const POOL_CAPACITY = 3;
const RELEASE_TIMEOUT_MS = 10_000;
const RELEASE_POLL_INTERVAL_MS = 20;

/**
 * A closed tab's worker can hold its file handles a little longer than its lock. The library removes
 * its storage directory when it cannot open a file, so it starts only once every file is free.
 */
async function waitForReleasedFiles(
  directory: FileSystemDirectoryHandle,
  deadlineMs: number,
): Promise<void> {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') {
      await waitForReleasedFiles(handle, deadlineMs);
      continue;
    }
    try {
      (await (handle as WorkerFileHandle).createSyncAccessHandle()).close();
    } catch (error) {
      if (performance.now() > deadlineMs) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, RELEASE_POLL_INTERVAL_MS));
      return waitForReleasedFiles(directory, deadlineMs);
    }
  }
}

async function openPool(): Promise<SAHPoolUtil> {
  const [sqlite] = await Promise.all([
    sqliteStart,
    openDirectory(DIRECTORY_NAME).then(directory =>
      waitForReleasedFiles(directory, performance.now() + RELEASE_TIMEOUT_MS),
    ),
  ]);
  const openedPool = await sqlite.installOpfsSAHPoolVfs({
    directory: DIRECTORY_NAME,
    initialCapacity: POOL_CAPACITY,
  });
  // `initialCapacity` applies only to an empty pool, and an interrupted first start leaves a partial one.
  await openedPool.reserveMinimumCapacity(POOL_CAPACITY);
  return openedPool;
}

// Only the pool VFS is used. The others would each start a worker of their own.
Object.assign(globalThis, {
  sqlite3ApiConfig: {
    disable: { vfs: { kvvfs: true, opfs: true, 'opfs-vfs': true, 'opfs-wl': true } },
  },
});

// This touches no storage, so it need not wait for the tab's lock.
const sqliteStart = initSqlite();

let pool: Promise<SAHPoolUtil> | undefined;
let connection: Database | undefined;

async function getConnection(): Promise<Database> {
  pool ??= openPool().catch(error => {
    pool = undefined;
    throw error;
  });
  const { OpfsSAHPoolDb } = await pool;
  connection ??= new OpfsSAHPoolDb(FILE_NAME).exec(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE; PRAGMA secure_delete = ON',
  );
  return connection;
}

function executeStatements(database: Database, statements: SqlStatement[]): void {
  const preparedStatements = new Map<string, PreparedStatement>();
  try {
    for (const { sql, parameters } of statements) {
      const statement = preparedStatements.get(sql) ?? database.prepare(sql);
      preparedStatements.set(sql, statement);
      (parameters?.length ? statement.bind(parameters) : statement).stepReset();
    }
  } finally {
    preparedStatements.forEach(statement => statement.finalize());
  }
}

expose({
  async queryRows<Row>(sql: string, parameters: (string | number)[] = []) {
    return (await getConnection()).selectObjects(
      sql,
      parameters.length > 0 ? parameters : undefined,
    ) as Row[];
  },
  async executeBatch(statements) {
    const database = await getConnection();
    try {
      executeStatements(database, [{ sql: 'BEGIN' }, ...statements, { sql: 'COMMIT' }]);
    } catch (error) {
      // Closing rolls back. An explicit ROLLBACK would fail, and hide `error`, after a full disk.
      database.close();
      connection = undefined;
      throw error;
    }
  },
  async deleteDatabase() {
    connection?.close();
    connection = undefined;
    pool = pool?.then(async openedPool => {
      await openedPool.wipeFiles();
      return openedPool;
    });
    await pool;
  },
} satisfies SqlDatabase);
