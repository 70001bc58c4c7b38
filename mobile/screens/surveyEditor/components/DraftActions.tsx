import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { useConfirmation } from '../../../components/feedback/Confirmation';
import { useToast } from '../../../components/feedback/Toast';
import { FollowUpActions } from '../../../components/survey/FollowUpActions';
import { LinkRow } from '../../../components/ui/LinkRow';
import { COMMAND_LABELS } from '../../../constants/labels';
import { useAction } from '../../../hooks/useAction';
import type { SurveyAutosave } from '../../../services/editor/surveyAutosave';

const DELETE_CONFIRMATION = {
  title: 'Delete this draft?',
  message:
    'Its readings and photos are deleted for good, and any survey that uses it as light survey is unlinked.',
  confirmLabel: 'Delete',
};

interface DraftActionsProps {
  surveyId: string;
  isLight: boolean;
  canDelete: boolean;
  autosave: SurveyAutosave;
}

export const DraftActions = memo(function DraftActions({
  surveyId,
  isLight,
  canDelete,
  autosave,
}: DraftActionsProps): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const deleteSurvey = useAction(async () => {
    if (!(await requestConfirmation(DELETE_CONFIRMATION))) return;
    await autosave.deleteSurvey();
    showToast('Draft deleted');
    navigation.goBack();
  });

  return (
    <FollowUpActions
      surveyId={surveyId}
      canStartLoadedSurvey={isLight}
      getSurvey={autosave.saveForm}
    >
      {canDelete && (
        <LinkRow
          isDestructive
          icon="trash-can-outline"
          trailingIcon={null}
          title={COMMAND_LABELS['survey.delete']}
          onPress={deleteSurvey.start}
        />
      )}
    </FollowUpActions>
  );
});
