import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import { DRIZZLE_OPTIONS, type Database, type QueryRunner } from './connect-database';
import { isDatabaseOutage } from './is-database-outage';

const runners = new WeakMap<PoolClient, QueryRunner>();

/** Commits if `action` resolves. A connection in an unknown state is closed, never reused. */
export async function runTransaction<Result>(
  database: Database,
  action: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: Error) => {
    throw new DrizzleQueryError('BEGIN', [], error);
  });
  const runner = runners.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  runners.set(client, runner);
  let isReusable = false;
  try {
    await runner.execute(sql`BEGIN`);
    const result = await action(runner);
    await runner.execute(sql`COMMIT`);
    isReusable = true;
    return result;
  } catch (error) {
    if (!isDatabaseOutage(error)) {
      await runner.execute(sql`ROLLBACK`);
      isReusable = true;
    }
    throw error;
  } finally {
    client.release(!isReusable);
  }
}
