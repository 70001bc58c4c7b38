import { surveyFieldsSchema, tankSchema } from '@bargemark/domain';
import { reach, type Schema } from 'yup';

import { formatDecimalText, parseDecimalText, type ParsedText } from '../../utils/decimalText';
import { validateValue } from '../../utils/validateForm';

const LENGTH_FORMAT = { unit: 'm', minDecimalCount: 2, allowsGrouping: false };
const TONNES_FORMAT = { unit: 't', minDecimalCount: 0, allowsGrouping: true };
const DENSITY_FORMAT = { unit: 't/m³', minDecimalCount: 3, allowsGrouping: false };

export const NUMBER_FORMATS = {
  fwdP: LENGTH_FORMAT,
  fwdS: LENGTH_FORMAT,
  midP: LENGTH_FORMAT,
  midS: LENGTH_FORMAT,
  aftP: LENGTH_FORMAT,
  aftS: LENGTH_FORMAT,
  lengthM: LENGTH_FORMAT,
  breadthM: LENGTH_FORMAT,
  depthM: LENGTH_FORMAT,
  waterDensity: DENSITY_FORMAT,
  declaredTonnes: TONNES_FORMAT,
  soundingM: LENGTH_FORMAT,
  tonnes: TONNES_FORMAT,
  volumeM3: { ...TONNES_FORMAT, unit: 'm³' },
  liquidDensity: DENSITY_FORMAT,
};

export type NumberField = keyof typeof NUMBER_FORMATS;
type FreeTextField = 'cargoName' | 'remarks' | 'tankName';

export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

function getFieldSchema(field: NumberField | FreeTextField): Schema {
  const parentSchema: Schema = field in tankSchema.fields ? tankSchema : surveyFieldsSchema;
  return reach(parentSchema, field) as Schema;
}

export function parseNumberField(field: NumberField, text: string): ParsedText<number> {
  return parseDecimalText(text, getFieldSchema(field), NUMBER_FORMATS[field]);
}

export function parseFreeTextField(field: FreeTextField, text: string): ParsedText<string> {
  const error = validateValue(getFieldSchema(field), text);
  return error === undefined ? { value: text.trim() || null } : { value: null, error };
}

/** Parses the `fields` of `texts`. A field with an error has the value null. */
export function parseFields<Field extends string, Value>(
  fields: readonly Field[],
  texts: Record<NoInfer<Field>, string>,
  parseField: (field: NoInfer<Field>, text: string) => ParsedText<Value>,
): { values: Record<Field, Value | null>; errors: FieldErrors<Field> } {
  const values = {} as Record<Field, Value | null>;
  const errors: FieldErrors<Field> = {};
  for (const field of fields) {
    const { value, error } = parseField(field, texts[field]);
    values[field] = value;
    if (error !== undefined) errors[field] = error;
  }
  return { values, errors };
}

/** Formats the `fields` of `numbers`, keeping each of `typedTexts` that parses to its number. */
export function formatNumberFields<Field extends NumberField>(
  fields: readonly Field[],
  numbers: Record<NoInfer<Field>, number | null>,
  typedTexts?: Record<NoInfer<Field>, string>,
): Record<Field, string> {
  const texts = {} as Record<Field, string>;
  for (const field of fields) {
    texts[field] =
      typedTexts && parseNumberField(field, typedTexts[field]).value === numbers[field]
        ? typedTexts[field]
        : formatDecimalText(numbers[field], NUMBER_FORMATS[field].minDecimalCount);
  }
  return texts;
}
