import { buildJpeg } from '@bargemark/dev/fakes/buildJpeg';
import type { SurveyFields } from '@bargemark/domain';
import { buildDrafts, SVG_PATH } from '@bargemark/domain/__tests__/builders';
import { addPhotos } from '@bargemark/mobile/services/photos/photoCommands';
import {
  buildSignedAction,
  type SignedAction,
} from '@bargemark/mobile/services/surveys/signedAction';
import {
  changeSurveyStatus,
  deleteDraft,
  saveSurvey,
} from '@bargemark/mobile/services/surveys/surveyCommands';
import { findSurveyDetails } from '@bargemark/mobile/services/surveys/surveyDetails';
import { randomUUID } from 'node:crypto';

import { buildFirmFields, type Firm } from '../../support/firm';

import type { Phone } from './phone';

/** With these fields, a survey has a displacement of 600 t. */
export const LIGHT_FIELDS = { loadCondition: 'light', ...buildDrafts(1.1) } as const;

/** Saves a new draft, and returns its id. */
export async function createDraft(phone: Phone, firm: Firm, overrides?: Partial<SurveyFields>) {
  const surveyId = randomUUID();
  const fields = buildFirmFields(firm, overrides);
  await saveSurvey(phone.context, { surveyId, displayedSurvey: null, fields });
  return surveyId;
}

export async function editSurvey(phone: Phone, surveyId: string, changes: Partial<SurveyFields>) {
  const displayedSurvey = (await phone.findSurvey(surveyId))!;
  const fields = { ...displayedSurvey, ...changes };
  await saveSurvey(phone.context, { surveyId, displayedSurvey, fields });
}

export async function deleteSurvey(phone: Phone, surveyId: string) {
  await deleteDraft(phone.context, (await phone.findSurvey(surveyId))!);
}

export async function signSurvey(
  { context }: Phone,
  surveyId: string,
  kind: SignedAction['kind'] = 'survey.submit',
) {
  const details = await context.database.read((reader) => findSurveyDetails(reader, surveyId));
  const action = buildSignedAction(kind, SVG_PATH, details!.result.calculation!);
  await changeSurveyStatus(context, details!.survey, action);
}

export async function returnSurvey(phone: Phone, surveyId: string, comment = 'Check the drafts.') {
  const survey = (await phone.findSurvey(surveyId))!;
  await changeSurveyStatus(phone.context, survey, { kind: 'survey.return', payload: { comment } });
}

export async function addPhoto(phone: Phone, surveyId: string, photoIndex = 0) {
  await addPhotos(phone.context, surveyId, [buildJpeg(photoIndex)]);
}

/** Calls `action` on the first refused item, and waits for the sync that follows. */
export async function resolveRefusal<Result>(
  phone: Phone,
  action: (context: Phone['context'], itemId: string) => Promise<Result>,
) {
  const [entry] = await phone.listRefusals();
  const result = await action(phone.context, entry!.id);
  await phone.waitUntilIdle();
  return result;
}
