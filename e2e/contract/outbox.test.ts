import {
  buildDrafts,
  buildPhoto,
  buildTank,
  createId,
  SVG_PATH,
} from '@bargemark/domain/__tests__/builders';
import { getRefusal, pullPage } from '@bargemark/server/__tests__/support/apiClient';
import {
  buildAction,
  buildSave,
  createClient,
  createLightSurvey,
  createSurvey,
  postCommand,
  pushCommand,
} from '@bargemark/server/__tests__/support/firm';

import { createAccount, createFirm } from './support/accounts';
import { describeContract } from './support/servers';

describeContract((server) => {
  let firm;
  let otherAdmin;
  beforeAll(async () => {
    [firm, otherAdmin] = await Promise.all([createFirm(server), createAccount(server)]);
  });

  test('answers a save with the item id and the calculated survey', async () => {
    const command = buildSave(firm);

    const { body } = await postCommand(firm.surveyor, command).expect(200);

    expect(body.itemId).toBe(command.id);
    expect(body.survey).toMatchObject({
      ...command.payload,
      id: command.surveyId,
      orgId: firm.orgId,
      status: 'draft',
      version: 1,
      surveyNumber: null,
      clientName: 'Delta Grain',
      bargeName: 'RB 204',
      meanDraft: 1.5,
      cargoTonnes: 1000,
      verificationUrl: null,
    });
  });

  test("gives a signature and its event the item's id and device time", async () => {
    const command = buildAction('survey.submit', await createSurvey(firm));
    const { id, createdAt } = command;

    const survey = await pushCommand(firm.surveyor, command);

    expect(survey).toMatchObject({
      signatures: [{ id, role: 'surveyor', memberName: 'Test surveyor', signedAt: createdAt }],
      events: [{ id, from: 'draft', to: 'submitted', comment: null, at: createdAt }],
    });
  });

  test('numbers concurrent submissions consecutively in the year of the survey date', async () => {
    const surveyDates = ['2031-01-01', '2031-12-31', '2032-01-01'];

    const surveys = await Promise.all(
      surveyDates.map((surveyDate) => createSurvey(firm, 'submitted', { surveyDate })),
    );

    const surveyNumbers = surveys.map((survey) => survey.surveyNumber).sort();
    expect(surveyNumbers).toEqual(['2031-0001', '2031-0002', '2032-0001']);
  });

  test('keeps the number and one signature at a resubmission', async () => {
    const returnedSurvey = await createSurvey(firm, 'returned');

    const survey = await pushCommand(firm.surveyor, buildAction('survey.submit', returnedSurvey));

    expect(survey.surveyNumber).toBe(returnedSurvey.surveyNumber);
    expect(survey.signatures).toHaveLength(1);
  });

  test('answers a repeated item with the current survey', async () => {
    const save = buildSave(firm);
    const draft = await pushCommand(firm.surveyor, save);
    const submittedSurvey = await pushCommand(firm.surveyor, buildAction('survey.submit', draft));

    expect(await pushCommand(firm.surveyor, save)).toEqual(submittedSurvey);
  });

  test('applies concurrent copies of an item once', async () => {
    const save = buildSave(firm);

    const surveys = await Promise.all([save, save].map((copy) => pushCommand(firm.surveyor, copy)));

    expect(surveys).toMatchObject([{ version: 1 }, { version: 1 }]);
  });

  test("applies an item that has the id of another member's item", async () => {
    const survey = await createSurvey(firm, 'submitted');
    const command = { ...buildAction('survey.forward', survey), id: survey.events[0].id };

    expect(await pushCommand(firm.broker, command)).toMatchObject({ status: 'forwarded' });
  });

  test('syncs a deleted draft as a tombstone that no save restores', async () => {
    const { cursor } = await pullPage(firm.admin);
    const save = buildSave(firm);
    const draft = await pushCommand(firm.surveyor, save);

    await pushCommand(firm.surveyor, buildAction('survey.delete', draft));

    expect(await pushCommand(firm.surveyor, save)).toBeNull();
    expect((await postCommand(firm.surveyor, { ...save, id: createId() })).status).toBe(404);
    expect(await pullPage(firm.admin, cursor)).toMatchObject({
      surveys: [],
      deletions: [{ entity: 'survey', id: draft.id }],
    });
  });

  test("sends the server's survey with a version conflict", async () => {
    const survey = await createSurvey(firm, 'submitted');

    const response = await postCommand(
      firm.surveyor,
      buildSave(firm, {}, { ...survey, version: 1 }),
    );

    expect(getRefusal(response)).toBe('409 version_conflict');
    expect(response.body.survey).toEqual(survey);
  });

  test.each([
    ['the schema before visibility', 'approver', -1, '400 invalid_request'],
    ['visibility before the version', 'approver', 1, '404 not_found'],
    ['the version before the role', 'admin', 1, '409 version_conflict'],
    ['the role before the rules', 'admin', 2, '403 forbidden'],
    ['the rules last', 'surveyor', 2, '422 invalid_transition'],
  ])('checks %s', async (_description, accountName, version, expected) => {
    const survey = await createSurvey(firm, 'submitted');

    const response = await postCommand(
      firm[accountName],
      buildAction('survey.submit', { ...survey, version }),
    );

    expect(getRefusal(response)).toBe(expected);
  });

  test("refuses a command for another organization's survey", async () => {
    const survey = await createSurvey(firm);

    const response = await postCommand(otherAdmin, buildSave(firm, {}, { ...survey, version: 0 }));

    expect(getRefusal(response)).toBe('404 not_found');
  });

  test("refuses a reference to another organization's client", async () => {
    const clientId = await createClient(otherAdmin);

    const response = await postCommand(firm.surveyor, buildSave(firm, { clientId }));

    expect(getRefusal(response)).toBe('422 invalid_reference');
  });

  test.each([
    ['an unknown barge', { bargeId: createId() }, '422 invalid_reference'],
    ['an unknown linked survey', { linkedSurveyId: createId() }, '422 invalid_reference'],
    [
      '11 photos',
      { photos: Array.from({ length: 11 }, () => buildPhoto()) },
      '422 photo_limit_exceeded',
    ],
    ['an impossible date', { surveyDate: '2027-02-30' }, '400 invalid_request'],
  ])('refuses a save with %s', async (_description, fields, expected) => {
    expect(getRefusal(await postCommand(firm.surveyor, buildSave(firm, fields)))).toBe(expected);
  });

  test.each([
    ['incomplete_survey', { clientId: null }],
    ['draft_exceeds_depth', { depthM: 1.4 }],
    ['draft_outside_table_range', buildDrafts(2.5)],
    ['negative_cargo', { tanks: [buildTank({ tonnes: 1001 })] }],
    ['calculation_changed', buildDrafts(1.6)],
  ])('refuses a submission of 1,000 t with %s', async (code, fields) => {
    const command = buildAction('survey.submit', await createSurvey(firm, 'draft', fields));
    const payload = { svgPath: SVG_PATH, signedCargoTonnes: 1000 };

    const response = await postCommand(firm.surveyor, { ...command, payload });

    expect(getRefusal(response)).toBe(`422 ${code}`);
  });

  test('refuses the send-back outcome of the other mode', async () => {
    const survey = await createSurvey(firm, 'submitted');

    const response = await postCommand(firm.broker, buildAction('survey.reject', survey));

    expect(getRefusal(response)).toBe('422 send_back_mode_changed');
  });

  test('deducts a light survey, and warns if another survey has deducted it', async () => {
    const { id: linkedSurveyId } = await createLightSurvey(firm);
    const { surveyNumber } = await createSurvey(firm, 'submitted', { linkedSurveyId });

    const survey = await createSurvey(firm, 'draft', { linkedSurveyId });

    expect(survey.cargoTonnes).toBe(400);
    expect(survey.calculation.warnings).toMatchObject([{ surveyNumbers: [surveyNumber] }]);
  });

  test('refuses approval after the light survey is returned', async () => {
    const lightSurvey = await createLightSurvey(firm);
    const survey = await createSurvey(firm, 'forwarded', { linkedSurveyId: lightSurvey.id });
    await pushCommand(firm.broker, buildAction('survey.return', lightSurvey));

    const response = await postCommand(firm.approver, buildAction('survey.approve', survey));

    expect(getRefusal(response)).toBe('422 light_survey_changed');
  });
});
