import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteDriver } from '../storage';

export const sqliteDriver: SqliteDriver = {
  openConnection: async (fileName) => {
    // A cached connection would share its open transaction with a caller that holds another mutex.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      executeScript: (sql) => database.execAsync(sql),
      runStatement: async (sql, parameters = []) => {
        await database.runAsync(sql, parameters);
      },
      selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  deleteDatabase: async (fileName) => {
    // deleteDatabaseAsync rejects if the file is absent, and leaves a write-ahead log behind.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    await database.execAsync('PRAGMA journal_mode = DELETE').finally(() => database.closeAsync());
    await deleteDatabaseAsync(fileName);
  },
};
