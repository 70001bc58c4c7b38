import type { FormikValues } from 'formik';

import { useRequestForm, type RequestForm, type RequestFormOptions } from './useRequestForm';
import { useScreenClosing } from './useScreenClosing';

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
  const form = useRequestForm({ ...formOptions, onSubmit: handleSubmit });
  const closeWithSuccess = useScreenClosing(form.formik.dirty);

  async function handleSubmit(values: Values): Promise<void> {
    await onSubmit(values);
    closeWithSuccess(successMessage, closeScreen);
  }

  return form;
}
