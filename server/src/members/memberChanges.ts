import { DomainError, type Member, type MemberFields } from '@bargemark/domain';

import { deleteMemberSessions } from '../auth/queries';
import { hasClient } from '../clients/queries';
import { needsDeletion } from '../database/deletion';
import type { Change } from '../database/transactions';
import { NotFoundError } from '../errors';
import { deleteInvitations } from '../invitations/queries';
import { sendInvitation } from '../invitations/sendInvitation';
import type { MailQueue } from '../mail/mailQueue';

import {
  findMember,
  hasActiveAdmin,
  insertMember,
  updateMemberFields,
  updateMemberStatus,
} from './queries';

/** Call it after a write: the error rolls that write back. */
export async function assertAdminRemains(change: Change): Promise<void> {
  if (await hasActiveAdmin(change)) return;
  throw new DomainError('last_admin', `organization ${change.orgId} needs an active admin`);
}

async function assertClientExists(change: Change, clientId: string | null): Promise<void> {
  if (clientId === null || (await hasClient(change, clientId))) return;
  throw new DomainError('invalid_reference', `clientId ${clientId} is unknown`, {
    referenceField: 'clientId',
  });
}

/** Creates or updates a member. Only a new id or a corrected address sends an invitation. */
export async function saveMember(
  change: Change,
  mailQueue: MailQueue,
  id: string,
  fields: MemberFields,
): Promise<Member> {
  const storedMember = await findMember(change, id);
  const hasNewAddress = fields.email !== storedMember?.email;
  if (storedMember?.status === 'removed') throw new NotFoundError('member', id);
  if (storedMember?.status === 'active' && hasNewAddress) {
    throw new DomainError('invalid_request', `email of the active member ${id} cannot change`);
  }
  await assertClientExists(change, fields.clientId);

  const member = storedMember
    ? await updateMemberFields(change, storedMember, fields)
    : await insertMember(change, id, fields);
  await assertAdminRemains(change);

  if (hasNewAddress) {
    await deleteInvitations(change.transaction, id);
    await sendInvitation(change, mailQueue, member);
  }
  return member;
}

export async function deactivateMember(change: Change, id: string): Promise<void> {
  await updateMemberStatus(change, id, 'removed');
  await deleteMemberSessions(change.transaction, id);
  await deleteInvitations(change.transaction, id);
}

export async function removeMember(change: Change, id: string): Promise<void> {
  if (!(await needsDeletion(change, 'member', id))) return;
  await deactivateMember(change, id);
  await assertAdminRemains(change);
}

/** Reactivates a removed member. One who has no account is invited again. */
export async function restoreMember(
  change: Change,
  mailQueue: MailQueue,
  id: string,
): Promise<Member> {
  const member = await findMember(change, id);
  if (!member) throw new NotFoundError('member', id);
  if (member.status !== 'removed') return member;
  await assertClientExists(change, member.clientId);

  if (member.userId !== null) return updateMemberStatus(change, id, 'active');
  await sendInvitation(change, mailQueue, member);
  return updateMemberStatus(change, id, 'invited');
}

/** Sends nothing to a member who has joined in the meantime. */
export async function resendInvitation(
  change: Change,
  mailQueue: MailQueue,
  id: string,
  invitationId: string,
): Promise<Member> {
  const member = await findMember(change, id);
  if (!member || member.status === 'removed') throw new NotFoundError('member', id);
  if (member.status === 'invited') await sendInvitation(change, mailQueue, member, invitationId);
  return member;
}
