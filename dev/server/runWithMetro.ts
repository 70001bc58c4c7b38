import { DEFAULT_PORT } from '@bargemark/server/src/config';

import { readVariable } from '../database/environment';

import { getLanAddress } from './lanAddress';
import type { ServerOptions } from './localConfig';
import { runMetro } from './metro';
import { printInstructions, printMail } from './output';

type StartServer = (options: ServerOptions) => Promise<{ close(): Promise<void> }>;

async function runUntilStopped(startServer: StartServer): Promise<void> {
  const port = Number(readVariable('PORT') ?? DEFAULT_PORT);
  const apiUrl = readVariable('EXPO_PUBLIC_API_URL') ?? `http://${getLanAddress()}:${port}`;
  const server = await startServer({ address: { port }, publicUrl: apiUrl, onMail: printMail });
  printInstructions(apiUrl);

  process.exitCode = await runMetro(apiUrl);
  await server.close();
}

/** Runs a seeded API and the app's bundler until either is stopped. */
export function runWithMetro(startServer: StartServer): void {
  runUntilStopped(startServer).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
