import { DRAFT_FIELDS, type SurveyFields } from '@bargemark/domain';

import type { ReferenceIds } from '../surveys/surveyQueries';

import {
  formatNumberFields,
  parseFields,
  parseFreeTextField,
  parseNumberField,
  type FieldErrors,
} from './formFields';
import { formatTankValues, parseTankValues, type TankValues } from './tankForm';

export const DIMENSION_FIELDS = ['lengthM', 'breadthM', 'depthM'] as const;
const NUMBER_FIELDS = [
  ...DRAFT_FIELDS,
  'waterDensity',
  'declaredTonnes',
  ...DIMENSION_FIELDS,
] as const;
const FREE_TEXT_FIELDS = ['cargoName', 'remarks'] as const;

// A light survey has none of these. The form keeps them, so that switching back restores them.
const NO_CARGO_VALUES = { linkedSurveyId: null, cargoName: '', declaredTonnes: '' };

export type TypedField = (typeof NUMBER_FIELDS)[number] | (typeof FREE_TEXT_FIELDS)[number];

type HeaderFields = Pick<SurveyFields, 'type' | 'loadCondition' | 'surveyDate'> & ReferenceIds;

/** What the editor holds. Numbers stay text, exactly as typed. */
export interface SurveyValues extends HeaderFields, Record<TypedField, string> {
  tanks: TankValues[];
}

export interface ParsedSurvey {
  /** A field with an error is null. The position and the photos are not in the form, and blank. */
  fields: SurveyFields;
  /** `parseTankValues` gives those of the tanks. */
  errors: FieldErrors<TypedField>;
}

function pickHeaderFields(source: HeaderFields): HeaderFields {
  const { type, loadCondition, surveyDate, clientId, bargeId, linkedSurveyId } = source;
  return { type, loadCondition, surveyDate, clientId, bargeId, linkedSurveyId };
}

export function parseSurveyValues(formValues: SurveyValues): ParsedSurvey {
  const values =
    formValues.loadCondition === 'light' ? { ...formValues, ...NO_CARGO_VALUES } : formValues;
  const numbers = parseFields(NUMBER_FIELDS, values, parseNumberField);
  const texts = parseFields(FREE_TEXT_FIELDS, values, parseFreeTextField);
  return {
    fields: {
      ...pickHeaderFields(values),
      ...numbers.values,
      ...texts.values,
      tanks: values.tanks.map((tankValues) => parseTankValues(tankValues).tank),
      lat: null,
      lng: null,
      photos: [],
    },
    errors: { ...numbers.errors, ...texts.errors },
  };
}

/** Returns the form for `fields`. A number that `typedValues` already holds keeps its spelling. */
export function formatSurveyValues(fields: SurveyFields, typedValues?: SurveyValues): SurveyValues {
  return {
    ...pickHeaderFields(fields),
    ...formatNumberFields(NUMBER_FIELDS, fields, typedValues),
    cargoName: fields.cargoName ?? '',
    remarks: fields.remarks ?? '',
    tanks: fields.tanks.map((tank) =>
      formatTankValues(
        tank,
        typedValues?.tanks.find(({ id }) => id === tank.id),
      ),
    ),
  };
}
