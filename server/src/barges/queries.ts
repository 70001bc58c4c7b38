import {
  assertUnused,
  type Actor,
  type Barge,
  type BargeFields,
  type DisplacementTable,
  type RecordUsage,
} from '@bargemark/domain';
import sql, { type Sql } from 'sql-template-tag';

import { needsDeletion } from '../database/deletion';
import { matchesRow, queryOptionalRow, queryRow, queryRows, type Database } from '../database/pool';
import { FULL_RANGE, isChangedIn } from '../database/sequenceRange';
import type { Change } from '../database/transactions';
import { NotFoundError } from '../errors';

const BARGE_COLUMNS = sql`
  id, org_id AS "orgId", name, length, breadth, depth, displacement_table AS "displacementTable"`;

/** The SQL form of `canViewBarge`. */
export function isBargeVisible(actor: Actor): Sql {
  return actor.role === 'client' ? sql`false` : sql`org_id = ${actor.orgId}`;
}

export function listBarges(database: Database, actor: Actor, range = FULL_RANGE): Promise<Barge[]> {
  return queryRows(
    database,
    sql`
      SELECT ${BARGE_COLUMNS} FROM barges
      WHERE ${isBargeVisible(actor)} AND ${isChangedIn(range)} AND NOT is_deleted ORDER BY name`,
  );
}

export function selectBarge(actor: Actor, id: string | null): Sql {
  return sql`
    SELECT ${BARGE_COLUMNS} FROM barges
    WHERE id = ${id} AND ${isBargeVisible(actor)} AND NOT is_deleted`;
}

export function findBarge(database: Database, actor: Actor, id: string): Promise<Barge | null> {
  return queryOptionalRow(database, selectBarge(actor, id));
}

/** Keeps the table. Throws `not_found` if `id` is deleted or belongs to another organization. */
export async function upsertBarge(
  { transaction, orgId, sequence }: Change,
  id: string,
  { name, length, breadth, depth }: BargeFields,
): Promise<Barge> {
  const barge = await queryOptionalRow<Barge>(
    transaction,
    sql`
      INSERT INTO barges (id, org_id, name, length, breadth, depth, change_sequence)
      VALUES (${id}, ${orgId}, ${name}, ${length}, ${breadth}, ${depth}, ${sequence})
      ON CONFLICT (id) DO UPDATE SET
        name = ${name}, length = ${length}, breadth = ${breadth}, depth = ${depth},
        change_sequence = ${sequence}
      WHERE barges.org_id = ${orgId} AND NOT barges.is_deleted
      RETURNING ${BARGE_COLUMNS}`,
  );
  if (!barge) throw new NotFoundError('barge', id);
  return barge;
}

export async function updateBargeTable(
  { transaction, orgId, sequence }: Change,
  id: string,
  table: DisplacementTable,
): Promise<void> {
  const isUpdated = await matchesRow(
    transaction,
    sql`
      UPDATE barges SET displacement_table = ${JSON.stringify(table)}, change_sequence = ${sequence}
      WHERE id = ${id} AND org_id = ${orgId} AND NOT is_deleted`,
  );
  if (!isUpdated) throw new NotFoundError('barge', id);
}

function countBargeUsage(database: Database, id: string): Promise<RecordUsage> {
  return queryRow(
    database,
    sql`SELECT count(*) AS "surveyCount", 0 AS "memberCount" FROM surveys WHERE barge_id = ${id}`,
  );
}

export async function deleteBarge(change: Change, id: string): Promise<void> {
  if (!(await needsDeletion(change, 'barge', id))) return;
  assertUnused('barge', id, await countBargeUsage(change.transaction, id));
  await change.transaction.query(sql`
    UPDATE barges
    SET is_deleted = true, displacement_table = NULL, change_sequence = ${change.sequence}
    WHERE id = ${id}`);
}
