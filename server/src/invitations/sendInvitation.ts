import { INVITATION_LIFETIME_DAYS, type Member, type Role } from '@bargemark/domain';
import { randomUUID } from 'node:crypto';

import { consumeRateLimit, RATE_LIMITS } from '../auth/rateLimits';
import { generateCode, hashCode } from '../auth/secrets';
import type { Change } from '../database/transactions';
import { composeMail } from '../mail/composeMail';
import type { Mail, MailQueue } from '../mail/mailQueue';
import { getOrganizationState } from '../organization/queries';

import { insertInvitation } from './queries';

const ROLE_PHRASES: Record<Role, string> = {
  surveyor: 'a surveyor',
  broker: 'a broker',
  client: 'a client approver',
  admin: 'an admin',
};

export function composeInvitation(
  { email, role }: Member,
  organizationName: string,
  code: string,
): Mail {
  return composeMail(email, `Your invitation to ${organizationName} on Bargemark`, [
    `You are invited to join ${organizationName} on Bargemark as ${ROLE_PHRASES[role]}.`,
    `Invitation code: ${code}`,
    'On a phone with the Bargemark app, open this link:',
    `bargemark://join?${new URLSearchParams({ code, email }).toString()}`,
    'Or enter the code in the app: with Create account, or under Profile if you have an account.',
    `The code works once, for ${INVITATION_LIFETIME_DAYS} days, and only for ${email}.`,
  ]);
}

/**
 * Queues an e-mail with a new code, unless `invitationId` was sent before. Earlier codes stay
 * valid, because e-mails can arrive in any order.
 */
export async function sendInvitation(
  { transaction, orgId }: Change,
  mailQueue: MailQueue,
  member: Member,
  invitationId: string = randomUUID(),
): Promise<void> {
  const code = generateCode();
  const invitation = { id: invitationId, memberId: member.id, codeHash: hashCode(code) };
  if (!(await insertInvitation(transaction, invitation))) return;

  await consumeRateLimit(transaction, RATE_LIMITS.invitations, orgId);
  const { organization } = await getOrganizationState(transaction, orgId);
  await mailQueue.enqueue(transaction, [composeInvitation(member, organization.name, code)]);
}
