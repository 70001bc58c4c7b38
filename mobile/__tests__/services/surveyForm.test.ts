import { LIMITS, type SurveyFields } from '@bargemark/domain';
import { buildSurveyFields, buildTank, createId } from '@bargemark/domain/__tests__/builders';

import { replaceBargeDefaults } from '../../services/editor/bargeDefaults';
import { formatSurveyValues, parseSurveyValues } from '../../services/editor/surveyForm';
import { createEmptyTank, formatTankValues, parseTankValues } from '../../services/editor/tankForm';

const PREVIOUS_BARGE = {
  bargeId: createId(),
  dimensionTexts: { lengthM: '76.50', breadthM: '11.40', depthM: '4.00' },
  tankNames: ['Fore peak', 'Aft peak'],
};
const NEXT_BARGE = {
  bargeId: createId(),
  dimensionTexts: { lengthM: '85.00', breadthM: '9.50', depthM: '3.20' },
  tankNames: ['Forepeak', 'Fuel'],
};

function changeBarge(overrides: Partial<SurveyFields>) {
  const values = formatSurveyValues(buildSurveyFields(overrides));
  return replaceBargeDefaults(values, PREVIOUS_BARGE, NEXT_BARGE, createId);
}

test('parses the form of a survey to the same fields', () => {
  const fields = buildSurveyFields({
    fwdP: 1.2345,
    waterDensity: 0.9985,
    declaredTonnes: 2235,
    cargoName: 'Wheat',
    tanks: [
      buildTank({ tonnes: 2.235 }),
      buildTank({ tonnes: null, volumeM3: 8, liquidDensity: 0.85 }),
    ],
  });

  const parsed = parseSurveyValues(formatSurveyValues(fields));

  expect(parsed).toEqual({ fields, errors: {} });
});

test('reformats only the numbers that differ from the typed ones', () => {
  const typedValues = {
    ...formatSurveyValues(buildSurveyFields()),
    fwdP: '1,5',
    fwdS: '1.5.2',
    midP: '1,5',
  };

  const values = formatSurveyValues(buildSurveyFields({ fwdS: null, midP: 1.7 }), typedValues);

  expect(values).toMatchObject({ fwdP: '1,5', fwdS: '1.5.2', midP: '1.70' });
});

test('ignores the link and the cargo fields of a light survey', () => {
  const values = formatSurveyValues(
    buildSurveyFields({ loadCondition: 'light', linkedSurveyId: createId() }),
  );

  const { fields, errors } = parseSurveyValues({ ...values, declaredTonnes: '1.5.2' });

  expect([fields.linkedSurveyId, errors]).toEqual([null, {}]);
});

test('stores only the chosen measure of a tank', () => {
  const values = formatTankValues(buildTank({ tonnes: 5 }));

  const { tank } = parseTankValues({ ...values, measure: 'volume', volumeM3: '8' });

  expect(tank).toMatchObject({ tonnes: null, volumeM3: 8 });
});

test('another barge replaces filled and blank dimensions, but not a typed one', () => {
  const values = changeBarge({ lengthM: 76.5, breadthM: null, depthM: 3.9 });

  expect(values).toMatchObject({ lengthM: '85.00', breadthM: '9.50', depthM: '3.90' });
});

test('another barge replaces filled tank names, but not a tank with a reading', () => {
  const tanks = [
    buildTank({ tankName: 'Fore peak', tonnes: 5 }),
    createEmptyTank(createId(), 'Aft peak'),
  ];

  const values = changeBarge({ tanks });

  expect(values.tanks).toMatchObject([
    { tankName: 'Fore peak', tonnes: '5' },
    { tankName: 'Fuel', tonnes: '' },
  ]);
});

test('another barge adds no tank beyond the limit', () => {
  const tanks = Array.from({ length: LIMITS.tankCount }, () => buildTank());

  expect(changeBarge({ tanks }).tanks).toHaveLength(LIMITS.tankCount);
});

test('another barge removes the link to the light survey', () => {
  expect(changeBarge({ linkedSurveyId: createId() }).linkedSurveyId).toBeNull();
});
