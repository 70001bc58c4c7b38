import { fitsPasswordByteLimit } from '@bargemark/domain';
import { Semaphore } from 'async-mutex';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 11;

// bcrypt shares libuv's four threads with gzip and DNS, which must not wait behind sign-ins.
const MAX_CONCURRENT_HASH_COUNT = 2;

export interface PasswordHasher {
  hash(password: string): Promise<string>;
  /** A null `passwordHash` never matches but takes as long, which hides that no account exists. */
  verify(password: string, passwordHash: string | null): Promise<boolean>;
}

export function createPasswordHasher(cost = BCRYPT_COST): PasswordHasher {
  const semaphore = new Semaphore(MAX_CONCURRENT_HASH_COUNT);

  function hashPassword(password: string): Promise<string> {
    return semaphore.runExclusive(() => bcrypt.hash(password, cost));
  }

  return {
    hash: hashPassword,
    async verify(password, passwordHash) {
      if (!fitsPasswordByteLimit(password)) return false;
      if (passwordHash) return semaphore.runExclusive(() => bcrypt.compare(password, passwordHash));
      await hashPassword(password);
      return false;
    },
  };
}
