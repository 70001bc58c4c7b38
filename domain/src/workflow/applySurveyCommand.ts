import { hasLightSurveyChanged } from '../calculation/lightSurvey';
import { DomainError } from '../errors';
import type { SurveyCommand } from '../types/command';
import type { SendBackMode } from '../types/organization';
import type { Survey, SurveyReferences, SurveyStatus } from '../types/survey';

import { canViewSurvey, requireStatusRule, type Actor } from './permissions';
import { assertSignedFigures, finalizeCalculation } from './submission';
import { replaceSurveyFields } from './surveyContent';
import { createEmptySurveyFields } from './surveyFields';

export interface CommandContext {
  actor: Actor;
  sendBackMode: SendBackMode;
  /** For `survey.save`, the references of its payload; otherwise those of the stored survey. */
  references: SurveyReferences;
  /** Becomes `updatedAt`. */
  now: string;
}

type SignedCommand = SurveyCommand<'survey.submit' | 'survey.forward' | 'survey.approve'>;
type SendBackCommand = SurveyCommand<'survey.return' | 'survey.reject'>;

function createDraft(command: SurveyCommand<'survey.save'>, actor: Actor): Survey {
  return {
    ...createEmptySurveyFields(command.payload.surveyDate),
    id: command.surveyId,
    orgId: actor.orgId,
    surveyNumber: null,
    status: 'draft',
    version: 0,
    updatedAt: command.createdAt,
    surveyorId: actor.id,
    brokerId: null,
    surveyorName: actor.name,
    clientName: null,
    bargeName: null,
    placeName: null,
    meanDraft: null,
    tankDeductTonnes: 0,
    cargoTonnes: null,
    calculation: null,
    photos: [],
    signatures: [],
    events: [],
    verificationUrl: null,
  };
}

/** Returns the survey that `command` applies to, after the visibility and version checks. */
function resolveTarget(survey: Survey | null, command: SurveyCommand, actor: Actor): Survey {
  if (!survey && command.kind === 'survey.save' && command.version === 0) {
    return createDraft(command, actor);
  }
  if (!survey || !canViewSurvey(actor, survey)) {
    throw new DomainError('not_found', `survey ${command.surveyId} was not found`);
  }
  if (survey.version !== command.version) {
    throw new DomainError(
      'version_conflict',
      `version ${command.version} differs from the stored version ${survey.version}`,
    );
  }
  return survey;
}

// A client approver's phone may not hold the light survey; the server always does.
function assertLightSurveyUnchanged(survey: Survey, { linkedSurvey }: SurveyReferences): void {
  if (!linkedSurvey || !hasLightSurveyChanged(survey, linkedSurvey)) return;
  throw new DomainError(
    'light_survey_changed',
    `linked survey ${linkedSurvey.id} in status ${linkedSurvey.status} differs from the signed one`,
  );
}

function changeStatus(
  survey: Survey,
  to: SurveyStatus,
  command: SignedCommand | SendBackCommand,
  actor: Actor,
): Survey {
  const event = {
    id: command.id,
    from: survey.status,
    to,
    actorId: actor.id,
    actorName: actor.name,
    comment: 'comment' in command.payload ? command.payload.comment : null,
    at: command.createdAt,
  };
  return { ...survey, status: to, events: [...survey.events, event] };
}

function signSurvey(
  survey: Survey,
  to: SurveyStatus,
  command: SignedCommand,
  actor: Actor,
): Survey {
  assertSignedFigures(survey, command.payload);
  const signature = {
    id: command.id,
    role: actor.role,
    memberId: actor.id,
    memberName: actor.name,
    svgPath: command.payload.svgPath,
    signedAt: command.createdAt,
  };
  return {
    ...changeStatus(survey, to, command, actor),
    signatures: [...survey.signatures, signature],
  };
}

/**
 * Applies a `command` from `parseSurveyCommand` to `storedSurvey`, which is null if there is none.
 * Returns the next state, or null after a deletion. Throws a `DomainError` for the first failed
 * check, in the order: visibility, version, role and ownership, rules.
 */
export function applySurveyCommand(
  storedSurvey: Survey | null,
  command: SurveyCommand,
  { actor, sendBackMode, references, now }: CommandContext,
): Survey | null {
  const target = resolveTarget(storedSurvey, command, actor);
  const { to } = requireStatusRule(command.kind, actor, target, sendBackMode);
  const survey = { ...target, version: target.version + 1, updatedAt: now };

  switch (command.kind) {
    case 'survey.save':
      return {
        ...replaceSurveyFields(survey, command.payload, references),
        surveyorName: actor.name,
      };
    case 'survey.delete':
      return null;
    case 'survey.submit': {
      const calculatedSurvey = finalizeCalculation(survey, references);
      return { ...signSurvey(calculatedSurvey, to, command, actor), surveyorName: actor.name };
    }
    case 'survey.forward':
      assertLightSurveyUnchanged(survey, references);
      return { ...signSurvey(survey, to, command, actor), brokerId: actor.id };
    case 'survey.approve':
      assertLightSurveyUnchanged(survey, references);
      return signSurvey(survey, to, command, actor);
    case 'survey.return':
      return { ...changeStatus(survey, to, command, actor), signatures: [] };
    case 'survey.reject':
      return changeStatus(survey, to, command, actor);
  }
}
