import { formatExactNumber, parseDecimalInput } from '@bargemark/domain';
import type { Schema } from 'yup';

import { validateValue } from './validateForm';

export interface ParsedText<Value> {
  /** Null for blank text, and with an `error`. */
  value: Value | null;
  error?: string;
}

/**
 * Parses typed `text` and validates the number with `schema`. Blank text is validated as null, so
 * it is an error unless `schema` is nullable. Set `allowsGrouping` for tonnes and volumes.
 */
export function parseDecimalText(
  text: string,
  schema: Schema,
  options?: { allowsGrouping?: boolean },
): ParsedText<number> {
  const input = parseDecimalInput(text, options);
  switch (input.status) {
    case 'invalid':
      return { value: null, error: 'This is not a number' };
    case 'ambiguous':
      // Many keypads have no decimal point. A fourth decimal rules out a thousands separator.
      return {
        value: null,
        error: `Type ${input.groupedValue} if you mean thousands, or ${text.trim()}0 if you mean decimals`,
      };
    case 'valid': {
      const error = validateValue(schema, input.value);
      return error === undefined ? { value: input.value } : { value: null, error };
    }
  }
}

/** Formats `value` for a text field, unrounded and ungrouped, so that it parses to itself. */
export function formatDecimalText(value: number | null, minDecimalCount = 0): string {
  return value === null ? '' : formatExactNumber(value, minDecimalCount).replace(/,/g, '');
}
