import { formatTonnes } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SurveyBadges } from '../../../components/survey/SurveyBadges';
import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { LOAD_CONDITION_LABELS, SURVEY_TYPE_LABELS } from '../../../constants/labels';
import type { LocalSurvey } from '../../../services/surveys/surveyQueries';
import { formatShortDate } from '../../../utils/formatDate';
import { getBargeName, getTownName } from '../../../utils/formatSurvey';
import { joinDetails } from '../../../utils/formatText';

interface SurveyCardProps {
  survey: LocalSurvey;
}

export const SurveyCard = memo(function SurveyCard({ survey }: SurveyCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ContentCard
      contentClassName="gap-0.5 px-4 py-3"
      onPress={() => navigation.navigate('Survey', { surveyId: survey.id })}
    >
      <View className="flex-row justify-between gap-3">
        <AppText variant="strong" className="flex-1" numberOfLines={3}>
          {getBargeName(survey)}
          <AppText
            variant="detail"
            color="muted"
            className="font-normal"
          >{` · ${SURVEY_TYPE_LABELS[survey.type]}`}</AppText>
        </AppText>
        {survey.loadCondition === 'light' && (
          <AppText variant="strong">{LOAD_CONDITION_LABELS.light}</AppText>
        )}
        {survey.cargoTonnes !== null && (
          <AppText variant="strong">{formatTonnes(survey.cargoTonnes)}</AppText>
        )}
      </View>
      <AppText variant="detail" color="muted" numberOfLines={3}>
        {joinDetails(survey.clientName, formatShortDate(survey.surveyDate), getTownName(survey))}
      </AppText>
      <SurveyBadges survey={survey} />
    </ContentCard>
  );
});
