import { createServer } from 'node:http';

import { createTemporaryDatabase, dropDatabase } from '../../../dev/database/databases';
import { createAccount } from '../../../dev/seed/createAccount';
import { fastPasswordHasher, LOCAL_VARIABLES } from '../../../dev/server/localConfig';
import { createApp } from '../../src/app';
import { parseConfig } from '../../src/config';
import { closeDependencies, openDependencies } from '../../src/dependencies';
import { drainServer, startListening } from '../../src/http/lifecycle';
import { createLogger } from '../../src/logger';

import { createApiClient } from './apiClient';

// Indexing the place list takes half a second, so only the tests that need it load it.
const emptyGeocoder = { findPlaceName: () => null };

/** Runs the app on a database of its own for the tests of one file. */
export function setUpServer({ geocoder = emptyGeocoder, variables = {} } = {}) {
  let httpServer;
  const server = {
    url: '',
    /** A client that is not signed in. */
    api: null,
    dependencies: null,
    logLines: [],

    query: (text, values) => server.dependencies.pool.query(text, values),

    /** Returns `session` with an `api` client that is signed in as it. */
    connect: (session) => ({ ...session, api: createApiClient(server.url, session) }),

    async createAccount(options) {
      const name = `Test ${options.role}`;
      return server.connect(await createAccount(server.dependencies, { name, ...options }));
    },

    /** Empties the mail queue, and returns the messages in it for `address`. */
    async takeMails(address) {
      const mails = [];
      while (await server.dependencies.mailQueue.deliverBatch(async (mail) => mails.push(mail)));
      return mails.filter((mail) => mail.to === address);
    },
  };

  beforeAll(async () => {
    const config = parseConfig({
      ...LOCAL_VARIABLES,
      DATABASE_URL: await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL),
      SMTP_URL: 'smtp://127.0.0.1',
      PUBLIC_URL: 'https://surveys.example.com',
      ...variables,
    });
    const logger = createLogger('info', { write: (line) => server.logLines.push(line) });
    server.dependencies = await openDependencies(config, logger, {
      geocoder,
      passwordHasher: fastPasswordHasher,
    });
    httpServer = createServer(createApp(server.dependencies));
    const port = await startListening(httpServer, { host: '127.0.0.1', port: 0 });
    server.url = `http://127.0.0.1:${port}`;
    server.api = createApiClient(server.url);
  });

  afterAll(async () => {
    await drainServer(httpServer);
    await closeDependencies(server.dependencies);
    await dropDatabase(server.dependencies.config.databaseUrl);
  });

  return server;
}
