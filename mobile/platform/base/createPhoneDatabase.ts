import type { SqlDatabase, SqlValue } from '@stopfolio/core/foundation/adapters/SqlDatabase';
import SQLite from 'react-native-sqlite-storage';

/** On iOS, `Library` is part of the user's own backup; the default location is not. */
const DATABASE_LOCATION = { name: 'stopfolio.db', location: 'Library' } as const;

type Callbacks<Result> = [
  onSuccess: (result: Result) => void,
  onFailure: (reason: { message: string } | string) => void,
];

/** The library's published types omit `sqlBatch` and misstate the callback of `executeSql`. */
interface Connection {
  executeSql(sql: string, parameters: SqlValue[], ...callbacks: Callbacks<SQLite.ResultSet>): void;
  sqlBatch(statements: [string, SqlValue[]][], ...callbacks: Callbacks<void>): void;
}

/** The library's own promise mode resolves `openDatabase` even when opening fails. */
function callLibrary<Result = void>(
  callDriver: (...callbacks: Callbacks<Result>) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    callDriver(resolve, reason =>
      reject(new Error(typeof reason === 'string' ? reason : reason.message)),
    ),
  );
}

export function createPhoneDatabase(): SqlDatabase {
  let connection: Promise<unknown> | undefined;

  function getConnection(): Promise<Connection> {
    connection ??= callLibrary<unknown>((...callbacks) =>
      SQLite.openDatabase({ ...DATABASE_LOCATION }, ...callbacks),
    ).catch(error => {
      connection = undefined;
      throw error;
    });
    return connection as Promise<Connection>;
  }

  return {
    async queryRows(sql, parameters = []) {
      const openConnection = await getConnection();
      const { rows } = await callLibrary<SQLite.ResultSet>((...callbacks) =>
        openConnection.executeSql(sql, parameters, ...callbacks),
      );
      return rows.raw();
    },
    async executeBatch(statements) {
      const openConnection = await getConnection();
      await callLibrary((...callbacks) =>
        openConnection.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          ...callbacks,
        ),
      );
    },
    deleteDatabase() {
      connection = undefined;
      return callLibrary((...callbacks) =>
        SQLite.deleteDatabase({ ...DATABASE_LOCATION }, ...callbacks),
      );
    },
  };
}
