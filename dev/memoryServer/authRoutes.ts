import {
  DomainError,
  parseInput,
  refreshTokenSchema,
  signInSchema,
  signUpSchema,
  type Member,
  type SessionResponse,
} from '@bargemark/domain';
import { createAccessTokens } from '@bargemark/server/src/auth/accessTokens';
import { generateToken, hashToken } from '@bargemark/server/src/auth/secrets';
import { Router, type RequestHandler } from 'express';

import { fastPasswordHasher, LOCAL_VARIABLES } from '../server/localConfig';

import { activateMember, createOrganization, createUser, enrollUser } from './accounts';
import { requireInvitedMember } from './invitations';
import type { MemoryUser, Store } from './store';

const accessTokens = createAccessTokens(LOCAL_VARIABLES.JWT_SECRET);

/** A session's id is the hash of its refresh token. */
function startSession(store: Store, user: MemoryUser, member: Member): SessionResponse {
  const refreshToken = generateToken();
  const sessionId = hashToken(refreshToken);
  store.memberIdsBySessionId.set(sessionId, member.id);
  user.memberIds = [...new Set([member.id, ...user.memberIds])];
  return { accessToken: accessTokens.issue(sessionId), refreshToken, member };
}

function requireLastUsedMember(store: Store, user: MemoryUser): Member {
  const members = user.memberIds.map((id) => store.members.findRow(id));
  const member = members.find((candidate) => candidate?.status === 'active');
  if (member) return member;
  throw new DomainError('invalid_credentials', 'account has no active membership', {
    hasNoMembership: true,
  });
}

export function requireSession(store: Store): RequestHandler {
  return (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const sessionId = token && accessTokens.verify(token);
    const memberId = sessionId && store.memberIdsBySessionId.get(sessionId);
    const member = memberId && store.members.findRow(memberId);
    if (!member) throw new DomainError('invalid_access_token', 'access token has no session');
    response.locals.member = member;
    next();
  };
}

export function createAuthRoutes(store: Store): Router {
  const router = Router();

  router.post('/auth/signup', async (request, response) => {
    const body = parseInput(signUpSchema, request.body);
    const { email, name, invitationCode, organizationName = '' } = body;
    const passwordHash = await fastPasswordHasher.hash(body.password);
    const invitedMember = invitationCode && requireInvitedMember(store, email, invitationCode);
    const user = createUser(store, { email, name, passwordHash });
    const member = invitedMember
      ? activateMember(store, user, invitedMember)
      : enrollUser(store, user, createOrganization(store, organizationName), {
          role: 'admin',
          clientId: null,
        });
    response.status(201).json(startSession(store, user, member));
  });

  router.post('/auth/login', async (request, response) => {
    const { email, password, invitationCode } = parseInput(signInSchema, request.body);
    const user = store.usersByEmail.get(email);
    if (!user || !(await fastPasswordHasher.verify(password, user.passwordHash))) {
      throw new DomainError('invalid_credentials', 'email or password is wrong');
    }
    const member = invitationCode
      ? activateMember(store, user, requireInvitedMember(store, email, invitationCode))
      : requireLastUsedMember(store, user);
    response.json(startSession(store, user, member));
  });

  router.post('/auth/refresh', (request, response) => {
    const sessionId = hashToken(parseInput(refreshTokenSchema, request.body).refreshToken);
    if (!store.memberIdsBySessionId.has(sessionId)) {
      throw new DomainError('invalid_refresh_token', 'refreshToken has no session');
    }
    response.json({ accessToken: accessTokens.issue(sessionId) });
  });

  router.post('/auth/logout', (request, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, request.body);
    store.memberIdsBySessionId.delete(hashToken(refreshToken));
    response.sendStatus(204);
  });

  return router;
}
