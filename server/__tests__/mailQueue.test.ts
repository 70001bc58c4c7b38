import { withTransaction } from '../src/database/transactions';

import { setUpServer } from './support/testServer';

const server = setUpServer();
const mail = { to: 'ada@example.com', subject: 'Subject', text: 'Reset code: ABCDEFGHJK' };

test('sends nothing for a transaction that rolls back', async () => {
  const { mailQueue, pool } = server.dependencies;

  const write = withTransaction(pool, async (transaction) => {
    await mailQueue.enqueue(transaction, [mail]);
    throw new Error('refused');
  });

  await expect(write).rejects.toThrow('refused');
  expect(await server.takeMails(mail.to)).toEqual([]);
});

test('retries only the message of a batch that failed', async () => {
  const { mailQueue, pool } = server.dependencies;
  await mailQueue.enqueue(pool, [mail, { ...mail, subject: 'Failing' }]);

  await mailQueue.deliverBatch(async ({ subject }) => {
    if (subject === 'Failing') throw new Error('451 try again later');
  });
  await server.query('UPDATE pgboss.job SET start_after = now()');

  expect(await server.takeMails(mail.to)).toMatchObject([{ subject: 'Failing' }]);
});

test('keeps no copy of a delivered message', async () => {
  const { mailQueue, pool } = server.dependencies;
  await mailQueue.enqueue(pool, [mail]);

  await server.takeMails(mail.to);

  expect((await server.query('SELECT FROM pgboss.job')).rowCount).toBe(0);
});
