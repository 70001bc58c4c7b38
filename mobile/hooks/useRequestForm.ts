import { useFormik, type FormikContextType, type FormikValues } from 'formik';
import type { Schema } from 'yup';

import { validateForm } from '../utils/validateForm';

import { useAction } from './useAction';

export interface RequestFormOptions<Values> {
  schema: Schema;
  initialValues: Values;
  onSubmit: (values: Values) => Promise<unknown>;
  /** Returns the part of the values that `schema` describes; all of them by default. */
  selectValidatedValues?: (values: Values) => Values;
}

export interface RequestForm<Values> {
  formik: FormikContextType<Values>;
  submit: () => void;
  isPending: boolean;
  /** Why the last `onSubmit` failed. */
  error: Error | null;
}

/** Returns the state of a form that the server must accept, for a `RequestFormCard`. */
export function useRequestForm<Values extends FormikValues>({
  schema,
  initialValues,
  onSubmit,
  selectValidatedValues = (values) => values,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const { start, isPending, error } = useAction(onSubmit, { showsErrorToast: false });
  const formik = useFormik({
    initialValues,
    validate: (values) => validateForm(schema, selectValidatedValues(values)),
    onSubmit: start,
  });
  return { formik, submit: () => formik.handleSubmit(), isPending, error };
}
