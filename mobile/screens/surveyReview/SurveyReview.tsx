import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SyncProblemNotice } from '../../components/survey/SyncProblemNotice';
import { WarningList } from '../../components/survey/WarningList';
import { AppText } from '../../components/ui/AppText';
import { ContentCard } from '../../components/ui/ContentCard';
import { IconAction } from '../../components/ui/IconAction';
import { Section } from '../../components/ui/Section';
import type { SurveyDetails } from '../../services/surveys/surveyDetails';
import { formatSurveyName } from '../../utils/formatSurvey';

import { HistoryCard } from './components/HistoryCard';
import { ParticularsCard } from './components/ParticularsCard';
import { ReviewActions } from './components/ReviewActions';
import { ReviewPhotos } from './components/ReviewPhotos';
import { SummaryCard } from './components/SummaryCard';
import { SurveyorActions } from './components/SurveyorActions';

interface SurveyReviewProps {
  details: SurveyDetails;
}

export function SurveyReview({ details }: SurveyReviewProps): ReactElement {
  const navigation = useNavigation();
  const { survey, result } = details;
  return (
    <Screen
      title={survey.surveyNumber ? `Survey ${survey.surveyNumber}` : 'Survey'}
      subtitle={formatSurveyName(survey)}
      headerAction={
        survey.calculation && (
          <IconAction
            icon="export-variant"
            label="Export"
            onPress={() => navigation.navigate('Export', { surveyId: survey.id })}
          />
        )
      }
    >
      <ScrollContent>
        <SyncProblemNotice recordId={survey.id} />
        <SummaryCard details={details} />
        <WarningList warnings={result.warnings} />
        <ParticularsCard details={details} />
        <ReviewPhotos survey={survey} />
        {survey.remarks ? (
          <Section title="Remarks">
            <ContentCard>
              <AppText selectable>{survey.remarks}</AppText>
            </ContentCard>
          </Section>
        ) : null}
        <Section title="History">
          <HistoryCard survey={survey} />
        </Section>
        <SurveyorActions survey={survey} />
      </ScrollContent>
      <ReviewActions details={details} />
    </Screen>
  );
}
