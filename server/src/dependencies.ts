import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createAccessTokens, type AccessTokens } from './auth/accessTokens';
import { createPasswordHasher, type PasswordHasher } from './auth/passwordHasher';
import type { Config } from './config';
import { createPool } from './database/pool';
import { loadGeocoder, type Geocoder } from './geocode/geocoder';
import { openMailQueue, type MailQueue } from './mail/mailQueue';

export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: Pool;
  mailQueue: MailQueue;
  accessTokens: AccessTokens;
  passwordHasher: PasswordHasher;
  geocoder: Geocoder;
}

/** Builds the dependencies for a migrated database. The two slow ones can be handed in. */
export async function openDependencies(
  config: Config,
  logger: Logger,
  {
    passwordHasher = createPasswordHasher(),
    geocoder = loadGeocoder(),
  }: Partial<Pick<Dependencies, 'passwordHasher' | 'geocoder'>> = {},
): Promise<Dependencies> {
  const pool = createPool(config.databaseUrl, logger);
  const mailQueue = await openMailQueue(pool, logger);
  const accessTokens = createAccessTokens(config.jwtSecret);
  return { config, logger, pool, mailQueue, accessTokens, passwordHasher, geocoder };
}

export async function closeDependencies({ mailQueue, pool }: Dependencies): Promise<void> {
  await mailQueue.close();
  await pool.end();
}
