import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { StepUnavailable } from '../../components/survey/StepUnavailable';
import { SurveyPlaceholder } from '../../components/survey/SurveyPlaceholder';
import { ROLE_LABELS } from '../../constants/labels';
import { useAvailableCommands } from '../../hooks/useAvailableCommands';
import { useMember } from '../../hooks/useServices';
import { useSurveySnapshot } from '../../hooks/useSurveySnapshot';
import type { StackScreenProps } from '../../navigation/routes';
import type { SurveyDetails } from '../../services/surveys/surveyDetails';
import { formatSurveyName } from '../../utils/formatSurvey';

import { SigningForm } from './components/SigningForm';

interface SignatureContentProps {
  details: SurveyDetails;
  refusedTonnes?: number;
}

function SignatureContent({
  details: { survey, result },
  refusedTonnes,
}: SignatureContentProps): ReactElement {
  const { signedKind } = useAvailableCommands(survey);
  const { role } = useMember();
  return (
    <Screen
      title={`Sign as ${ROLE_LABELS[role].toLowerCase()}`}
      subtitle={formatSurveyName(survey)}
    >
      {signedKind && result.calculation && !result.error ? (
        <SigningForm
          kind={signedKind}
          survey={survey}
          calculation={result.calculation}
          refusedTonnes={refusedTonnes}
        />
      ) : (
        <StepUnavailable />
      )}
    </Screen>
  );
}

export function SignatureScreen({ route }: StackScreenProps<'Signature'>): ReactElement {
  const query = useSurveySnapshot(route.params.surveyId);
  if (!query.data) return <SurveyPlaceholder query={query} />;
  return <SignatureContent details={query.data} refusedTonnes={route.params.refusedTonnes} />;
}
