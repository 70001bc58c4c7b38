import { canEditSurvey } from '@bargemark/domain';
import { useEffect, type ReactElement } from 'react';

import { SurveyPlaceholder } from '../../components/survey/SurveyPlaceholder';
import { useMember } from '../../hooks/useServices';
import { useSurveyDetails } from '../../hooks/useSurveyDetails';
import type { StackScreenProps } from '../../navigation/routes';
import { SurveyEditor } from '../surveyEditor/SurveyEditor';
import { SurveyReview } from '../surveyReview/SurveyReview';

/** Shows the editor while the member can edit the survey, and the review otherwise. */
export function SurveyScreen({ route, navigation }: StackScreenProps<'Survey'>): ReactElement {
  const { surveyId, initialFields } = route.params;
  const member = useMember();
  const query = useSurveyDetails(surveyId);
  const details = query.data;

  // Once the survey is stored, its absence means that it was deleted, and not that it is new.
  useEffect(() => {
    if (details && initialFields) navigation.setParams({ initialFields: undefined });
  }, [navigation, details, initialFields]);

  if (details && !canEditSurvey(member, details.survey)) return <SurveyReview details={details} />;

  const fields = details?.survey ?? initialFields;
  if (details === undefined || !fields) return <SurveyPlaceholder query={query} />;
  return (
    <SurveyEditor
      surveyId={surveyId}
      storedSurvey={details?.survey ?? null}
      initialFields={fields}
    />
  );
}
