import {
  calculateCargo,
  calculateHullAttitude,
  type SurveyFields,
  type SurveyReferences,
} from '../../src';
import {
  buildDrafts,
  buildLightSurvey,
  buildReferences,
  buildSurveyFields,
  buildTank,
} from '../builders';

/** By default the survey has a light survey, 400 t of cargo and a barge of 80 × 11.4 m. */
function getWarnings(
  overrides: Partial<SurveyFields>,
  referenceOverrides: Partial<SurveyReferences> = {},
) {
  const references = buildReferences({ linkedSurvey: buildLightSurvey(), ...referenceOverrides });
  const fields = buildSurveyFields({ linkedSurveyId: references.linkedSurvey?.id, ...overrides });
  return calculateCargo(fields, references).warnings;
}

test('gives no warning for level drafts and a matching light survey', () => {
  expect(getWarnings({})).toEqual([]);
});

test('treats aft trim, starboard list and sag as positive', () => {
  const drafts = { fwdP: 1.4, fwdS: 1.4, midP: 1.5, midS: 1.6, aftP: 1.6, aftS: 1.6 };

  const attitude = calculateHullAttitude(drafts, 10);

  expect(attitude).toEqual({
    trimM: 0.2,
    listDegrees: expect.closeTo(0.573, 3),
    deflectionM: 0.05,
  });
});

describe('no light survey', () => {
  test('warns on a loaded survey, even an incomplete one', () => {
    expect(getWarnings({ linkedSurveyId: null, fwdP: null })).toEqual([
      { code: 'no_light_survey' },
    ]);
  });

  test('does not warn on a light survey', () => {
    expect(getWarnings({ linkedSurveyId: null, loadCondition: 'light' })).toEqual([]);
  });
});

describe('list', () => {
  // 0.5° across 11.4 m is 99.49 mm.
  const buildStarboardDrafts = (draftM: number) => ({ fwdS: draftM, midS: draftM, aftS: draftM });

  test.each([1.599, 1.401])('accepts 1.5 m to port and %d m to starboard', (draftM) => {
    expect(getWarnings(buildStarboardDrafts(draftM))).toEqual([]);
  });

  test.each([
    [1.6, 0.503],
    [1.4, -0.503],
  ])('warns at 1.5 m to port and %d m to starboard', (draftM, degrees) => {
    const warnings = getWarnings(buildStarboardDrafts(draftM));

    expect(warnings).toEqual([{ code: 'excessive_list', listDegrees: expect.closeTo(degrees, 3) }]);
  });

  test("prefers the survey's breadth to the barge's", () => {
    expect(getWarnings({ ...buildStarboardDrafts(1.6), breadthM: 12 })).toEqual([]);
  });
});

describe.each([
  ['fwdS', 'forward'],
  ['midP', 'midship'],
  ['aftS', 'aft'],
])('misreading of %s', (field, station) => {
  test.each([1.579, 1.58, 1.42])('accepts %d m among drafts of 1.5 m', (draftM) => {
    expect(getWarnings({ [field]: draftM })).toEqual([]);
  });

  test.each([1.581, 1.419])('names the station for %d m among drafts of 1.5 m', (draftM) => {
    expect(getWarnings({ [field]: draftM })).toEqual([{ code: 'probable_misreading', station }]);
  });
});

test('accepts a side difference that is over 8 cm from only one other station', () => {
  expect(getWarnings({ fwdS: 1.45, aftS: 1.55 })).toEqual([]);
});

describe('hog and sag', () => {
  test.each([1.659, 1.66, 1.34])('accepts %d m at midship between ends of 1.5 m', (draftM) => {
    expect(getWarnings({ ...buildDrafts(1.5), midP: draftM, midS: draftM })).toEqual([]);
  });

  test.each([
    [1.661, 0.161],
    [1.339, -0.161],
  ])('warns for %d m at midship between ends of 1.5 m', (draftM, deflectionM) => {
    const warnings = getWarnings({ ...buildDrafts(1.5), midP: draftM, midS: draftM });

    expect(warnings).toEqual([{ code: 'excessive_deflection', deflectionM, limitM: 0.16 }]);
  });
});

describe('declared tonnes', () => {
  test.each([1.501, 1.502, 1.498])('accepts at most 0.5%% of difference at %d m', (draftM) => {
    expect(getWarnings({ ...buildDrafts(draftM), declaredTonnes: 400 })).toEqual([]);
  });

  test.each([
    { draftM: 1.502, declaredTonnes: 399.99, differenceTonnes: 2.01, percent: 0.5025 },
    { draftM: 1.498, declaredTonnes: 400.01, differenceTonnes: -2.01, percent: -0.5025 },
  ])('warns at $percent percent', ({ draftM, declaredTonnes, differenceTonnes, percent }) => {
    const warnings = getWarnings({ ...buildDrafts(draftM), declaredTonnes });

    expect(warnings).toEqual([
      { code: 'declared_tonnes_differ', differenceTonnes, percent: expect.closeTo(percent, 4) },
    ]);
  });

  test('warns without a percentage when 0 t is declared', () => {
    expect(getWarnings({ declaredTonnes: 0 })).toEqual([
      { code: 'declared_tonnes_differ', differenceTonnes: 400, percent: null },
    ]);
  });
});

describe('comparison with the light survey', () => {
  function getTankWarnings(loadedNames: string[], lightNames: string[]) {
    const buildTanks = (names: string[]) => names.map((tankName) => buildTank({ tankName }));
    const linkedSurvey = buildLightSurvey({ tanks: buildTanks(lightNames) });
    return getWarnings({ tanks: buildTanks(loadedNames) }, { linkedSurvey });
  }

  test('names the tanks that only one survey measured', () => {
    const warnings = getTankWarnings(['Fuel', 'Fore peak'], ['Fuel', 'Aft peak']);

    expect(warnings).toEqual([
      { code: 'tank_in_one_survey', tankNames: ['Fore peak', 'Aft peak'] },
    ]);
  });

  test('matches tank names without case or spacing', () => {
    expect(getTankWarnings(['Fore peak'], ['FOREPEAK '])).toEqual([]);
  });

  test('warns when only one survey has a second tank of the same name', () => {
    const warnings = getTankWarnings(['Ballast'], ['Ballast', 'Ballast']);

    expect(warnings).toEqual([{ code: 'tank_in_one_survey', tankNames: ['Ballast'] }]);
  });

  test.each([
    [0.999, null, [{ code: 'water_density_in_one_survey' }]],
    [null, 0.999, [{ code: 'water_density_in_one_survey' }]],
    [0.999, 1.01, []],
  ])('compares the water densities %p and %p', (waterDensity, lightDensity, expectedWarnings) => {
    const linkedSurvey = buildLightSurvey({ waterDensity: lightDensity });

    expect(getWarnings({ waterDensity }, { linkedSurvey })).toEqual(expectedWarnings);
  });

  test('names the other surveys that use the light survey', () => {
    const warnings = getWarnings({}, { siblingSurveyNumbers: ['2027-0007', null] });

    expect(warnings).toEqual([{ code: 'light_survey_shared', surveyNumbers: ['2027-0007', null] }]);
  });
});
