import { openDatabaseAsync } from 'expo-sqlite';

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
};
