import { DomainError } from '@bargemark/domain';

import type { Transaction } from '../../core/database/database';
import {
  deleteOutboxItems,
  findOutboxItem,
  insertOutboxItem,
  listOutboxEntries,
} from '../../core/database/outbox';
import type { OutboxEntry, RecordChange } from '../../core/database/outboxTypes';
import type { EntityRecords } from '../../core/database/records';
import type { SyncContext } from '../memberContext';
import { createEnvelope, queueChange } from '../sync/queueChange';

import { isActiveAdmin } from './memberQueries';
import { requireRecord } from './recordQueries';

type AdminChange = Exclude<RecordChange, { entity: 'survey' | 'notification' }>;

/** For each kind of change, the earlier changes of the same record that it makes obsolete. */
const SUPERSEDED_KINDS: Record<AdminChange['kind'], OutboxEntry['kind'][]> = {
  'organization.save': ['organization.save'],
  'member.save': ['member.save', 'member.remove', 'member.resendInvitation'],
  'member.remove': ['member.save', 'member.remove', 'member.restore', 'member.resendInvitation'],
  'member.restore': ['member.remove'],
  'member.resendInvitation': ['member.resendInvitation'],
  'client.save': ['client.save'],
  'client.delete': ['client.save'],
  'barge.save': ['barge.save'],
  'barge.saveTable': ['barge.saveTable'],
  'barge.delete': ['barge.save', 'barge.saveTable'],
};

function isSuperseded(entry: OutboxEntry, change: AdminChange): boolean {
  return entry.recordId === change.recordId && SUPERSEDED_KINDS[change.kind].includes(entry.kind);
}

/** A refused table is not lost to a barge's corrected details, but is sent again after them. */
function isCorrectedBy(entry: OutboxEntry, change: AdminChange): boolean {
  const isOwnTable = entry.recordId === change.recordId && entry.kind === 'barge.saveTable';
  return entry.lastError !== null && (isOwnTable || isSuperseded(entry, change));
}

/** Returns the refused entry that `change` corrects, then every entry that waits for it. */
function listBlockedEntries(entries: OutboxEntry[], change: AdminChange): OutboxEntry[] {
  const blockedRecordIds = new Set<string>();
  return entries.filter((entry) => {
    const isCorrected = isCorrectedBy(entry, change);
    const isWaiting = [entry.recordId, ...entry.referencedIds].some((id) =>
      blockedRecordIds.has(id),
    );
    if (isCorrected || isWaiting) blockedRecordIds.add(entry.recordId);
    return isCorrected || isWaiting;
  });
}

/**
 * Queues `change` with its outcome `localRecord`. If it corrects a refused item, it replaces that
 * item, and whatever waited for that item moves behind it.
 */
export async function queueAdminChange<Change extends AdminChange>(
  transaction: Transaction,
  context: SyncContext,
  change: Change & { referencedIds?: (string | null)[] },
  localRecord: EntityRecords[Change['entity']] | null,
): Promise<void> {
  if (!isActiveAdmin(await requireRecord(transaction, 'member', context.memberId))) {
    throw new DomainError('forbidden', `member ${context.memberId} is not an active admin`);
  }

  const blockedEntries = listBlockedEntries(await listOutboxEntries(transaction), change);
  const envelope = createEnvelope(context, change.referencedIds);
  await queueChange<Change>(transaction, { ...change, ...envelope }, localRecord);

  for (const entry of blockedEntries) {
    const item = await findOutboxItem(transaction, entry.id);
    await deleteOutboxItems(transaction, [entry]);
    if (item && !isSuperseded(item, change)) await insertOutboxItem(transaction, item);
  }
}
