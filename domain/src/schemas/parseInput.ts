import { ValidationError, type Schema } from 'yup';

import { DomainError } from '../errors';

// yup takes a rejected object with this key for one of its own references, and throws a TypeError.
const YUP_REFERENCE_KEY = '__isYupRef';

/** Returns the name of a field that has `YUP_REFERENCE_KEY`. The queue allows any nesting depth. */
function findReferenceField(input: unknown, inputName: string): string | null {
  const queue: [string, unknown][] = [[inputName, input]];
  for (const [name, value] of queue) {
    if (typeof value !== 'object' || value === null) continue;
    if (YUP_REFERENCE_KEY in value) return name;
    for (const [key, child] of Object.entries(value)) {
      queue.push([Array.isArray(value) ? name : key, child]);
    }
  }
  return null;
}

/**
 * Returns `input` normalized by `schema`, or throws `invalid_request`. Validation is strict and
 * precedes the cast, so no value changes type: the string "1.5" is not a number. `inputName`
 * is the name of `input` itself in an error message.
 */
export function parseInput<T>(schema: Schema<T>, input: unknown, inputName = 'body'): T {
  try {
    schema.validateSync(input, { strict: true });
  } catch (error) {
    if (ValidationError.isError(error)) {
      // yup names the root value "this".
      throw new DomainError('invalid_request', error.message.replace(/^this\b/, inputName));
    }
    const field = findReferenceField(input, inputName);
    if (field === null) throw error;
    throw new DomainError('invalid_request', `${field} must not have the key ${YUP_REFERENCE_KEY}`);
  }
  return schema.cast(input, { assert: false });
}
