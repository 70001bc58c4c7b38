import type { SqlReader, Transaction } from './database';
import { selectRecords, setRecord, type Entity, type EntityRecords } from './records';

/** Keeps the stored record as the server copy, unless an earlier queued change already did. */
export async function createServerCopy(
  transaction: Transaction,
  entity: Entity,
  recordId: string,
): Promise<void> {
  await transaction.runStatement(
    `INSERT OR IGNORE INTO server_copy VALUES (?, ?, (SELECT record FROM ${entity} WHERE id = ?))`,
    [entity, recordId, recordId],
  );
}

export async function findServerCopy<E extends Entity>(
  reader: SqlReader,
  entity: E,
  recordId: string,
): Promise<EntityRecords[E] | null> {
  const [record] = await selectRecords<EntityRecords[E]>(
    reader,
    'SELECT record FROM server_copy WHERE entity = ? AND record_id = ? AND record IS NOT NULL',
    [entity, recordId],
  );
  return record ?? null;
}

/** Returns the ids of the records of `entity` that have queued changes. */
export async function listChangedRecordIds(
  reader: SqlReader,
  entity: Entity,
): Promise<Set<string>> {
  const rows = await reader.selectRows<{ id: string }>(
    'SELECT record_id AS id FROM server_copy WHERE entity = ?',
    [entity],
  );
  return new Set(rows.map((row) => row.id));
}

export async function updateServerCopy<E extends Entity>(
  transaction: Transaction,
  entity: E,
  recordId: string,
  record: EntityRecords[E] | null,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE server_copy SET record = ? WHERE entity = ? AND record_id = ?',
    [record && JSON.stringify(record), entity, recordId],
  );
}

/** Replaces the local record with its server copy, and deletes the copy. */
export async function restoreServerCopy(
  transaction: Transaction,
  entity: Entity,
  recordId: string,
): Promise<void> {
  const serverCopy = await findServerCopy(transaction, entity, recordId);
  await setRecord(transaction, entity, recordId, serverCopy);
  await transaction.runStatement('DELETE FROM server_copy WHERE entity = ? AND record_id = ?', [
    entity,
    recordId,
  ]);
}
