import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { getDatabaseUrl } from '../testing/getDatabaseUrl';

export interface TestDatabase {
  databaseUrl: string;
  mediaDirectory: string;
  dropDatabase(): Promise<void>;
}

export async function runSql<Row>(connectionString: string, sql: string): Promise<Row[]> {
  const client = new Client({ connectionString });
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

/** An empty PostgreSQL database with an empty media directory. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `stopfolio_test_${randomUUID().replaceAll('-', '')}`;
  await runSql(getDatabaseUrl(), `CREATE DATABASE ${name}`);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'stopfolio-media-'));
  return {
    databaseUrl: Object.assign(new URL(getDatabaseUrl()), { pathname: name }).href,
    mediaDirectory,
    dropDatabase: async () => {
      await runSql(getDatabaseUrl(), `DROP DATABASE ${name}`);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** `directory` has the `database.sql` and the `media` that an earlier release wrote. */
export async function restoreFixture(
  { databaseUrl, mediaDirectory }: Omit<TestDatabase, 'dropDatabase'>,
  directory: string,
): Promise<void> {
  await runSql(databaseUrl, await readFile(join(directory, 'database.sql'), 'utf8'));
  await cp(join(directory, 'media'), mediaDirectory, { recursive: true });
}
