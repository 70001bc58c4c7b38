import { createDatabaseIfMissing } from '../database/databases';
import { getDatabaseUrl } from '../database/environment';
import { createFaultInjection } from '../faults/faultInjection';
import { seedEmptyDatabase } from '../seed/seedDatabase';

import { startLocalServer } from './localServer';
import { runWithMetro } from './runWithMetro';

runWithMetro(async (options) => {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await startLocalServer({
    ...options,
    databaseUrl,
    createMiddleware: () => [createFaultInjection()],
  });
  await seedEmptyDatabase(server.dependencies);
  return server;
});
