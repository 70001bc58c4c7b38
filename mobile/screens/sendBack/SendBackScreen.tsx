import type { Survey } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { StepUnavailable } from '../../components/survey/StepUnavailable';
import { SurveyPlaceholder } from '../../components/survey/SurveyPlaceholder';
import { COMMAND_LABELS } from '../../constants/labels';
import { useAvailableCommands } from '../../hooks/useAvailableCommands';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useSurveySnapshot } from '../../hooks/useSurveySnapshot';
import type { StackScreenProps } from '../../navigation/routes';
import { findUnsentComment } from '../../services/surveys/sendBackSurvey';
import { formatSurveyName } from '../../utils/formatSurvey';

import { SendBackForm } from './components/SendBackForm';

interface SendBackContentProps {
  survey: Survey;
  initialComment: string;
}

function SendBackContent({ survey, initialComment }: SendBackContentProps): ReactElement {
  const { sendBackKind } = useAvailableCommands(survey);
  return (
    <Screen
      title={sendBackKind ? COMMAND_LABELS[sendBackKind] : 'Send back'}
      subtitle={formatSurveyName(survey)}
    >
      {sendBackKind ? (
        <SendBackForm kind={sendBackKind} survey={survey} initialComment={initialComment} />
      ) : (
        <StepUnavailable />
      )}
    </Screen>
  );
}

export function SendBackScreen({ route }: StackScreenProps<'SendBack'>): ReactElement {
  const { surveyId, comment } = route.params;
  const surveyQuery = useSurveySnapshot(surveyId);
  const commentQuery = useDatabaseQuery(['unsentComment', surveyId], (reader) =>
    findUnsentComment(reader, surveyId),
  );
  if (!surveyQuery.data) return <SurveyPlaceholder query={surveyQuery} />;
  if (commentQuery.isPending) return <SurveyPlaceholder query={commentQuery} />;
  return (
    <SendBackContent
      survey={surveyQuery.data.survey}
      initialComment={comment ?? commentQuery.data ?? ''}
    />
  );
}
