import type { Member, Membership } from '@bargemark/domain';
import sql from 'sql-template-tag';

import { matchesRow, queryOptionalRow, queryRow, queryRows, type Database } from '../database/pool';
import { MEMBER_COLUMNS } from '../members/queries';

export interface User {
  id: string;
  email: string;
  name: string;
  passwordHash: string;
}

const USER_COLUMNS = sql`id, email, name, password_hash AS "passwordHash"`;

/** Returns null if the address already has an account. */
export function insertUser(
  database: Database,
  { email, name, passwordHash }: Omit<User, 'id'>,
): Promise<User | null> {
  return queryOptionalRow(
    database,
    sql`
      INSERT INTO users (email, name, password_hash) VALUES (${email}, ${name}, ${passwordHash})
      ON CONFLICT (email) DO NOTHING
      RETURNING ${USER_COLUMNS}`,
  );
}

export function getUser(database: Database, id: string): Promise<User> {
  return queryRow(database, sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${id}`);
}

export function findUserByEmail(database: Database, email: string): Promise<User | null> {
  return queryOptionalRow(database, sql`SELECT ${USER_COLUMNS} FROM users WHERE email = ${email}`);
}

export async function updateUserName(database: Database, id: string, name: string): Promise<void> {
  await database.query(sql`UPDATE users SET name = ${name} WHERE id = ${id}`);
}

export async function updatePasswordHash(
  database: Database,
  id: string,
  passwordHash: string,
): Promise<void> {
  await database.query(sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${id}`);
}

export async function deleteUser(database: Database, id: string): Promise<void> {
  await database.query(sql`DELETE FROM users WHERE id = ${id}`);
}

/** Returns the account's members, removed ones included, with the last used one first. */
export function listUserMembers(database: Database, userId: string): Promise<Member[]> {
  return queryRows(
    database,
    sql`
      SELECT ${MEMBER_COLUMNS} FROM members WHERE user_id = ${userId}
      ORDER BY last_used_at DESC NULLS LAST`,
  );
}

/** The lock makes it wait for a revocation that has not committed yet. */
export function hasSession(database: Database, id: string): Promise<boolean> {
  return matchesRow(database, sql`SELECT FROM sessions WHERE id = ${id} FOR SHARE`);
}

export async function markMembershipUsed(database: Database, memberId: string): Promise<void> {
  await database.query(sql`UPDATE members SET last_used_at = now() WHERE id = ${memberId}`);
}

export function listMemberships(database: Database, userId: string): Promise<Membership[]> {
  return queryRows(
    database,
    sql`
      SELECT members.id AS "memberId", members.org_id AS "orgId", role,
        organizations.name AS "organizationName", clients.name AS "clientName"
      FROM members
      JOIN organizations ON organizations.id = members.org_id
      LEFT JOIN clients ON clients.id = client_id
      WHERE user_id = ${userId} AND status = 'active'
      ORDER BY organizations.name, role, clients.name`,
  );
}
