import {
  parseSurveyCommand,
  type Member,
  type Survey,
  type SurveyCommand,
  type SurveyCommandKind,
  type SurveyFields,
  type SurveyStatus,
} from '@bargemark/domain';
import { addMinutes, min, parseISO } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { drawSignature } from './drawSignature';
import type { Random } from './random';

/** The members who handle a survey, and the server function that applies their commands. */
export interface SurveyTeam {
  surveyor: Member;
  broker: Member;
  approver: Member;
  executeCommand: (actor: Member, command: SurveyCommand) => Promise<Survey | null>;
}

interface Step {
  actor: 'surveyor' | 'broker' | 'approver';
  kind: SurveyCommandKind;
  comment?: string;
}

export const SAVE: Step = { actor: 'surveyor', kind: 'survey.save' };
const SUBMIT: Step = { actor: 'surveyor', kind: 'survey.submit' };
const FORWARD: Step = { actor: 'broker', kind: 'survey.forward' };
const APPROVE: Step = { actor: 'approver', kind: 'survey.approve' };
const RETURN: Step = {
  actor: 'broker',
  kind: 'survey.return',
  comment: 'The aft peak sounding differs from the skipper’s log. Please check it and resubmit.',
};
const REJECT: Step = {
  actor: 'approver',
  kind: 'survey.reject',
  comment: 'Our weighbridge total is well above this figure. We request a joint survey.',
};

export const STEPS_TO_STATUS: Record<SurveyStatus, Step[]> = {
  draft: [],
  submitted: [SUBMIT],
  returned: [SUBMIT, RETURN],
  forwarded: [SUBMIT, FORWARD],
  approved: [SUBMIT, FORWARD, APPROVE],
  rejected: [SUBMIT, FORWARD, REJECT],
};

/** Saves `fields` and takes the survey to `status`, with a few hours between the commands. */
export async function seedSurvey(
  team: SurveyTeam,
  fields: SurveyFields,
  status: SurveyStatus,
  random: Random,
): Promise<Survey> {
  const surveyId = randomUUID();
  let time = parseISO(`${fields.surveyDate}T${fields.loadCondition === 'light' ? '05' : '09'}:00`);

  async function pushCommand(step: Step, version: number, payload: object): Promise<Survey> {
    time = min([addMinutes(time, random(60, 150)), new Date()]);
    const envelope = { id: randomUUID(), surveyId, version, createdAt: time.toISOString() };
    const command = parseSurveyCommand({ ...envelope, kind: step.kind, payload });
    const survey = await team.executeCommand(team[step.actor], command);
    if (!survey) throw new Error(`${step.kind} returned no survey`);
    return survey;
  }

  let survey = await pushCommand(SAVE, 0, fields);
  for (const step of STEPS_TO_STATUS[status]) {
    // Each kind's schema keeps only its own payload fields.
    survey = await pushCommand(step, survey.version, {
      svgPath: drawSignature(team[step.actor].name, random),
      signedCargoTonnes: survey.cargoTonnes,
      comment: step.comment,
    });
  }
  return survey;
}
