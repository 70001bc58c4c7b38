import { DomainError } from '@bargemark/domain';

import { getConflictingSurvey } from '../../api/surveys';
import type { Transaction } from '../../core/database/database';
import {
  deleteOutboxItems,
  findOutboxItem,
  incrementAttempts,
  listOutboxEntries,
  listRecordChanges,
  setLastError,
  setNextAttemptTime,
} from '../../core/database/outbox';
import type { OutboxEntry, OutboxItem } from '../../core/database/outboxTypes';
import type { Entity, EntityRecords } from '../../core/database/records';
import { updateServerCopy } from '../../core/database/serverCopies';
import { hasErrorCode, isTransientError, NetworkError } from '../../core/http/errors';
import type { SyncContext } from '../memberContext';

import { storeRemoteKey } from './photoUploads';
import { getRemainingDelayMs, getRetryDelayMs } from './retrySchedule';
import { moveChangesToConflictCopy, revertToServerCopy } from './revertChanges';
import { sendChange, sendPhoto } from './sendItem';
import { filterSendableEntries } from './sendOrder';
import { unblockDeletion } from './unblockDeletion';

/** The changes that have nothing left to do once the server no longer has their record. */
const KINDS_SETTLED_BY_NOT_FOUND: OutboxEntry['kind'][] = ['survey.delete', 'notification.read'];

export async function findDueEntry({
  database,
  device,
}: SyncContext): Promise<OutboxEntry | undefined> {
  const entries = filterSendableEntries(await database.read(listOutboxEntries));
  const nowMs = device.clock.getCurrentTime().getTime();
  return entries.find((entry) => getRemainingDelayMs(entry.nextAttemptAt, nowMs) === 0);
}

/**
 * Commits the attempt before the request starts, which makes the item immutable even if the app is
 * killed. Resolves to null if a newer save has replaced the item.
 */
function claimItem({ database }: SyncContext, itemId: string): Promise<OutboxItem | null> {
  return database.write(async (transaction) => {
    await incrementAttempts(transaction, itemId);
    return findOutboxItem(transaction, itemId);
  });
}

/** Runs `storeOutcome` in a transaction, unless the user removed `item` while it was in flight. */
async function settleItem(
  { database }: SyncContext,
  item: OutboxItem,
  storeOutcome: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  await database.write(async (transaction) => {
    if (await findOutboxItem(transaction, item.id)) await storeOutcome(transaction);
  });
}

async function storeAcceptedChange(
  transaction: Transaction,
  context: SyncContext,
  item: OutboxItem,
  serverRecord: EntityRecords[Entity] | null,
): Promise<void> {
  await deleteOutboxItems(transaction, [item]);
  await updateServerCopy(transaction, item.entity, item.recordId, serverRecord);

  const laterChanges = await listRecordChanges(transaction, item.entity, item.recordId);
  if (laterChanges.length === 0) {
    await revertToServerCopy(transaction, context, item.entity, item.recordId);
  }
}

async function storeFailure(
  transaction: Transaction,
  context: SyncContext,
  item: OutboxItem,
  error: unknown,
): Promise<void> {
  const conflictingSurvey = getConflictingSurvey(error);
  if (conflictingSurvey) {
    await updateServerCopy(transaction, 'survey', item.recordId, conflictingSurvey);
    await moveChangesToConflictCopy(transaction, context, item.recordId);
  } else if (hasErrorCode(error, 'not_found') && KINDS_SETTLED_BY_NOT_FOUND.includes(item.kind)) {
    await storeAcceptedChange(transaction, context, item, null);
  } else if (error instanceof DomainError && !isTransientError(error)) {
    await setLastError(transaction, item.id, error);
    if (item.kind === 'survey.save') await unblockDeletion(transaction, item.recordId);
  } else {
    const nowMs = context.device.clock.getCurrentTime().getTime();
    await setNextAttemptTime(transaction, item.id, nowMs + getRetryDelayMs(item.attempts));
  }
}

async function deliverItem(context: SyncContext, item: OutboxItem): Promise<void> {
  if (item.kind === 'photo.upload') {
    const remoteKey = await sendPhoto(context, item);
    await settleItem(context, item, async (transaction) => {
      await deleteOutboxItems(transaction, [item]);
      await storeRemoteKey(transaction, item, remoteKey);
    });
  } else {
    const serverRecord = await sendChange(context, item);
    await settleItem(context, item, (transaction) =>
      storeAcceptedChange(transaction, context, item, serverRecord),
    );
  }
}

/**
 * Sends every due item. It stops at the first network failure, because the remaining items would
 * each wait for their own timeout.
 */
export async function pushDueItems(context: SyncContext, onDelivery: () => void): Promise<void> {
  for (let entry = await findDueEntry(context); entry; entry = await findDueEntry(context)) {
    const item = await claimItem(context, entry.id);
    if (!item) continue;

    try {
      await deliverItem(context, item);
      onDelivery();
    } catch (error) {
      await settleItem(context, item, (transaction) =>
        storeFailure(transaction, context, item, error),
      );
      if (error instanceof NetworkError) return;
      if (!(error instanceof DomainError)) context.device.crashReporter.reportError(error);
    }
  }
}
