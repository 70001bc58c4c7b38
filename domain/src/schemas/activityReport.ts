import { string } from 'yup';

import { ACTIVITY_GROUPINGS } from '../types/activityReport';

import { createObjectSchema, dateSchema } from './primitives';

export const activityReportQuerySchema = createObjectSchema({
  groupBy: string().required().oneOf(ACTIVITY_GROUPINGS),
  from: dateSchema,
  to: dateSchema,
}).test('orderedRange', 'from must not be after to', ({ from, to }) => !from || !to || from <= to);
