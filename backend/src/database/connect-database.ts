import { Logger } from '@nestjs/common';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { join } from 'node:path';
import { Client, Pool } from 'pg';
import { describeError } from '../common/describe-error';

const MIGRATIONS_DIRECTORY = join(__dirname, '../../migrations');
const MIGRATION_LOCK_ID = 7_867_365;
const CONNECT_TIMEOUT_MS = 10_000;
const POOL_TIMEOUT_MS = 30_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: Pool };
/** A database or one of its transactions. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

/** Applies pending migrations, then opens a connection pool. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
  await applyMigrations(databaseUrl).catch((error: Error) => {
    const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
    throw new Error(`DATABASE_URL is not usable: ${message || code}`);
  });
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: POOL_TIMEOUT_MS,
    // Releases an account's lock when the process that holds it hangs.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An unhandled error event, from an idle or a checked-out connection, would end the process.
  const logError = (error: Error): void => Logger.error(describeError(error), 'Database');
  pool.on('error', logError).on('connect', client => client.on('error', logError));
  return drizzle(pool, { casing: 'snake_case' });
}

async function applyMigrations(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  try {
    // Serializes processes that start together. Closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
