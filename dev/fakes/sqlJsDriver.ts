import type {
  SqliteConnection,
  SqliteDriver,
  SqlValue,
} from '@bargemark/mobile/core/device/storage';
import initSqlJs, { type Database } from 'sql.js';

interface DatabaseFile {
  /** The content at the time when the last connection closed. */
  bytes: Uint8Array | null;
  database: Database | null;
  connectionCount: number;
}

function selectRows<Row>(database: Database, sql: string, parameters?: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function createConnection(database: Database, releaseFile: () => void): SqliteConnection {
  let isClosed = false;

  function runOperation<Result>(operation: () => Result): Promise<Result> {
    return isClosed
      ? Promise.reject(new Error('The SQLite connection is closed'))
      : new Promise((resolve) => resolve(operation()));
  }

  return {
    executeScript: (sql) => runOperation(() => void database.run(sql)),
    runStatement: (sql, parameters = []) => runOperation(() => void database.run(sql, parameters)),
    selectRows: (sql, parameters) => runOperation(() => selectRows(database, sql, parameters)),
    close: () =>
      runOperation(() => {
        isClosed = true;
        releaseFile();
      }),
  };
}

/** Returns real SQLite in memory. A file keeps its content while the driver exists. */
export function createSqlJsDriver(): SqliteDriver {
  const files = new Map<string, DatabaseFile>();
  return {
    openConnection: async (fileName) => {
      const sqlJs = await initSqlJs();
      const file = files.get(fileName) ?? { bytes: null, database: null, connectionCount: 0 };
      const database = (file.database ??= new sqlJs.Database(file.bytes));
      file.connectionCount += 1;
      files.set(fileName, file);

      return createConnection(database, () => {
        file.connectionCount -= 1;
        if (file.connectionCount === 0) {
          // Closing discards an open transaction. The savepoint makes ROLLBACK valid without one.
          database.run('SAVEPOINT closing; ROLLBACK');
          file.bytes = database.export();
          file.database = null;
          database.close();
        }
      });
    },
    deleteDatabase: (fileName) => {
      files.delete(fileName);
      return Promise.resolve();
    },
  };
}
