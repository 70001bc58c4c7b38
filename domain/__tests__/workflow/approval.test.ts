import { getNotificationAudience, type Survey, type SurveyCommandPayloads } from '../../src';
import {
  applyCommand,
  buildBarge,
  buildCommand,
  buildDrafts,
  buildLightSurvey,
  buildMember,
  buildReferences,
  buildSurvey,
  buildSurveyInStatus,
  buildTank,
  CLIENT_ID,
  createId,
  getCommandTarget,
  MEMBER_IDS,
  SVG_PATH,
} from '../builders';
import { catchDomainError } from '../helpers';

const broker = buildMember({ role: 'broker' });
const changedBarge = buildBarge({
  name: 'RB 205',
  displacementTable: {
    tableDensity: 1,
    rows: [
      { draftM: 1, tonnes: 600 },
      { draftM: 2, tonnes: 1600 },
    ],
  },
});

function submitSurvey(
  survey: Survey,
  figures: Partial<SurveyCommandPayloads['survey.submit']> = {},
  references = buildReferences(),
) {
  const payload = { svgPath: SVG_PATH, signedCargoTonnes: 1000, ...figures };
  const command = buildCommand('survey.submit', { ...getCommandTarget(survey), payload });
  return applyCommand(survey, command, { references });
}

describe('submission', () => {
  test('gives the event and the signature the id and device time of the command', () => {
    const survey = buildSurvey();
    const createdAt = '2027-01-05T06:00:00.000Z';
    const command = buildCommand('survey.submit', { ...getCommandTarget(survey), createdAt });

    const { events, signatures } = applyCommand(survey, command);

    expect(events).toMatchObject([
      { id: command.id, from: 'draft', to: 'submitted', at: createdAt },
    ]);
    expect(signatures).toMatchObject([{ id: command.id, svgPath: SVG_PATH, signedAt: createdAt }]);
  });

  test.each<[string, Partial<Survey>]>([
    ['incomplete_survey', { fwdP: null }],
    ['draft_exceeds_depth', buildDrafts(4.5)],
    ['draft_outside_table_range', buildDrafts(2.5)],
    ['invalid_light_survey', { linkedSurveyId: createId() }],
    ['negative_cargo', { tanks: [buildTank({ tonnes: 1001 })] }],
  ])('reports %s before it compares the signed figure', (code, overrides) => {
    const survey = buildSurvey(overrides);

    const error = catchDomainError(() => submitSurvey(survey, { signedCargoTonnes: 1 }));

    expect(error?.code).toBe(code);
  });

  test('requires a client', () => {
    const survey = buildSurvey({ clientId: null });
    const references = buildReferences({ client: null });

    const error = catchDomainError(() => submitSurvey(survey, {}, references));

    expect(error?.details?.missingFields).toEqual(['clientId']);
  });

  test('reports its own mean draft outside the table before an unusable light survey', () => {
    const survey = buildSurvey({ ...buildDrafts(2.5), linkedSurveyId: createId() });

    expect(catchDomainError(() => submitSurvey(survey))?.code).toBe('draft_outside_table_range');
  });

  test('refuses a signed cargo that the current table does not give', () => {
    const references = buildReferences({ barge: changedBarge });

    const error = catchDomainError(() => submitSurvey(buildSurvey(), {}, references));

    expect(error?.code).toBe('calculation_changed');
    expect(error?.details?.changedFigure).toEqual({ signedTonnes: 1000, calculatedTonnes: 1100 });
  });

  test('refuses a signed light displacement that the current table does not give', () => {
    const survey = buildSurvey({ loadCondition: 'light' });
    const figures = { signedCargoTonnes: null, signedDisplacementTonnes: 1000 };
    const references = buildReferences({ barge: changedBarge });

    const error = catchDomainError(() => submitSurvey(survey, figures, references));

    expect(error?.code).toBe('calculation_changed');
  });

  test('stores the warnings for reviewers', () => {
    expect(submitSurvey(buildSurvey()).calculation?.warnings).toEqual([
      { code: 'no_light_survey' },
    ]);
  });
});

describe('review', () => {
  test('collects three signatures, at one version for each command', () => {
    const survey = buildSurveyInStatus('approved');

    expect(survey.signatures.map(({ role }) => role)).toEqual(['surveyor', 'broker', 'client']);
    expect(survey.version).toBe(4);
  });

  test('keeps the signed figure and names after the barge changes', () => {
    const survey = buildSurveyInStatus('submitted');
    const command = buildCommand('survey.forward', getCommandTarget(survey));
    const references = buildReferences({ barge: changedBarge });

    const forwardedSurvey = applyCommand(survey, command, { actor: broker, references });

    expect(forwardedSurvey).toMatchObject({
      bargeName: 'RB 204',
      cargoTonnes: 1000,
      calculation: survey.calculation,
    });
  });

  test('clears the signatures on a return', () => {
    expect(buildSurveyInStatus('returned').signatures).toEqual([]);
  });

  test('keeps the history and only the new signature after a resubmission', () => {
    const { events, signatures } = submitSurvey(buildSurveyInStatus('returned'));

    expect(events.map(({ comment }) => comment)).toEqual([null, 'Check the aft drafts.', null]);
    expect(signatures.map(({ id }) => id)).toEqual([events.at(-1)?.id]);
  });

  test.each([
    ['survey.forward', 'light_survey_changed', 'submitted', 'broker'],
    ['survey.approve', 'light_survey_changed', 'forwarded', 'client'],
    ['survey.return', undefined, 'submitted', 'broker'],
    ['survey.reject', undefined, 'forwarded', 'client'],
  ] as const)('%s gives error %s once the light survey is returned', (kind, code, status, role) => {
    const linkedSurvey = buildLightSurvey();
    const fields = { linkedSurveyId: linkedSurvey.id };
    const survey = buildSurveyInStatus(status, fields, buildReferences({ linkedSurvey }));
    const command = buildCommand(kind, getCommandTarget(survey));
    const references = buildReferences({ linkedSurvey: { ...linkedSurvey, status: 'returned' } });
    const actor = buildMember({ role });

    const error = catchDomainError(() => applyCommand(survey, command, { actor, references }));

    expect(error?.code).toBe(code);
  });
});

test.each([
  ['draft', {}],
  ['submitted', { role: 'broker' }],
  ['forwarded', { role: 'client', clientId: CLIENT_ID }],
  ['returned', { memberIds: [MEMBER_IDS.surveyor] }],
  ['rejected', { memberIds: [MEMBER_IDS.surveyor] }],
  ['approved', { memberIds: [MEMBER_IDS.surveyor, MEMBER_IDS.broker] }],
] as const)('selects the notification audience of status %s', (status, expectedAudience) => {
  const audience = getNotificationAudience(buildSurveyInStatus(status));

  expect(audience).toEqual({ role: null, clientId: null, memberIds: [], ...expectedAudience });
});
