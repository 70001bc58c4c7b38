import type { Survey } from '@bargemark/domain';

import {
  deleteConflictCopy,
  listConflictCopies,
  type ConflictCopy,
} from '../../core/database/conflictCopies';
import type { SqlReader } from '../../core/database/database';
import { findRecord } from '../../core/database/records';
import type { MemberContext } from '../memberContext';
import { writeAndSync } from '../sync/queueChange';
import { createConflictCopy } from '../sync/revertChanges';

import { queueSurveyCommand, type SurveyAction } from './queueSurveyCommand';
import { isSameRevision } from './surveyRevision';

type SendBackAction = Extract<SurveyAction, { payload: { comment: string } }>;

async function listCommentCopies(reader: SqlReader, surveyId: string): Promise<ConflictCopy[]> {
  const copies = await listConflictCopies(reader);
  return copies.filter((copy) => copy.surveyId === surveyId && copy.comment !== null);
}

/** Returns the comment of the last send-back of `surveyId` that lost a conflict, or null. */
export async function findUnsentComment(
  reader: SqlReader,
  surveyId: string,
): Promise<string | null> {
  return (await listCommentCopies(reader, surveyId)).at(-1)?.comment ?? null;
}

/**
 * Applies `action`, which supersedes any unsent comment. If `displayedSurvey` is outdated, it keeps
 * the comment in a conflict copy instead, as a conflict on the server does.
 */
export function sendBackSurvey(
  context: MemberContext,
  displayedSurvey: Survey,
  action: SendBackAction,
): Promise<'queued' | 'conflict'> {
  const surveyId = displayedSurvey.id;
  return writeAndSync(context, async (transaction) => {
    for (const { id } of await listCommentCopies(transaction, surveyId)) {
      await deleteConflictCopy(transaction, id);
    }
    if (isSameRevision(await findRecord(transaction, 'survey', surveyId), displayedSurvey)) {
      await queueSurveyCommand(transaction, context, surveyId, action);
      return 'queued';
    }
    const conflict = { surveyId, fields: displayedSurvey, command: action };
    await createConflictCopy(transaction, context, conflict);
    return 'conflict';
  });
}
