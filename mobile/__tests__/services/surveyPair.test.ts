import type { Survey, SurveyType } from '@bargemark/domain';
import { buildSurvey, createId } from '@bargemark/domain/__tests__/builders';

import type { ComparableSurvey } from '../../services/compare/compareQueries';
import { resolveSurveyPair, suggestCounterpart } from '../../services/compare/surveyPair';

function buildLoadedSurvey(type: SurveyType, surveyDate: string, overrides: Partial<Survey> = {}) {
  return buildSurvey({ id: createId(), type, surveyDate, ...overrides }) as ComparableSurvey;
}

function buildVoyage(loadingDate: string, dischargeDate: string, cargoTonnes = 1000) {
  return {
    loading: buildLoadedSurvey('loading', loadingDate, { cargoTonnes }),
    discharge: buildLoadedSurvey('discharge', dischargeDate, { cargoTonnes: cargoTonnes - 10 }),
  };
}

const firstVoyage = buildVoyage('2027-01-04', '2027-01-08', 1000);
const secondVoyage = buildVoyage('2027-01-09', '2027-01-20', 990);
const surveys = [
  secondVoyage.discharge,
  secondVoyage.loading,
  firstVoyage.discharge,
  firstVoyage.loading,
];

describe('suggestCounterpart', () => {
  test('suggests the loading before a discharge, not the nearer one after it', () => {
    expect(suggestCounterpart(firstVoyage.discharge, surveys)).toBe(firstVoyage.loading);
  });

  test('suggests the discharge after a loading, not the nearer one before it', () => {
    expect(suggestCounterpart(secondVoyage.loading, surveys)).toBe(secondVoyage.discharge);
  });

  test('suggests nothing if the barge was loaded again before the next discharge survey', () => {
    const remainingSurveys = surveys.filter((survey) => survey !== firstVoyage.discharge);

    expect(suggestCounterpart(firstVoyage.loading, remainingSurveys)).toBeUndefined();
  });

  test('pairs a loading and a discharge of one day', () => {
    const { loading, discharge } = buildVoyage('2027-01-04', '2027-01-04');

    expect(suggestCounterpart(loading, [discharge, loading])).toBe(discharge);
  });

  test('does not pair a loading with the previous voyage’s discharge of the same day', () => {
    const loading = buildLoadedSurvey('loading', '2027-01-08', { cargoTonnes: 1200 });

    const suggestion = suggestCounterpart(loading, [loading, ...Object.values(firstVoyage)]);

    expect(suggestion).toBeUndefined();
  });

  test('prefers the repeated survey to the rejected one', () => {
    const { loading, discharge } = firstVoyage;
    const rejectedSurvey = buildLoadedSurvey('discharge', '2027-01-07', { status: 'rejected' });

    expect(suggestCounterpart(loading, [rejectedSurvey, discharge, loading])).toBe(discharge);
  });

  test('suggests nothing more than 60 days away', () => {
    const { loading, discharge } = buildVoyage('2027-01-01', '2027-03-03');

    expect(suggestCounterpart(loading, [discharge, loading])).toBeUndefined();
  });

  test.each([
    { cargoName: 'wheat ', isSuggested: true },
    { cargoName: 'Gravel', isSuggested: false },
  ])(
    'another client’s "$cargoName" matches "Wheat": $isSuggested',
    ({ cargoName, isSuggested }) => {
      const loading = buildLoadedSurvey('loading', '2027-01-04', { cargoName: 'Wheat' });
      const discharge = buildLoadedSurvey('discharge', '2027-01-08', {
        cargoName,
        clientId: createId(),
      });

      const suggestion = suggestCounterpart(loading, [discharge, loading]);

      expect(suggestion === discharge).toBe(isSuggested);
    },
  );
});

describe('resolveSurveyPair', () => {
  test('starts with the latest voyage that has a discharge survey', () => {
    const newLoading = buildLoadedSurvey('loading', '2027-01-25');

    expect(resolveSurveyPair([newLoading, ...surveys], {})).toEqual(secondVoyage);
  });

  test('completes one chosen survey with its counterpart', () => {
    expect(resolveSurveyPair(surveys, { loading: firstVoyage.loading.id })).toEqual(firstVoyage);
  });

  test('keeps two chosen surveys of different voyages', () => {
    const [{ loading }, { discharge }] = [firstVoyage, secondVoyage];

    const pair = resolveSurveyPair(surveys, { loading: loading.id, discharge: discharge.id });

    expect(pair).toEqual({ loading, discharge });
  });
});
