import { createId } from '@bargemark/domain/__tests__/builders';
import {
  createEmail,
  putMember,
  refreshSession,
  signIn,
  signOut,
  signUp,
} from '@bargemark/server/__tests__/support/accounts';
import { getRefusal, pullPage } from '@bargemark/server/__tests__/support/apiClient';

import { addMember, createAccount, inviteMember, waitForInvitationCode } from './support/accounts';
import { describeContract } from './support/servers';

describeContract((server) => {
  let admin;
  beforeAll(async () => {
    admin = await createAccount(server);
  });

  test('answers the health check without a sign-in', async () => {
    expect((await server.api.get('/health')).status).toBe(204);
  });

  test('makes a new account the admin of an empty organization in return mode', async () => {
    const page = await pullPage(admin);

    expect(admin.member).toMatchObject({ role: 'admin', status: 'active', clientId: null });
    expect(page).toMatchObject({
      organization: { id: admin.member.orgId, name: 'Visser Surveys', sendBackMode: 'return' },
      surveys: [],
    });
  });

  test('trims an address and compares it without case', async () => {
    const email = ` ${admin.email.toUpperCase()} `;

    expect((await signIn(server, { email })).body.member).toEqual(admin.member);
    expect(getRefusal(await signUp(server, { email }))).toBe('422 email_in_use');
  });

  test.each([{ password: 'a wrong password' }, { email: 'unknown@example.com' }])(
    'refuses a sign-in with %j',
    async (overrides) => {
      const response = await signIn(server, { email: admin.email, ...overrides });

      expect(getRefusal(response)).toBe('401 invalid_credentials');
    },
  );

  test('refuses a request without an access token', async () => {
    expect(getRefusal(await server.api.get('/sync'))).toBe('401 invalid_access_token');
  });

  test('issues a working access token each time for one refresh token', async () => {
    await refreshSession(server, admin).expect(200);

    const { body } = await refreshSession(server, admin);

    const response = await server.api.get('/sync').auth(body.accessToken, { type: 'bearer' });
    expect(response.status).toBe(200);
  });

  test('revokes both tokens at sign-out', async () => {
    const account = await createAccount(server);

    await signOut(server, account).expect(204);

    expect(getRefusal(await account.api.get('/sync'))).toBe('401 invalid_access_token');
    expect(getRefusal(await refreshSession(server, account))).toBe('401 invalid_refresh_token');
  });

  test('accepts an invitation code once, and only for the invited address', async () => {
    const { member, email, invitationCode } = await inviteMember(server, admin);

    const otherAddressResponse = await signIn(server, { email: admin.email, invitationCode });
    const { body } = await signUp(server, { email, invitationCode }).expect(201);
    const repeatResponse = await signIn(server, { email, invitationCode });

    expect(getRefusal(otherAddressResponse)).toBe('422 invalid_invitation');
    expect(body.member).toMatchObject({ id: member.id, role: 'surveyor', status: 'active' });
    expect(getRefusal(repeatResponse)).toBe('422 invalid_invitation');
  });

  test('signs in to the membership that a code added last time', async () => {
    const { email } = await createAccount(server);
    const invitation = await inviteMember(server, admin, { email });
    await signIn(server, invitation).expect(200);

    const { body } = await signIn(server, { email });

    expect(body.member.id).toBe(invitation.member.id);
  });

  test('resends an invitation with a working code', async () => {
    const { member, email } = await inviteMember(server, admin);

    await admin.api.post(`/members/${member.id}/resend`).send({ invitationId: createId() });

    const invitationCode = await waitForInvitationCode(server, email);
    expect((await signUp(server, { email, invitationCode })).status).toBe(201);
  });

  test("withdraws a removed member's invitation", async () => {
    const { member, email, invitationCode } = await inviteMember(server, admin);

    await admin.api.delete(`/members/${member.id}`).expect(204);

    const response = await signUp(server, { email, invitationCode });
    expect(getRefusal(response)).toBe('422 invalid_invitation');
  });

  test('applies a new role at once, and resets the cursor once', async () => {
    const account = await addMember(server, admin);
    const { cursor } = await pullPage(account);

    await putMember(admin, { ...account.member, role: 'broker' }).expect(200);

    const page = await pullPage(account, cursor);
    expect(page).toMatchObject({
      requiresReset: true,
      organization: { id: admin.member.orgId },
      members: [{ role: 'broker' }],
    });
    expect((await pullPage(account, page.cursor)).requiresReset).toBe(false);
  });

  test('refuses a removed member until an admin restores the same member', async () => {
    const account = await addMember(server, admin);
    const path = `/members/${account.member.id}`;

    await admin.api.delete(path).expect(204);
    const responses = [
      await refreshSession(server, account),
      await signIn(server, account),
      await putMember(admin, account.member),
    ];
    await admin.api.post(`${path}/restore`).expect(200);

    expect(responses.map(getRefusal)).toEqual([
      '401 invalid_refresh_token',
      '401 invalid_credentials',
      '404 not_found',
    ]);
    expect((await signIn(server, account)).body.member).toEqual(account.member);
  });

  test('refuses to remove the last admin', async () => {
    const response = await admin.api.delete(`/members/${admin.member.id}`);

    expect(getRefusal(response)).toBe('422 last_admin');
  });

  test.each([
    ['another role for the last admin', { role: 'broker' }, '422 last_admin'],
    ['a new address for an active member', { email: createEmail() }, '400 invalid_request'],
    ['the same address and role twice', { id: createId() }, '422 email_in_use'],
    [
      'an approver of an unknown client',
      { id: createId(), role: 'client', clientId: createId() },
      '422 invalid_reference',
    ],
  ])('refuses %s', async (_description, overrides, expected) => {
    const response = await putMember(admin, { ...admin.member, ...overrides });

    expect(getRefusal(response)).toBe(expected);
  });
});
