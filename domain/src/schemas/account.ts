import { boolean } from 'yup';

import {
  createObjectSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  testText,
} from './primitives';

export const MIN_PASSWORD_LENGTH = 10;

// bcrypt ignores every byte after these.
const MAX_PASSWORD_BYTES = 72;

const MAX_CREDENTIAL_LENGTH = 4_096;

/** An existing password or a token. Only a comparison with the stored value decides its validity. */
const credentialSchema = createTextSchema(MAX_CREDENTIAL_LENGTH).required();

export function fitsPasswordByteLimit(password: string): boolean {
  return new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES;
}

const newPasswordSchema = createTextSchema(MAX_PASSWORD_BYTES)
  .required()
  // yup's own `min` counts UTF-16 code units, of which an emoji has two.
  .test({
    name: 'min',
    params: { min: MIN_PASSWORD_LENGTH },
    message: '${path} must have at least ${min} characters',
    test: testText((password) => Array.from(password).length >= MIN_PASSWORD_LENGTH),
  })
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
  password: credentialSchema,
  invitationCode: nameSchema.optional(),
});

export const refreshTokenSchema = createObjectSchema({ refreshToken: credentialSchema });

/** `cursor` is the phone's last one from `GET /sync`. */
export const refreshRequestSchema = createObjectSchema({
  refreshToken: credentialSchema,
  cursor: createTextSchema(MAX_CREDENTIAL_LENGTH).nullable(),
});

export const passwordResetRequestSchema = createObjectSchema({ email: emailSchema });

export const passwordResetConfirmationSchema = createObjectSchema({
  email: emailSchema,
  code: nameSchema,
  password: newPasswordSchema,
});

export const accountNameSchema = createObjectSchema({ name: nameSchema });

export const passwordChangeSchema = createObjectSchema({
  currentPassword: credentialSchema,
  newPassword: newPasswordSchema,
});

export const accountDeletionSchema = createObjectSchema({ password: credentialSchema });

export const newMembershipSchema = createObjectSchema({ invitationCode: nameSchema });

export const membershipSwitchSchema = createObjectSchema({ memberId: idSchema.required() });

export const preferencesSchema = createObjectSchema({ emailNotifications: boolean().required() });

export const pushTokenSchema = createObjectSchema({ pushToken: credentialSchema.nullable() });
