import { hasLightSurveyChanged } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionBar } from '../../../components/layout/ActionBar';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { COMMAND_LABELS } from '../../../constants/labels';
import { useAvailableCommands } from '../../../hooks/useAvailableCommands';
import type { SurveyDetails } from '../../../services/surveys/surveyDetails';
import { ERROR_TEXTS } from '../../../utils/describeError';

interface ReviewActionsProps {
  details: SurveyDetails;
}

export function ReviewActions({
  details: { survey, references },
}: ReviewActionsProps): ReactElement | null {
  const navigation = useNavigation();
  const { signedKind, sendBackKind } = useAvailableCommands(survey);
  if (!signedKind || !sendBackKind) return null;

  const isSigningBlocked =
    references.linkedSurvey !== null && hasLightSurveyChanged(survey, references.linkedSurvey);
  return (
    <ActionBar>
      {isSigningBlocked && (
        <AppText variant="detail" color="danger">
          {ERROR_TEXTS.light_survey_changed}
        </AppText>
      )}
      <ButtonRow>
        <ActionButton
          label={COMMAND_LABELS[sendBackKind]}
          tone={sendBackKind === 'survey.return' ? 'warning' : 'danger'}
          onPress={() => navigation.navigate('SendBack', { surveyId: survey.id })}
        />
        <ActionButton
          mode="contained"
          icon="draw-pen"
          label={COMMAND_LABELS[signedKind]}
          isDisabled={isSigningBlocked}
          onPress={() => navigation.navigate('Signature', { surveyId: survey.id })}
        />
      </ButtonRow>
    </ActionBar>
  );
}
