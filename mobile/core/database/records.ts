import type { Barge, Client, Member, Notification, Organization, Survey } from '@bargemark/domain';

import type { SqlValue } from '../device/storage';

import type { SqlReader, Transaction } from './database';

/** The record type of each synced table, by table name. */
export interface EntityRecords {
  organization: Organization;
  member: Member;
  client: Client;
  barge: Barge;
  survey: Survey;
  notification: Notification;
}

export type Entity = keyof EntityRecords;

/** Runs `sql`, which selects one JSON column named `record`, and parses each row. */
export async function selectRecords<T>(
  reader: SqlReader,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<T[]> {
  const rows = await reader.selectRows<{ record: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.record) as T);
}

export async function findRecord<E extends Entity>(
  reader: SqlReader,
  entity: E,
  id: string | null,
): Promise<EntityRecords[E] | null> {
  if (id === null) return null;
  const [record] = await selectRecords<EntityRecords[E]>(
    reader,
    `SELECT record FROM ${entity} WHERE id = ?`,
    [id],
  );
  return record ?? null;
}

/** Writes all `records` with one statement, so a sync page costs one native call per table. */
export async function upsertRecords<E extends Entity>(
  transaction: Transaction,
  entity: E,
  records: EntityRecords[E][],
): Promise<void> {
  if (records.length === 0) return;
  const placeholders = records.map(() => '(?, ?)').join();
  await transaction.runStatement(
    `INSERT OR REPLACE INTO ${entity} (id, record) VALUES ${placeholders}`,
    records.flatMap((record) => [record.id, JSON.stringify(record)]),
  );
}

/** Stores `record` under `id`, or deletes that row if `record` is null. */
export async function setRecord<E extends Entity>(
  transaction: Transaction,
  entity: E,
  id: string,
  record: EntityRecords[E] | null,
): Promise<void> {
  if (record) await upsertRecords(transaction, entity, [record]);
  else await transaction.runStatement(`DELETE FROM ${entity} WHERE id = ?`, [id]);
}
