import { bargeFieldsSchema, displacementTableSchema, parseInput } from '@bargemark/domain';
import { Router } from 'express';

import { requireAdmin } from '../auth/middleware';
import { withChange } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { parsePathId } from '../http/parsePathId';

import { deleteBarge, findBarge, listBarges, updateBargeTable, upsertBarge } from './queries';

export function createBargeRoutes({ pool }: Dependencies): Router {
  const router = Router();

  router.get('/barges', async (_request, response) => {
    response.json(await listBarges(pool, response.locals.member));
  });

  router.put('/barges/:id', requireAdmin, async (request, response) => {
    const { orgId } = response.locals.member;
    const id = parsePathId(request);
    const fields = parseInput(bargeFieldsSchema, request.body);
    response.json(await withChange(pool, orgId, (change) => upsertBarge(change, id, fields)));
  });

  router.delete('/barges/:id', requireAdmin, async (request, response) => {
    const id = parsePathId(request);
    await withChange(pool, response.locals.member.orgId, (change) => deleteBarge(change, id));
    response.sendStatus(204);
  });

  router.get('/barges/:id/table', async (request, response) => {
    const id = parsePathId(request);
    const barge = await findBarge(pool, response.locals.member, id);
    if (!barge?.displacementTable) throw new NotFoundError('table of barge', id);
    response.json(barge.displacementTable);
  });

  router.put('/barges/:id/table', requireAdmin, async (request, response) => {
    const { orgId } = response.locals.member;
    const id = parsePathId(request);
    const table = parseInput(displacementTableSchema, request.body);
    await withChange(pool, orgId, (change) => updateBargeTable(change, id, table));
    response.json(table);
  });

  return router;
}
