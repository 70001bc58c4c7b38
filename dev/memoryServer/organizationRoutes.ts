import {
  assertUnused,
  bargeFieldsSchema,
  clientFieldsSchema,
  displacementTableSchema,
  organizationChangesSchema,
  parseInput,
} from '@bargemark/domain';
import { requireAdmin } from '@bargemark/server/src/auth/middleware';
import { NotFoundError } from '@bargemark/server/src/errors';
import { parsePathId } from '@bargemark/server/src/http/parsePathId';
import { Router } from 'express';

import type { Store } from './store';

export function createOrganizationRoutes({ organizations }: Store): Router {
  return Router().put('/organization', requireAdmin, (request, response) => {
    const admin = response.locals.member;
    const fields = parseInput(organizationChangesSchema, request.body);
    const organization = organizations.requireVisibleRow(admin, admin.orgId);
    response.json(organizations.saveRow({ ...organization, ...fields }));
  });
}

export function createClientRoutes({ clients, members, surveys }: Store): Router {
  const router = Router();

  router.get('/clients', (_request, response) => {
    response.json(clients.listVisibleRows(response.locals.member));
  });

  router.put('/clients/:id', requireAdmin, (request, response) => {
    const keys = { id: parsePathId(request), orgId: response.locals.member.orgId };
    response.json(clients.saveRow({ ...keys, ...parseInput(clientFieldsSchema, request.body) }));
  });

  router.delete('/clients/:id', requireAdmin, (request, response) => {
    const id = parsePathId(request);
    const client = clients.findDeletionTarget(response.locals.member, id);
    if (client) {
      const approvers = members.filterRows(
        ({ clientId, status }) => clientId === id && status !== 'removed',
      );
      const surveyCount = surveys.filterRows(({ clientId }) => clientId === id).length;
      assertUnused('client', id, { surveyCount, memberCount: approvers.length });
      clients.saveRow(client, { isDeleted: true });
    }
    response.sendStatus(204);
  });

  return router;
}

export function createBargeRoutes({ barges, surveys }: Store): Router {
  const router = Router();

  router.get('/barges', (_request, response) => {
    response.json(barges.listVisibleRows(response.locals.member));
  });

  router.put('/barges/:id', requireAdmin, (request, response) => {
    const { orgId } = response.locals.member;
    const id = parsePathId(request);
    const fields = parseInput(bargeFieldsSchema, request.body);
    const displacementTable = barges.findRow(id)?.displacementTable ?? null;
    response.json(barges.saveRow({ id, orgId, ...fields, displacementTable }));
  });

  router.delete('/barges/:id', requireAdmin, (request, response) => {
    const id = parsePathId(request);
    const barge = barges.findDeletionTarget(response.locals.member, id);
    if (barge) {
      const surveyCount = surveys.filterRows(({ bargeId }) => bargeId === id).length;
      assertUnused('barge', id, { surveyCount, memberCount: 0 });
      barges.saveRow(barge, { isDeleted: true });
    }
    response.sendStatus(204);
  });

  router.get('/barges/:id/table', (request, response) => {
    const barge = barges.requireVisibleRow(response.locals.member, parsePathId(request));
    if (!barge.displacementTable) throw new NotFoundError('table of barge', barge.id);
    response.json(barge.displacementTable);
  });

  router.put('/barges/:id/table', requireAdmin, (request, response) => {
    const displacementTable = parseInput(displacementTableSchema, request.body);
    const barge = barges.requireVisibleRow(response.locals.member, parsePathId(request));
    barges.saveRow({ ...barge, displacementTable });
    response.json(displacementTable);
  });

  return router;
}
