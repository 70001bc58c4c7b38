import { createPasswordHasher } from '@bargemark/server/src/auth/passwordHasher';

const MIN_BCRYPT_COST = 4;

/** The variables that every server on a development machine shares. */
export const LOCAL_VARIABLES = {
  JWT_SECRET: 'development-secret-not-for-production',
  MAIL_FROM: 'Bargemark <bargemark@example.com>',
};

export const fastPasswordHasher = createPasswordHasher(MIN_BCRYPT_COST);
