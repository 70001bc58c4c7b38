import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createHealthRoutes({ pool }: Dependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.sendStatus(204);
  });
}
