import type { Member } from '@bargemark/domain';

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
