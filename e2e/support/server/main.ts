// The child process of globalSetup.ts: the real server, with the control routes in front of it.
import { createTemporaryDatabase, dropDatabase } from '@bargemark/dev/database/databases';
import { createMailbox } from '@bargemark/dev/mail/mailbox';
import { startLocalServer } from '@bargemark/dev/server/localServer';
import { waitForShutdownSignal } from '@bargemark/server/src/http/lifecycle';
import { once } from 'node:events';

import { createControlRoutes } from './controlRoutes';

async function runTestServer(): Promise<void> {
  // The IPC channel also closes when Jest is killed, so the database is dropped in every case.
  const shutdown = Promise.race([once(process, 'disconnect'), waitForShutdownSignal()]);
  const databaseUrl = await createTemporaryDatabase();
  try {
    const mailbox = createMailbox();
    const server = await startLocalServer({
      databaseUrl,
      address: { host: '127.0.0.1', port: 0 },
      onMail: mailbox.addMail,
      createMiddleware: (dependencies) => [createControlRoutes(dependencies, mailbox)],
    });
    if (process.connected) process.send?.(server.dependencies.config.publicUrl);
    await shutdown;
    await server.close();
  } finally {
    await dropDatabase(databaseUrl);
  }
}

runTestServer().then(
  () => process.exit(0),
  (error) => {
    console.error(error.message);
    process.exit(1);
  },
);
