import { formatNumber, type Survey } from '@bargemark/domain';

import { formatShortDate } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatText';

export function describeLightSurvey({ surveyDate, meanDraft }: Survey): string {
  return joinDetails(
    formatShortDate(surveyDate),
    meanDraft === null ? 'drafts not read yet' : `mean draft ${formatNumber(meanDraft, 3)}\u00a0m`,
  );
}
