import { listConflictCopies } from '../../core/database/conflictCopies';
import type { SqlReader } from '../../core/database/database';
import { listOutboxEntries } from '../../core/database/outbox';
import type { OutboxEntry } from '../../core/database/outboxTypes';
import { findRecord, type Entity, type EntityRecords } from '../../core/database/records';
import { findServerCopy } from '../../core/database/serverCopies';
import { formatShortDate } from '../../utils/formatDate';
import { formatSurveyName } from '../../utils/formatSurvey';
import { joinDetails } from '../../utils/formatText';

import { getConflictDetails, type ConflictDetails } from './conflictDetails';

export interface NamedEntry extends OutboxEntry {
  recordName: string | null;
  /** False after a queued deletion. */
  hasLocalRecord: boolean;
}

export interface SyncOverview {
  waitingEntries: NamedEntry[];
  refusedEntries: NamedEntry[];
  conflicts: ConflictDetails[];
}

function getRecordName(record: EntityRecords[Entity]): string | null {
  if ('surveyDate' in record)
    return joinDetails(formatSurveyName(record), formatShortDate(record.surveyDate));
  if ('email' in record) return record.name || record.email;
  return 'name' in record ? record.name : null;
}

async function attachRecordName(reader: SqlReader, entry: OutboxEntry): Promise<NamedEntry> {
  const localRecord = await findRecord(reader, entry.entity, entry.recordId);
  const record = localRecord ?? (await findServerCopy(reader, entry.entity, entry.recordId));
  return {
    ...entry,
    recordName: record && getRecordName(record),
    hasLocalRecord: localRecord !== null,
  };
}

export async function getSyncOverview(reader: SqlReader): Promise<SyncOverview> {
  const entries = await Promise.all(
    (await listOutboxEntries(reader)).map((entry) => attachRecordName(reader, entry)),
  );
  const copies = await listConflictCopies(reader);
  return {
    waitingEntries: entries.filter((entry) => entry.lastError === null),
    refusedEntries: entries.filter((entry) => entry.lastError !== null),
    conflicts: await Promise.all(copies.map((copy) => getConflictDetails(reader, copy))),
  };
}
