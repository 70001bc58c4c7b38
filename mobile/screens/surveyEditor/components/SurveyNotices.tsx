import type { Survey } from '@bargemark/domain';
import { memo, type ReactElement } from 'react';

import { Notice } from '../../../components/feedback/Notice';
import { SyncProblemNotice } from '../../../components/survey/SyncProblemNotice';

interface SurveyNoticesProps {
  survey: Survey;
}

export const SurveyNotices = memo(function SurveyNotices({
  survey,
}: SurveyNoticesProps): ReactElement {
  const lastEvent = survey.events.at(-1);
  return (
    <>
      <SyncProblemNotice recordId={survey.id} />
      {lastEvent?.to === 'returned' && (
        <Notice
          tone="warning"
          title={`Returned by ${lastEvent.actorName}`}
          message={lastEvent.comment ?? ''}
        />
      )}
    </>
  );
});
