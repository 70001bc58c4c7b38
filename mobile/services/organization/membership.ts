import type { SendBackMode } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { findRecord } from '../../core/database/records';
import type { CurrentMembership } from '../memberContext';

export async function getMembership(
  reader: SqlReader,
  memberId: string,
): Promise<CurrentMembership> {
  const member = await findRecord(reader, 'member', memberId);
  if (!member) throw new Error(`member ${memberId} is missing from the device database`);
  return { member, organization: await findRecord(reader, 'organization', member.orgId) };
}

/** Returns the mode of the last sync, or before the first one that of a new organization. */
export function getSendBackMode({ organization }: CurrentMembership): SendBackMode {
  return organization?.sendBackMode ?? 'return';
}
