import {
  applySurveyCommand,
  parseSurveyCommand,
  type Survey,
  type SurveyCommandKind,
  type SurveyCommandPayloads,
} from '@bargemark/domain';

import type { SqlReader, Transaction } from '../../core/database/database';
import {
  deleteOutboxItems,
  listRecordChanges,
  moveReferencingItemsToEnd,
} from '../../core/database/outbox';
import type { OutboxItem, SurveyChange } from '../../core/database/outboxTypes';
import { findRecord } from '../../core/database/records';
import type { SyncContext } from '../memberContext';
import { getMembership, getSendBackMode } from '../organization/membership';
import { reconcilePhotoUploads } from '../sync/photoUploads';
import { createEnvelope, queueChange } from '../sync/queueChange';

import { getSurveyReferences, type ReferenceIds } from './surveyQueries';

export type SurveyAction = {
  [Kind in SurveyCommandKind]: { kind: Kind; payload: SurveyCommandPayloads[Kind] };
}[SurveyCommandKind];

const NO_REFERENCE_IDS: ReferenceIds = { clientId: null, bargeId: null, linkedSurveyId: null };

/** Returns the saves at the end of the items of `surveyId` that the server cannot have applied. */
async function listReplaceableSaves(
  reader: SqlReader,
  surveyId: string,
): Promise<OutboxItem<SurveyChange>[]> {
  let saves: OutboxItem<SurveyChange>[] = [];
  for (const change of await listRecordChanges(reader, 'survey', surveyId)) {
    const isUnapplied = change.attempts === 0 || change.lastError !== null;
    saves = change.kind === 'survey.save' && isUnapplied ? [...saves, change] : [];
  }
  return saves;
}

function getReferenceIds(action: SurveyAction, storedSurvey: Survey | null): ReferenceIds {
  if (action.kind === 'survey.save') return action.payload;
  return storedSurvey && action.kind !== 'survey.delete' ? storedSurvey : NO_REFERENCE_IDS;
}

/** Applies `action` to the stored survey, queues it, and returns the survey's next state. */
export async function queueSurveyCommand(
  transaction: Transaction,
  context: SyncContext,
  surveyId: string,
  action: SurveyAction,
): Promise<Survey | null> {
  const storedSurvey = await findRecord(transaction, 'survey', surveyId);
  const replacedSaves =
    action.kind === 'survey.save' ? await listReplaceableSaves(transaction, surveyId) : [];
  const version = replacedSaves[0]?.version ?? storedSurvey?.version ?? 0;

  const referenceIds = getReferenceIds(action, storedSurvey);
  const envelope = createEnvelope(context, [
    referenceIds.clientId,
    referenceIds.bargeId,
    referenceIds.linkedSurveyId,
  ]);
  const command = parseSurveyCommand({ ...envelope, ...action, surveyId, version });

  const membership = await getMembership(transaction, context.memberId);
  const survey = applySurveyCommand(storedSurvey && { ...storedSurvey, version }, command, {
    actor: membership.member,
    sendBackMode: getSendBackMode(membership),
    references: await getSurveyReferences(transaction, surveyId, referenceIds),
    now: command.createdAt,
  });

  await deleteOutboxItems(transaction, replacedSaves);
  await queueChange<SurveyChange>(
    transaction,
    { ...envelope, ...command, entity: 'survey', recordId: surveyId },
    survey,
  );
  // The save that creates a survey must stay ahead of the surveys that link to it.
  if (version === 0) await moveReferencingItemsToEnd(transaction, surveyId);
  await reconcilePhotoUploads(transaction, context, surveyId);
  return survey;
}
