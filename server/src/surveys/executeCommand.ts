import {
  applySurveyCommand,
  assertSurveyReferences,
  canViewSurvey,
  DomainError,
  type Actor,
  type Survey,
  type SurveyCommand,
} from '@bargemark/domain';

import { withChange, type Change } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { NotFoundError, VersionConflictError } from '../errors';
import { notifyStatusChange } from '../notifications/notifyStatusChange';
import { deleteUnlistedPhotoFiles } from '../photos/queries';
import { issueVerificationToken } from '../verification/queries';

import { allocateSurveyNumber, findCommandTarget, storeCommandResult } from './queries';
import { loadReferences } from './references';

async function applyRules(
  change: Change,
  actor: Actor,
  command: SurveyCommand,
  storedSurvey: Survey | null,
): Promise<Survey | null> {
  const references = await loadReferences(change, actor, command, storedSurvey);
  try {
    const survey = applySurveyCommand(storedSurvey, command, {
      actor,
      references,
      sendBackMode: change.sendBackMode,
      now: new Date().toISOString(),
    });
    if (command.kind === 'survey.save') assertSurveyReferences(command.payload, references);
    return survey;
  } catch (error) {
    if (storedSurvey && error instanceof DomainError && error.code === 'version_conflict') {
      throw new VersionConflictError(error.message, storedSurvey);
    }
    throw error;
  }
}

/** Returns `survey` with the fields that only the server can assign. */
async function assignServerFields(
  { config, geocoder }: Dependencies,
  change: Change,
  survey: Survey,
): Promise<Survey> {
  let { placeName, surveyNumber, verificationUrl } = survey;
  if (survey.lat !== null && survey.lng !== null) {
    placeName ??= geocoder.findPlaceName(survey.lat, survey.lng);
  }
  if (survey.status === 'submitted') {
    surveyNumber ??= await allocateSurveyNumber(change, survey.surveyDate);
  }
  if (survey.status === 'approved') {
    const token = await issueVerificationToken(change.transaction, survey.id);
    verificationUrl = `${config.publicUrl}/verify/${token}`;
  }
  return { ...survey, placeName, surveyNumber, verificationUrl };
}

/** Applies `command` at most once. Returns the survey, or null if it is deleted or not visible. */
export function executeCommand(
  dependencies: Dependencies,
  actor: Actor,
  command: SurveyCommand,
): Promise<Survey | null> {
  return withChange(dependencies.pool, actor.orgId, async (change) => {
    const target = await findCommandTarget(change.transaction, actor, command);
    const storedSurvey = target?.survey ?? null;
    if (target?.isRepeated) {
      return storedSurvey && canViewSurvey(actor, storedSurvey) ? storedSurvey : null;
    }
    // A tombstone: a late save must not create the survey again (sync rule 14).
    if (target && !storedSurvey) throw new NotFoundError('survey', command.surveyId);

    const result = await applyRules(change, actor, command, storedSurvey);
    const survey = result && (await assignServerFields(dependencies, change, result));
    await storeCommandResult(change, actor, command, survey);

    if (storedSurvey) await deleteUnlistedPhotoFiles(change.transaction, storedSurvey, survey);
    if (survey && survey.status !== storedSurvey?.status) {
      await notifyStatusChange(change, dependencies.mailQueue, actor, survey);
    }
    return survey;
  });
}
