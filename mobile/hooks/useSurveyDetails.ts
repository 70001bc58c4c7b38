import type { UseQueryResult } from '@tanstack/react-query';

import { findSurveyDetails, type SurveyDetails } from '../services/surveys/surveyDetails';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useSurveyDetails(surveyId: string): UseQueryResult<SurveyDetails | null> {
  return useDatabaseQuery(['surveyDetails', surveyId], (reader) =>
    findSurveyDetails(reader, surveyId),
  );
}
