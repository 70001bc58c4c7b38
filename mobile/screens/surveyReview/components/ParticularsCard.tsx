import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/ui/LinkRow';
import { RowCard } from '../../../components/ui/RowCard';
import { ValueRow } from '../../../components/ui/ValueRow';
import { BLANK_VALUE } from '../../../constants/labels';
import type { SurveyDetails } from '../../../services/surveys/surveyDetails';
import { formatDate } from '../../../utils/formatDate';
import { formatDimensions, formatPosition, formatSurveyName } from '../../../utils/formatSurvey';
import { joinDetails } from '../../../utils/formatText';

interface ParticularsCardProps {
  details: SurveyDetails;
}

export function ParticularsCard({ details }: ParticularsCardProps): ReactElement {
  const navigation = useNavigation();
  const { survey, result } = details;
  const { linkedSurvey } = details.references;
  return (
    <RowCard>
      <ValueRow label="Client" value={survey.clientName ?? BLANK_VALUE} />
      {survey.cargoName ? <ValueRow label="Cargo" value={survey.cargoName} /> : null}
      <ValueRow label="Date" value={formatDate(survey.surveyDate)} />
      {survey.placeName !== null && <ValueRow label="Place" value={survey.placeName} />}
      {survey.lat !== null && survey.lng !== null && (
        <ValueRow label="Position" value={formatPosition(survey.lat, survey.lng)} />
      )}
      <ValueRow label="Barge" value={formatSurveyName(survey)} />
      <ValueRow
        label="Barge size"
        value={formatDimensions(result.calculation?.dimensions ?? survey)}
      />
      <ValueRow label="Surveyor" value={survey.surveyorName} />
      <LinkRow
        title="Readings and calculation"
        onPress={() => navigation.navigate('Calculation', { surveyId: survey.id })}
      />
      {linkedSurvey && (
        <LinkRow
          title="Light survey"
          description={joinDetails(linkedSurvey.surveyNumber, formatDate(linkedSurvey.surveyDate))}
          onPress={() => navigation.navigate('Survey', { surveyId: linkedSurvey.id })}
        />
      )}
      {survey.cargoTonnes !== null && (
        <LinkRow
          title={survey.type === 'loading' ? 'Compare with discharge' : 'Compare with loading'}
          onPress={() => navigation.navigate('CompareSurvey', { surveyId: survey.id })}
        />
      )}
    </RowCard>
  );
}
