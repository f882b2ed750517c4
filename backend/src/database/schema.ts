import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

// Instants are integer milliseconds since the Unix epoch, as in the sync protocol.
const createIntegerColumn = () => bigint({ mode: 'number' });
const createAccountReference = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  recoveryCodeHash: text().notNull(),
  // An account from before encryption has only `legacySalt`, and every other only the three keys.
  legacySalt: text(),
  keyId: text(),
  passwordWrappedKey: text(),
  recoveryWrappedKey: text(),
  checkpoint: createIntegerColumn().notNull().default(0),
  purgedThrough: createIntegerColumn().notNull().default(0),
  byteCount: createIntegerColumn().notNull().default(0),
  needsMediaSweep: boolean().notNull().default(false),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    accountId: createAccountReference(),
    refreshTokenHash: text().notNull().unique('sessions_refresh_token_hash_unique'),
    expiresAt: createIntegerColumn().notNull(),
  },
  table => [index('sessions_by_account').on(table.accountId)],
);

/** Pro from the operator. */
export const grants = pgTable('grants', {
  accountId: createAccountReference().primaryKey(),
  expiresAt: createIntegerColumn(),
});

/** Pro from a store. The primary key lets one purchase serve one account. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    accountId: createAccountReference(),
    sessionId: uuid().notNull(),
    expiresAt: createIntegerColumn().notNull(),
    revokedAt: createIntegerColumn().notNull().default(0),
  },
  table => [index('purchases_by_account').on(table.accountId)],
);

/** Deleted accounts whose records or files may remain. */
export const deletions = pgTable('deletions', { accountId: uuid().primaryKey() });

export const checkpoints = pgTable(
  'checkpoints',
  { accountId: createAccountReference(), checkpoint: createIntegerColumn().notNull() },
  table => [primaryKey({ columns: [table.accountId, table.checkpoint] })],
);

export const media = pgTable(
  'media',
  {
    accountId: createAccountReference(),
    id: uuid().notNull(),
    fileName: uuid().notNull(),
    byteCount: createIntegerColumn().notNull(),
    uploadedAt: createIntegerColumn().notNull(),
    isEncrypted: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.accountId, table.id] })],
);

// The two bulk tables have no foreign key, which would run a trigger for each row. They are written
// only under the account's row lock, and deleted in batches after the account.

export const versions = pgTable(
  'versions',
  { accountId: uuid().notNull(), versionId: uuid().notNull() },
  table => [primaryKey({ columns: [table.accountId, table.versionId] })],
);

export const records = pgTable(
  'records',
  {
    accountId: uuid().notNull(),
    id: uuid().notNull(),
    changedAt: createIntegerColumn().notNull(),
    deleted: boolean().notNull(),
    type: text().notNull(),
    json: text().notNull(),
    isEncrypted: boolean().notNull().default(false),
  },
  // Each query can use only one of these indexes. Otherwise the planner, which has no statistics
  // for a new account, may scan all of the account's rows for every key.
  table => [
    primaryKey({ columns: [table.id, table.accountId, table.type] }),
    index('records_by_change')
      .on(table.accountId, table.changedAt)
      .where(sql`changed_at > 0`),
    index('tombstones_by_change')
      .on(table.accountId, table.changedAt)
      .where(sql`deleted`),
    index('plaintext_by_account')
      .on(table.accountId)
      .where(sql`NOT is_encrypted`),
  ],
);
