import { boolean } from 'yup';

import { createObjectSchema, idSchema } from './primitives';

/** The body of `POST /members/:id/resend`. A repeated `invitationId` sends no second e-mail. */
export const invitationResendSchema = createObjectSchema({ invitationId: idSchema.required() });

/** The body of `PUT /notifications/:id`. */
export const notificationChangesSchema = createObjectSchema({ read: boolean().required() });
