import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SurveyPlaceholder } from '../../components/survey/SurveyPlaceholder';
import { useSurveyDetails } from '../../hooks/useSurveyDetails';
import type { StackScreenProps } from '../../navigation/routes';
import { getBargeName } from '../../utils/formatSurvey';

import { BargeComparison } from './components/BargeComparison';

/** Compares one survey with the other end of its voyage. */
export function CompareSurveyScreen({ route }: StackScreenProps<'CompareSurvey'>): ReactElement {
  const query = useSurveyDetails(route.params.surveyId);
  if (!query.data) return <SurveyPlaceholder query={query} />;

  const { survey } = query.data;
  return (
    <Screen title="Compare" subtitle={getBargeName(survey)}>
      <ScrollContent>
        <BargeComparison bargeId={survey.bargeId} initialIds={{ [survey.type]: survey.id }} />
      </ScrollContent>
    </Screen>
  );
}
