import { createServer } from 'node:http';

import { createApp } from './app';
import { parseConfig } from './config';
import { migrateDatabase } from './database/migrate';
import { closeDependencies, openDependencies } from './dependencies';
import { drainServer, startListening, waitForShutdownSignal } from './http/lifecycle';
import { createLogger } from './logger';
import { startWorkers } from './workers';

const logger = createLogger('info');

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  await migrateDatabase(config.databaseUrl, logger);
  const dependencies = await openDependencies(config, logger);
  const stopWorkers = startWorkers(dependencies);
  const server = createServer(createApp(dependencies));
  const shutdownSignal = waitForShutdownSignal();
  const port = await startListening(server, { port: config.port });
  logger.info({ port }, 'server listening');

  logger.info({ signal: await shutdownSignal }, 'server stopping');
  await Promise.all([drainServer(server), stopWorkers()]);
  await closeDependencies(dependencies);
}

runServer().catch((error: unknown) => {
  logger.fatal({ err: error }, 'server failed');
  process.exit(1);
});
