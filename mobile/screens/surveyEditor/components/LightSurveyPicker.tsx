import type { ReactElement } from 'react';

import { SearchModal } from '../../../components/form/SearchModal';
import { STATUS_LABELS } from '../../../constants/labels';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listUsableLightSurveys } from '../../../services/editor/relatedSurveys';
import { getTownName } from '../../../utils/formatSurvey';
import { joinDetails } from '../../../utils/formatText';
import { describeLightSurvey } from '../describeLightSurvey';

const NO_LINK_OPTION = {
  value: 'none',
  label: 'No light survey',
  description: 'Light surveys of this barge are listed once they are submitted',
};

interface LightSurveyPickerProps {
  bargeId: string;
  value: string | undefined;
  onChange: (linkedSurveyId: string | null) => void;
  onClose: () => void;
}

export function LightSurveyPicker({
  bargeId,
  value,
  onChange,
  onClose,
}: LightSurveyPickerProps): ReactElement | null {
  const { data: surveys = [], isPending } = useDatabaseQuery(
    ['usableLightSurveys', bargeId],
    (reader) => listUsableLightSurveys(reader, bargeId),
  );
  if (isPending) return null;

  const options = surveys.map((survey, index) => ({
    value: survey.id,
    label: describeLightSurvey(survey),
    description: joinDetails(
      index === 0 && 'Suggested',
      survey.surveyNumber,
      getTownName(survey),
      STATUS_LABELS[survey.status],
    ),
  }));
  return (
    <SearchModal
      label="Light survey"
      options={[NO_LINK_OPTION, ...options]}
      value={value ?? NO_LINK_OPTION.value}
      searchPlaceholder="Date, number or place"
      emptyMessage={NO_LINK_OPTION.description}
      onChange={(chosenValue) =>
        onChange(chosenValue === NO_LINK_OPTION.value ? null : chosenValue)
      }
      onClose={onClose}
    />
  );
}
