import { pickSurveyFields, type SurveyFields } from '@bargemark/domain';

import { insertConflictCopy } from '../../core/database/conflictCopies';
import type { Transaction } from '../../core/database/database';
import { deleteHeldSurvey } from '../../core/database/heldSurveys';
import { deleteOutboxItems, listRecordChanges } from '../../core/database/outbox';
import type { SurveyChange } from '../../core/database/outboxTypes';
import { findRecord, type Entity } from '../../core/database/records';
import { findServerCopy, restoreServerCopy } from '../../core/database/serverCopies';
import type { SyncContext } from '../memberContext';

import { reconcilePhotoUploads } from './photoUploads';
import { createEnvelope } from './queueChange';

/** Deletes the queued changes of a record that has a server copy, and restores that copy. */
export async function revertToServerCopy(
  transaction: Transaction,
  context: SyncContext,
  entity: Entity,
  recordId: string,
): Promise<void> {
  await deleteOutboxItems(transaction, await listRecordChanges(transaction, entity, recordId));
  await restoreServerCopy(transaction, entity, recordId);
  if (entity === 'survey') await reconcilePhotoUploads(transaction, context, recordId);
}

/** Stores `fields` as a conflict copy, with the `command` that lost, and returns the copy's id. */
export async function createConflictCopy(
  transaction: Transaction,
  context: SyncContext,
  conflict: {
    surveyId: string;
    fields: SurveyFields;
    command?: Pick<SurveyChange, 'kind' | 'payload'>;
  },
): Promise<string> {
  const { surveyId, fields, command } = conflict;
  const { id, createdAt } = createEnvelope(context);
  await insertConflictCopy(transaction, {
    id,
    surveyId,
    createdAt,
    commandKind: command?.kind ?? null,
    comment: command && 'comment' in command.payload ? command.payload.comment : null,
    fields: pickSurveyFields(fields),
  });
  return id;
}

/** Lets the server copy of `surveyId` win, and keeps the local survey as one conflict copy. */
export async function moveChangesToConflictCopy(
  transaction: Transaction,
  context: SyncContext,
  surveyId: string,
): Promise<void> {
  const changes = await listRecordChanges(transaction, 'survey', surveyId);
  // A queued deletion leaves no local survey.
  const fields =
    (await findRecord(transaction, 'survey', surveyId)) ??
    (await findServerCopy(transaction, 'survey', surveyId));
  if (fields) {
    await createConflictCopy(transaction, context, { surveyId, fields, command: changes.at(-1) });
  }
  // The copy follows from the state that the changes were made on, so that needs no second copy.
  if (changes[0]) await deleteHeldSurvey(transaction, surveyId, changes[0].version);
  await revertToServerCopy(transaction, context, 'survey', surveyId);
}
