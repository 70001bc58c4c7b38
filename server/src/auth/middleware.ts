import { DomainError, type Member } from '@bargemark/domain';
import type { NextFunction, Request, RequestHandler, Response } from 'express';

import type { Dependencies } from '../dependencies';

import { findSessionMember } from './queries';

export interface Session {
  id: string;
  userId: string;
  /** Changes whenever the member's role or client does. */
  accessVersion: number;
}

declare global {
  namespace Express {
    /** Set by `requireSession`. */
    interface Locals {
      member: Member;
      session: Session;
    }
  }
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Reads the session and its member on every request, so revocation and roles apply at once. */
export function requireSession({ accessTokens, pool }: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
    const sessionId = token && accessTokens.verify(token);
    const sessionMember = sessionId && (await findSessionMember(pool, sessionId));
    if (!sessionMember) {
      throw new DomainError('invalid_access_token', 'access token is missing, expired or revoked');
    }

    const { accessVersion, ...member } = sessionMember;
    response.locals.member = member;
    response.locals.session = { id: sessionId, userId: member.userId, accessVersion };
    next();
  };
}

export function requireAdmin(_request: Request, response: Response, next: NextFunction): void {
  const { role } = response.locals.member;
  if (role !== 'admin') throw new DomainError('forbidden', `role ${role} is not admin`);
  next();
}
