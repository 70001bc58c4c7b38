import {
  assignServerFields,
  canViewSurvey,
  type Actor,
  type Survey,
  type SurveyCommand,
} from '@bargemark/domain';

import { beginChange, withTransaction, type Change } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { notifyStatusChange } from '../notifications/notifyStatusChange';
import { deleteUnlistedPhotoFiles } from '../photos/queries';
import { issueVerificationToken } from '../verification/queries';

import { applyRules } from './applyRules';
import {
  findCommandTarget,
  getVisibleReferences,
  incrementSurveyCounter,
  storeCommandResult,
} from './queries';
import { loadStoredReferences } from './references';

function completeSurvey(
  { config, geocoder }: Dependencies,
  change: Change,
  survey: Survey,
): Promise<Survey> {
  return assignServerFields(survey, {
    findPlaceName: (lat, lng) => geocoder.findPlaceName(lat, lng),
    incrementSurveyCounter: (year) => incrementSurveyCounter(change, year),
    issueVerificationUrl: async () =>
      `${config.publicUrl}/verify/${await issueVerificationToken(change.transaction, survey.id)}`,
  });
}

/** Applies `command` at most once. Returns the survey, or null if it is deleted or not visible. */
export function executeCommand(
  dependencies: Dependencies,
  actor: Actor,
  command: SurveyCommand,
): Promise<Survey | null> {
  return withTransaction(dependencies.pool, async (transaction) => {
    // One round trip. The statements run in this order, so both reads happen under the row lock.
    const [change, target, payloadReferences] = await Promise.all([
      beginChange(transaction, actor.orgId),
      findCommandTarget(transaction, actor, command),
      command.kind === 'survey.save'
        ? getVisibleReferences(transaction, actor, command.surveyId, command.payload)
        : null,
    ]);
    const storedSurvey = target?.survey ?? null;
    if (target?.isRepeated) {
      return storedSurvey && canViewSurvey(actor, storedSurvey) ? storedSurvey : null;
    }
    // A tombstone: a late save must not create the survey again (sync rule 14).
    if (target && !storedSurvey) throw new NotFoundError('survey', command.surveyId);

    const { sendBackMode } = change;
    const references =
      payloadReferences ?? (await loadStoredReferences(change, actor, command, storedSurvey));
    const result = applyRules(storedSurvey, command, { actor, references, sendBackMode });
    const survey = result && (await completeSurvey(dependencies, change, result));
    await storeCommandResult(change, actor, command, survey);

    if (storedSurvey) await deleteUnlistedPhotoFiles(transaction, storedSurvey, survey);
    if (survey && survey.status !== storedSurvey?.status) {
      await notifyStatusChange(change, dependencies.mailQueue, actor, survey);
    }
    return survey;
  });
}
