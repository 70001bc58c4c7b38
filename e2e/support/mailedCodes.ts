import type { Role } from '@bargemark/domain';
import { randomUUID } from 'node:crypto';

import { createAxios } from './http';
import { waitForMail, type Account } from './server/testControl';

/** Returns an unused address. Its plus sign must survive the encoding in an invitation link. */
export function createEmailAddress() {
  return `member+${randomUUID()}@example.com`;
}

/** Returns the code and the app link of the next invitation that SMTP delivers to `email`. */
export async function waitForInvitation(email: string) {
  const { text } = await waitForMail(email, /invitation/);
  return { code: /Invitation code: (\S+)/.exec(text)![1]!, link: /bargemark:\S+/.exec(text)![0] };
}

/** Invites `email` over HTTP, and returns the delivered invitation. */
export async function createInvitation(admin: Account, email: string, role: Role = 'surveyor') {
  await createAxios(admin).put(`/members/${randomUUID()}`, { email, role, clientId: null });
  return waitForInvitation(email);
}

export async function waitForResetCode(email: string) {
  const { text } = await waitForMail(email, /Reset/);
  return /Reset code: (\S+)/.exec(text)![1]!;
}
