import {
  applySurveyCommand,
  assertSurveyReferences,
  DomainError,
  type CommandContext,
  type Survey,
  type SurveyCommand,
} from '@bargemark/domain';

import { VersionConflictError } from '../errors';

/** Unlike the phone, a server refuses unknown references and sends its survey with a conflict. */
export function applyRules(
  storedSurvey: Survey | null,
  command: SurveyCommand,
  context: Omit<CommandContext, 'now'>,
): Survey | null {
  const now = new Date().toISOString();
  try {
    const survey = applySurveyCommand(storedSurvey, command, { ...context, now });
    if (command.kind === 'survey.save') assertSurveyReferences(command.payload, context.references);
    return survey;
  } catch (error) {
    if (storedSurvey && error instanceof DomainError && error.code === 'version_conflict') {
      throw new VersionConflictError(error.message, storedSurvey);
    }
    throw error;
  }
}
