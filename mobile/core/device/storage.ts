export interface KeyValueStorage {
  /** Resolves to null if `key` is absent, and rejects if the storage cannot be read. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

export interface SqliteDriver {
  openConnection: (fileName: string) => Promise<SqliteConnection>;
  /** Requires that the database is closed. Does nothing if it is absent. */
  deleteDatabase: (fileName: string) => Promise<void>;
}
