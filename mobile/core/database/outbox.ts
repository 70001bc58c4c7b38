import type { ErrorBody } from '@bargemark/domain';

import type { SqlValue } from '../device/storage';

import type { SqlReader, Transaction } from './database';
import type {
  OutboxEntry,
  OutboxEnvelope,
  OutboxItem,
  OutboxOperation,
  PhotoUpload,
  RecordChange,
} from './outboxTypes';
import { selectRecords, type Entity } from './records';

const ENTRY_FIELDS = `
  'id', id, 'kind', kind, 'entity', entity, 'recordId', record_id,
  'referencedIds', json(referenced_ids), 'createdAt', created_at, 'attempts', attempts,
  'nextAttemptAt', next_attempt_at, 'lastError', json(last_error)`;

/** Returns an SQL expression for the `SyncState` of the record whose id is in `idColumn`. */
export function buildSyncStateSql(idColumn: string): string {
  return `(
    SELECT CASE WHEN count(last_error) > 0 THEN 'error' WHEN count(*) > 0 THEN 'pending' ELSE 'synced' END
    FROM outbox_item WHERE record_id = ${idColumn}
  )`;
}

function selectItems<Operation extends OutboxOperation>(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
): Promise<OutboxItem<Operation>[]> {
  return selectRecords(
    reader,
    `SELECT json_object(${ENTRY_FIELDS}, 'version', version, 'payload', json(payload)) AS record
     FROM outbox_item WHERE ${condition} ORDER BY sequence`,
    parameters,
  );
}

/** Returns every entry in sending order: changes as they were queued, then photo uploads. */
export function listOutboxEntries(reader: SqlReader): Promise<OutboxEntry[]> {
  return selectRecords(
    reader,
    `SELECT json_object(${ENTRY_FIELDS}) AS record
     FROM outbox_item ORDER BY kind = 'photo.upload', sequence`,
  );
}

export async function findOutboxItem(
  reader: SqlReader,
  itemId: string,
): Promise<OutboxItem | null> {
  const [item] = await selectItems(reader, 'id = ?', [itemId]);
  return item ?? null;
}

export function listRecordChanges<E extends Entity>(
  reader: SqlReader,
  entity: E,
  recordId: string,
): Promise<OutboxItem<Extract<RecordChange, { entity: E }>>[]> {
  return selectItems(reader, `entity = ? AND record_id = ? AND kind <> 'photo.upload'`, [
    entity,
    recordId,
  ]);
}

export function listPhotoUploads(
  reader: SqlReader,
  surveyId: string,
): Promise<OutboxItem<PhotoUpload>[]> {
  return selectItems(reader, `record_id = ? AND kind = 'photo.upload'`, [surveyId]);
}

/** Moves the items of each record that references `recordId` to the end, in their order. */
export async function moveReferencingItemsToEnd(
  transaction: Transaction,
  recordId: string,
): Promise<void> {
  const rows = await transaction.selectRows<{ id: string }>(
    `SELECT id FROM outbox_item
     WHERE record_id IN (SELECT record_id FROM outbox_item, json_each(referenced_ids) WHERE value = ?)
     ORDER BY sequence`,
    [recordId],
  );
  for (const { id } of rows) {
    await transaction.runStatement(
      'UPDATE outbox_item SET sequence = (SELECT max(sequence) + 1 FROM outbox_item) WHERE id = ?',
      [id],
    );
  }
}

export async function insertOutboxItem(
  transaction: Transaction,
  item: OutboxEnvelope & OutboxOperation,
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO outbox_item (id, kind, entity, record_id, referenced_ids, version, created_at, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      item.id,
      item.kind,
      item.entity,
      item.recordId,
      JSON.stringify(item.referencedIds),
      'version' in item ? item.version : null,
      item.createdAt,
      JSON.stringify(item.payload),
    ],
  );
}

export async function deleteOutboxItems(
  transaction: Transaction,
  entries: OutboxEntry[],
): Promise<void> {
  for (const { id } of entries) {
    await transaction.runStatement('DELETE FROM outbox_item WHERE id = ?', [id]);
  }
}

export async function incrementAttempts(transaction: Transaction, itemId: string): Promise<void> {
  await transaction.runStatement('UPDATE outbox_item SET attempts = attempts + 1 WHERE id = ?', [
    itemId,
  ]);
}

export async function setNextAttemptTime(
  transaction: Transaction,
  itemId: string,
  nextAttemptAt: number,
): Promise<void> {
  await transaction.runStatement('UPDATE outbox_item SET next_attempt_at = ? WHERE id = ?', [
    nextAttemptAt,
    itemId,
  ]);
}

export async function clearNextAttemptTimes(transaction: Transaction): Promise<void> {
  await transaction.runStatement(
    'UPDATE outbox_item SET next_attempt_at = 0 WHERE next_attempt_at > 0',
  );
}

export async function setLastError(
  transaction: Transaction,
  itemId: string,
  lastError: ErrorBody | null,
): Promise<void> {
  await transaction.runStatement('UPDATE outbox_item SET last_error = ? WHERE id = ?', [
    lastError && JSON.stringify(lastError),
    itemId,
  ]);
}
