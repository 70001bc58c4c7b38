import { Mutex } from 'async-mutex';

import type { SqliteConnection, SqliteDriver } from '../device/storage';
import type { Unsubscribe } from '../device/system';

import { MIGRATIONS } from './migrations';

export type SqlReader = Pick<SqliteConnection, 'selectRows'>;
export type Transaction = Pick<SqliteConnection, 'selectRows' | 'runStatement'>;

/** One connection behind one mutex. An `operation` must not call `read` or `write` itself. */
export interface Database {
  read: <Result>(operation: (reader: SqlReader) => Promise<Result>) => Promise<Result>;
  /** Runs `operation` in a transaction, and rolls it back if `operation` rejects. */
  write: <Result>(operation: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  onCommit: (handler: () => void) => Unsubscribe;
  /** Rewrites the file, which erases the content of deleted rows. */
  vacuum: () => Promise<void>;
  close: () => Promise<void>;
}

async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK itself fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version');
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await runTransaction(connection, () =>
      connection.executeScript(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}

function getDatabaseFileName(memberId: string): string {
  return `member-${memberId}.db`;
}

/** Deletes the file with its pending changes. The database must be closed. */
export function deleteMemberDatabase(driver: SqliteDriver, memberId: string): Promise<void> {
  return driver.deleteDatabase(getDatabaseFileName(memberId));
}

export async function openMemberDatabase(
  driver: SqliteDriver,
  memberId: string,
): Promise<Database> {
  const connection = await driver.openConnection(getDatabaseFileName(memberId));
  // With FULL, a committed save survives a sudden loss of power.
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  await applyMigrations(connection);

  const mutex = new Mutex();
  const commitHandlers = new Set<() => void>();
  return {
    read: (operation) => mutex.runExclusive(() => operation(connection)),
    write: async (operation) => {
      const result = await mutex.runExclusive(() => runTransaction(connection, operation));
      commitHandlers.forEach((handler) => handler());
      return result;
    },
    onCommit: (handler) => {
      commitHandlers.add(handler);
      return () => commitHandlers.delete(handler);
    },
    vacuum: () => mutex.runExclusive(() => connection.executeScript('VACUUM')),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
