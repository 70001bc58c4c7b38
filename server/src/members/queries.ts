import type {
  Actor,
  Member,
  MemberFields,
  MemberStatus,
  NotificationAudience,
} from '@bargemark/domain';
import sql, { join, type Sql } from 'sql-template-tag';

import { queryOptionalRow, queryRows, type Database } from '../database/pool';
import { FULL_RANGE, isChangedIn } from '../database/sequenceRange';
import type { Change } from '../database/transactions';
import { NotFoundError } from '../errors';

export const MEMBER_COLUMNS = sql`
  id, org_id AS "orgId", user_id AS "userId", email, name, role, client_id AS "clientId", status,
  push_token AS "pushToken", email_notifications AS "emailNotifications"`;

/** The SQL form of `canViewMember`. */
export function isMemberVisible(actor: Actor): Sql {
  return actor.role === 'admin' ? sql`org_id = ${actor.orgId}` : sql`id = ${actor.id}`;
}

/** Whoever holds a push token can send alerts to its phone, so only its own member reads it. */
export function redactMember(actor: Actor, member: Member): Member {
  return member.id === actor.id ? member : { ...member, pushToken: null };
}

export async function listMembers(
  database: Database,
  actor: Actor,
  range = FULL_RANGE,
): Promise<Member[]> {
  const members = await queryRows<Member>(
    database,
    sql`
      SELECT ${MEMBER_COLUMNS} FROM members
      WHERE ${isMemberVisible(actor)} AND ${isChangedIn(range)} ORDER BY email, role`,
  );
  return members.map((member) => redactMember(actor, member));
}

export function listAudienceMembers(
  { transaction, orgId }: Change,
  { role, clientId, memberIds }: NotificationAudience,
): Promise<Member[]> {
  const conditions = [
    sql`(role = ${role} AND client_id IS NOT DISTINCT FROM ${clientId})`,
    ...memberIds.map((id) => sql`id = ${id}`),
  ];
  return queryRows(
    transaction,
    sql`
      SELECT ${MEMBER_COLUMNS} FROM members
      WHERE org_id = ${orgId} AND status = 'active' AND (${join(conditions, ' OR ')})`,
  );
}

export function findMember({ transaction, orgId }: Change, id: string): Promise<Member | null> {
  return queryOptionalRow(
    transaction,
    sql`SELECT ${MEMBER_COLUMNS} FROM members WHERE id = ${id} AND org_id = ${orgId}`,
  );
}

/** Returns the organization's active and invited members. */
export function listCurrentMembers({ transaction, orgId }: Change): Promise<Member[]> {
  return queryRows(
    transaction,
    sql`SELECT ${MEMBER_COLUMNS} FROM members WHERE org_id = ${orgId} AND status <> 'removed'`,
  );
}

async function writeMember(change: Change, id: string, statement: Sql): Promise<Member> {
  const member = await queryOptionalRow<Member>(
    change.transaction,
    sql`${statement} RETURNING ${MEMBER_COLUMNS}`,
  );
  if (!member) throw new NotFoundError('member', id);
  return member;
}

/** Inserts an invited member. Throws `not_found` if another organization has `id`. */
export function insertMember(
  change: Change,
  id: string,
  { email, role, clientId }: MemberFields,
): Promise<Member> {
  return writeMember(
    change,
    id,
    sql`
      INSERT INTO members (id, org_id, email, role, client_id, change_sequence)
      VALUES (${id}, ${change.orgId}, ${email}, ${role}, ${clientId}, ${change.sequence})
      ON CONFLICT (id) DO NOTHING`,
  );
}

function updateMember(change: Change, id: string, assignments: Sql): Promise<Member> {
  return writeMember(
    change,
    id,
    sql`
      UPDATE members SET ${assignments}, change_sequence = ${change.sequence}
      WHERE id = ${id} AND org_id = ${change.orgId}`,
  );
}

export function updateMemberFields(
  change: Change,
  member: Member,
  { email, role, clientId }: MemberFields,
): Promise<Member> {
  const hasSameAccess = role === member.role && clientId === member.clientId;
  return updateMember(
    change,
    member.id,
    sql`
      email = ${email}, role = ${role}, client_id = ${clientId},
      access_version = access_version + ${hasSameAccess ? 0 : 1}`,
  );
}

export function activateMember(
  change: Change,
  id: string,
  user: { id: string; name: string },
): Promise<Member> {
  return updateMember(
    change,
    id,
    sql`status = 'active', user_id = ${user.id}, name = ${user.name}`,
  );
}

/** A member has no session after a removal or a restoration, and therefore no push token. */
export function updateMemberStatus(
  change: Change,
  id: string,
  status: MemberStatus,
): Promise<Member> {
  return updateMember(change, id, sql`status = ${status}, push_token = NULL`);
}

export function renameMember(change: Change, id: string, name: string): Promise<Member> {
  return updateMember(change, id, sql`name = ${name}`);
}

export function updateEmailNotifications(
  change: Change,
  id: string,
  isEnabled: boolean,
): Promise<Member> {
  return updateMember(change, id, sql`email_notifications = ${isEnabled}`);
}

export function updatePushToken(
  change: Change,
  id: string,
  pushToken: string | null,
): Promise<Member> {
  return updateMember(change, id, sql`push_token = ${pushToken}`);
}

/** Clears the member's push token if it is still `pushToken`. */
export async function clearPushToken(change: Change, id: string, pushToken: string): Promise<void> {
  const member = await findMember(change, id);
  if (member?.pushToken === pushToken) await updatePushToken(change, id, null);
}
