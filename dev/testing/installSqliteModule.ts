import { NativeModules } from 'react-native';
import type { SqlValue } from 'sql.js';
import { loadSqlite } from './InMemoryDatabase';

interface NativeStatement {
  sql: string;
  params: SqlValue[];
}

/** Implements react-native-sqlite-storage's native module on real SQLite, so that its JavaScript runs. */
export async function installSqliteModule(): Promise<void> {
  const { Database } = await loadSqlite();
  let database = new Database();

  function executeStatement({ sql, params }: NativeStatement): object {
    try {
      const rows = database
        .exec(sql, params)
        .flatMap(({ columns, values }) =>
          values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
        );
      return { type: 'success', result: { rows } };
    } catch (error) {
      return { type: 'error', result: { message: (error as Error).message, code: 0 } };
    }
  }

  NativeModules.SQLite = {
    open: jest.fn((_options, onSuccess) => setTimeout(onSuccess)),
    delete(_options: object, onSuccess: () => void) {
      database = new Database();
      onSuccess();
    },
    backgroundExecuteSqlBatch: (
      { executes }: { executes: NativeStatement[] },
      onSuccess: (results: object[]) => void,
    ) => setTimeout(() => onSuccess(executes.map(executeStatement))),
  };
}
