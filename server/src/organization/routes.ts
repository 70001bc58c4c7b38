import { organizationChangesSchema, parseInput } from '@bargemark/domain';
import { Router } from 'express';

import { requireAdmin } from '../auth/middleware';
import { withChange } from '../database/transactions';
import type { Dependencies } from '../dependencies';

import { updateOrganization } from './queries';

export function createOrganizationRoutes({ pool }: Dependencies): Router {
  return Router().put('/organization', requireAdmin, async (request, response) => {
    const { orgId } = response.locals.member;
    const fields = parseInput(organizationChangesSchema, request.body);
    response.json(await withChange(pool, orgId, (change) => updateOrganization(change, fields)));
  });
}
