import { buildDrafts, buildPhoto, buildTank, SVG_PATH } from '../../../domain/__tests__/builders';
import { getRefusal, pullPage } from '../support/apiClient';
import {
  buildAction,
  buildSave,
  createFirm,
  createLightSurvey,
  createSurvey,
  postCommand,
  pushCommand,
} from '../support/firm';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let firm;
beforeEach(async () => {
  firm = await createFirm(server);
});

function replaceTable() {
  const rows = [
    { draftM: 1, tonnes: 600 },
    { draftM: 2, tonnes: 1600 },
  ];
  return firm.admin.api.put(`/barges/${firm.bargeId}/table`).send({ rows }).expect(200);
}

describe('saving', () => {
  test('calculates the figure and ignores server-owned fields in the payload', async () => {
    const survey = await createSurvey(firm, 'draft', { status: 'approved', cargoTonnes: 5 });

    expect(survey).toMatchObject({ status: 'draft', version: 1, cargoTonnes: 1000 });
  });

  test('keeps decimals, dates and text as sent', async () => {
    const fields = {
      fwdP: 1.5234567891,
      surveyDate: '2027-12-31',
      remarks: `Rhône "𝛑" \\u0000 '); DROP TABLE surveys; --`,
      tanks: [buildTank({ tonnes: 0.1 + 0.2 })],
    };

    await createSurvey(firm, 'draft', fields);

    expect((await pullPage(firm.surveyor)).surveys).toMatchObject([fields]);
  });

  test('refuses an 11th photo', async () => {
    const photos = Array.from({ length: 11 }, () => buildPhoto());

    const response = await postCommand(firm.surveyor, buildSave(firm, { photos }));

    expect(getRefusal(response)).toBe('422 photo_limit_exceeded');
  });

  test('refuses to change an approved survey', async () => {
    const survey = await createSurvey(firm, 'approved');

    const response = await postCommand(firm.surveyor, buildSave(firm, {}, survey));

    expect(getRefusal(response)).toBe('422 invalid_transition');
  });
});

describe('submitting', () => {
  test.each([
    ['incomplete_survey', { midP: null }],
    ['draft_exceeds_depth', { fwdP: 4.1 }],
    ['draft_outside_table_range', buildDrafts(2.5)],
    ['negative_cargo', { tanks: [buildTank({ tonnes: 1001 })] }],
  ])('refuses a saved survey with %s', async (code, fields) => {
    const draft = await createSurvey(firm, 'draft', fields);

    const response = await postCommand(firm.surveyor, buildAction('survey.submit', draft));

    expect(getRefusal(response)).toBe(`422 ${code}`);
  });

  test('refuses a figure that a new table has changed', async () => {
    const draft = await createSurvey(firm);
    await replaceTable();

    const response = await postCommand(firm.surveyor, buildAction('survey.submit', draft));

    expect(getRefusal(response)).toBe('422 calculation_changed');
    expect(response.body.error.details.changedFigure.calculatedTonnes).toBe(1100);
  });

  test('numbers concurrent submissions consecutively per year of the survey date', async () => {
    const dates = ['2027-01-01', '2027-06-01', '2027-12-31', '2026-12-31'];

    const surveys = await Promise.all(
      dates.map((surveyDate) => createSurvey(firm, 'submitted', { surveyDate })),
    );

    const numbers = surveys.map((survey) => survey.surveyNumber).sort();
    expect(numbers).toEqual(['2026-0001', '2027-0001', '2027-0002', '2027-0003']);
  });

  test('keeps the number at a resubmission', async () => {
    const returned = await createSurvey(firm, 'returned');

    const survey = await pushCommand(firm.surveyor, buildAction('survey.submit', returned));

    expect(survey.surveyNumber).toBe('2027-0001');
  });
});

describe('reviewing', () => {
  test('collects three signatures on the way to approval', async () => {
    const survey = await createSurvey(firm, 'approved');

    expect(survey).toMatchObject({ version: 4, brokerId: firm.broker.member.id });
    expect(survey.signatures).toMatchObject(
      ['surveyor', 'broker', 'client'].map((role) => ({ role, svgPath: SVG_PATH })),
    );
  });

  test('keeps the signed figure when the table changes', async () => {
    const submitted = await createSurvey(firm, 'submitted');
    await replaceTable();

    const survey = await pushCommand(firm.broker, buildAction('survey.forward', submitted));

    expect(survey).toMatchObject({ cargoTonnes: 1000, calculation: submitted.calculation });
  });

  test('refuses a return after the mode changed, and leaves the survey submitted', async () => {
    const survey = await createSurvey(firm, 'submitted');
    await firm.admin.api.put('/organization').send({ sendBackMode: 'reject' }).expect(200);

    const response = await postCommand(firm.broker, buildAction('survey.return', survey));

    expect(getRefusal(response)).toBe('422 send_back_mode_changed');
    expect((await pullPage(firm.broker)).surveys).toEqual([survey]);
  });
});

describe('a linked light survey', () => {
  test('is deducted', async () => {
    const { id } = await createLightSurvey(firm);

    const survey = await createSurvey(firm, 'approved', { linkedSurveyId: id });

    expect(survey).toMatchObject({ cargoTonnes: 400, calculation: { warnings: [] } });
  });

  test('warns of the other surveys that use it, except rejected ones', async () => {
    const fields = { linkedSurveyId: (await createLightSurvey(firm)).id };
    const { surveyNumber } = await createSurvey(firm, 'submitted', fields);
    await createSurvey(firm, 'rejected', fields);

    const { calculation } = await createSurvey(firm, 'submitted', fields);

    expect(calculation.warnings).toEqual([
      { code: 'light_survey_shared', surveyNumbers: [surveyNumber] },
    ]);
  });

  test("cannot be a colleague's draft", async () => {
    const { id } = await createLightSurvey(firm, 'draft');
    const colleague = await server.createAccount({ orgId: firm.orgId, role: 'surveyor' });

    const response = await postCommand(colleague, buildSave(firm, { linkedSurveyId: id }));

    expect(getRefusal(response)).toBe('422 invalid_reference');
  });

  test('blocks approval once it is returned, although the approver cannot see it', async () => {
    const lightSurvey = await createLightSurvey(firm);
    const survey = await createSurvey(firm, 'forwarded', { linkedSurveyId: lightSurvey.id });
    await pushCommand(firm.broker, buildAction('survey.return', lightSurvey));

    const response = await postCommand(firm.approver, buildAction('survey.approve', survey));

    expect(getRefusal(response)).toBe('422 light_survey_changed');
  });
});
