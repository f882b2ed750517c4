import { Logger } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client, Pool } from 'pg';
import { describeError } from '../common/describe-error';

export const MIGRATIONS_DIRECTORY = join(__dirname, '../../migrations');
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
/** For a connection and for each statement. */
export const DATABASE_TIMEOUT_MS = 10_000;

const MIGRATION_LOCK_ID = 7_867_365;
const CLOSE_TIMEOUT_MS = 2000;

/**
 * A database or one of its transactions. Drizzle's `transaction` is omitted because it leaks its
 * connection when `BEGIN` fails: use `runTransaction`.
 */
export type QueryRunner = Omit<NodePgDatabase, 'transaction'>;
export type Database = QueryRunner & { $client: Pool };

/** Applies pending migrations, then opens a connection pool. */
export async function connectDatabase(
  databaseUrl: string,
  timeoutMs = DATABASE_TIMEOUT_MS,
): Promise<Database> {
  await runWithConnection(databaseUrl, applyMigrations);
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    // Ends the wait for a database that does not even report its own timeout.
    query_timeout: 1.1 * timeoutMs,
    // Releases an account's lock when the process that holds it hangs or is cut off.
    idle_in_transaction_session_timeout: 3 * timeoutMs,
  });
  pool.on('error', logError).on('connect', client => client.on('error', logError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Does not wait for a database that has stopped answering. */
export function closeDatabase(database: Database): Promise<void> {
  return Promise.race([database.$client.end(), sleep(CLOSE_TIMEOUT_MS, undefined, { ref: false })]);
}

/** Uses a connection outside the pool, with no statement timeout. Errors are worded for operators. */
export async function runWithConnection<Result>(
  connectionString: string,
  action: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS });
  try {
    await client.on('error', logError).connect();
    return await action(client).finally(() => client.end());
  } catch (error) {
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new Error(`DATABASE_URL is not usable: ${message || code}`);
  }
}

async function applyMigrations(client: Client): Promise<void> {
  // Serializes processes that start together. Closing the connection releases the lock.
  await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
  await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
}

/** An unhandled error event, from an idle or a checked-out connection, would end the process. */
function logError(error: Error): void {
  Logger.error(describeError(error), 'Database');
}
