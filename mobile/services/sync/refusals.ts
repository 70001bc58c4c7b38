import { canEditSurvey, DomainError } from '@bargemark/domain';

import type { SqlReader, Transaction } from '../../core/database/database';
import { deleteOutboxItems, findOutboxItem, setLastError } from '../../core/database/outbox';
import type { OutboxItem, PhotoUpload, SurveyChange } from '../../core/database/outboxTypes';
import { deletePhotoFile } from '../../core/database/photoFiles';
import { findRecord } from '../../core/database/records';
import { findServerCopy } from '../../core/database/serverCopies';
import type { MemberContext, SyncContext } from '../memberContext';
import { getMembership } from '../organization/membership';
import { queueSurveyCommand } from '../surveys/queueSurveyCommand';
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

async function discardPhotoUpload(
  transaction: Transaction,
  context: SyncContext,
  upload: OutboxItem<PhotoUpload>,
): Promise<void> {
  const { member } = await getMembership(transaction, context.memberId);
  const survey = await findRecord(transaction, 'survey', upload.recordId);
  if (survey && canEditSurvey(member, survey)) {
    const photos = survey.photos.filter(({ id }) => id !== upload.payload.id);
    const payload = { ...survey, photos };
    await queueSurveyCommand(transaction, context, survey.id, { kind: 'survey.save', payload });
    return;
  }

  // A signed survey lists the photo permanently, and a file on the device would be queued again.
  await deleteOutboxItems(transaction, [upload]);
  await deletePhotoFile(transaction, upload.payload.sha256);
  await context.device.photoStorage.openDirectory(member.id).deletePhoto(upload.payload.sha256);
}

/** Discards a refused item with the later changes of its record, and resolves to that item. */
export function discardRefusedItem(context: MemberContext, itemId: string): Promise<OutboxItem> {
  return writeAndSync(context, async (transaction) => {
    const item = await requireRefusedItem(transaction, itemId);
    if (item.kind === 'photo.upload') await discardPhotoUpload(transaction, context, item);
    else await revertToServerCopy(transaction, context, item.entity, item.recordId);
    return item;
  });
}

/** Queues one save of the local fields in place of the survey's items. Returns the saved id. */
async function replaceChangesWithSave(
  transaction: Transaction,
  context: SyncContext,
  { recordId, version, lastError }: OutboxItem<SurveyChange>,
): Promise<string> {
  const localSurvey = await findRecord(transaction, 'survey', recordId);
  if (!localSurvey) throw new DomainError('not_found', `survey ${recordId} was not found`);
  await revertToServerCopy(transaction, context, 'survey', recordId);

  // The server never accepts the id of a deleted survey again.
  const isDeleted = version > 0 && !(await findRecord(transaction, 'survey', recordId));
  if (isDeleted || lastError?.code === 'not_found') {
    return recoverFieldsAsNewDraft(transaction, context, localSurvey);
  }
  await recoverFields(transaction, context, recordId, localSurvey);
  return recordId;
}

/**
 * Withdraws a refused survey command and the later ones, so that the member can act again. A
 * surveyor's fields are kept. Resolves to the id of the survey to open, or to null if the survey
 * changed on the server and a conflict copy holds the member's work.
 */
export function correctRefusedSurvey(
  context: MemberContext,
  itemId: string,
): Promise<string | null> {
  return writeAndSync(context, async (transaction) => {
    const item = await requireRefusedItem(transaction, itemId);
    if (!('version' in item)) {
      throw new DomainError('not_found', `item ${itemId} is not a survey command`);
    }

    // Acting on a version that another phone wrote would overwrite content nobody saw here.
    const serverCopy = await findServerCopy(transaction, 'survey', item.recordId);
    if (serverCopy && serverCopy.version !== item.version) {
      await moveChangesToConflictCopy(transaction, context, item.recordId);
      return null;
    }

    if (item.kind === 'survey.save' || item.kind === 'survey.submit') {
      return replaceChangesWithSave(transaction, context, item);
    }
    await revertToServerCopy(transaction, context, 'survey', item.recordId);
    return item.recordId;
  });
}
