import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useToast } from '../../../components/feedback/Toast';
import { ActionButton } from '../../../components/ui/ActionButton';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { COMMAND_LABELS } from '../../../constants/labels';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useServices';
import type { SurveyAutosave } from '../../../services/editor/surveyAutosave';

interface EditorButtonsProps {
  autosave: SurveyAutosave;
  photoCount: number;
  hasInvalidField: boolean;
  canSubmit: boolean;
}

export const EditorButtons = memo(function EditorButtons({
  autosave,
  photoCount,
  hasInvalidField,
  canSubmit,
}: EditorButtonsProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const showToast = useToast();

  const saveForm = useAction(async () => {
    await autosave.saveForm();
    haptics.playFeedback(hasInvalidField ? 'warning' : 'success');
    showToast(hasInvalidField ? 'Saved, except the fields marked in red' : 'Survey saved');
  });
  const openScreen = useAction(async (routeName: 'Calculation' | 'Photos' | 'Signature') => {
    Keyboard.dismiss();
    const survey = await autosave.saveForm();
    if (navigation.isFocused()) navigation.navigate(routeName, { surveyId: survey.id });
  });

  return (
    <>
      <ButtonRow>
        <ActionButton label={COMMAND_LABELS['survey.save']} onPress={saveForm.start} />
        <ActionButton
          label="Calculate"
          isDisabled={hasInvalidField}
          onPress={() => openScreen.start('Calculation')}
        />
        <ActionButton label={`Photos (${photoCount})`} onPress={() => openScreen.start('Photos')} />
      </ButtonRow>
      <ActionButton
        mode="contained"
        icon="draw-pen"
        label={COMMAND_LABELS['survey.submit']}
        isDisabled={!canSubmit}
        onPress={() => openScreen.start('Signature')}
      />
    </>
  );
});
