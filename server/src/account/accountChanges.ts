import { assertAdminRemains, DomainError, type SessionResponse } from '@bargemark/domain';
import type { Pool } from 'pg';

import type { Session } from '../auth/middleware';
import { endSession, startSession } from '../auth/sessions';
import type { Database } from '../database/pool';
import { beginChange, withTransaction, type Change } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { deactivateMember } from '../members/memberChanges';
import { listCurrentMembers, renameMember } from '../members/queries';

import { deleteUser, getUser, hasSession, listUserMembers, updateUserName } from './queries';

/** Begins a change for each member of the account. The fixed lock order prevents deadlocks. */
async function lockMemberships(
  transaction: Database,
  userId: string,
): Promise<{ change: Change; memberId: string }[]> {
  const members = await listUserMembers(transaction, userId);
  const memberships = [];
  for (const { id, orgId } of members.toSorted((a, b) => a.orgId.localeCompare(b.orgId))) {
    memberships.push({ change: await beginChange(transaction, orgId), memberId: id });
  }
  return memberships;
}

export function renameAccount(pool: Pool, userId: string, name: string): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    for (const { change, memberId } of await lockMemberships(transaction, userId)) {
      await renameMember(change, memberId, name);
    }
    await updateUserName(transaction, userId, name);
  });
}

/** The last admin may leave only an organization that has nobody else in it. */
export function deleteAccount(pool: Pool, userId: string): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    const memberships = await lockMemberships(transaction, userId);
    for (const { change, memberId } of memberships) await deactivateMember(change, memberId);
    for (const { change } of memberships) {
      const members = await listCurrentMembers(change);
      if (members.length > 0) assertAdminRemains(members);
    }
    await deleteUser(transaction, userId);
  });
}

/**
 * Starts a session for another membership. The calling session stays valid until the phone signs
 * it out, so a lost response signs nobody out.
 */
export async function switchMembership(
  dependencies: Dependencies,
  { id: sessionId, userId }: Session,
  memberId: string,
): Promise<SessionResponse> {
  const { pool } = dependencies;
  const members = await listUserMembers(pool, userId);
  const member = members.find(({ id, status }) => id === memberId && status === 'active');
  if (!member) throw new NotFoundError('membership', memberId);
  const newSession = await startSession(dependencies, await getUser(pool, userId), member);
  if (await hasSession(pool, sessionId)) return newSession;

  // The calling session was revoked during this request, and must not leave a successor.
  await endSession(pool, newSession.refreshToken);
  throw new DomainError('invalid_access_token', 'access token was revoked during the request');
}
