import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmation } from '../components/feedback/Confirmation';

/**
 * Asks before the screen closes while `hasUnsavedInput` is true. Call the returned function after
 * a successful save, just before leaving, to skip the question.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isSavedRef.current = true;
  };
}
