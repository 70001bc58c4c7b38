import { Router } from 'express';

import { withSnapshot } from '../database/transactions';
import type { Dependencies } from '../dependencies';

import { parseCursor } from './cursor';
import { readPage, serializePage } from './readPage';

export function createSyncRoutes({ pool }: Dependencies): Router {
  return Router().get('/sync', async (request, response) => {
    const { member, session } = response.locals;
    const cursor = parseCursor(request.query.since);
    const page = await withSnapshot(pool, (snapshot) =>
      readPage(snapshot, member, session.accessVersion, cursor),
    );
    response.type('json').send(serializePage(page));
  });
}
