import { invitationResendSchema, memberFieldsSchema, parseInput } from '@bargemark/domain';
import { Router } from 'express';

import { requireAdmin } from '../auth/middleware';
import { withChange } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { parsePathId } from '../http/parsePathId';

import { removeMember, resendInvitation, restoreMember, saveMember } from './memberChanges';
import { listMembers, redactMember } from './queries';

export function createMemberRoutes({ mailQueue, pool }: Dependencies): Router {
  const router = Router();

  router.get('/members', async (_request, response) => {
    response.json(await listMembers(pool, response.locals.member));
  });

  router.put('/members/:id', requireAdmin, async (request, response) => {
    const admin = response.locals.member;
    const id = parsePathId(request);
    const fields = parseInput(memberFieldsSchema, request.body);
    const member = await withChange(pool, admin.orgId, (change) =>
      saveMember(change, mailQueue, id, fields),
    );
    response.json(redactMember(admin, member));
  });

  router.delete('/members/:id', requireAdmin, async (request, response) => {
    const id = parsePathId(request);
    await withChange(pool, response.locals.member.orgId, (change) => removeMember(change, id));
    response.sendStatus(204);
  });

  router.post('/members/:id/restore', requireAdmin, async (request, response) => {
    const admin = response.locals.member;
    const id = parsePathId(request);
    const member = await withChange(pool, admin.orgId, (change) =>
      restoreMember(change, mailQueue, id),
    );
    response.json(redactMember(admin, member));
  });

  router.post('/members/:id/resend', requireAdmin, async (request, response) => {
    const admin = response.locals.member;
    const id = parsePathId(request);
    const { invitationId } = parseInput(invitationResendSchema, request.body);
    const member = await withChange(pool, admin.orgId, (change) =>
      resendInvitation(change, mailQueue, id, invitationId),
    );
    response.json(redactMember(admin, member));
  });

  return router;
}
