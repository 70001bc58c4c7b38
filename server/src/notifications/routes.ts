import { notificationChangesSchema, parseInput } from '@bargemark/domain';
import { Router } from 'express';

import { withChange } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { parsePathId } from '../http/parsePathId';

import { markNotification } from './queries';

export function createNotificationRoutes({ pool }: Dependencies): Router {
  return Router().put('/notifications/:id', async (request, response) => {
    const { member } = response.locals;
    const id = parsePathId(request);
    const { read } = parseInput(notificationChangesSchema, request.body);
    const notification = await withChange(pool, member.orgId, (change) =>
      markNotification(change, member, id, read),
    );
    response.json(notification);
  });
}
