import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listSurveyedBarges } from '../../services/compare/compareQueries';

import { FleetComparison } from './components/FleetComparison';

export function CompareScreen(): ReactElement {
  // A tab stays mounted, and would otherwise read every survey again after each autosave.
  const query = useDatabaseQuery(['surveyedBarges'], listSurveyedBarges, {
    enabled: useIsFocused(),
  });
  const barges = query.data;

  return (
    <Screen title="Compare" subtitle="Loading against discharge">
      <ScrollContent>
        {!barges && <QueryState query={query} />}
        {barges?.length === 0 && (
          <EmptyState
            icon="compare-horizontal"
            title="Nothing to compare yet"
            message="Once a barge has a loading and a discharge survey, their difference appears here."
          />
        )}
        {barges?.[0] && <FleetComparison barges={barges} defaultBargeId={barges[0].id} />}
      </ScrollContent>
    </Screen>
  );
}
