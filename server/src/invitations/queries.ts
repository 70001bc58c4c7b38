import { INVITATION_LIFETIME_DAYS } from '@bargemark/domain';
import sql from 'sql-template-tag';

import { matchesRow, queryOptionalRow, type Database } from '../database/pool';

export interface Invitation {
  memberId: string;
  orgId: string;
}

/** Returns false if the member already has an invitation with this `id`. */
export function insertInvitation(
  database: Database,
  { id, memberId, codeHash }: { id: string; memberId: string; codeHash: string },
): Promise<boolean> {
  return matchesRow(
    database,
    sql`
      INSERT INTO invitations (member_id, id, code_hash, expires_at)
      VALUES (
        ${memberId}, ${id}, ${codeHash}, now() + make_interval(days => ${INVITATION_LIFETIME_DAYS})
      )
      ON CONFLICT (member_id, id) DO NOTHING`,
  );
}

export function findInvitation(
  database: Database,
  email: string,
  codeHash: string,
): Promise<Invitation | null> {
  return queryOptionalRow(
    database,
    sql`
      SELECT member_id AS "memberId", org_id AS "orgId"
      FROM invitations JOIN members ON members.id = member_id
      WHERE code_hash = ${codeHash} AND email = ${email} AND expires_at > now()`,
  );
}

export async function deleteInvitations(database: Database, memberId: string): Promise<void> {
  await database.query(sql`DELETE FROM invitations WHERE member_id = ${memberId}`);
}
