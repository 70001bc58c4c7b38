import { DomainError, type PasswordResetConfirmation } from '@bargemark/domain';

import { updatePasswordHash } from '../account/queries';
import type { Database } from '../database/pool';
import { withTransaction } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { composeMail } from '../mail/composeMail';

import type { Session } from './middleware';
import {
  consumePasswordReset,
  deletePasswordResets,
  deleteUserSessions,
  insertPasswordReset,
  type RevokedSession,
} from './queries';
import { generateCode, hashCode } from './secrets';
import { releasePushTokens } from './sessions';

const RESET_LIFETIME_MINUTES = 60;

/** Stores `passwordHash`, and revokes the reset codes and all sessions but `keptSessionId`. */
async function replacePassword(
  transaction: Database,
  userId: string,
  passwordHash: string,
  keptSessionId: string | null,
): Promise<RevokedSession[]> {
  await updatePasswordHash(transaction, userId, passwordHash);
  await deletePasswordResets(transaction, userId);
  return deleteUserSessions(transaction, userId, keptSessionId);
}

export async function changePassword(
  { passwordHasher, pool }: Dependencies,
  session: Session,
  password: string,
): Promise<void> {
  const passwordHash = await passwordHasher.hash(password);
  const revokedSessions = await withTransaction(pool, (transaction) =>
    replacePassword(transaction, session.userId, passwordHash, session.id),
  );
  await releasePushTokens(pool, revokedSessions);
}

/** E-mails a reset code if `email` has an account. The caller does not learn whether it has. */
export function requestPasswordReset(
  { mailQueue, pool }: Dependencies,
  email: string,
): Promise<void> {
  const code = generateCode();
  const mail = composeMail(email, 'Reset your Bargemark password', [
    'Enter this code in the Bargemark app to choose a new password.',
    `Reset code: ${code}`,
    `The code works once, for ${RESET_LIFETIME_MINUTES} minutes.`,
    'If you did not ask for it, ignore this e-mail. Your password has not changed.',
  ]);
  return withTransaction(pool, async (transaction) => {
    if (await insertPasswordReset(transaction, email, hashCode(code), RESET_LIFETIME_MINUTES)) {
      await mailQueue.enqueue(transaction, [mail]);
    }
  });
}

export async function confirmPasswordReset(
  { passwordHasher, pool }: Dependencies,
  { email, code, password }: PasswordResetConfirmation,
): Promise<void> {
  const passwordHash = await passwordHasher.hash(password);
  const revokedSessions = await withTransaction(pool, async (transaction) => {
    const reset = await consumePasswordReset(transaction, email, hashCode(code));
    if (!reset) throw new DomainError('invalid_reset_code', 'code is wrong, expired or used');
    return replacePassword(transaction, reset.userId, passwordHash, null);
  });
  await releasePushTokens(pool, revokedSessions);
}
