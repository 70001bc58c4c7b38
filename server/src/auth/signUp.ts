import {
  DomainError,
  type Member,
  type MemberFields,
  type SessionResponse,
  type SignUpRequest,
} from '@bargemark/domain';
import { randomUUID } from 'node:crypto';

import { insertUser, type User } from '../account/queries';
import type { Database } from '../database/pool';
import { beginChange, withTransaction, type Change } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { acceptInvitation, requireInvitation } from '../invitations/acceptInvitation';
import { activateMember, insertMember } from '../members/queries';
import { insertOrganization } from '../organization/queries';

import { startSession } from './sessions';

/** Adds `user` to the organization of `change` without an invitation. */
export async function enrollUser(
  change: Change,
  user: User,
  access: Omit<MemberFields, 'email'>,
): Promise<Member> {
  const memberId = randomUUID();
  await insertMember(change, memberId, { ...access, email: user.email });
  return activateMember(change, memberId, user);
}

async function createOrganization(
  transaction: Database,
  user: User,
  name: string,
): Promise<Member> {
  const organization = await insertOrganization(transaction, name);
  const change = await beginChange(transaction, organization.id);
  return enrollUser(change, user, { role: 'admin', clientId: null });
}

export async function signUp(
  dependencies: Dependencies,
  { email, name, password, organizationName, invitationCode = '' }: SignUpRequest,
): Promise<SessionResponse> {
  const { passwordHasher, pool } = dependencies;
  // Checked first, so that a used code is reported as such and not as `email_in_use`.
  if (!organizationName) await requireInvitation(pool, email, invitationCode);
  const passwordHash = await passwordHasher.hash(password);

  const account = await withTransaction(pool, async (transaction) => {
    const user = await insertUser(transaction, { email, name, passwordHash });
    if (!user) throw new DomainError('email_in_use', `email ${email} already has an account`);

    const member = organizationName
      ? await createOrganization(transaction, user, organizationName)
      : await acceptInvitation(transaction, user, invitationCode);
    return { user, member };
  });
  return startSession(dependencies, account.user, account.member);
}
