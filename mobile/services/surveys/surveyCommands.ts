import { canEditSurvey, type Survey, type SurveyFields } from '@bargemark/domain';

import { findRecord } from '../../core/database/records';
import type { MemberContext } from '../memberContext';
import { getMembership } from '../organization/membership';
import { writeAndSync } from '../sync/queueChange';
import { createConflictCopy } from '../sync/revertChanges';
import { unblockDeletion } from '../sync/unblockDeletion';

import { queueSurveyCommand, type SurveyAction } from './queueSurveyCommand';
import { listDependentSurveys } from './surveyQueries';
import {
  assertDisplayedRevision,
  createStaleRevisionError,
  isSameRevision,
} from './surveyRevision';

export type StatusAction = Exclude<SurveyAction, { kind: 'survey.save' | 'survey.delete' }>;

interface SaveRequest {
  surveyId: string;
  /** The state that the edit started from; null for a new survey. */
  displayedSurvey: Survey | null;
  fields: SurveyFields;
}

/**
 * Saves `fields`, and resolves to the `displayedSurvey` of the next save. If a sync changed the
 * survey meanwhile, it keeps `fields` as a conflict copy and rejects with `version_conflict`.
 */
export async function saveSurvey(
  context: MemberContext,
  { surveyId, displayedSurvey, fields }: SaveRequest,
): Promise<Survey> {
  const command = { kind: 'survey.save', payload: fields } as const;
  const savedSurvey = await writeAndSync(context, async (transaction) => {
    if (isSameRevision(await findRecord(transaction, 'survey', surveyId), displayedSurvey)) {
      return queueSurveyCommand(transaction, context, surveyId, command);
    }
    await createConflictCopy(transaction, context, { surveyId, fields, command });
    return null;
  });
  if (!savedSurvey) throw createStaleRevisionError(surveyId);
  return savedSurvey;
}

/** Applies `action`, or rejects with `version_conflict` if `displayedSurvey` is outdated. */
export async function changeSurveyStatus(
  context: MemberContext,
  displayedSurvey: Survey,
  action: StatusAction,
): Promise<void> {
  await writeAndSync(context, async (transaction) => {
    await assertDisplayedRevision(transaction, displayedSurvey);
    await queueSurveyCommand(transaction, context, displayedSurvey.id, action);
  });
}

/** Deletes the draft `displayedSurvey`, after unlinking the editable surveys that link to it. */
export async function deleteDraft(context: MemberContext, displayedSurvey: Survey): Promise<void> {
  await writeAndSync(context, async (transaction) => {
    await assertDisplayedRevision(transaction, displayedSurvey);
    const { member } = await getMembership(transaction, context.memberId);
    for (const survey of await listDependentSurveys(transaction, displayedSurvey.id)) {
      if (!canEditSurvey(member, survey)) continue;
      await queueSurveyCommand(transaction, context, survey.id, {
        kind: 'survey.save',
        payload: { ...survey, linkedSurveyId: null },
      });
    }
    await queueSurveyCommand(transaction, context, displayedSurvey.id, {
      kind: 'survey.delete',
      payload: {},
    });
    await unblockDeletion(transaction, displayedSurvey.id);
  });
}
