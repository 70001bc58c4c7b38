import { SURVEY_TYPES } from '@bargemark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listComparableSurveys } from '../../../services/compare/compareQueries';
import {
  canBeSameVoyage,
  resolveSurveyPair,
  suggestCounterpart,
  type ChosenSurveyIds,
} from '../../../services/compare/surveyPair';

import { ComparisonResult } from './ComparisonResult';
import { SurveyChoice } from './SurveyChoice';

interface BargeComparisonProps {
  bargeId: string | null;
  initialIds?: ChosenSurveyIds;
}

export function BargeComparison({ bargeId, initialIds = {} }: BargeComparisonProps): ReactElement {
  const [chosenIds, setChosenIds] = useState(initialIds);
  const query = useDatabaseQuery(
    ['comparableSurveys', bargeId],
    (reader) => listComparableSurveys(reader, bargeId),
    { enabled: useIsFocused() },
  );
  const surveys = query.data;
  if (!surveys) return <QueryState query={query} />;

  const pair = resolveSurveyPair(surveys, chosenIds);
  const { loading, discharge } = pair;
  const suggestions = {
    loading: discharge && suggestCounterpart(discharge, surveys),
    discharge: loading && suggestCounterpart(loading, surveys),
  };

  return (
    <>
      <WrappingRow>
        {SURVEY_TYPES.map((type) => (
          <SurveyChoice
            key={type}
            type={type}
            candidates={surveys.filter((survey) => survey.type === type)}
            survey={pair[type]}
            suggestion={suggestions[type]}
            onChange={(surveyId) => setChosenIds({ ...chosenIds, [type]: surveyId })}
          />
        ))}
      </WrappingRow>
      {loading && discharge ? (
        <ComparisonResult
          loading={loading}
          discharge={discharge}
          isSameVoyage={canBeSameVoyage(loading, discharge, surveys)}
        />
      ) : (
        <EmptyState
          icon="compare-horizontal"
          title={`No ${loading ? 'discharge' : 'loading'} survey for this voyage`}
          message="It appears here once it has a cargo figure and is shared with you. You can also choose another one above."
        />
      )}
    </>
  );
}
