import { formatExactNumber, type Calculation, type Survey } from '@bargemark/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../../../components/feedback/Notice';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { CargoFigure } from '../../../components/survey/CargoFigure';
import { WarningList } from '../../../components/survey/WarningList';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { ContentCard } from '../../../components/ui/ContentCard';
import { formatDate } from '../../../utils/formatDate';
import { formatCount, joinDetails } from '../../../utils/formatText';

export interface SigningSummaryProps {
  survey: Survey;
  calculation: Calculation;
  refusedTonnes?: number;
}

/** What the signature stands for. It is memoized, because its parent renders for each point. */
export const SigningSummary = memo(function SigningSummary({
  survey,
  calculation,
  refusedTonnes,
}: SigningSummaryProps): ReactElement {
  const { warnings } = calculation;
  return (
    <ScrollContent>
      <ContentCard contentClassName="px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText color="muted">You are signing for</AppText>
          {/* On a small phone the warnings themselves can be scrolled out of view. */}
          {warnings.length > 0 && (
            <Badge
              icon="alert-outline"
              tone="warning"
              label={formatCount(warnings.length, 'warning')}
            />
          )}
        </View>
        <CargoFigure calculation={calculation} />
        <AppText variant="detail" color="muted">
          {joinDetails(survey.cargoName, survey.clientName, formatDate(survey.surveyDate))}
        </AppText>
      </ContentCard>
      {refusedTonnes !== undefined && (
        <Notice
          tone="primary"
          message={`You signed ${formatExactNumber(refusedTonnes, 2)} t before the barge’s table or the light survey changed.`}
        />
      )}
      <WarningList warnings={warnings} />
    </ScrollContent>
  );
});
