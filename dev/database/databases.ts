import { randomUUID } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

import { getDatabaseUrl } from './environment';

const MAINTENANCE_DATABASE_NAME = 'postgres';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs `operation` on the server of `databaseUrl`, whose own database need not exist. */
async function withMaintenanceConnection(
  databaseUrl: string,
  operation: (connection: Client) => Promise<unknown>,
): Promise<void> {
  let connection: Client | undefined;
  try {
    connection = new Client(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME));
    await connection.connect();
    await operation(connection);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL in .env to ` +
        'postgres://USER:PASSWORD@HOST:PORT/bargemark_dev with a user that may create databases.',
      { cause: error },
    );
  } finally {
    await connection?.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return withMaintenanceConnection(databaseUrl, async (connection) => {
    const name = getDatabaseName(databaseUrl);
    const existing = await connection.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount === 0)
      await connection.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

/** Creates a uniquely named database, empty or as a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const serverUrl = getDatabaseUrl();
  const name = `bargemark_test_${randomUUID().replaceAll('-', '')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await withMaintenanceConnection(serverUrl, (connection) =>
    connection.query(`CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)}`),
  );
  return replaceDatabaseName(serverUrl, name);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenanceConnection(databaseUrl, (connection) =>
    connection.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}
