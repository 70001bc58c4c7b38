import type { Actor, Deletion } from '@bargemark/domain';
import sql, { join, type Sql } from 'sql-template-tag';

import { isBargeVisible } from '../barges/queries';
import { isClientVisible } from '../clients/queries';
import { matchesRow, queryRows, type Database } from '../database/pool';
import { isChangedIn, type SequenceRange } from '../database/sequenceRange';
import { isMemberVisible } from '../members/queries';
import { isSurveyVisible } from '../surveys/visibility';

import type { Cursor } from './cursor';

export interface ChangeSize {
  sequence: number;
  /** The size of the record's JSON column; null for a record without one. */
  byteCount: number | null;
}

/** Returns whether the database holds every change that `cursor` covers. */
export function isCursorKnown(
  database: Database,
  { syncEpoch, sequence }: Cursor,
): Promise<boolean> {
  return matchesRow(
    database,
    sql`SELECT FROM organizations WHERE sync_epoch::text = ${syncEpoch} AND change_sequence >= ${sequence}`,
  );
}

/** Returns the sizes of the member's first `limit` changed records, without reading the records. */
export function listChangeSizes(
  database: Database,
  actor: Actor,
  range: SequenceRange,
  limit: number,
): Promise<ChangeSize[]> {
  function selectSizes(table: Sql, condition: Sql, jsonColumn = sql`NULL::json`): Sql {
    return sql`(
      SELECT change_sequence AS sequence, pg_column_size(${jsonColumn}) AS "byteCount"
      FROM ${table} WHERE ${condition} AND ${isChangedIn(range)}
      ORDER BY change_sequence LIMIT ${limit}
    )`;
  }

  const selections = [
    selectSizes(sql`members`, isMemberVisible(actor)),
    selectSizes(sql`clients`, isClientVisible(actor)),
    selectSizes(sql`barges`, isBargeVisible(actor), sql`displacement_table`),
    selectSizes(sql`surveys`, isSurveyVisible(actor), sql`document`),
    selectSizes(sql`notifications`, sql`member_id = ${actor.id}`),
  ];
  return queryRows(
    database,
    sql`${join(selections, ' UNION ALL ')} ORDER BY sequence LIMIT ${limit}`,
  );
}

/** Returns each survey as its stored JSON text. */
export async function listSurveyDocuments(
  database: Database,
  actor: Actor,
  range: SequenceRange,
): Promise<string[]> {
  const rows = await queryRows<{ document: string }>(
    database,
    sql`
      SELECT document::text FROM surveys
      WHERE ${isSurveyVisible(actor)} AND ${isChangedIn(range)} AND document IS NOT NULL
      ORDER BY change_sequence`,
  );
  return rows.map((row) => row.document);
}

export function listDeletions(
  database: Database,
  actor: Actor,
  range: SequenceRange,
): Promise<Deletion[]> {
  return queryRows(
    database,
    sql`
      SELECT 'survey' AS entity, id FROM surveys
      WHERE ${isSurveyVisible(actor)} AND ${isChangedIn(range)} AND document IS NULL
      UNION ALL
      SELECT 'client', id FROM clients
      WHERE ${isClientVisible(actor)} AND ${isChangedIn(range)} AND is_deleted
      UNION ALL
      SELECT 'barge', id FROM barges
      WHERE ${isBargeVisible(actor)} AND ${isChangedIn(range)} AND is_deleted`,
  );
}
