import { string } from 'yup';

import { LIMITS } from '../limits';
import { ROLES, SEND_BACK_MODES } from '../types/organization';

import {
  createObjectSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  lengthSchema,
  nameSchema,
  waterDensitySchema,
} from './primitives';
import { tableRowsSchema } from './tableRows';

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
  rows: tableRowsSchema,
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
