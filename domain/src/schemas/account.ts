import { string } from 'yup';

import {
  createObjectSchema,
  createTextSchema,
  emailSchema,
  nameSchema,
  testText,
} from './primitives';

export const MIN_PASSWORD_LENGTH = 10;

// bcrypt ignores every byte after these.
const MAX_PASSWORD_BYTES = 72;

export function fitsPasswordByteLimit(password: string): boolean {
  return new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES;
}

export const newPasswordSchema = createTextSchema(MAX_PASSWORD_BYTES)
  .required()
  .min(MIN_PASSWORD_LENGTH)
  .test(
    'maxBytes',
    `\${path} must have at most ${MAX_PASSWORD_BYTES} bytes`,
    testText(fitsPasswordByteLimit),
  );

export const signUpSchema = createObjectSchema({
  email: emailSchema,
  password: newPasswordSchema,
  name: nameSchema,
  organizationName: nameSchema.optional(),
  invitationCode: nameSchema.optional(),
}).test(
  'oneOrganization',
  'exactly one of organizationName and invitationCode is required',
  ({ organizationName, invitationCode }) =>
    (organizationName === undefined) !== (invitationCode === undefined),
);

export const signInSchema = createObjectSchema({
  email: emailSchema,
  password: string().required(),
  invitationCode: nameSchema.optional(),
});
