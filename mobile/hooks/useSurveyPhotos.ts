import type { UseQueryResult } from '@tanstack/react-query';

import { findSurveyPhotos, type SurveyPhotos } from '../services/photos/photoQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useSurveyPhotos(surveyId: string): UseQueryResult<SurveyPhotos | null> {
  return useDatabaseQuery(['surveyPhotos', surveyId], (reader) =>
    findSurveyPhotos(reader, surveyId),
  );
}
