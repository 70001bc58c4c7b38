import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import sql from 'sql-template-tag';

import type { Database } from '../database/pool';
import { RateLimitError } from '../errors';

import { hashToken } from './secrets';

interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export const RATE_LIMITS = {
  failedSignIns: { name: 'failed sign-ins', maxCount: 10, windowSeconds: 15 * 60 },
  accountRequests: { name: 'sign-ups and password resets', maxCount: 100, windowSeconds: 3_600 },
  invitations: { name: 'invitations', maxCount: 200, windowSeconds: 86_400 },
} satisfies Record<string, RateLimit>;

// A limiter keeps its state in the table, so one per call can count inside a transaction.
function createLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

function createRefusal(limit: RateLimit, usage: RateLimiterRes): RateLimitError {
  return new RateLimitError(limit.name, Math.ceil(usage.msBeforeNext / 1000));
}

/** Counts one event for `key`, and throws `rate_limited` if it exceeds `limit`. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const usage = await createLimiter(database, limit).penalty(hashToken(key));
  if (usage.consumedPoints > limit.maxCount) throw createRefusal(limit, usage);
}

/** Throws `rate_limited` if `key` has used up `limit`. Counts nothing. */
export async function assertBelowRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const usage = await createLimiter(database, limit).get(hashToken(key));
  if (usage?.remainingPoints === 0) throw createRefusal(limit, usage);
}

export async function resetRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(database, limit).delete(hashToken(key));
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.query(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
}
