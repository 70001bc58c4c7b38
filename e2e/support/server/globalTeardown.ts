import { once } from 'node:events';

export default async function stopTestServer(): Promise<void> {
  const serverProcess = globalThis.e2eServerProcess;
  if (!serverProcess.connected) return;

  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}
