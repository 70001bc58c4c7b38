import { useNavigation } from '@react-navigation/native';

import { useToast } from '../components/feedback/Toast';

import { useDiscardGuard } from './useDiscardGuard';

/**
 * Returns a function that confirms a success and leaves the screen: with `closeScreen`, or by going
 * back. Any other way of leaving asks first while `hasUnsavedInput` is true.
 */
export function useScreenClosing(
  hasUnsavedInput: boolean,
): (successMessage: string, closeScreen?: () => void) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const allowLeaving = useDiscardGuard(hasUnsavedInput);

  return (successMessage, closeScreen = () => navigation.goBack()) => {
    showToast(successMessage);
    allowLeaving();
    // The user may have left while the action was running.
    if (navigation.isFocused()) closeScreen();
  };
}
