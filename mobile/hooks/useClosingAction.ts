import { useNavigation } from '@react-navigation/native';

import { useConfirmation } from '../components/feedback/Confirmation';

import { useAction } from './useAction';
import { useScreenClosing } from './useScreenClosing';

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
  const closeWithSuccess = useScreenClosing(hasUnsavedInput);
  const { start } = useAction((runAction: () => Promise<void>) => runAction());

  return ({ confirmation, perform, successMessage, closeScreen }) =>
    start(async () => {
      // A tap during the closing transition would otherwise create the record again.
      if (!navigation.isFocused()) return;
      if (confirmation && !(await requestConfirmation(confirmation))) return;
      const result = await perform();
      closeWithSuccess(successMessage, closeScreen && (() => closeScreen(result)));
    });
}
