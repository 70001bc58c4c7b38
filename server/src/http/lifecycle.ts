import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo, ListenOptions } from 'node:net';

// Longer than a proxy's usual 60 s, so the proxy never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Returns the port that `server` listens on. */
export async function startListening(server: Server, options: ListenOptions): Promise<number> {
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(options), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Stops accepting connections and waits for the requests in progress. */
export async function drainServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle now; a busy one would be kept alive.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

/** The listeners stay, because npm forwards a signal that the process group has also received. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}
