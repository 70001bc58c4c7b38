import type { Member, MemberFields } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { selectRecords } from '../../core/database/records';

/** Lists open invitations first and removed members last. */
export function listMembers(reader: SqlReader): Promise<Member[]> {
  return selectRecords(
    reader,
    `SELECT record FROM member
     ORDER BY record ->> 'status' = 'removed', lower(record ->> 'name'), record ->> 'email'`,
  );
}

export function isActiveAdmin({ role, status }: Member): boolean {
  return role === 'admin' && status === 'active';
}

/** Returns whether a current member other than `memberId` has the normalized `fields`. */
export function hasDuplicateMember(
  members: Member[],
  memberId: string | null,
  { email, role, clientId }: MemberFields,
): boolean {
  return members
    .filter((member) => member.id !== memberId && member.status !== 'removed')
    .some(
      (member) => member.email === email && member.role === role && member.clientId === clientId,
    );
}
