import { DEFAULT_PORT } from '@bargemark/server/src/config';

import { createDatabaseIfMissing } from '../database/databases';
import { getDatabaseUrl, readVariable } from '../database/environment';
import { createFaultInjection } from '../faults/faultInjection';
import { seedEmptyDatabase } from '../seed/seedDatabase';

import { getLanAddress } from './lanAddress';
import { startLocalServer } from './localServer';
import { runMetro } from './metro';
import { printInstructions, printMail } from './output';

async function runDevelopmentServer(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  const port = Number(readVariable('PORT') ?? DEFAULT_PORT);
  const apiUrl = readVariable('EXPO_PUBLIC_API_URL') ?? `http://${getLanAddress()}:${port}`;

  await createDatabaseIfMissing(databaseUrl);
  const server = await startLocalServer({
    databaseUrl,
    address: { port },
    publicUrl: apiUrl,
    onMail: printMail,
    createMiddleware: () => [createFaultInjection()],
  });
  await seedEmptyDatabase(server.dependencies);
  printInstructions(apiUrl);

  process.exitCode = await runMetro(apiUrl);
  await server.close();
}

runDevelopmentServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
