export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** A SQLite connection. SQL must run on Android's SQLite 3.9; see docs/architecture.md. */
export interface SqlDatabase {
  /** `null` is not a valid parameter: Android binds it as an empty string in a query. */
  queryRows<Row>(sql: string, parameters?: (string | number)[]): Promise<Row[]>;
  /** Runs `statements` in one transaction: all of them take effect, or none. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  /** Removes the database file. The next call opens a new, empty database. */
  deleteDatabase(): Promise<void>;
}
