import { DomainError, type Member, type SessionResponse } from '@bargemark/domain';
import type { Pool } from 'pg';

import { markMembershipUsed, type User } from '../account/queries';
import { withChange } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { clearPushToken } from '../members/queries';
import type { Cursor } from '../sync/cursor';
import { isCursorKnown } from '../sync/queries';

import {
  deleteSessionByToken,
  findSessionByToken,
  insertSession,
  type RevokedSession,
} from './queries';
import { generateToken, hashToken } from './secrets';

export async function startSession(
  { accessTokens, pool }: Dependencies,
  user: User,
  member: Member,
): Promise<SessionResponse> {
  const refreshToken = generateToken();
  const session = await insertSession(pool, user, member.id, hashToken(refreshToken));
  if (!session) throw new DomainError('invalid_credentials', 'password changed during sign-in');

  await markMembershipUsed(pool, member.id);
  return { accessToken: accessTokens.issue(session.id), refreshToken, member };
}

/** Returns a new access token. `refreshToken` is not rotated, so a lost response is harmless. */
export async function refreshSession(
  { accessTokens, pool }: Dependencies,
  refreshToken: string,
  cursor: Cursor | null = null,
): Promise<string> {
  const session = await findSessionByToken(pool, hashToken(refreshToken));
  if (session) return accessTokens.issue(session.id);

  // A restore also loses recent sessions, whose phones must keep their surveys (sync rule 16).
  const isRestored = cursor !== null && !(await isCursorKnown(pool, cursor));
  throw new DomainError('invalid_refresh_token', 'refreshToken is unknown or revoked', {
    isRestored,
  });
}

/** Clears the push tokens that the devices of `sessions` registered, and no other device's. */
export async function releasePushTokens(pool: Pool, sessions: RevokedSession[]): Promise<void> {
  for (const { orgId, memberId, pushToken } of sessions) {
    if (pushToken === null) continue;
    await withChange(pool, orgId, (change) => clearPushToken(change, memberId, pushToken));
  }
}

export async function endSession(pool: Pool, refreshToken: string): Promise<void> {
  await releasePushTokens(pool, await deleteSessionByToken(pool, hashToken(refreshToken)));
}
