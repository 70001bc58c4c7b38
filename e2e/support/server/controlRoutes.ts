import type { Mailbox } from '@bargemark/dev/mail/mailbox';
import { createAccount } from '@bargemark/dev/seed/createAccount';
import { createAccessTokens } from '@bargemark/server/src/auth/accessTokens';
import { refreshSession } from '@bargemark/server/src/auth/sessions';
import type { Dependencies } from '@bargemark/server/src/dependencies';
import { json, Router, type ErrorRequestHandler } from 'express';

import { readFirmBackup, restoreFirmBackup } from './firmBackup';

const EXPIRED_LIFETIME_SECONDS = -1;

const sendErrorMessage: ErrorRequestHandler = (error, _request, response, _next) => {
  response.status(500).json(error.message);
};

/** The server side of testControl.ts. */
export function createControlRoutes(dependencies: Dependencies, mailbox: Mailbox): Router {
  const { config } = dependencies;
  const routes = Router();

  routes.post('/accounts', async ({ body }, response) => {
    response.json(await createAccount(dependencies, body));
  });

  routes.post('/expired-access-tokens', async ({ body }, response) => {
    const accessTokens = createAccessTokens(config.jwtSecret, EXPIRED_LIFETIME_SECONDS);
    response.json(await refreshSession({ ...dependencies, accessTokens }, body.refreshToken));
  });

  routes.post('/mail', async ({ body }, response) => {
    response.json(await mailbox.waitForMail(body.address, new RegExp(body.source, body.flags)));
  });

  routes.post('/backups', async ({ body }, response) => {
    response.json(await readFirmBackup(dependencies, body.orgId));
  });

  routes.post('/restores', async ({ body }, response) => {
    await restoreFirmBackup(dependencies, body.orgId, body.backup);
    response.json(null);
  });

  return Router().use('/test-control', json(), routes, sendErrorMessage);
}
