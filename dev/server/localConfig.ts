import { createPasswordHasher } from '@bargemark/server/src/auth/passwordHasher';
import type { Mail } from '@bargemark/server/src/mail/mailQueue';

const MIN_BCRYPT_COST = 4;

export interface ServerOptions {
  /** Without `host`, the server listens on every interface. Port 0 picks a free one. */
  address: { host?: string; port: number };
  /** The default is the loopback address. */
  publicUrl?: string;
  onMail: (mail: Mail) => void;
}

/** The variables that every server on a development machine shares. */
export const LOCAL_VARIABLES = {
  JWT_SECRET: 'development-secret-not-for-production',
  MAIL_FROM: 'Bargemark <bargemark@example.com>',
};

export const fastPasswordHasher = createPasswordHasher(MIN_BCRYPT_COST);
