import type { SqlValue } from '@stopfolio/core/foundation/adapters/SqlDatabase';
import type { Database, SqlJsStatic } from 'sql.js';
import type { PhonePlatform } from '../../phone-bundles/bundlePaths';

interface NativeStatement {
  sql: string;
  params: SqlValue[];
}

/**
 * Follows react-native-sqlite-storage's `SQLite.m` and `SQLitePlugin.java`, on real SQLite. Like
 * them, it runs the rest of a batch after a statement has failed.
 */
export class SqliteModule {
  private database: Database;
  private connectionCount = 0;

  constructor(
    private readonly sqlite: SqlJsStatic,
    private readonly platform: PhonePlatform,
    fileBytes?: Uint8Array,
  ) {
    this.database = new sqlite.Database(fileBytes);
  }

  /** As at the end of the process: an unfinished transaction is lost, and no callback follows. */
  closeConnection(): void {
    this.connectionCount++;
    this.executeStatement({ sql: 'ROLLBACK', params: [] });
  }

  /** Fills the disk, except for `pageCount` pages. */
  limitGrowth(pageCount: number): void {
    const usedCount = Number(this.database.exec('PRAGMA page_count')[0]?.values[0]);
    this.database.exec(`PRAGMA max_page_count = ${usedCount + pageCount}`);
  }

  open = (_options: object, onSuccess: () => void): void => void setTimeout(onSuccess);

  delete = (_options: object, onSuccess: () => void): void => {
    this.database = new this.sqlite.Database();
    onSuccess();
  };

  backgroundExecuteSqlBatch = (
    { executes }: { executes: NativeStatement[] },
    onSuccess: (results: object[]) => void,
  ): void => {
    const results = executes.map(statement => this.executeStatement(statement));
    const { connectionCount } = this;
    setImmediate(() => connectionCount === this.connectionCount && onSuccess(results));
  };

  private executeStatement({ sql, params }: NativeStatement): object {
    const bindsText = this.platform === 'android' && !/^\s*(INSERT|UPDATE|DELETE)/i.test(sql);
    try {
      const rows = this.database
        .exec(sql, bindsText ? params.map(value => String(value ?? '')) : params)
        .flatMap(({ columns, values }) =>
          values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
        );
      return { type: 'success', result: { rows } };
    } catch (error) {
      return { type: 'error', result: { message: (error as Error).message, code: 0 } };
    }
  }
}
