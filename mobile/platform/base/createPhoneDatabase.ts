import type {
  SqlDatabase,
  SqlStatement,
  SqlValue,
} from '@stopfolio/core/foundation/adapters/SqlDatabase';
import SQLite from 'react-native-sqlite-storage';
import { joinInserts } from './joinInserts';

/** On iOS, `Library` is part of the user's own backup; the default location is not. */
const DATABASE_LOCATION = { name: 'stopfolio.db', location: 'Library' } as const;

type Callbacks<Result> = [
  onSuccess: (result: Result) => void,
  onFailure: (reason: { message: string } | string) => void,
];

/** The library's published types misstate these callbacks. */
interface Connection {
  executeSql(sql: string, parameters: SqlValue[], ...callbacks: Callbacks<SQLite.ResultSet>): void;
  transaction(
    addStatements: (transaction: OpenTransaction) => void,
    onFailure: Callbacks<void>[1],
    onSuccess: () => void,
  ): void;
}

interface OpenTransaction {
  executeSql(sql: string, parameters: SqlValue[], ...callbacks: Callbacks<void>): void;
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

/**
 * Sends each statement only after the previous one has succeeded. The driver's batch goes on after
 * an error, and since a full disk ends the transaction, it would commit the rest one by one.
 */
function executeInTurn(connection: Connection, statements: SqlStatement[]): Promise<void> {
  // The driver's own error would be that of its needless ROLLBACK.
  let statementError: { message: string } | string | undefined;
  function executeNext(transaction: OpenTransaction, index = 0): void {
    const statement = statements[index];
    if (statement) {
      transaction.executeSql(
        statement.sql,
        statement.parameters ?? [],
        () => executeNext(transaction, index + 1),
        error => void (statementError = error),
      );
    }
  }
  return callLibrary((onSuccess, onFailure) =>
    connection.transaction(executeNext, error => onFailure(statementError ?? error), onSuccess),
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
      await executeInTurn(openConnection, joinInserts(statements));
    },
    deleteDatabase() {
      connection = undefined;
      return callLibrary((...callbacks) =>
        SQLite.deleteDatabase({ ...DATABASE_LOCATION }, ...callbacks),
      );
    },
  };
}
