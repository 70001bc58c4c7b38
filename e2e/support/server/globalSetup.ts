import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

declare global {
  /** Jest shares globals between its set-up and teardown modules, and with nothing else. */
  var e2eServerProcess: ChildProcess;
}

/** Starts one server for all projects: Jest runs a set-up file once, however many name it. */
export default async function startTestServer(): Promise<void> {
  const serverProcess = fork(path.join(__dirname, 'main.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.e2eServerProcess = serverProcess;

  process.env.E2E_API_URL = await new Promise<string>((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => {
      reject(new Error(`The test server exited with code ${exitCode}`));
    });
  });
}
