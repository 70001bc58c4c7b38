import sql from 'sql-template-tag';

import { NotFoundError } from '../errors';

import { queryOptionalRow } from './pool';
import type { Change } from './transactions';

const ENTITIES = {
  barge: { table: sql`barges`, isDeleted: sql`is_deleted` },
  client: { table: sql`clients`, isDeleted: sql`is_deleted` },
  member: { table: sql`members`, isDeleted: sql`status = 'removed'` },
};

/**
 * Returns false for an absent or already deleted record, so that a `DELETE` can be repeated.
 * Throws `not_found` for another organization's record.
 */
export async function needsDeletion(
  change: Change,
  entity: keyof typeof ENTITIES,
  id: string,
): Promise<boolean> {
  const { table, isDeleted } = ENTITIES[entity];
  const row = await queryOptionalRow<{ orgId: string; isDeleted: boolean }>(
    change.transaction,
    sql`SELECT org_id AS "orgId", ${isDeleted} AS "isDeleted" FROM ${table} WHERE id = ${id}`,
  );
  if (row && row.orgId !== change.orgId) throw new NotFoundError(entity, id);
  return row !== null && !row.isDeleted;
}
