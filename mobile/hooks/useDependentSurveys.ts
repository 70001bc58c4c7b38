import { listDependentSurveys, type LocalSurvey } from '../services/surveys/surveyQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useDependentSurveys(lightSurveyId: string): LocalSurvey[] {
  const { data: surveys = [] } = useDatabaseQuery(['dependentSurveys', lightSurveyId], (reader) =>
    listDependentSurveys(reader, lightSurveyId),
  );
  return surveys;
}
