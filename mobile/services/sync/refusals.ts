import { DomainError } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { deleteOutboxItems, findOutboxItem, setLastError } from '../../core/database/outbox';
import type { OutboxItem } from '../../core/database/outboxTypes';
import { deletePhotoFile } from '../../core/database/photoFiles';
import { findRecord } from '../../core/database/records';
import { findServerCopy } from '../../core/database/serverCopies';
import type { MemberContext } from '../memberContext';
import { recoverFields, recoverFieldsAsNewDraft } from '../surveys/recoverFields';

import { writeAndSync } from './queueChange';
import { moveChangesToConflictCopy, revertToServerCopy } from './revertChanges';

async function requireRefusedItem(reader: SqlReader, itemId: string): Promise<OutboxItem> {
  const item = await findOutboxItem(reader, itemId);
  if (!item?.lastError) throw new DomainError('not_found', `refused item ${itemId} was not found`);
  return item;
}

export async function retryRefusedItem(context: MemberContext, itemId: string): Promise<void> {
  await writeAndSync(context, (transaction) => setLastError(transaction, itemId, null));
}

/** Discards a refused item with the later changes of its record, and resolves to that item. */
export function discardRefusedItem(context: MemberContext, itemId: string): Promise<OutboxItem> {
  return writeAndSync(context, async (transaction) => {
    const item = await requireRefusedItem(transaction, itemId);
    if (item.kind === 'photo.upload') {
      // A file that is recorded as present would be queued again.
      await deletePhotoFile(transaction, item.payload.sha256);
      await deleteOutboxItems(transaction, [item]);
    } else {
      await revertToServerCopy(transaction, context, item.entity, item.recordId);
    }
    return item;
  });
}

/**
 * Replaces a surveyor's refused item, and the later ones of its survey, with one save of the local
 * fields. Resolves to the id of the survey to edit, or to null if a conflict copy holds the fields.
 */
export function correctRefusedSurvey(
  context: MemberContext,
  itemId: string,
): Promise<string | null> {
  return writeAndSync(context, async (transaction) => {
    const item = await requireRefusedItem(transaction, itemId);
    const localSurvey = await findRecord(transaction, 'survey', item.recordId);
    if (!localSurvey || !('version' in item)) {
      throw new DomainError('not_found', `item ${itemId} has no survey to correct`);
    }

    // Saving over a version that another phone wrote would overwrite content nobody saw here.
    const serverCopy = await findServerCopy(transaction, 'survey', localSurvey.id);
    if (serverCopy && serverCopy.version !== item.version) {
      await moveChangesToConflictCopy(transaction, context, localSurvey.id);
      return null;
    }

    await revertToServerCopy(transaction, context, 'survey', localSurvey.id);
    // The server never accepts the id of a deleted survey again.
    if (item.lastError?.code === 'not_found' || (!serverCopy && item.version > 0)) {
      return recoverFieldsAsNewDraft(transaction, context, localSurvey);
    }
    await recoverFields(transaction, context, localSurvey.id, localSurvey);
    return localSurvey.id;
  });
}
