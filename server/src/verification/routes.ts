import { Router } from 'express';

import type { Dependencies } from '../dependencies';

import { findVerifiedSurvey } from './queries';
import { renderUnverifiedPage, renderVerifiedPage } from './renderPage';

export function createVerificationRoutes({ pool }: Dependencies): Router {
  return Router().get('/verify/:token', async (request, response) => {
    const verifiedSurvey = await findVerifiedSurvey(pool, request.params.token);
    if (verifiedSurvey) response.send(renderVerifiedPage(verifiedSurvey));
    else response.status(404).send(renderUnverifiedPage());
  });
}
