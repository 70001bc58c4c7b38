import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useConfirmation } from '../../../components/feedback/Confirmation';
import { parseTankValues } from '../../../services/editor/tankForm';

import type { SurveyForm } from './useSurveyForm';

const ANSWER_LABELS = { confirmLabel: 'Leave', cancelLabel: 'Keep editing' };

const FAILED_SAVE_CONFIRMATION = {
  ...ANSWER_LABELS,
  title: 'Leave without saving?',
  message: 'Your latest changes could not be saved, and are lost if you leave.',
};

const INVALID_FIELD_CONFIRMATION = {
  ...ANSWER_LABELS,
  title: 'Leave without correcting?',
  message: 'The fields marked in red will be empty. Everything else is saved.',
};

/** Saves before the editor closes, and asks first if any input would be lost. */
export function useLeaveGuard({ autosave, errors, values }: SurveyForm): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const hasUnsavedInput = useStore(autosave.statusStore, (status) => status.hasUnsavedInput);
  const hasErrors =
    Object.keys(errors).length > 0 || values.tanks.some((tank) => parseTankValues(tank).hasErrors);

  async function confirmLeaving(): Promise<boolean> {
    if (autosave.statusStore.getState().isDeleted) return true;
    if (!(await autosave.saveChanges())) return requestConfirmation(FAILED_SAVE_CONFIRMATION);
    return !hasErrors || requestConfirmation(INVALID_FIELD_CONFIRMATION);
  }

  usePreventRemove(hasUnsavedInput || hasErrors, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
