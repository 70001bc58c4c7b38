import { listConflictCopies } from '../../core/database/conflictCopies';
import type { SqlReader } from '../../core/database/database';
import { listOutboxEntries } from '../../core/database/outbox';
import type { OutboxEntry } from '../../core/database/outboxTypes';
import { getPullState } from '../../core/database/pullState';

export interface SyncSummary {
  /** Null until a full pull has finished. */
  lastSyncedAt: string | null;
  /** Every outbox item, refused ones included. */
  itemCount: number;
  refusedEntries: OutboxEntry[];
  conflicts: { id: string; surveyId: string }[];
}

export async function getSyncSummary(reader: SqlReader): Promise<SyncSummary> {
  const entries = await listOutboxEntries(reader);
  const conflictCopies = await listConflictCopies(reader);
  return {
    lastSyncedAt: (await getPullState(reader)).completedAt,
    itemCount: entries.length,
    refusedEntries: entries.filter((entry) => entry.lastError !== null),
    conflicts: conflictCopies.map(({ id, surveyId }) => ({ id, surveyId })),
  };
}
