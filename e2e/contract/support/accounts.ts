import { TEST_PASSWORD } from '@bargemark/dev/seed/testLogins';
import type { MemberFields } from '@bargemark/domain';
import { createId } from '@bargemark/domain/__tests__/builders';
import { createEmail, signUp } from '@bargemark/server/__tests__/support/accounts';
import { createApiClient, getCode } from '@bargemark/server/__tests__/support/apiClient';
import { createBarge, createClient } from '@bargemark/server/__tests__/support/firm';

import type { ContractServer } from './servers';

/**
 * Signs up, with a new organization unless `overrides` has an `invitationCode`. Use it sparingly:
 * all end-to-end tests share the PostgreSQL server's 100 sign-ups an hour.
 */
export async function createAccount(server: ContractServer, overrides = {}) {
  const { body } = await signUp(server, overrides).expect(201);
  const credentials = { email: body.member.email, password: TEST_PASSWORD };
  return { ...body, ...credentials, api: createApiClient(server.url, body) };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

export async function waitForInvitationCode(server: ContractServer, email: string) {
  return getCode(await server.waitForMail(email, /invitation/));
}

export async function inviteMember(
  server: ContractServer,
  admin: Account,
  overrides: Partial<MemberFields> = {},
) {
  const fields = { email: createEmail(), role: 'surveyor', clientId: null, ...overrides };
  const { body: member } = await admin.api.put(`/members/${createId()}`).send(fields).expect(200);
  return {
    member,
    email: member.email,
    invitationCode: await waitForInvitationCode(server, member.email),
  };
}

export async function addMember(
  server: ContractServer,
  admin: Account,
  overrides: Partial<MemberFields> = {},
) {
  const { member, email, invitationCode } = await inviteMember(server, admin, overrides);
  return createAccount(server, { email, invitationCode, name: `Test ${member.role}` });
}

/** Creates an organization with a client, a barge and a signed-in member of each role. */
export async function createFirm(server: ContractServer) {
  const admin = await createAccount(server);
  const clientId = await createClient(admin);
  const [bargeId, surveyor, broker, approver] = await Promise.all([
    createBarge(admin),
    addMember(server, admin, { role: 'surveyor' }),
    addMember(server, admin, { role: 'broker' }),
    addMember(server, admin, { role: 'client', clientId }),
  ]);
  return { orgId: admin.member.orgId, clientId, bargeId, admin, surveyor, broker, approver };
}
