import type { Transaction } from '../../core/database/database';
import { insertOutboxItem } from '../../core/database/outbox';
import type { OutboxEnvelope, RecordChange } from '../../core/database/outboxTypes';
import { setRecord, type EntityRecords } from '../../core/database/records';
import { createServerCopy } from '../../core/database/serverCopies';
import type { MemberContext, SyncContext } from '../memberContext';

export function createEnvelope(
  { device }: SyncContext,
  referencedIds: (string | null)[] = [],
): OutboxEnvelope {
  return {
    id: device.cryptography.createId(),
    createdAt: device.clock.getCurrentTime().toISOString(),
    referencedIds: referencedIds.filter((id) => id !== null),
  };
}

/** Appends `change` to the outbox and stores its outcome `localRecord`, null for a deletion. */
export async function queueChange<Change extends RecordChange>(
  transaction: Transaction,
  change: Change & OutboxEnvelope,
  localRecord: EntityRecords[Change['entity']] | null,
): Promise<void> {
  await createServerCopy(transaction, change.entity, change.recordId);
  await setRecord<Change['entity']>(transaction, change.entity, change.recordId, localRecord);
  await insertOutboxItem(transaction, change);
}

/** Runs `operation` in one transaction, then starts a sync without waiting for it. */
export async function writeAndSync<Result>(
  context: MemberContext,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.write(operation);
  void context.sync.syncDueItems();
  return result;
}
