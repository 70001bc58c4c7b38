import {
  assignServerFields,
  isNotificationRecipient,
  type Actor,
  type Survey,
  type SurveyCommand,
  type SurveyFields,
  type SurveyReferences,
} from '@bargemark/domain';
import { generateToken } from '@bargemark/server/src/auth/secrets';
import { applyRules } from '@bargemark/server/src/surveys/applyRules';
import { randomUUID } from 'node:crypto';

import type { MemoryDependencies, Store } from './store';

function findReferences(
  { barges, clients, surveys }: Store,
  actor: Actor,
  surveyId: string,
  fields: SurveyFields | null,
): SurveyReferences {
  const { bargeId = null, clientId = null, linkedSurveyId = null } = fields ?? {};
  const siblings = surveys
    .listVisibleRows(actor)
    .filter((survey) => linkedSurveyId !== null && survey.linkedSurveyId === linkedSurveyId)
    .filter(
      ({ id, loadCondition, status }) =>
        id !== surveyId && loadCondition === 'loaded' && status !== 'rejected',
    );
  return {
    client: clients.findVisibleRow(actor, clientId),
    barge: barges.findVisibleRow(actor, bargeId),
    // A changed light survey blocks approval even if the approver cannot see it.
    linkedSurvey:
      actor.role === 'client'
        ? surveys.findRow(linkedSurveyId)
        : surveys.findVisibleRow(actor, linkedSurveyId),
    siblingSurveyNumbers: siblings.map((survey) => survey.surveyNumber).sort(),
  };
}

function completeSurvey(
  { store, geocoder, publicUrl }: MemoryDependencies,
  survey: Survey,
): Promise<Survey> {
  const surveys = store.surveys.filterRows(({ orgId }) => orgId === survey.orgId);
  return assignServerFields(survey, {
    findPlaceName: (lat, lng) => geocoder.findPlaceName(lat, lng),
    // A numbered survey is never deleted, so their count is the last number.
    incrementSurveyCounter: (year) =>
      surveys.filter(({ surveyNumber }) => surveyNumber?.startsWith(`${year}-`)).length + 1,
    issueVerificationUrl: () => `${publicUrl}/verify/${generateToken()}`,
  });
}

function notifyStatusChange({ members, notifications }: Store, actor: Actor, survey: Survey): void {
  const { id: surveyId, status: event, updatedAt: at } = survey;
  if (event === 'draft') return;
  const recipients = members.filterRows(
    (member) => member.status === 'active' && isNotificationRecipient(member, actor, survey),
  );
  for (const { id: memberId } of recipients) {
    notifications.saveRow({ id: randomUUID(), memberId, surveyId, event, read: false, at });
  }
}

/** Applies `command` at most once. It awaits no I/O, so no other request runs in between. */
export async function executeCommand(
  dependencies: MemoryDependencies,
  actor: Actor,
  command: SurveyCommand,
): Promise<Survey | null> {
  const { store } = dependencies;
  const { organizations, surveyIdsByItem, surveys } = store;
  const itemKey = `${actor.id} ${command.id}`;
  const appliedSurveyId = surveyIdsByItem.get(itemKey);
  if (appliedSurveyId) return surveys.findVisibleRow(actor, appliedSurveyId);

  surveys.assertWritable({ id: command.surveyId, orgId: actor.orgId });
  const storedSurvey = surveys.findRow(command.surveyId);
  const fields = command.kind === 'survey.save' ? command.payload : storedSurvey;
  const result = applyRules(storedSurvey, command, {
    actor,
    references: findReferences(store, actor, command.surveyId, fields),
    sendBackMode: organizations.requireVisibleRow(actor, actor.orgId).sendBackMode,
  });
  const survey = result && (await completeSurvey(dependencies, result));

  surveyIdsByItem.set(itemKey, command.surveyId);
  if (survey) surveys.saveRow(survey);
  else if (storedSurvey) surveys.saveRow(storedSurvey, { isDeleted: true });
  if (survey && survey.status !== storedSurvey?.status) notifyStatusChange(store, actor, survey);
  return survey;
}
