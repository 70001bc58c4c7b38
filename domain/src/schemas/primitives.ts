import {
  number,
  object,
  setLocale,
  string,
  type NumberSchema,
  type ObjectShape,
  type StringSchema,
} from 'yup';

import { LIMITS } from '../limits';

// The default message prints the value, which overflows the stack on deeply nested JSON.
setLocale({ mixed: { notType: '${path} must be of type ${type}' } });

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const MAX_EMAIL_LENGTH = 254;

// PostgreSQL stores neither NUL nor an unpaired surrogate. The `u` flag skips surrogate pairs.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

function hasSupportedYear(date: Date): boolean {
  const year = date.getUTCFullYear();
  return year >= LIMITS.minYear && year <= LIMITS.maxYear;
}

function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  const date = new Date(`${text}T00:00:00Z`);
  return hasSupportedYear(date) && date.toISOString().startsWith(text);
}

function isTimestamp(text: string): boolean {
  return (
    isCalendarDate(text.slice(0, DATE_LENGTH)) &&
    TIME_PATTERN.test(text.slice(DATE_LENGTH)) &&
    // The stored UTC form is sent again with the next save, so it must be valid too.
    hasSupportedYear(new Date(text))
  );
}

/** Counts code points, each of which is one or two UTF-16 code units. */
function fitsCharacterLimit(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= 2 * maxLength && Array.from(text).length <= maxLength;
}

/** Adapts `isValid` to a yup test that leaves absent values to `required` and `nullable`. */
export function testText(isValid: (text: string) => boolean): (value: unknown) => boolean {
  return (value) => typeof value !== 'string' || isValid(value);
}

/** Adapts `convert` to a yup transform that leaves values of other types unchanged. */
function transformText(convert: (text: string) => string): (value: unknown) => unknown {
  return (value) => (typeof value === 'string' ? convert(value) : value);
}

/** Returns a required object schema whose cast drops every key that is not in `shape`. */
export function createObjectSchema<Shape extends ObjectShape>(
  shape: Shape,
): ReturnType<ReturnType<typeof object<object, Shape>>['required']> {
  const keys = Object.keys(shape);
  // yup's `stripUnknown` throws a TypeError on keys of Object.prototype, such as `constructor`.
  return object<object, Shape>(shape)
    .transform((value: Record<string, unknown>) =>
      Object.fromEntries(keys.filter((key) => key in value).map((key) => [key, value[key]])),
    )
    .required();
}

export function createTextSchema(maxLength: number): StringSchema {
  return string()
    .test({
      name: 'maxLength',
      params: { maxLength },
      message: '${path} must have at most ${maxLength} characters',
      test: testText((text) => fitsCharacterLimit(text, maxLength)),
    })
    .test(
      'storable',
      '${path} must not contain NUL or an unpaired surrogate',
      testText((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text)),
    );
}

/** Returns a schema for text that is not blank. Its cast trims the text. */
function createRequiredTextSchema(maxLength: number): StringSchema<string> {
  return createTextSchema(maxLength)
    .transform(transformText((text) => text.trim()))
    .defined()
    .test(
      'required',
      '${path} must not be blank',
      testText((text) => text.trim() !== ''),
    );
}

export function createRangeSchema(min: number, max: number): NumberSchema {
  return number().test({
    name: 'range',
    params: { min, max },
    message: '${path} ${value} is outside the range ${min} to ${max}',
    test: (value) => typeof value !== 'number' || (value >= min && value <= max),
  });
}

export const idSchema = string()
  .transform(transformText((text) => text.toLowerCase()))
  .matches(UUID_PATTERN, '${path} must be a UUID');

export const dateSchema = string().test(
  'date',
  `\${path} must be a date YYYY-MM-DD in the years ${LIMITS.minYear} to ${LIMITS.maxYear}`,
  testText(isCalendarDate),
);

/** An ISO 8601 timestamp with a UTC offset. Its cast converts to UTC. */
export const timestampSchema = string()
  .transform(transformText((text) => new Date(text).toISOString()))
  .test(
    'timestamp',
    `\${path} must be an ISO 8601 timestamp in the years ${LIMITS.minYear} to ${LIMITS.maxYear}`,
    testText(isTimestamp),
  );

const emailFormatSchema = string().email();

/** An e-mail address. Its cast trims it and converts it to lowercase. */
export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH)
  .transform(transformText((text) => text.toLowerCase()))
  .test(
    'email',
    '${path} must be an e-mail address',
    testText((text) => emailFormatSchema.isValidSync(text.trim())),
  );

export const nameSchema = createRequiredTextSchema(LIMITS.nameLength);
export const commentSchema = createRequiredTextSchema(LIMITS.commentLength);
export const lengthSchema = createRangeSchema(0, LIMITS.lengthM);
export const tonnesSchema = createRangeSchema(0, LIMITS.tonnes);
export const waterDensitySchema = createRangeSchema(0.95, 1.05);
export const liquidDensitySchema = createRangeSchema(0.5, 3);
