import type { Survey } from '@bargemark/domain';
import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { StepUnavailable } from '../../components/survey/StepUnavailable';
import { SurveyPlaceholder } from '../../components/survey/SurveyPlaceholder';
import { COMMAND_LABELS } from '../../constants/labels';
import { useAvailableCommands } from '../../hooks/useAvailableCommands';
import { useSurveyDetails } from '../../hooks/useSurveyDetails';
import type { StackScreenProps } from '../../navigation/routes';
import { formatSurveyName } from '../../utils/formatSurvey';

import { SendBackForm } from './components/SendBackForm';

interface SendBackContentProps {
  initialSurvey: Survey;
  initialComment: string;
}

function SendBackContent({ initialSurvey, initialComment }: SendBackContentProps): ReactElement {
  // The comment is about the version that the reviewer read, whatever a sync brings meanwhile.
  const [survey] = useState(initialSurvey);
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
  const query = useSurveyDetails(route.params.surveyId);
  if (!query.data) return <SurveyPlaceholder query={query} />;
  return (
    <SendBackContent
      initialSurvey={query.data.survey}
      initialComment={route.params.comment ?? ''}
    />
  );
}
