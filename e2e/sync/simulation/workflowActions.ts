import { buildJpeg } from '@bargemark/dev/fakes/buildJpeg';
import {
  DomainError,
  findSubmissionError,
  getAvailableCommands,
  type Survey,
  type SurveyCommandKind,
  type SurveyFields,
} from '@bargemark/domain';
import { getSendBackMode } from '@bargemark/mobile/services/organization/membership';
import { removePhoto } from '@bargemark/mobile/services/photos/photoCommands';
import { changeSurveyStatus, saveSurvey } from '@bargemark/mobile/services/surveys/surveyCommands';
import { findSurveyDetails } from '@bargemark/mobile/services/surveys/surveyDetails';
import { hash, randomUUID } from 'node:crypto';

import { buildFirmFields } from '../../support/firm';
import { addPhoto, deleteSurvey, LIGHT_FIELDS, signSurvey } from '../support/surveyActions';

import { releaseEdits, selectRecord, selectVariant, type ActionInput } from './world';

/** Selects a survey on which the screens offer one of `kinds`, and returns it with that kind. */
async function selectTarget<Kind extends SurveyCommandKind>(
  { world, phone, choice }: ActionInput,
  kinds: Kind[],
) {
  const membership = phone.context.membershipStore.getState();
  const targets = (await phone.listSurveys()).flatMap((survey) => {
    const commands = getAvailableCommands(membership.member, survey, getSendBackMode(membership));
    const kind = kinds.find((candidate) => commands.includes(candidate));
    return kind ? [{ id: survey.id, survey, kind }] : [];
  });
  return selectRecord(world, targets, choice);
}

async function selectClientId({ world, phone, choice }: ActionInput) {
  return selectRecord(world, await phone.listRecords('client'), choice)?.id ?? null;
}

async function selectLightSurveyId({ world, phone, choice }: ActionInput) {
  const lightSurveys = (await phone.listSurveys()).filter(
    ({ loadCondition }) => loadCondition === 'light',
  );
  return selectRecord(world, lightSurveys, choice)?.id ?? null;
}

/** Awaits `operation`, for which the screen shows the error `code` as an ordinary outcome. */
async function ignoreError(code: string, operation: Promise<unknown>) {
  await operation.catch((error) => {
    if (!(error instanceof DomainError && error.code === code)) throw error;
  });
}

async function saveEdit(
  { world, phone }: ActionInput,
  displayedSurvey: Survey | null,
  fields: SurveyFields,
) {
  const surveyId = displayedSurvey?.id ?? randomUUID();
  const marker = `e${++world.editCount}`;
  const remarks = `${fields.remarks ?? ''} ${marker}`.trim();
  world.recordIds.push(surveyId);
  world.expectedEdits.add(marker);
  const request = { surveyId, displayedSurvey, fields: { ...fields, remarks } };
  await ignoreError('version_conflict', saveSurvey(phone.context, request));
}

/** Runs `changeStatus`, and records the outcome that the phone shows before the server answers. */
async function recordOutcome(
  { world, phone }: ActionInput,
  surveyId: string,
  changeStatus: () => Promise<void>,
) {
  phone.device.clock.advanceTime(1);
  await changeStatus();
  const survey = (await phone.findSurvey(surveyId))!;
  world.displayedOutcomes.set(survey.events.at(-1)!.at, survey);
}

/** What users do to surveys. An action that the screens would not offer does nothing. */
export const WORKFLOW_ACTIONS = {
  async createSurvey(input: ActionInput) {
    const linkedFields = { linkedSurveyId: await selectLightSurveyId(input) };
    const fields = buildFirmFields(input.world.firm, {
      clientId: await selectClientId(input),
      ...selectVariant([linkedFields, LIGHT_FIELDS], input.choice),
    });
    await saveEdit(input, null, fields);
  },

  async editSurvey(input: ActionInput) {
    const survey = (await selectTarget(input, ['survey.save']))?.survey;
    if (!survey) return;
    const variants = [
      { midP: survey.midP! + 1 / 64 },
      { clientId: await selectClientId(input) },
      survey.loadCondition === 'loaded' && { linkedSurveyId: await selectLightSurveyId(input) },
    ];
    await saveEdit(input, survey, { ...survey, ...selectVariant(variants, input.choice) });
  },

  /** A sync runs between opening the editor and saving. */
  async editOutdatedSurvey(input: ActionInput) {
    const survey = (await selectTarget(input, ['survey.save']))?.survey;
    await input.phone.syncNow();
    if (survey) await saveEdit(input, survey, survey);
  },

  async addPhoto(input: ActionInput) {
    const target = await selectTarget(input, ['survey.save']);
    if (!target) return;
    const photoIndex = ++input.world.editCount;
    input.world.expectedEdits.add(hash('sha256', buildJpeg(photoIndex)));
    await addPhoto(input.phone, target.id, photoIndex);
  },

  async removePhoto(input: ActionInput) {
    const survey = (await selectTarget(input, ['survey.save']))?.survey;
    if (!survey?.photos.length) return;
    const photo = selectVariant(survey.photos, input.choice);
    input.world.expectedEdits.delete(photo.sha256);
    await removePhoto(input.phone.context, survey.id, photo.id);
  },

  async deleteSurvey(input: ActionInput) {
    const target = await selectTarget(input, ['survey.delete']);
    if (!target) return;
    releaseEdits(input.world, target.survey, null);
    await deleteSurvey(input.phone, target.id);
  },

  async signSurvey(input: ActionInput) {
    const target = await selectTarget(input, ['survey.submit', 'survey.forward', 'survey.approve']);
    if (!target) return;
    const { phone } = input;
    const details = await phone.context.database.read((reader) =>
      findSurveyDetails(reader, target.id),
    );
    const { result, references } = details!;
    if (target.kind === 'survey.submit' && findSubmissionError(result, references)) return;
    await ignoreError(
      'light_survey_changed',
      recordOutcome(input, target.id, () => signSurvey(phone, target.id, target.kind)),
    );
  },

  async sendBackSurvey(input: ActionInput) {
    const target = await selectTarget(input, ['survey.return', 'survey.reject']);
    if (!target) return;
    const action = { kind: target.kind, payload: { comment: 'Check the drafts.' } };
    await recordOutcome(input, target.id, () =>
      changeSurveyStatus(input.phone.context, target.survey, action),
    );
  },
};
