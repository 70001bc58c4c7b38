import { runWithMetro } from '../server/runWithMetro';

import { startMemoryServer } from './memoryServer';
import { seedStore } from './seedStore';

runWithMetro(async (options) => {
  const server = await startMemoryServer({ ...options, onMissingRoute: console.warn });
  await seedStore(server.dependencies);
  return server;
});
