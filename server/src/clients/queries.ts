import {
  assertUnused,
  type Actor,
  type Client,
  type ClientFields,
  type RecordUsage,
} from '@bargemark/domain';
import sql, { type Sql } from 'sql-template-tag';

import { needsDeletion } from '../database/deletion';
import { matchesRow, queryOptionalRow, queryRow, queryRows, type Database } from '../database/pool';
import { FULL_RANGE, isChangedIn } from '../database/sequenceRange';
import type { Change } from '../database/transactions';
import { NotFoundError } from '../errors';

const CLIENT_COLUMNS = sql`id, org_id AS "orgId", name`;

/** The SQL form of `canViewClient`. */
export function isClientVisible(actor: Actor): Sql {
  return actor.role === 'client' ? sql`id = ${actor.clientId}` : sql`org_id = ${actor.orgId}`;
}

export function listClients(
  database: Database,
  actor: Actor,
  range = FULL_RANGE,
): Promise<Client[]> {
  return queryRows(
    database,
    sql`
      SELECT ${CLIENT_COLUMNS} FROM clients
      WHERE ${isClientVisible(actor)} AND ${isChangedIn(range)} AND NOT is_deleted ORDER BY name`,
  );
}

export function selectClient(orgId: string, id: string | null): Sql {
  return sql`
    SELECT ${CLIENT_COLUMNS} FROM clients WHERE id = ${id} AND org_id = ${orgId} AND NOT is_deleted`;
}

export function hasClient(change: Change, id: string): Promise<boolean> {
  return matchesRow(change.transaction, selectClient(change.orgId, id));
}

/** Throws `not_found` if `id` is deleted or belongs to another organization. */
export async function upsertClient(
  { transaction, orgId, sequence }: Change,
  id: string,
  { name }: ClientFields,
): Promise<Client> {
  const client = await queryOptionalRow<Client>(
    transaction,
    sql`
      INSERT INTO clients (id, org_id, name, change_sequence)
      VALUES (${id}, ${orgId}, ${name}, ${sequence})
      ON CONFLICT (id) DO UPDATE SET name = ${name}, change_sequence = ${sequence}
      WHERE clients.org_id = ${orgId} AND NOT clients.is_deleted
      RETURNING ${CLIENT_COLUMNS}`,
  );
  if (!client) throw new NotFoundError('client', id);
  return client;
}

function countClientUsage(database: Database, id: string): Promise<RecordUsage> {
  return queryRow(
    database,
    sql`
      SELECT
        (SELECT count(*) FROM surveys WHERE client_id = ${id}) AS "surveyCount",
        (SELECT count(*) FROM members WHERE client_id = ${id} AND status <> 'removed')
          AS "memberCount"`,
  );
}

export async function deleteClient(change: Change, id: string): Promise<void> {
  if (!(await needsDeletion(change, 'client', id))) return;
  assertUnused('client', id, await countClientUsage(change.transaction, id));
  await change.transaction.query(sql`
    UPDATE clients SET is_deleted = true, change_sequence = ${change.sequence} WHERE id = ${id}`);
}
