import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import isDeepEqual from 'fast-deep-equal';
import { useDeferredValue, useState } from 'react';

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listSurveys } from '../../../services/surveys/surveyList';
import type { LocalSurvey } from '../../../services/surveys/surveyQueries';
import type { DateSelection } from '../../../utils/dateRange';
import { getFilteredStatuses, type StatusFilter } from '../statusFilters';

const PAGE_SIZE = 30;

export interface ListFilters {
  searchText: string;
  statusFilter: StatusFilter | null;
  clientId: string | null;
  dateRange: DateSelection | null;
}

export const NO_FILTERS: ListFilters = {
  searchText: '',
  statusFilter: null,
  clientId: null,
  dateRange: null,
};

interface SurveyList {
  query: UseQueryResult<LocalSurvey[]>;
  filters: ListFilters;
  /** Also true while `query` still holds the rows of filters that were just cleared. */
  isFiltered: boolean;
  changeFilters: (changes: Partial<ListFilters>) => void;
  loadNextPage: () => void;
}

export function useSurveyList(): SurveyList {
  const [filters, setFilters] = useState(NO_FILTERS);
  // One query reads every loaded page, so a sync cannot repeat or skip a row between two pages.
  const [limit, setLimit] = useState(PAGE_SIZE);
  const isFocused = useIsFocused();

  const appliedFilters = useDeferredValue(filters);
  const { statusFilter, ...otherFilters } = appliedFilters;
  const filter = { ...otherFilters, statuses: statusFilter && getFilteredStatuses(statusFilter) };
  const query = useDatabaseQuery(
    ['surveyList', filter, limit],
    (reader) => listSurveys(reader, filter, limit),
    {
      enabled: isFocused,
      placeholderData: keepPreviousData,
    },
  );

  return {
    query,
    filters,
    isFiltered: query.isPlaceholderData || !isDeepEqual(appliedFilters, NO_FILTERS),
    changeFilters: (changes) => {
      setFilters((current) => ({ ...current, ...changes }));
      setLimit(PAGE_SIZE);
    },
    loadNextPage: () => {
      if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
