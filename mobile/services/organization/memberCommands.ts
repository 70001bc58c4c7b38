import {
  DomainError,
  memberFieldsSchema,
  parseInput,
  type Member,
  type MemberFields,
} from '@bargemark/domain';

import type { SqlReader, Transaction } from '../../core/database/database';
import type { RecordChange } from '../../core/database/outboxTypes';
import { findRecord } from '../../core/database/records';
import type { MemberContext } from '../memberContext';
import { writeAndSync } from '../sync/queueChange';

import { createRecordKeys } from './createRecordKeys';
import { hasDuplicateMember, isActiveAdmin, listMembers } from './memberQueries';
import { queueAdminChange } from './queueAdminChange';
import { listPendingRecordIds, requireRecord } from './recordQueries';

const INVITED_MEMBER_DEFAULTS = {
  userId: null,
  name: '',
  status: 'invited',
  pushToken: null,
  emailNotifications: true,
} as const;

/** Throws the error with which the server would refuse to store `member`. */
async function assertMemberAllowed(reader: SqlReader, member: Member): Promise<void> {
  const otherMembers = (await listMembers(reader)).filter(({ id }) => id !== member.id);
  if (![member, ...otherMembers].some(isActiveAdmin)) {
    throw new DomainError('last_admin', `member ${member.id} is the last active admin`);
  }
  if (member.status === 'removed') return;

  if (member.clientId && !(await findRecord(reader, 'client', member.clientId))) {
    throw new DomainError('invalid_reference', `clientId ${member.clientId} is unknown`, {
      referenceField: 'clientId',
    });
  }
  if (hasDuplicateMember(otherMembers, member.id, member)) {
    throw new DomainError('email_in_use', 'another member has this email, role and clientId');
  }
}

async function queueMemberChange(
  transaction: Transaction,
  context: MemberContext,
  change: Extract<RecordChange, { entity: 'member' }>,
  member: Member,
): Promise<void> {
  await assertMemberAllowed(transaction, member);
  // Once the admin gives up their own role, the server refuses whatever they queued before.
  const pendingIds = member.id === context.memberId ? await listPendingRecordIds(transaction) : [];
  const clientId = member.status === 'removed' ? null : member.clientId;
  const referencedIds = [clientId, ...pendingIds];
  await queueAdminChange(transaction, context, { ...change, referencedIds }, member);
}

/** Updates the member `memberId`, or invites one if it is null. Resolves to the member's id. */
export function saveMember(
  context: MemberContext,
  memberId: string | null,
  fields: MemberFields,
): Promise<string> {
  return writeAndSync(context, async (transaction) => {
    const payload = parseInput(memberFieldsSchema, fields);
    const member = memberId
      ? await requireRecord(transaction, 'member', memberId)
      : { ...createRecordKeys(context), ...INVITED_MEMBER_DEFAULTS };
    if (member.status === 'active' && member.email !== payload.email) {
      throw new DomainError(
        'invalid_request',
        `email of the active member ${member.id} cannot change`,
      );
    }
    await queueMemberChange(
      transaction,
      context,
      { entity: 'member', recordId: member.id, kind: 'member.save', payload },
      { ...member, ...payload },
    );
    return member.id;
  });
}

function changeMemberStatus(
  context: MemberContext,
  memberId: string,
  kind: 'member.remove' | 'member.restore' | 'member.resendInvitation',
  getStatus: (member: Member) => Member['status'],
): Promise<void> {
  return writeAndSync(context, async (transaction) => {
    const member = await requireRecord(transaction, 'member', memberId);
    await queueMemberChange(
      transaction,
      context,
      { entity: 'member', recordId: memberId, kind, payload: null },
      { ...member, status: getStatus(member) },
    );
  });
}

export function removeMember(context: MemberContext, memberId: string): Promise<void> {
  return changeMemberStatus(context, memberId, 'member.remove', () => 'removed');
}

/** Reactivates a removed member. One who has no account is invited again. */
export function restoreMember(context: MemberContext, memberId: string): Promise<void> {
  return changeMemberStatus(context, memberId, 'member.restore', ({ userId }) =>
    userId === null ? 'invited' : 'active',
  );
}

export function resendInvitation(context: MemberContext, memberId: string): Promise<void> {
  return changeMemberStatus(context, memberId, 'member.resendInvitation', ({ status }) => status);
}
