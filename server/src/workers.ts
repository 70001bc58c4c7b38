import { setTimeout as delay } from 'node:timers/promises';

import { deleteExpiredRateLimits } from './auth/rateLimits';
import type { Dependencies } from './dependencies';
import { createSmtpSender } from './mail/smtp';

const MAIL_POLL_INTERVAL_MS = 500;
const CLEANUP_INTERVAL_MS = 3_600_000;

/** Starts the background work. The returned function stops it after the current iteration. */
export function startWorkers({
  config,
  logger,
  mailQueue,
  pool,
}: Dependencies): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const sendMail = createSmtpSender(config.smtpUrl, config.mailFrom);

  async function repeatTask(task: () => Promise<void>, intervalMs: number): Promise<void> {
    while (!signal.aborted) {
      await task().catch((error: unknown) => logger.warn({ err: error }, 'background task failed'));
      // The delay rejects only when it is aborted.
      await delay(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  // pg-boss's own `work` does not await its bookkeeping, so a database outage during a job would
  // end the process with an unhandled rejection.
  async function drainMailQueue(): Promise<void> {
    let batchSize: number;
    do {
      batchSize = await mailQueue.deliverBatch(sendMail);
    } while (batchSize > 0 && !signal.aborted);
  }

  const workers = [
    repeatTask(drainMailQueue, MAIL_POLL_INTERVAL_MS),
    repeatTask(() => deleteExpiredRateLimits(pool), CLEANUP_INTERVAL_MS),
  ];
  return async () => {
    controller.abort();
    await Promise.all(workers);
  };
}
