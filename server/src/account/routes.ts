import {
  accountDeletionSchema,
  accountNameSchema,
  membershipSwitchSchema,
  newMembershipSchema,
  parseInput,
  passwordChangeSchema,
  preferencesSchema,
  pushTokenSchema,
} from '@bargemark/domain';
import { Router } from 'express';

import { changePassword } from '../auth/passwords';
import { deleteUserSessions, updateSessionPushToken } from '../auth/queries';
import { releasePushTokens } from '../auth/sessions';
import { verifyCredentials } from '../auth/signIn';
import { withChange, withTransaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { acceptInvitation } from '../invitations/acceptInvitation';
import { updateEmailNotifications, updatePushToken } from '../members/queries';

import { deleteAccount, renameAccount, switchMembership } from './accountChanges';
import { getUser, listMemberships } from './queries';

export function createAccountRoutes(dependencies: Dependencies): Router {
  const { pool } = dependencies;
  const router = Router();

  router.put('/account', async (request, response) => {
    const { member, session } = response.locals;
    const { name } = parseInput(accountNameSchema, request.body);
    await renameAccount(pool, session.userId, name);
    response.json({ ...member, name });
  });

  router.put('/account/password', async (request, response) => {
    const { member, session } = response.locals;
    const { currentPassword, newPassword } = parseInput(passwordChangeSchema, request.body);
    const credentials = { email: member.email, password: currentPassword };
    await verifyCredentials(dependencies, credentials, request.ip);
    await changePassword(dependencies, session, newPassword);
    response.sendStatus(204);
  });

  router.delete('/account/other-sessions', async (_request, response) => {
    const { session } = response.locals;
    await releasePushTokens(pool, await deleteUserSessions(pool, session.userId, session.id));
    response.sendStatus(204);
  });

  router.post('/account/delete', async (request, response) => {
    const { member, session } = response.locals;
    const { password } = parseInput(accountDeletionSchema, request.body);
    await verifyCredentials(dependencies, { email: member.email, password }, request.ip);
    await deleteAccount(pool, session.userId);
    response.sendStatus(204);
  });

  router.get('/account/memberships', async (_request, response) => {
    response.json(await listMemberships(pool, response.locals.session.userId));
  });

  router.post('/account/memberships', async (request, response) => {
    const { invitationCode } = parseInput(newMembershipSchema, request.body);
    const user = await getUser(pool, response.locals.session.userId);
    const member = await withTransaction(pool, (transaction) =>
      acceptInvitation(transaction, user, invitationCode),
    );
    response.status(201).json(member);
  });

  router.post('/account/switch', async (request, response) => {
    const { memberId } = parseInput(membershipSwitchSchema, request.body);
    response.json(await switchMembership(dependencies, response.locals.session, memberId));
  });

  router.put('/account/preferences', async (request, response) => {
    const { id, orgId } = response.locals.member;
    const { emailNotifications } = parseInput(preferencesSchema, request.body);
    const member = await withChange(pool, orgId, (change) =>
      updateEmailNotifications(change, id, emailNotifications),
    );
    response.json(member);
  });

  router.put('/account/push-token', async (request, response) => {
    const { id, orgId } = response.locals.member;
    const { pushToken } = parseInput(pushTokenSchema, request.body);
    const member = await withChange(pool, orgId, async (change) => {
      await updateSessionPushToken(change.transaction, response.locals.session.id, pushToken);
      return updatePushToken(change, id, pushToken);
    });
    response.json(member);
  });

  return router;
}
