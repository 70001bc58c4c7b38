import { useNavigation } from '@react-navigation/native';
import type { FormikValues } from 'formik';

import { useToast } from '../components/feedback/Toast';

import { useDiscardGuard } from './useDiscardGuard';
import { useRequestForm, type RequestForm, type RequestFormOptions } from './useRequestForm';

interface ScreenFormOptions<Values> extends RequestFormOptions<Values> {
  successMessage: string;
  /** The default goes back. */
  closeScreen?: () => void;
}

/** Returns a form that closes its screen when it succeeds, and asks before any other exit. */
export function useScreenForm<Values extends FormikValues>({
  successMessage,
  closeScreen,
  onSubmit,
  ...formOptions
}: ScreenFormOptions<Values>): RequestForm<Values> {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useRequestForm({ ...formOptions, onSubmit: handleSubmit });
  const allowLeaving = useDiscardGuard(form.formik.dirty);

  async function handleSubmit(values: Values): Promise<void> {
    await onSubmit(values);
    showToast(successMessage);
    allowLeaving();
    // The user may have left while the request was under way.
    if (!navigation.isFocused()) return;
    if (closeScreen) closeScreen();
    else navigation.goBack();
  }

  return form;
}
