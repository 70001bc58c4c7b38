import { findLinkFault, type Survey } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { FollowUpActions } from '../../../components/survey/FollowUpActions';
import { useMember } from '../../../hooks/useServices';

interface SurveyorActionsProps {
  survey: Survey;
}

export function SurveyorActions({ survey }: SurveyorActionsProps): ReactElement | null {
  const { role } = useMember();
  if (role !== 'surveyor') return null;
  return (
    <FollowUpActions
      surveyId={survey.id}
      canStartLoadedSurvey={findLinkFault(survey, survey.bargeId) === null}
      getSurvey={() => Promise.resolve(survey)}
    />
  );
}
