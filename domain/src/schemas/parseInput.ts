import { ValidationError, type Schema } from 'yup';

import { DomainError } from '../errors';

/**
 * Returns `input` normalized by `schema`, or throws `invalid_request`. Validation is strict and
 * precedes the cast, so no value changes type: the string "1.5" is not a number.
 */
export function parseInput<T>(schema: Schema<T>, input: unknown): T {
  try {
    schema.validateSync(input, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new DomainError('invalid_request', error.message);
  }
  return schema.cast(input, { assert: false });
}
