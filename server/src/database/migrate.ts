import { runner } from 'node-pg-migrate';
import path from 'node:path';
import { Client } from 'pg';
import type { Logger } from 'pino';

import { installMailQueue } from '../mail/mailQueue';

const MIGRATION_DIRECTORY = path.join(__dirname, '../../migrations');

/** Applies pending migrations. Processes that start at the same time run it one after another. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const connection = new Client(databaseUrl);
  await connection.connect();
  try {
    // This lock also covers the queue's installation, which can deadlock when it runs twice at once.
    await connection.query(`SELECT pg_advisory_lock(hashtext('bargemark.migrations'))`);
    await runner({
      dbClient: connection,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    await installMailQueue(connection);
  } finally {
    await connection.end();
  }
}
