import { array, string, type TestConfig } from 'yup';

import { LIMITS } from '../limits';
import { LOAD_CONDITIONS, SURVEY_TYPES } from '../types/survey';

import {
  createObjectSchema,
  createRangeSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  lengthSchema,
  liquidDensitySchema,
  timestampSchema,
  tonnesSchema,
  waterDensitySchema,
} from './primitives';

// The photo limit is a rule with its own code, `photo_limit_exceeded`. This larger bound only
// keeps the schema from validating each item of an arbitrarily long array.
const MAX_VALIDATED_PHOTO_COUNT = 10 * LIMITS.photoCount;

const optionalIdSchema = idSchema.nullable().default(null);
const optionalLengthSchema = lengthSchema.nullable().default(null);
const optionalTonnesSchema = tonnesSchema.nullable().default(null);

// yup runs an array's tests before it validates the items, so an item can be any JSON value.
const uniqueIdsTest: TestConfig<({ id?: unknown } | null)[]> = {
  name: 'uniqueIds',
  message: '${path} must have unique ids',
  test: (items) => {
    const ids = items.map((item) => item?.id).filter((id) => typeof id === 'string');
    return new Set(ids.map((id) => id.toLowerCase())).size === ids.length;
  },
};

export const tankSchema = createObjectSchema({
  id: idSchema.required(),
  tankName: createTextSchema(LIMITS.nameLength).defined(),
  soundingM: optionalLengthSchema,
  volumeM3: optionalTonnesSchema,
  liquidDensity: liquidDensitySchema.nullable().default(null),
  tonnes: optionalTonnesSchema,
});

const photoSchema = createObjectSchema({
  id: idSchema.required(),
  takenAt: timestampSchema.required(),
  sha256: string()
    .required()
    .matches(/^[0-9a-f]{64}$/, '${path} must be 64 lowercase hexadecimal digits'),
});

export const surveyFieldsSchema = createObjectSchema({
  type: string().required().oneOf(SURVEY_TYPES),
  loadCondition: string().oneOf(LOAD_CONDITIONS).default('loaded'),
  surveyDate: dateSchema.required(),
  clientId: optionalIdSchema,
  bargeId: optionalIdSchema,
  linkedSurveyId: optionalIdSchema,
  fwdP: optionalLengthSchema,
  fwdS: optionalLengthSchema,
  midP: optionalLengthSchema,
  midS: optionalLengthSchema,
  aftP: optionalLengthSchema,
  aftS: optionalLengthSchema,
  lengthM: optionalLengthSchema,
  breadthM: optionalLengthSchema,
  depthM: optionalLengthSchema,
  waterDensity: waterDensitySchema.nullable().default(null),
  lat: createRangeSchema(-90, 90).nullable().default(null),
  lng: createRangeSchema(-180, 180).nullable().default(null),
  cargoName: createTextSchema(LIMITS.nameLength).nullable().default(null),
  declaredTonnes: optionalTonnesSchema,
  remarks: createTextSchema(LIMITS.commentLength).nullable().default(null),
  tanks: array(tankSchema).required().max(LIMITS.tankCount).test(uniqueIdsTest),
  photos: array(photoSchema)
    .required()
    .max(MAX_VALIDATED_PHOTO_COUNT, `\${path} must have at most ${LIMITS.photoCount} items`)
    .test(uniqueIdsTest),
});
