import { useNavigation } from '@react-navigation/native';

import { useConfirmation } from '../components/feedback/Confirmation';
import { useToast } from '../components/feedback/Toast';

import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';

export interface ClosingAction<Result = unknown> {
  /** Asked before `perform`. */
  confirmation?: { title: string; message: string; confirmLabel: string } | null;
  perform: () => Promise<Result>;
  successMessage: string;
  /** Leaves the screen after `perform`; it goes back by default. */
  closeScreen?: (result: Result) => void;
}

/**
 * Returns a function that performs an action and closes the screen. Any other way of closing it
 * asks first while `hasUnsavedInput` is true.
 */
export function useClosingAction(
  hasUnsavedInput: boolean,
): <Result>(action: ClosingAction<Result>) => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const allowLeaving = useDiscardGuard(hasUnsavedInput);
  const { start } = useAction((runAction: () => Promise<void>) => runAction());

  return ({ confirmation, perform, successMessage, closeScreen }) =>
    start(async () => {
      // A tap during the closing transition would otherwise create the record again.
      if (!navigation.isFocused()) return;
      if (confirmation && !(await requestConfirmation(confirmation))) return;
      const result = await perform();
      showToast(successMessage);
      allowLeaving();
      if (closeScreen) closeScreen(result);
      else if (navigation.isFocused()) navigation.goBack();
    });
}
