import type { SendBackMode } from '@bargemark/domain';
import type { Pool } from 'pg';
import sql from 'sql-template-tag';

import { prepareStatement, queryRow, type Database } from './pool';

/** A transaction that holds an organization's row lock. Every write to a synced row needs one. */
export interface Change {
  transaction: Database;
  orgId: string;
  /** The value to stamp on each changed row. */
  sequence: number;
  /** Read with the lock, so it cannot change before the commit. */
  sendBackMode: SendBackMode;
}

type Operation<Result> = (transaction: Database) => Promise<Result>;

async function runTransaction<Result>(
  pool: Pool,
  beginStatement: string,
  operation: Operation<Result>,
): Promise<Result> {
  const connection = await pool.connect();
  let isBroken = false;
  try {
    await connection.query(beginStatement);
    const result = await operation(connection);
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    await connection.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    connection.release(isBroken);
  }
}

export function withTransaction<Result>(pool: Pool, operation: Operation<Result>): Promise<Result> {
  return runTransaction(pool, 'BEGIN', operation);
}

export function withSnapshot<Result>(pool: Pool, operation: Operation<Result>): Promise<Result> {
  return runTransaction(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', operation);
}

/**
 * Increments the organization's change sequence (sync rule 11). The row lock is held until commit,
 * so sequence values become visible in ascending order and an organization's writes run serially.
 */
export async function beginChange(transaction: Database, orgId: string): Promise<Change> {
  const row = await queryRow<Pick<Change, 'sequence' | 'sendBackMode'>>(
    transaction,
    prepareStatement(sql`
      UPDATE organizations SET change_sequence = change_sequence + 1 WHERE id = ${orgId}
      RETURNING change_sequence AS sequence, send_back_mode AS "sendBackMode"`),
  );
  return { transaction, orgId, ...row };
}

export function withChange<Result>(
  pool: Pool,
  orgId: string,
  operation: (change: Change) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async (transaction) =>
    operation(await beginChange(transaction, orgId)),
  );
}
