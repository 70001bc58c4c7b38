import { waitForShutdownSignal } from '@bargemark/server/src/http/lifecycle';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../database/environment';

const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

/** Runs `expo start` with this command's arguments until either is stopped. Returns its exit code. */
export async function runMetro(apiUrl: string): Promise<number> {
  const expoCliPath = require.resolve('expo/bin/cli', { paths: [MOBILE_DIRECTORY] });
  const metro = spawn(process.execPath, [expoCliPath, 'start', ...process.argv.slice(2)], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'inherit',
  });
  void waitForShutdownSignal().then((signal) => metro.kill(signal));
  await once(metro, 'exit');
  return metro.exitCode ?? 0;
}
