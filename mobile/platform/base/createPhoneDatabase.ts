import type { SqlDatabase, SqlValue } from '@stopfolio/core/adapters/SqlDatabase';
import SQLite from 'react-native-sqlite-storage';

/** On iOS, `Library` is part of the user's own backup; the default location is not. */
const DATABASE_LOCATION = { name: 'stopfolio.db', location: 'Library' } as const;

/** The library's published types omit `sqlBatch`. */
interface Connection extends SQLite.SQLiteDatabase {
  sqlBatch(
    statements: [string, SqlValue[]][],
    onSuccess: () => void,
    onFailure: (error: unknown) => void,
  ): void;
}

SQLite.enablePromise(true);

/** The library rejects with plain objects and strings. */
function throwAsError(reason: { message?: string } | string): never {
  throw new Error(typeof reason === 'string' ? reason : reason.message);
}

export function createPhoneDatabase(): SqlDatabase {
  let connection: Promise<Connection> | undefined;

  function getConnection(): Promise<Connection> {
    connection ??= (SQLite.openDatabase({ ...DATABASE_LOCATION }) as Promise<Connection>).catch(
      reason => {
        connection = undefined;
        return throwAsError(reason);
      },
    );
    return connection;
  }

  return {
    async queryRows(sql, parameters = []) {
      const [result] = await (
        await getConnection()
      )
        .executeSql(sql, parameters)
        .catch(throwAsError);
      return result.rows.raw();
    },
    async executeBatch(statements) {
      const openConnection = await getConnection();
      await new Promise<void>((resolve, reject) =>
        openConnection.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          resolve,
          reject,
        ),
      ).catch(throwAsError);
    },
    async deleteDatabase() {
      connection = undefined;
      await SQLite.deleteDatabase({ ...DATABASE_LOCATION }).catch(throwAsError);
    },
  };
}
