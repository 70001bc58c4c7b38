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
import { filterEntriesBehindRefusal } from './sendOrder';

interface RecordDetails {
  recordName: string | null;
  /** False after a queued deletion. */
  hasLocalRecord: boolean;
  hasServerRecord: boolean;
}

export type RefusedEntry = OutboxEntry & RecordDetails;

/** The first of `itemCount` waiting entries that the user sees as one. */
export interface WaitingEntry extends OutboxEntry, RecordDetails {
  itemCount: number;
  isBehindRefusal: boolean;
}

export interface SyncOverview {
  waitingEntries: WaitingEntry[];
  refusedEntries: RefusedEntry[];
  conflicts: ConflictDetails[];
}

function getRecordName(record: EntityRecords[Entity]): string | null {
  if ('surveyDate' in record)
    return joinDetails(formatSurveyName(record), formatShortDate(record.surveyDate));
  if ('email' in record) return record.name || record.email;
  return 'name' in record ? record.name : null;
}

async function attachRecordDetails<Entry extends OutboxEntry>(
  reader: SqlReader,
  entry: Entry,
): Promise<Entry & RecordDetails> {
  const localRecord = await findRecord(reader, entry.entity, entry.recordId);
  const serverRecord = await findServerCopy(reader, entry.entity, entry.recordId);
  const record = localRecord ?? serverRecord;
  return {
    ...entry,
    recordName: record && getRecordName(record),
    hasLocalRecord: localRecord !== null,
    hasServerRecord: serverRecord !== null,
  };
}

/** Merges the entries of one kind and record, and all that mark a notification as read. */
function groupEntries(entries: OutboxEntry[]): (OutboxEntry & { itemCount: number })[] {
  const groups = new Map<string, OutboxEntry & { itemCount: number }>();
  for (const entry of entries) {
    const key = entry.kind === 'notification.read' ? entry.kind : `${entry.kind} ${entry.recordId}`;
    const group = groups.get(key) ?? { ...entry, itemCount: 0 };
    groups.set(key, { ...group, itemCount: group.itemCount + 1 });
  }
  return [...groups.values()];
}

export async function getSyncOverview(reader: SqlReader): Promise<SyncOverview> {
  const entries = await listOutboxEntries(reader);
  const blockedIds = new Set(filterEntriesBehindRefusal(entries).map(({ id }) => id));
  const waitingEntries = groupEntries(entries.filter((entry) => entry.lastError === null)).map(
    (entry) => ({ ...entry, isBehindRefusal: blockedIds.has(entry.id) }),
  );
  const refusedEntries = entries.filter((entry) => entry.lastError !== null);
  const copies = await listConflictCopies(reader);
  return {
    waitingEntries: await Promise.all(
      waitingEntries.map((entry) => attachRecordDetails(reader, entry)),
    ),
    refusedEntries: await Promise.all(
      refusedEntries.map((entry) => attachRecordDetails(reader, entry)),
    ),
    conflicts: await Promise.all(copies.map((copy) => getConflictDetails(reader, copy))),
  };
}
