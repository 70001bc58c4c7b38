import { clientFieldsSchema, parseInput } from '@bargemark/domain';
import { Router } from 'express';

import { requireAdmin } from '../auth/middleware';
import { withChange } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { parsePathId } from '../http/parsePathId';

import { deleteClient, listClients, upsertClient } from './queries';

export function createClientRoutes({ pool }: Dependencies): Router {
  const router = Router();

  router.get('/clients', async (_request, response) => {
    response.json(await listClients(pool, response.locals.member));
  });

  router.put('/clients/:id', requireAdmin, async (request, response) => {
    const { orgId } = response.locals.member;
    const id = parsePathId(request);
    const fields = parseInput(clientFieldsSchema, request.body);
    response.json(await withChange(pool, orgId, (change) => upsertClient(change, id, fields)));
  });

  router.delete('/clients/:id', requireAdmin, async (request, response) => {
    const id = parsePathId(request);
    await withChange(pool, response.locals.member.orgId, (change) => deleteClient(change, id));
    response.sendStatus(204);
  });

  return router;
}
