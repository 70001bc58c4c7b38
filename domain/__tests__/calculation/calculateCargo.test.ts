import { calculateCargo, DRAFT_FIELDS } from '../../src';
import {
  buildBarge,
  buildDrafts,
  buildReferences,
  buildSurveyFields,
  buildTank,
} from '../builders';
import calculationCases from '../fixtures/calculation-cases.json';

import { calculateCase } from './calculationCase';

test.each(calculationCases)('calculates the reference case: $name', (calculationCase) => {
  const { meanDraft, calculation, error } = calculateCase(calculationCase);

  expect({
    meanDraft,
    tankDeductTonnes: calculation?.tankDeductTonnes,
    cargoTonnes: calculation?.cargoTonnes,
    error: error?.code,
  }).toEqual(calculationCase.expected);
});

test('records every intermediate value', () => {
  const drafts = { fwdP: 1.4, fwdS: 1.43, midP: 1.5, midS: 1.52, aftP: 1.6, aftS: 1.61 };
  const fields = buildSurveyFields({ ...drafts, waterDensity: 0.9985, tanks: [buildTank()] });

  const { calculation } = calculateCargo(fields, buildReferences());

  expect(calculation?.current).toEqual({
    forwardMean: 1.415,
    midshipMean: 1.51,
    aftMean: 1.605,
    meanDraft: 1.51,
    lowerRow: { draftM: 1, tonnes: 500 },
    upperRow: { draftM: 2, tonnes: 1500 },
    tonnesPerCm: 10,
    tableTonnes: 1010,
    waterDensity: 0.9985,
    isWaterDensityAssumed: false,
    displacementTonnes: 1008.485,
    tankTonnes: 10,
  });
});

test('marks a blank water density as assumed', () => {
  const { calculation } = calculateCargo(buildSurveyFields(), buildReferences());

  expect(calculation?.current).toMatchObject({ waterDensity: 1, isWaterDensityAssumed: true });
});

test.each([
  { liquidDensity: 0.85, tonnes: 2.805 },
  { liquidDensity: null, tonnes: 3.3 },
])('weighs 3.3 m³ at density $liquidDensity as $tonnes t', ({ liquidDensity, tonnes }) => {
  const tanks = [buildTank({ tonnes: null, volumeM3: 3.3, liquidDensity })];

  const { calculation } = calculateCargo(buildSurveyFields({ tanks }), buildReferences());

  expect(calculation?.tankDeductTonnes).toBe(tonnes);
});

test('names every missing input at once', () => {
  const fields = buildSurveyFields({
    midS: null,
    aftP: null,
    tanks: [buildTank({ tonnes: null })],
  });

  const { error } = calculateCargo(fields, buildReferences({ barge: null }));

  expect(error?.code).toBe('incomplete_survey');
  expect(error?.details?.missingFields).toEqual(['bargeId', 'midS', 'aftP', 'tanks']);
});

test('returns the mean draft while the barge has no table', () => {
  const barge = buildBarge({ displacementTable: null });

  const { meanDraft, error } = calculateCargo(buildSurveyFields(), buildReferences({ barge }));

  expect(meanDraft).toBe(1.5);
  expect(error?.details?.missingFields).toEqual(['displacementTable']);
});

test('refuses a tank that has both a weight and a volume', () => {
  const fields = buildSurveyFields({ tanks: [buildTank({ tonnes: 5, volumeM3: 5 })] });

  const { error } = calculateCargo(fields, buildReferences());

  expect(error?.details?.missingFields).toEqual(['tanks']);
});

test.each(DRAFT_FIELDS)('refuses %s above the barge depth', (field) => {
  const fields = buildSurveyFields({ [field]: 4.001, depthM: 5 });

  const { error } = calculateCargo(fields, buildReferences());

  expect(error?.code).toBe('draft_exceeds_depth');
  expect(error?.details?.exceededDepth).toEqual({ field, depthM: 4 });
});

test.each([
  { depthM: 1.499, code: 'draft_exceeds_depth' },
  { depthM: 1.5, code: undefined },
])('gives error $code for 1.5 m drafts at a survey depth of $depthM m', ({ depthM, code }) => {
  const { error } = calculateCargo(buildSurveyFields({ depthM }), buildReferences());

  expect(error?.code).toBe(code);
});

test.each([0.999, 2.001])('names the table range for a mean draft of %d m', (draftM) => {
  const { error } = calculateCargo(buildSurveyFields(buildDrafts(draftM)), buildReferences());

  expect(error?.message).toBe(`meanDraft ${draftM} is outside the table range 1 to 2`);
});

test.each([
  { tonnes: 1000.004, cargoTonnes: 0, code: undefined },
  { tonnes: 1000.005, cargoTonnes: null, code: 'negative_cargo' },
])('judges the sign of 1,000 t minus $tonnes t after rounding', ({ tonnes, cargoTonnes, code }) => {
  const fields = buildSurveyFields({ tanks: [buildTank({ tonnes })] });

  const result = calculateCargo(fields, buildReferences());

  expect(result.cargoTonnes).toBe(cargoTonnes);
  expect(result.error?.code).toBe(code);
});

test('keeps every stored figure finite for the smallest positive inputs', () => {
  const value = Number.MIN_VALUE;
  const fields = buildSurveyFields({
    fwdP: value,
    lengthM: value,
    breadthM: value,
    declaredTonnes: value,
    tanks: [buildTank({ tonnes: value })],
  });

  const { calculation } = calculateCargo(fields, buildReferences());

  expect(calculation?.cargoTonnes).toBe(906);
  expect(JSON.parse(JSON.stringify(calculation))).toEqual(calculation);
});
