import { createApp } from '@bargemark/server/src/app';
import { parseConfig } from '@bargemark/server/src/config';
import { migrateDatabase } from '@bargemark/server/src/database/migrate';
import {
  closeDependencies,
  openDependencies,
  type Dependencies,
} from '@bargemark/server/src/dependencies';
import { drainServer, startListening } from '@bargemark/server/src/http/lifecycle';
import { createLogger } from '@bargemark/server/src/logger';
import { startWorkers } from '@bargemark/server/src/workers';
import express, { type RequestHandler } from 'express';
import { createServer } from 'node:http';

import { startMailReceiver } from '../mail/mailReceiver';

import { fastPasswordHasher, LOCAL_VARIABLES, type ServerOptions } from './localConfig';

interface LocalServerOptions extends ServerOptions {
  databaseUrl: string;
  /** Returns the handlers that see each request before the product's app does. */
  createMiddleware: (dependencies: Dependencies) => RequestHandler[];
}

interface LocalServer {
  dependencies: Dependencies;
  close(): Promise<void>;
}

/** Migrates the database and starts the product's app and workers with a local SMTP receiver. */
export async function startLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const logger = createLogger('error');
  await migrateDatabase(options.databaseUrl, logger);
  const mailReceiver = await startMailReceiver(options.onMail);

  // The configuration needs the port, so the server listens first and holds early requests.
  const server = createServer();
  const port = await startListening(server, options.address);
  const config = parseConfig({
    ...LOCAL_VARIABLES,
    DATABASE_URL: options.databaseUrl,
    SMTP_URL: mailReceiver.smtpUrl,
    PUBLIC_URL: options.publicUrl ?? `http://127.0.0.1:${port}`,
  });
  const opening = openDependencies(config, logger, { passwordHasher: fastPasswordHasher });
  const app = opening.then((opened) =>
    express().use(options.createMiddleware(opened), createApp(opened)),
  );
  server.on('request', (request, response) => {
    void app.then((handleRequest) => void handleRequest(request, response));
  });

  const dependencies = await opening;
  const stopWorkers = startWorkers(dependencies);
  return {
    dependencies,
    async close() {
      await Promise.all([drainServer(server), stopWorkers()]);
      await closeDependencies(dependencies);
      await mailReceiver.close();
    },
  };
}
