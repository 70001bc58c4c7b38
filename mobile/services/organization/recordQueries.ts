import { assertUnused, DomainError, type RecordUsage } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { buildSyncStateSql } from '../../core/database/outbox';
import type { SyncState } from '../../core/database/outboxTypes';
import { findRecord, type Entity, type EntityRecords } from '../../core/database/records';

export async function requireRecord<E extends Entity>(
  reader: SqlReader,
  entity: E,
  id: string,
): Promise<EntityRecords[E]> {
  const record = await findRecord(reader, entity, id);
  if (!record) throw new DomainError('not_found', `${entity} ${id} was not found`);
  return record;
}

/** Returns the state of each record that has outbox items, by record id. */
export async function getSyncStates(reader: SqlReader): Promise<Record<string, SyncState>> {
  const rows = await reader.selectRows<{ id: string; syncState: SyncState }>(
    `SELECT DISTINCT record_id AS id, ${buildSyncStateSql('item.record_id')} AS syncState
     FROM outbox_item AS item`,
  );
  return Object.fromEntries(rows.map(({ id, syncState }) => [id, syncState]));
}

export async function listPendingRecordIds(reader: SqlReader): Promise<string[]> {
  const syncStates = await getSyncStates(reader);
  return Object.keys(syncStates).filter((id) => syncStates[id] === 'pending');
}

/** Throws `record_in_use` if a survey or a current member references the record. */
export async function assertDeletable(
  reader: SqlReader,
  entity: 'client' | 'barge',
  id: string,
): Promise<void> {
  const [usage] = await reader.selectRows<RecordUsage>(
    `SELECT
       (SELECT count(*) FROM survey WHERE ${entity}_id = ?) AS surveyCount,
       (SELECT count(*) FROM member
        WHERE record ->> 'clientId' = ? AND record ->> 'status' <> 'removed') AS memberCount`,
    [id, id],
  );
  if (usage) assertUnused(entity, id, usage);
}
