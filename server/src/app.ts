import { LIMITS } from '@bargemark/domain';
import express, { type Express } from 'express';

import { createAccountRoutes } from './account/routes';
import { requireSession } from './auth/middleware';
import { createAuthRoutes } from './auth/routes';
import { createBargeRoutes } from './barges/routes';
import { createClientRoutes } from './clients/routes';
import type { Dependencies } from './dependencies';
import { createGeocodeRoutes } from './geocode/routes';
import { createHealthRoutes } from './health/routes';
import { handleError, handleUnknownRoute } from './http/errorHandlers';
import { compressResponses, logRequests, setSecurityHeaders } from './http/middleware';
import { createMemberRoutes } from './members/routes';
import { createNotificationRoutes } from './notifications/routes';
import { createOrganizationRoutes } from './organization/routes';
import { createPhotoRoutes } from './photos/routes';
import { createReportRoutes } from './reports/routes';
import { createSurveyRoutes } from './surveys/routes';
import { createSyncRoutes } from './sync/routes';
import { createVerificationRoutes } from './verification/routes';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustProxy);
  // No response is cacheable, so hashing each body would be wasted work.
  app.set('etag', false);

  app.use(logRequests(dependencies.logger));
  app.use(setSecurityHeaders());
  app.use(compressResponses());
  app.use(express.json({ limit: LIMITS.jsonBodyBytes }));

  app.use(createHealthRoutes(dependencies));
  app.use(createAuthRoutes(dependencies));
  app.use(createVerificationRoutes(dependencies));

  app.use(requireSession(dependencies));
  app.use(createSurveyRoutes(dependencies));
  app.use(createSyncRoutes(dependencies));
  app.use(createPhotoRoutes(dependencies));
  app.use(createNotificationRoutes(dependencies));
  app.use(createGeocodeRoutes(dependencies));
  app.use(createReportRoutes(dependencies));
  app.use(createAccountRoutes(dependencies));
  app.use(createOrganizationRoutes(dependencies));
  app.use(createMemberRoutes(dependencies));
  app.use(createClientRoutes(dependencies));
  app.use(createBargeRoutes(dependencies));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
