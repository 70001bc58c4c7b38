import type { Role } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { getPullState } from '../../core/database/pullState';

import { listBarges } from './bargeQueries';
import { listClients } from './clientQueries';
import { listMembers } from './memberQueries';

export interface OrganizationOverview {
  /** False until a full pull has finished, while the counts may still be too low. */
  isComplete: boolean;
  activeMemberCount: number;
  invitationCount: number;
  /** The role of each active or invited member. */
  roles: Role[];
  clientCount: number;
  bargeCount: number;
  bargeIdsWithoutTable: string[];
}

export async function getOrganizationOverview(reader: SqlReader): Promise<OrganizationOverview> {
  const members = (await listMembers(reader)).filter(({ status }) => status !== 'removed');
  const barges = await listBarges(reader);
  return {
    isComplete: (await getPullState(reader)).completedAt !== null,
    activeMemberCount: members.filter(({ status }) => status === 'active').length,
    invitationCount: members.filter(({ status }) => status === 'invited').length,
    roles: members.map(({ role }) => role),
    clientCount: (await listClients(reader)).length,
    bargeCount: barges.length,
    bargeIdsWithoutTable: barges
      .filter((barge) => barge.tableRowCount === null)
      .map(({ id }) => id),
  };
}
