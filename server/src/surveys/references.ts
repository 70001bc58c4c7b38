import type { Actor, Survey, SurveyCommand, SurveyReferences } from '@bargemark/domain';

import type { Change } from '../database/transactions';

import { findSurvey, getVisibleReferences } from './queries';

const NO_REFERENCES: SurveyReferences = {
  client: null,
  barge: null,
  linkedSurvey: null,
  siblingSurveyNumbers: [],
};

/** Loads the references of `storedSurvey` that the rules of `command` read. */
export async function loadStoredReferences(
  change: Change,
  actor: Actor,
  command: SurveyCommand,
  storedSurvey: Survey | null,
): Promise<SurveyReferences> {
  switch (command.kind) {
    case 'survey.submit':
      if (!storedSurvey) return NO_REFERENCES;
      return getVisibleReferences(change.transaction, actor, command.surveyId, storedSurvey);
    case 'survey.forward':
    case 'survey.approve':
      if (!storedSurvey?.linkedSurveyId) return NO_REFERENCES;
      // A changed light survey blocks approval even if the approver cannot see it.
      return {
        ...NO_REFERENCES,
        linkedSurvey: await findSurvey(change, storedSurvey.linkedSurveyId),
      };
    case 'survey.save':
    case 'survey.delete':
    case 'survey.return':
    case 'survey.reject':
      return NO_REFERENCES;
  }
}
