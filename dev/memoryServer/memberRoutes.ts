import {
  assertMemberChange,
  createInvitedMember,
  getRestoredStatus,
  invitationResendSchema,
  memberFieldsSchema,
  parseInput,
  pushTokenSchema,
  type Member,
} from '@bargemark/domain';
import { requireAdmin } from '@bargemark/server/src/auth/middleware';
import { NotFoundError } from '@bargemark/server/src/errors';
import { parsePathId } from '@bargemark/server/src/http/parsePathId';
import { Router } from 'express';

import { sendInvitation, withdrawInvitations } from './invitations';
import { deleteEntries, type MemoryDependencies } from './store';

export function createMemberRoutes(dependencies: MemoryDependencies): Router {
  const { store } = dependencies;
  const { accessVersionsByMemberId, clients, members } = store;
  const router = Router();

  function saveMember(admin: Member, member: Member): Member {
    const hasClient = clients.findVisibleRow(admin, member.clientId) !== null;
    assertMemberChange(member, members.listVisibleRows(admin), hasClient);
    return members.saveRow(member);
  }

  router.get('/members', (_request, response) => {
    response.json(members.listVisibleRows(response.locals.member));
  });

  router.put('/members/:id', requireAdmin, (request, response) => {
    const admin = response.locals.member;
    const id = parsePathId(request);
    const fields = parseInput(memberFieldsSchema, request.body);
    const storedMember = members.findVisibleRow(admin, id);
    if (storedMember?.status === 'removed') throw new NotFoundError('member', id);

    const member = saveMember(
      admin,
      storedMember ? { ...storedMember, ...fields } : createInvitedMember(id, admin.orgId, fields),
    );
    if (member.role !== storedMember?.role || member.clientId !== storedMember.clientId) {
      accessVersionsByMemberId.set(id, store.changeCounter.sequence);
    }
    if (member.email !== storedMember?.email) {
      withdrawInvitations(store, id);
      sendInvitation(dependencies, member);
    }
    response.json(member);
  });

  router.delete('/members/:id', requireAdmin, (request, response) => {
    const admin = response.locals.member;
    const member = members.findDeletionTarget(admin, parsePathId(request));
    if (member) {
      saveMember(admin, { ...member, status: 'removed' });
      withdrawInvitations(store, member.id);
      deleteEntries(store.memberIdsBySessionId, (memberId) => memberId === member.id);
    }
    response.sendStatus(204);
  });

  router.post('/members/:id/restore', requireAdmin, (request, response) => {
    const admin = response.locals.member;
    let member = members.requireVisibleRow(admin, parsePathId(request));
    if (member.status === 'removed') {
      member = saveMember(admin, { ...member, status: getRestoredStatus(member) });
      if (member.status === 'invited') sendInvitation(dependencies, member);
    }
    response.json(member);
  });

  router.post('/members/:id/resend', requireAdmin, (request, response) => {
    const { invitationId } = parseInput(invitationResendSchema, request.body);
    const member = members.requireVisibleRow(response.locals.member, parsePathId(request));
    if (member.status === 'removed') throw new NotFoundError('member', member.id);
    if (member.status === 'invited') sendInvitation(dependencies, member, invitationId);
    response.json(member);
  });

  // The app calls this after each sign-in, and would report a 404 as a crash. Nothing here sends
  // push messages, so the token is not stored.
  router.put('/account/push-token', (request, response) => {
    response.json({ ...response.locals.member, ...parseInput(pushTokenSchema, request.body) });
  });

  return router;
}
