import {
  renderUnverifiedPage,
  renderVerifiedPage,
} from '@bargemark/server/src/verification/renderPage';
import { Router } from 'express';

import type { MemoryDependencies } from './store';

export function createVerificationRoutes({ publicUrl, store }: MemoryDependencies): Router {
  return Router().get('/verify/:token', (request, response) => {
    const url = publicUrl + request.path;
    const [survey] = store.surveys.filterRows(({ verificationUrl }) => verificationUrl === url);
    const issuer = survey && store.organizations.findRow(survey.orgId);
    if (issuer) response.send(renderVerifiedPage({ issuerName: issuer.name, survey }));
    else response.status(404).send(renderUnverifiedPage());
  });
}
