import { Pool, TypeOverrides, types, type QueryResultRow } from 'pg';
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

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  statement: Sql,
): Promise<Row[]> {
  const { rows } = await database.query<Row>(statement);
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  statement: Sql,
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, statement);
  return row ?? null;
}

/** Returns the row of a `statement` that always yields one. */
export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  statement: Sql,
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, statement);
  if (!row) throw new Error(`Statement returned no row: ${statement.text}`);
  return row;
}

/** Runs `statement` and returns whether it selected or changed a row. */
export async function matchesRow(database: Database, statement: Sql): Promise<boolean> {
  const { rowCount } = await database.query(statement);
  return Boolean(rowCount);
}
