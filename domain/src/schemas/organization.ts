import { array, string, type TestContext, type ValidationError } from 'yup';

import { LIMITS } from '../limits';
import { ROLES, SEND_BACK_MODES } from '../types/organization';

import {
  createObjectSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  lengthSchema,
  nameSchema,
  tonnesSchema,
  waterDensitySchema,
} from './primitives';

export const MIN_TABLE_ROW_COUNT = 2;

const TABLE_COLUMNS = ['draftM', 'tonnes'] as const;

// yup runs an array's tests before it validates the items, so a row can be any JSON value.
type UnvalidatedRow = { draftM?: unknown; tonnes?: unknown } | null;

function testRisingRows(rows: UnvalidatedRow[], context: TestContext): true | ValidationError {
  for (const [index, row] of rows.entries()) {
    for (const column of TABLE_COLUMNS) {
      const value = row?.[column];
      const previous = rows[index - 1]?.[column];
      if (typeof value === 'number' && typeof previous === 'number' && value <= previous) {
        return context.createError({
          message: `rows[${index}].${column} ${value} must exceed the previous row's ${previous}`,
        });
      }
    }
  }
  return true;
}

/** The body of `PUT /organization`: only the fields to change. */
export const organizationChangesSchema = createObjectSchema({
  name: nameSchema.optional(),
  address: createTextSchema(LIMITS.commentLength).nullable(),
  sendBackMode: string().oneOf(SEND_BACK_MODES),
});

export const clientFieldsSchema = createObjectSchema({ name: nameSchema });

const bargeDimensionSchema = lengthSchema.positive().required();

export const bargeFieldsSchema = createObjectSchema({
  name: nameSchema,
  length: bargeDimensionSchema,
  breadth: bargeDimensionSchema,
  depth: bargeDimensionSchema,
});

export const displacementTableSchema = createObjectSchema({
  rows: array(
    createObjectSchema({ draftM: lengthSchema.required(), tonnes: tonnesSchema.required() }),
  )
    .required()
    .min(MIN_TABLE_ROW_COUNT)
    .max(LIMITS.tableRowCount)
    .test('risingRows', testRisingRows),
  tableDensity: waterDensitySchema.default(1),
});

export const memberFieldsSchema = createObjectSchema({
  email: emailSchema,
  role: string().required().oneOf(ROLES),
  clientId: idSchema
    .nullable()
    .default(null)
    .when('role', {
      is: 'client',
      then: (schema) => schema.required('${path} is required when role is client'),
      otherwise: (schema) =>
        schema.test('absent', '${path} must be null unless role is client', (value) => !value),
    }),
});
