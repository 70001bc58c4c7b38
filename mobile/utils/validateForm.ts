import { formatExactNumber } from '@bargemark/domain';
import { setIn, type FormikErrors } from 'formik';
import { ValidationError, type Schema } from 'yup';

function formatParameter({ params }: ValidationError, name: string): string {
  return formatExactNumber(Number(params?.[name]), 0);
}

/** Returns the failed test of a schema from `domain` in the user's words. */
function describeValidationError(error: ValidationError): string {
  if (error.params?.value === '') return 'Required';
  switch (error.type) {
    case 'required':
    case 'nullable':
    case 'optionality':
      return 'Required';
    case 'email':
      return 'Enter an e-mail address, such as name@firm.com';
    case 'range':
      return `Enter ${formatParameter(error, 'min')} to ${formatParameter(error, 'max')}`;
    case 'min':
      return error.params?.more === undefined
        ? `Use at least ${formatParameter(error, 'min')} characters`
        : `Enter more than ${formatParameter(error, 'more')}`;
    case 'maxLength':
      return `Use at most ${formatParameter(error, 'maxLength')} characters`;
    case 'maxBytes':
      return 'This is too long';
    case 'storable':
      return 'This contains a character that cannot be saved';
    default:
      return 'This is not valid';
  }
}

function getValidationErrors(schema: Schema, value: unknown): ValidationError[] {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner;
  }
}

/** Returns why `value` fails `schema`, or undefined if it passes. */
export function validateValue(schema: Schema, value: unknown): string | undefined {
  const [error] = getValidationErrors(schema, value);
  return error && describeValidationError(error);
}

/** Returns formik's errors for `values`: the first failed test of each field of `schema`. */
export function validateForm<Values>(schema: Schema, values: Values): FormikErrors<Values> {
  return getValidationErrors(schema, values).reduceRight<FormikErrors<Values>>(
    (errors, error) =>
      setIn(errors, error.path ?? '', describeValidationError(error)) as FormikErrors<Values>,
    {},
  );
}
