import { formatTonnes, type SurveyType } from '@bargemark/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SearchModal, type SearchListProps } from '../../../components/form/SearchModal';
import { StatusBadge } from '../../../components/survey/StatusBadge';
import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Icon } from '../../../components/ui/Icon';
import { NO_LIGHT_SURVEY_NOTE, STATUS_LABELS, SURVEY_TYPE_LABELS } from '../../../constants/labels';
import type { ComparableSurvey } from '../../../services/compare/compareQueries';
import { formatDate, formatShortDate } from '../../../utils/formatDate';
import { getTownName } from '../../../utils/formatSurvey';
import { joinDetails } from '../../../utils/formatText';

interface SurveyChoiceProps {
  type: SurveyType;
  /** The barge's surveys of `type`. */
  candidates: ComparableSurvey[];
  survey?: ComparableSurvey;
  /** Listed first. */
  suggestion?: ComparableSurvey;
  onChange: (surveyId: string) => void;
}

function buildOptions(
  candidates: ComparableSurvey[],
  suggestion?: ComparableSurvey,
): SearchListProps<string>['options'] {
  const otherCandidates = candidates.filter((candidate) => candidate !== suggestion);
  return (suggestion ? [suggestion, ...otherCandidates] : candidates).map((survey) => ({
    value: survey.id,
    label: joinDetails(
      survey === suggestion && 'Suggested',
      formatDate(survey.surveyDate),
      getTownName(survey),
    ),
    description: joinDetails(
      formatTonnes(survey.cargoTonnes),
      STATUS_LABELS[survey.status],
      survey.surveyNumber,
      !survey.calculation.light && NO_LIGHT_SURVEY_NOTE,
      survey.cargoName,
      survey.clientName,
    ),
  }));
}

export function SurveyChoice({
  type,
  candidates,
  survey,
  suggestion,
  onChange,
}: SurveyChoiceProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = `${SURVEY_TYPE_LABELS[type]} survey`;
  const valueText = survey
    ? joinDetails(formatShortDate(survey.surveyDate), getTownName(survey))
    : 'Choose';

  return (
    <>
      <ContentCard
        contentClassName="items-start gap-1 py-2 pl-3 pr-1"
        accessibilityLabel={`${label}: ${joinDetails(valueText, survey && STATUS_LABELS[survey.status])}`}
        onPress={() => setIsOpen(true)}
      >
        <View className="w-full flex-row items-center">
          <AppText variant="detail" color="muted" className="flex-1" numberOfLines={1}>
            {SURVEY_TYPE_LABELS[type]}
          </AppText>
          <Icon name="menu-down" color="muted" />
        </View>
        <AppText variant="label" className="max-w-full pr-2" numberOfLines={1}>
          {valueText}
        </AppText>
        <View className="mb-1 min-h-6">{survey && <StatusBadge status={survey.status} />}</View>
      </ContentCard>
      {isOpen && (
        <SearchModal
          label={label}
          options={buildOptions(candidates, suggestion)}
          value={survey?.id ?? null}
          searchPlaceholder="Date, place, cargo or number"
          emptyMessage={`This barge has no ${type} survey with a cargo figure yet.`}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
