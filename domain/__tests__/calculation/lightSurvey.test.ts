import { calculateCargo, hasLightSurveyChanged, type Survey } from '../../src';
import {
  buildDrafts,
  buildLightSurvey,
  buildReferences,
  buildSurveyFields,
  buildSurveyInStatus,
  buildTank,
  createId,
} from '../builders';

function calculateWithLink(linkedSurvey: Survey | null) {
  const fields = buildSurveyFields({ linkedSurveyId: linkedSurvey?.id ?? createId() });
  return calculateCargo(fields, buildReferences({ linkedSurvey }));
}

test('gives a light survey a displacement and no cargo', () => {
  const result = calculateCargo(buildSurveyFields({ loadCondition: 'light' }), buildReferences());

  expect(result).toMatchObject({ cargoTonnes: null, error: null });
  expect(result.calculation?.current.displacementTonnes).toBe(1000);
});

test.each(['submitted', 'forwarded', 'approved'] as const)(
  'deducts a light survey that is %s',
  (status) => {
    const { cargoTonnes } = calculateWithLink({ ...buildLightSurvey(), status });

    expect(cargoTonnes).toBe(400);
  },
);

test.each<[Partial<Survey> | null, string]>([
  [null, 'missing'],
  [{ loadCondition: 'loaded' }, 'not_light'],
  [{ bargeId: 'other-barge' }, 'other_barge'],
  [{ status: 'draft' }, 'not_submitted'],
  [{ status: 'returned' }, 'sent_back'],
  [{ status: 'rejected' }, 'sent_back'],
])('refuses the linked survey %j as %s', (changes, linkFault) => {
  const { error } = calculateWithLink(changes && { ...buildLightSurvey(), ...changes });

  expect(error).toMatchObject({ code: 'invalid_light_survey', details: { linkFault } });
});

test('reports that the light survey is the one outside the table', () => {
  const { error } = calculateWithLink({ ...buildLightSurvey(), ...buildDrafts(0.9) });

  expect(error?.details?.tableRange).toEqual({
    meanDraft: 0.9,
    minDraft: 1,
    maxDraft: 2,
    isLinkedSurvey: true,
  });
});

describe('hasLightSurveyChanged', () => {
  const forePeak = buildTank({ tankName: 'Fore peak' });
  const aftPeak = buildTank({ tankName: 'Aft peak' });
  const linkedSurvey = buildLightSurvey({ tanks: [forePeak, aftPeak] });
  const references = buildReferences({ linkedSurvey });
  const survey = buildSurveyInStatus('submitted', { linkedSurveyId: linkedSurvey.id }, references);

  test.each<[string, Partial<Survey>]>([
    ['a return', { status: 'returned' }],
    ['a rejection', { status: 'rejected' }],
    ['another barge', { bargeId: createId() }],
    ['another draft', { aftS: 1.101 }],
    ['another water density', { waterDensity: 0.999 }],
    ['another tank weight', { tanks: [forePeak, { ...aftPeak, tonnes: 11 }] }],
    ['a removed tank', { tanks: [forePeak] }],
  ])('detects %s', (_, changes) => {
    expect(hasLightSurveyChanged(survey, { ...linkedSurvey, ...changes })).toBe(true);
  });

  test.each<[string, Partial<Survey>]>([
    ['an approval', { status: 'approved' }],
    ['new remarks', { remarks: 'Calm water' }],
    ['reordered tanks', { tanks: [aftPeak, forePeak] }],
  ])('ignores %s', (_, changes) => {
    expect(hasLightSurveyChanged(survey, { ...linkedSurvey, ...changes })).toBe(false);
  });
});
