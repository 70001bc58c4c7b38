import { DomainError, LIMITS } from '@bargemark/domain';
import { loadGeocoder, type Geocoder } from '@bargemark/server/src/geocode/geocoder';
import { createGeocodeRoutes } from '@bargemark/server/src/geocode/routes';
import { handleError } from '@bargemark/server/src/http/errorHandlers';
import { drainServer, startListening } from '@bargemark/server/src/http/lifecycle';
import express, { Router, type Request } from 'express';
import { createServer } from 'node:http';

import { createFaultInjection } from '../faults/faultInjection';
import type { ServerOptions } from '../server/localConfig';

import { createAuthRoutes, requireSession } from './authRoutes';
import { createMemberRoutes } from './memberRoutes';
import {
  createBargeRoutes,
  createClientRoutes,
  createOrganizationRoutes,
} from './organizationRoutes';
import { createPhotoRoutes } from './photoRoutes';
import { createReportRoutes } from './reportRoutes';
import { Store, type MemoryDependencies } from './store';
import { createSyncRoutes } from './syncRoutes';
import { createVerificationRoutes } from './verificationRoutes';

interface MemoryServerOptions extends ServerOptions {
  /** Reports a missing route to the developer, because the app shows only its own 404 text. */
  onMissingRoute: (message: string) => void;
  geocoder?: Geocoder;
}

interface MemoryServer {
  dependencies: MemoryDependencies;
  close(): Promise<void>;
}

function createRoutes(
  dependencies: MemoryDependencies,
  { onMissingRoute }: MemoryServerOptions,
): Router {
  const { store } = dependencies;

  // The app would retry a 501 without limit (sync rule 7), and takes a 404 as final.
  function refuseMissingRoute({ method, path }: Request): never {
    const message = `the in-memory server has no route ${method} ${path}; use npm run dev`;
    onMissingRoute(message);
    throw new DomainError('not_found', message);
  }

  return Router()
    .use(express.json({ limit: LIMITS.jsonBodyBytes }))
    .get('/health', (_request, response) => response.sendStatus(204))
    .use(createAuthRoutes(store), createVerificationRoutes(dependencies))
    .all('/auth/*path', refuseMissingRoute)
    .use(
      requireSession(store),
      createSyncRoutes(dependencies),
      createPhotoRoutes(store),
      createGeocodeRoutes(dependencies),
      createReportRoutes(store),
      createOrganizationRoutes(store),
      createMemberRoutes(dependencies),
      createClientRoutes(store),
      createBargeRoutes(store),
      refuseMissingRoute,
    )
    .use(handleError);
}

/** Starts an empty server behind the fault injection. */
export async function startMemoryServer(options: MemoryServerOptions): Promise<MemoryServer> {
  const server = createServer();
  const port = await startListening(server, options.address);
  const dependencies = {
    store: new Store(),
    geocoder: options.geocoder ?? loadGeocoder(),
    publicUrl: options.publicUrl ?? `http://127.0.0.1:${port}`,
    sendMail: options.onMail,
  };
  const app = express().use(createFaultInjection(), createRoutes(dependencies, options));
  server.on('request', (request, response) => void app(request, response));
  return { dependencies, close: () => drainServer(server) };
}
