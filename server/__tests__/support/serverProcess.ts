import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { ROOT_DIRECTORY } from '../../../dev/database/environment';
import { LOCAL_VARIABLES } from '../../../dev/server/localConfig';

import { createApiClient } from './apiClient';

const POLL_INTERVAL_MS = 20;
const WAIT_TIMEOUT_MS = 60_000;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met in ${WAIT_TIMEOUT_MS} ms: ${getValue}`);
}

/** Runs `npm start` in a process group of its own. */
export function spawnServer(variables) {
  const child = spawn('npm', ['start'], {
    cwd: ROOT_DIRECTORY,
    detached: true,
    env: {
      ...process.env,
      ...LOCAL_VARIABLES,
      npm_config_update_notifier: 'false',
      PORT: '0',
      PUBLIC_URL: 'https://surveys.example.com',
      ...variables,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  return {
    exitCode,
    getOutput: () => output,
    signalNpm: (signal) => child.kill(signal),

    async kill() {
      if (isRunning()) process.kill(-child.pid, 'SIGKILL');
      await exitCode;
    },

    /** Waits for the server to listen, and returns `session` with a client for this process. */
    async connect(session) {
      const port = await waitUntil(() => {
        if (!isRunning()) throw new Error(`npm start exited: ${output}`);
        return /"port":(\d+)/.exec(output)?.[1];
      });
      return { ...session, api: createApiClient(`http://127.0.0.1:${port}`, session) };
    },
  };
}
