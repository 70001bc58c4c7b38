import { hash } from 'node:crypto';
import { Pool, TypeOverrides, types, type QueryConfig, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';
import type { Sql } from 'sql-template-tag';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;

/** The pool, or the connection of a transaction. */
export type Database = Pick<Pool, 'query'>;

/** Makes columns arrive in the types of the API: numbers, YYYY-MM-DD and ISO 8601. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    types: createTypeParsers(),
    max: MAX_CONNECTION_COUNT,
    // A connection sends concurrent queries without waiting, and PostgreSQL runs them in order.
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // A process that hangs must not hold an organization's row lock against the other processes.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });

  // An `error` event without a listener ends the process. The pool reports idle connections; a
  // checked-out connection also rejects its query, so the caller reports that error.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection failed'));
  pool.on('connect', (connection) => connection.on('error', () => undefined));
  return pool;
}

/**
 * Names `statement`, so each connection parses it once and can reuse its plan. This suits frequent
 * access by key, where planning takes longer than execution and does not depend on the values.
 */
export function prepareStatement({ text, values }: Sql): QueryConfig {
  return { name: hash('sha1', text), text, values };
}

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  statement: QueryConfig,
): Promise<Row[]> {
  const { rows } = await database.query<Row>(statement);
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  statement: QueryConfig,
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, statement);
  return row ?? null;
}

/** Returns the row of a `statement` that always yields one. */
export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  statement: QueryConfig,
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, statement);
  if (!row) throw new Error(`Statement returned no row: ${statement.text}`);
  return row;
}

/** Runs `statement` and returns whether it selected or changed a row. */
export async function matchesRow(database: Database, statement: QueryConfig): Promise<boolean> {
  const { rowCount } = await database.query(statement);
  return Boolean(rowCount);
}
