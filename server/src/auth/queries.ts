import type { Member } from '@bargemark/domain';
import sql, { type Sql } from 'sql-template-tag';

import type { User } from '../account/queries';
import {
  matchesRow,
  prepareStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../database/pool';
import { MEMBER_COLUMNS } from '../members/queries';

export interface RevokedSession {
  memberId: string;
  orgId: string;
  pushToken: string | null;
}

export function findSessionMember(
  database: Database,
  sessionId: string,
): Promise<(Member & { userId: string; accessVersion: number }) | null> {
  return queryOptionalRow(
    database,
    prepareStatement(sql`
      SELECT ${MEMBER_COLUMNS}, access_version AS "accessVersion" FROM members
      WHERE id = (SELECT member_id FROM sessions WHERE id = ${sessionId}) AND status = 'active'`),
  );
}

export function findSessionByToken(
  database: Database,
  refreshTokenHash: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    sql`
      SELECT sessions.id FROM sessions JOIN members ON members.id = member_id
      WHERE refresh_token_hash = ${refreshTokenHash} AND status = 'active'`,
  );
}

/**
 * Returns null if the password changed after `user` was read, so a sign-in that races with a
 * password reset cannot outlive it.
 */
export function insertSession(
  database: Database,
  user: User,
  memberId: string,
  refreshTokenHash: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    sql`
      INSERT INTO sessions (member_id, refresh_token_hash)
      SELECT ${memberId}, ${refreshTokenHash} FROM users
      WHERE id = ${user.id} AND password_hash = ${user.passwordHash} FOR SHARE
      RETURNING id`,
  );
}

export async function updateSessionPushToken(
  database: Database,
  sessionId: string,
  pushToken: string | null,
): Promise<void> {
  await database.query(sql`UPDATE sessions SET push_token = ${pushToken} WHERE id = ${sessionId}`);
}

function deleteSessions(database: Database, condition: Sql): Promise<RevokedSession[]> {
  return queryRows(
    database,
    sql`
      DELETE FROM sessions USING members WHERE members.id = member_id AND ${condition}
      RETURNING member_id AS "memberId", org_id AS "orgId", sessions.push_token AS "pushToken"`,
  );
}

export function deleteSessionByToken(
  database: Database,
  refreshTokenHash: string,
): Promise<RevokedSession[]> {
  return deleteSessions(database, sql`refresh_token_hash = ${refreshTokenHash}`);
}

export function deleteMemberSessions(
  database: Database,
  memberId: string,
): Promise<RevokedSession[]> {
  return deleteSessions(database, sql`member_id = ${memberId}`);
}

export function deleteUserSessions(
  database: Database,
  userId: string,
  keptSessionId: string | null,
): Promise<RevokedSession[]> {
  return deleteSessions(
    database,
    sql`user_id = ${userId} AND sessions.id IS DISTINCT FROM ${keptSessionId}`,
  );
}

/** Returns false if no account has the address `email`. */
export function insertPasswordReset(
  database: Database,
  email: string,
  codeHash: string,
  lifetimeMinutes: number,
): Promise<boolean> {
  return matchesRow(
    database,
    sql`
      INSERT INTO password_resets (user_id, code_hash, expires_at)
      SELECT id, ${codeHash}, now() + make_interval(mins => ${lifetimeMinutes})
      FROM users WHERE email = ${email}`,
  );
}

/** Deletes the unexpired reset with `codeHash`, and returns null if `email` has none. */
export function consumePasswordReset(
  database: Database,
  email: string,
  codeHash: string,
): Promise<{ userId: string } | null> {
  return queryOptionalRow(
    database,
    sql`
      DELETE FROM password_resets USING users
      WHERE users.id = user_id AND email = ${email} AND code_hash = ${codeHash}
        AND expires_at > now()
      RETURNING user_id AS "userId"`,
  );
}

export async function deletePasswordResets(database: Database, userId: string): Promise<void> {
  await database.query(sql`DELETE FROM password_resets WHERE user_id = ${userId}`);
}
