import type { SqlDatabase, SqlStatement } from '@stopfolio/core/foundation/adapters/SqlDatabase';
import { TextDecoder } from 'node:util';
import initSqlJs, { type Database, type SqlJsStatic, type Statement } from 'sql.js';
import { assertAndroidSql } from './assertAndroidSql';

/** Real SQLite in WebAssembly, restricted to what Android's driver does. */
export class InMemoryDatabase implements SqlDatabase {
  /** While set, every write fails with this error, as on a full disk. */
  writeError: Error | null = null;
  private connection: Database;
  private readonly preparedStatements = new Map<string, Statement>();

  constructor(
    private readonly sqlite: SqlJsStatic,
    fileBytes?: Uint8Array,
  ) {
    this.connection = new sqlite.Database(fileBytes);
  }

  async queryRows<Row>(sql: string, parameters: (string | number)[] = []): Promise<Row[]> {
    assertAndroidSql(sql, parameters);
    const statement = this.prepareStatement({ sql });
    try {
      // Android binds every query parameter as text.
      statement.bind(parameters.map(String));
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.reset();
    }
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    if (this.writeError) {
      throw this.writeError;
    }
    this.connection.run('BEGIN');
    try {
      statements.forEach(statement => this.prepareStatement(statement).run(statement.parameters));
      this.connection.run('COMMIT');
    } catch (error) {
      this.connection.run('ROLLBACK');
      throw error;
    }
  }

  async deleteDatabase(): Promise<void> {
    this.preparedStatements.clear();
    this.connection.close();
    this.connection = new this.sqlite.Database();
  }

  exportFileBytes(): Uint8Array {
    // Exporting reopens the connection, which frees its statements.
    this.preparedStatements.clear();
    return this.connection.export();
  }

  private prepareStatement({ sql, parameters = [] }: SqlStatement): Statement {
    let statement = this.preparedStatements.get(sql);
    if (!statement) {
      assertAndroidSql(sql, parameters);
      statement = this.connection.prepare(sql);
      this.preparedStatements.set(sql, statement);
    }
    return statement;
  }
}

export function loadSqlite(): Promise<SqlJsStatic> {
  // The loader constructs a TextDecoder, which the Hermes test setup removes.
  const previousGlobals = { TextDecoder: globalThis.TextDecoder };
  Object.assign(globalThis, { TextDecoder });
  const sqlitePromise = initSqlJs();
  Object.assign(globalThis, previousGlobals);
  return sqlitePromise;
}

export async function createInMemoryDatabase(fileBytes?: Uint8Array): Promise<InMemoryDatabase> {
  return new InMemoryDatabase(await loadSqlite(), fileBytes);
}
