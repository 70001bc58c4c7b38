import { DomainError, type Member } from '@bargemark/domain';

import type { User } from '../account/queries';
import { hashCode } from '../auth/secrets';
import type { Database } from '../database/pool';
import { beginChange } from '../database/transactions';
import { activateMember } from '../members/queries';

import { deleteInvitations, findInvitation, type Invitation } from './queries';

export async function requireInvitation(
  database: Database,
  email: string,
  code: string,
): Promise<Invitation> {
  const invitation = await findInvitation(database, email, hashCode(code));
  if (invitation) return invitation;
  throw new DomainError(
    'invalid_invitation',
    `invitationCode is wrong, expired, used or not for ${email}`,
  );
}

export async function acceptInvitation(
  transaction: Database,
  user: User,
  code: string,
): Promise<Member> {
  const { orgId } = await requireInvitation(transaction, user.email, code);
  const change = await beginChange(transaction, orgId);

  // The invitation may have been used or withdrawn while this transaction waited for the lock.
  const { memberId } = await requireInvitation(transaction, user.email, code);
  await deleteInvitations(transaction, memberId);
  return activateMember(change, memberId, user);
}
