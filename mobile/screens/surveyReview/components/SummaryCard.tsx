import type { ReactElement } from 'react';

import { CargoFigure } from '../../../components/survey/CargoFigure';
import { SurveyBadges } from '../../../components/survey/SurveyBadges';
import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import type { SurveyDetails } from '../../../services/surveys/surveyDetails';
import { describeErrorBody } from '../../../utils/describeError';
import { formatDeclaredTonnes } from '../../../utils/formatSurvey';

interface SummaryCardProps {
  details: SurveyDetails;
}

export function SummaryCard({ details: { survey, result } }: SummaryCardProps): ReactElement {
  const detailText = result.error
    ? describeErrorBody(result.error)
    : formatDeclaredTonnes(result.cargoTonnes, survey.declaredTonnes);
  return (
    <ContentCard contentClassName="px-4 py-3">
      <SurveyBadges survey={survey} />
      {result.calculation && !result.error && <CargoFigure calculation={result.calculation} />}
      {detailText !== null && (
        <AppText variant="detail" color="muted">
          {detailText}
        </AppText>
      )}
    </ContentCard>
  );
}
