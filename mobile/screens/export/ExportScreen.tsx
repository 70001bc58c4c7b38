import type { ReactElement } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SurveyPlaceholder } from '../../components/survey/SurveyPlaceholder';
import { useMembership } from '../../hooks/useServices';
import { useSurveyDetails } from '../../hooks/useSurveyDetails';
import type { StackScreenProps } from '../../navigation/routes';
import {
  buildSurveyReport,
  isCalculatedSurvey,
} from '../../services/export/report/buildSurveyReport';
import { formatSurveyName } from '../../utils/formatSurvey';

import { ExportContent } from './components/ExportContent';

export function ExportScreen({ route }: StackScreenProps<'Export'>): ReactElement {
  const { organization } = useMembership();
  const query = useSurveyDetails(route.params.surveyId);
  if (!query.data) return <SurveyPlaceholder query={query} />;

  const { survey } = query.data;
  return (
    <Screen title="Export" subtitle={formatSurveyName(survey)}>
      {organization && isCalculatedSurvey(survey) ? (
        <ExportContent surveyId={survey.id} report={buildSurveyReport(survey, organization)} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="file-alert-outline"
            title="The report is not ready"
            message={
              organization
                ? 'This survey has no result yet. Export it once the surveyor has completed it.'
                : 'The letterhead has not been downloaded. Connect and let the first sync finish.'
            }
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
