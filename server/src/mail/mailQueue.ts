import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Database } from '../database/pool';

const QUEUE_NAME = 'mail';
const BATCH_SIZE = 10;

// The retry delay doubles from 1 s to at least 9 hours, so 60 retries span more than two weeks.
const QUEUE_OPTIONS: PgBoss.Queue = {
  name: QUEUE_NAME,
  retryLimit: 60,
  retryDelay: 1,
  retryBackoff: true,
  expireInSeconds: 120,
  retentionMinutes: 30 * 24 * 60,
};

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<unknown>;

export interface MailQueue {
  /** Queues `mails` in `transaction`, so they are sent if and only if it commits. */
  enqueue(transaction: Database, mails: Mail[]): Promise<void>;
  /** Attempts one batch of due messages and returns its size. Failed ones are retried later. */
  deliverBatch(sendMail: SendMail): Promise<number>;
  close(): Promise<void>;
}

function adaptDatabase(database: Database): PgBoss.Db {
  return { executeSql: (text, values) => database.query(text, values) };
}

/** Creates or migrates the tables of pg-boss. */
export async function installMailQueue(database: Database): Promise<void> {
  const boss = new PgBoss({ db: adaptDatabase(database), schedule: false, supervise: false });
  await boss.start();
  await boss.createQueue(QUEUE_NAME, QUEUE_OPTIONS);
  await boss.stop();
}

export async function openMailQueue(pool: Database, logger: Logger): Promise<MailQueue> {
  const boss = new PgBoss({ db: adaptDatabase(pool), schedule: false, migrate: false });
  boss.on('error', (error) => logger.warn({ err: error }, 'mail queue maintenance failed'));
  await boss.start();

  async function deliverJob(job: PgBoss.Job<Mail>, sendMail: SendMail): Promise<void> {
    try {
      await sendMail(job.data);
    } catch (error) {
      logger.warn({ err: error, jobId: job.id }, 'mail delivery failed');
      await boss.fail(QUEUE_NAME, job.id);
      return;
    }
    // A completed job would be archived, together with the code in its text.
    await boss.deleteJob(QUEUE_NAME, job.id);
  }

  return {
    async enqueue(transaction, mails) {
      if (mails.length === 0) return;
      const jobs = mails.map((mail) => ({ name: QUEUE_NAME, data: mail }));
      await boss.insert(jobs, { db: adaptDatabase(transaction) });
    },
    async deliverBatch(sendMail) {
      const jobs = await boss.fetch<Mail>(QUEUE_NAME, { batchSize: BATCH_SIZE });
      await Promise.all(jobs.map((job) => deliverJob(job, sendMail)));
      return jobs.length;
    },
    close: () => boss.stop(),
  };
}
