import {
  parseInput,
  passwordResetConfirmationSchema,
  passwordResetRequestSchema,
  refreshRequestSchema,
  refreshTokenSchema,
  signInSchema,
  signUpSchema,
} from '@bargemark/domain';
import { Router, type Request } from 'express';

import type { Dependencies } from '../dependencies';
import { parseCursor } from '../sync/cursor';

import { confirmPasswordReset, requestPasswordReset } from './passwords';
import { consumeRateLimit, RATE_LIMITS, resetRateLimit } from './rateLimits';
import { endSession, refreshSession } from './sessions';
import { buildSignInLimitKey, signIn } from './signIn';
import { signUp } from './signUp';

export function createAuthRoutes(dependencies: Dependencies): Router {
  const { pool } = dependencies;
  const router = Router();

  function countAccountRequest(request: Request): Promise<void> {
    return consumeRateLimit(pool, RATE_LIMITS.accountRequests, request.ip ?? '');
  }

  router.post('/auth/signup', async (request, response) => {
    const body = parseInput(signUpSchema, request.body);
    await countAccountRequest(request);
    response.status(201).json(await signUp(dependencies, body));
  });

  router.post('/auth/login', async (request, response) => {
    const body = parseInput(signInSchema, request.body);
    response.json(await signIn(dependencies, body, request.ip));
  });

  router.post('/auth/refresh', async (request, response) => {
    const body = parseInput(refreshRequestSchema, request.body);
    const cursor = parseCursor(body.cursor ?? undefined);
    response.json({ accessToken: await refreshSession(dependencies, body.refreshToken, cursor) });
  });

  router.post('/auth/logout', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, request.body);
    await endSession(pool, refreshToken);
    response.sendStatus(204);
  });

  router.post('/auth/password-reset', async (request, response) => {
    const { email } = parseInput(passwordResetRequestSchema, request.body);
    await countAccountRequest(request);
    await requestPasswordReset(dependencies, email);
    response.sendStatus(204);
  });

  router.post('/auth/password-reset/confirm', async (request, response) => {
    const body = parseInput(passwordResetConfirmationSchema, request.body);
    await countAccountRequest(request);
    await confirmPasswordReset(dependencies, body);
    await resetRateLimit(
      pool,
      RATE_LIMITS.failedSignIns,
      buildSignInLimitKey(body.email, request.ip),
    );
    response.sendStatus(204);
  });

  return router;
}
