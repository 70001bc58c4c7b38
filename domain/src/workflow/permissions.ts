import { DomainError } from '../errors';
import type { SurveyCommandKind } from '../types/command';
import type { Member, Role, SendBackMode } from '../types/organization';
import type { Survey } from '../types/survey';

import { STATUS_TABLE, type StatusRule } from './statusTable';

/** The attributes of a member that the rules depend on. */
export type Actor = Pick<Member, 'id' | 'orgId' | 'name' | 'role' | 'clientId'>;

type SurveyState = Pick<Survey, 'status' | 'surveyorId'>;

export function canViewSurvey(actor: Actor, survey: Survey): boolean {
  if (actor.orgId !== survey.orgId) return false;
  switch (actor.role) {
    case 'admin':
      return true;
    case 'surveyor':
      return survey.surveyorId === actor.id || survey.status !== 'draft';
    case 'broker':
      return survey.status !== 'draft';
    case 'client':
      return (
        survey.clientId === actor.clientId &&
        survey.events.some((event) => event.to === 'forwarded')
      );
  }
}

export function canViewReports(role: Role): boolean {
  return role === 'broker' || role === 'admin';
}

export function assertCanViewReports(role: Role): void {
  if (!canViewReports(role))
    throw new DomainError('forbidden', `role ${role} may not read reports`);
}

/** Returns the rules for the role of `actor`. A surveyor has none on a colleague's survey. */
function getActorRules(actor: Actor, survey: SurveyState): StatusRule[] {
  if (actor.role === 'surveyor' && survey.surveyorId !== actor.id) return [];
  return STATUS_TABLE.filter((rule) => rule.role === actor.role);
}

function matchesSendBackMode(rule: StatusRule, sendBackMode: SendBackMode): boolean {
  return rule.sendBackMode === undefined || rule.sendBackMode === sendBackMode;
}

export function getAvailableCommands(
  actor: Actor,
  survey: SurveyState,
  sendBackMode: SendBackMode,
): SurveyCommandKind[] {
  return getActorRules(actor, survey)
    .filter((rule) => rule.from === survey.status && matchesSendBackMode(rule, sendBackMode))
    .map((rule) => rule.kind);
}

export function canEditSurvey(actor: Actor, survey: SurveyState): boolean {
  return getActorRules(actor, survey).some(
    (rule) => rule.kind === 'survey.save' && rule.from === survey.status,
  );
}

/** Returns the rule that permits `kind`, or throws the `DomainError` that names why none does. */
export function requireStatusRule(
  kind: SurveyCommandKind,
  actor: Actor,
  survey: SurveyState,
  sendBackMode: SendBackMode,
): StatusRule {
  const rules = getActorRules(actor, survey).filter((rule) => rule.kind === kind);
  if (rules.length === 0) {
    throw new DomainError(
      'forbidden',
      `member ${actor.id} with role ${actor.role} may not apply ${kind} to this survey`,
    );
  }

  const rule = rules.find(({ from }) => from === survey.status);
  if (!rule) {
    throw new DomainError(
      'invalid_transition',
      `${kind} by role ${actor.role} is not allowed in status ${survey.status}`,
    );
  }
  if (!matchesSendBackMode(rule, sendBackMode)) {
    throw new DomainError(
      'send_back_mode_changed',
      `${kind} is not allowed while sendBackMode is ${sendBackMode}`,
    );
  }
  return rule;
}
