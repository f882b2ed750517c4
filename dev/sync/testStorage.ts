import type { Persistence } from '@stopfolio/backend/src/app.dependencies';
import { openPersistence } from '@stopfolio/backend/src/database/open-persistence';
import * as schema from '@stopfolio/backend/src/database/schema';
import { createInMemoryPersistence } from '../server/memory/createInMemoryPersistence';
import type { InMemoryTables } from '../server/memory/InMemoryTables';
import {
  createTestDatabase,
  restoreFixture,
  runSql,
  type TestDatabase,
} from './createTestDatabase';
import { inspect } from 'node:util';

export const STORAGE_KINDS = ['memory', 'PostgreSQL'] as const;

export type StorageKind = (typeof STORAGE_KINDS)[number];

export interface TestStorage {
  persistence: Persistence;
  /** Only PostgreSQL storage has one. */
  database?: TestDatabase;
  /** Resolves to the function that restores the database to its present state. */
  createBackup(): Promise<() => Promise<void>>;
  /** Everything in the database, as text. */
  dumpDatabase(): Promise<string>;
  deleteStorage(): Promise<void>;
}

// `accounts` sorts first, so it is restored before the tables that refer to it.
const TABLE_NAMES = Object.keys(schema).sort();

/** PostgreSQL, filled by `restoreFixture`. */
export interface StorageFixture {
  directory: string;
}

export async function createTestStorage(kind: StorageKind | StorageFixture): Promise<TestStorage> {
  return kind === 'memory'
    ? createMemoryStorage()
    : createPostgresStorage(kind === 'PostgreSQL' ? null : kind);
}

function createMemoryStorage(): TestStorage {
  const tables: InMemoryTables = new Map();
  return {
    persistence: createInMemoryPersistence(tables),
    createBackup: async () => {
      const backup = structuredClone(tables);
      return async () => {
        tables.clear();
        structuredClone(backup).forEach((entry, accountId) => tables.set(accountId, entry));
      };
    },
    dumpDatabase: async () => inspect(tables, { depth: null, maxArrayLength: null }),
    deleteStorage: async () => tables.clear(),
  };
}

async function createPostgresStorage(fixture: StorageFixture | null): Promise<TestStorage> {
  const database = await createTestDatabase();
  const { databaseUrl, mediaDirectory, dropDatabase } = database;
  if (fixture) {
    await restoreFixture(database, fixture.directory);
  }
  let backupCount = 0;
  return {
    database,
    persistence: await openPersistence(databaseUrl, mediaDirectory),
    createBackup: async () => {
      const prefix = `backup_${backupCount++}_`;
      const copies = TABLE_NAMES.map(name => `CREATE TABLE ${prefix}${name} AS TABLE ${name}`);
      await runSql(databaseUrl, copies.join(';'));
      return async () => {
        const inserts = TABLE_NAMES.map(
          name => `DELETE FROM ${name}; INSERT INTO ${name} TABLE ${prefix}${name}`,
        );
        await runSql(databaseUrl, inserts.join(';'));
      };
    },
    dumpDatabase: async () => {
      const selects = TABLE_NAMES.map(name => `SELECT ${name}::text AS row FROM ${name}`);
      return JSON.stringify(await runSql(databaseUrl, selects.join(' UNION ALL ')));
    },
    deleteStorage: dropDatabase,
  };
}
