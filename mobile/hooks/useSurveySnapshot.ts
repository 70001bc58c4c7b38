import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findSurveyDetails, type SurveyDetails } from '../services/surveys/surveyDetails';

import { useMemberContext } from './useServices';

/**
 * Reads `surveyId` once, so that no sync replaces what the user is signing or commenting on. It
 * does not share the query of `useSurveyDetails`, whose data lags behind a save.
 */
export function useSurveySnapshot(surveyId: string): UseQueryResult<SurveyDetails | null> {
  const { database } = useMemberContext();
  return useQuery({
    queryKey: ['surveySnapshot', surveyId],
    queryFn: () => database.read((reader) => findSurveyDetails(reader, surveyId)),
    staleTime: Infinity,
  });
}
