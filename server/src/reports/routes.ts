import {
  activityReportQuerySchema,
  assertCanViewReports,
  parseInput,
  type ActivityReport,
} from '@bargemark/domain';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';

import { aggregateActivity } from './queries';

export function createReportRoutes({ pool }: Dependencies): Router {
  return Router().get('/reports', async (request, response) => {
    const { member } = response.locals;
    assertCanViewReports(member.role);
    const query = parseInput(activityReportQuerySchema, request.query);
    response.json({ rows: await aggregateActivity(pool, member, query) } satisfies ActivityReport);
  });
}
