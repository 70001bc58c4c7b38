import { createId } from '../../../domain/__tests__/builders';
import {
  createEmail,
  inviteMember,
  putMember,
  refreshSession,
  signIn,
  startSecondSession,
} from '../support/accounts';
import { getRefusal, pullPage } from '../support/apiClient';
import { buildSave, createFirm, createSurvey, postCommand } from '../support/firm';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let firm;
beforeEach(async () => {
  firm = await createFirm(server);
});

function removeMember({ member }) {
  return firm.admin.api.delete(`/members/${member.id}`);
}

function restoreMember({ member }) {
  return firm.admin.api.post(`/members/${member.id}/restore`);
}

test('lists every member for the admin and only their own for other roles', async () => {
  const adminResponse = await firm.admin.api.get('/members');
  const brokerResponse = await firm.broker.api.get('/members');

  expect(adminResponse.body).toHaveLength(4);
  expect(brokerResponse.body).toEqual([firm.broker.member]);
});

describe('PUT /members/:id', () => {
  test('applies a new role to a session that is already open', async () => {
    await putMember(firm.admin, { ...firm.surveyor.member, role: 'broker' }).expect(200);

    expect(getRefusal(await postCommand(firm.surveyor, buildSave(firm)))).toBe('403 forbidden');
  });

  test('refuses a second member with the same address and role', async () => {
    const response = await putMember(firm.admin, { ...firm.broker.member, id: createId() });

    expect(getRefusal(response)).toBe('422 email_in_use');
  });

  test.each([
    ["a change of an active member's address", { email: createEmail() }, '400 invalid_request'],
    ['an approver without a client', { clientId: null }, '400 invalid_request'],
    ['an unknown client', { clientId: createId() }, '422 invalid_reference'],
  ])('refuses %s', async (_description, overrides, expected) => {
    const response = await putMember(firm.admin, { ...firm.approver.member, ...overrides });

    expect(getRefusal(response)).toBe(expected);
  });

  test('does not restore a removed member', async () => {
    await removeMember(firm.surveyor).expect(204);

    const response = await putMember(firm.admin, firm.surveyor.member);

    expect(getRefusal(response)).toBe('404 not_found');
  });
});

describe('DELETE /members/:id', () => {
  test("ends the member's sessions at once", async () => {
    await removeMember(firm.broker).expect(204);

    expect(getRefusal(await firm.broker.api.get('/sync'))).toBe('401 invalid_access_token');
    expect(getRefusal(await refreshSession(server, firm.broker))).toBe('401 invalid_refresh_token');
  });

  test('tells the member at sign-in that no membership is left', async () => {
    await removeMember(firm.broker).expect(204);

    const { body } = await signIn(server, firm.broker).expect(401);

    expect(body.error.details).toEqual({ hasNoMembership: true });
  });

  test('can be repeated, and syncs the member as removed', async () => {
    const { cursor } = await pullPage(firm.admin);

    await removeMember(firm.broker).expect(204);
    await removeMember(firm.broker).expect(204);

    const { members } = await pullPage(firm.admin, cursor);
    expect(members).toEqual([{ ...firm.broker.member, status: 'removed' }]);
  });
});

describe('POST /members/:id/restore', () => {
  test('lets the same member sign in and upload a pending change', async () => {
    const draft = await createSurvey(firm);
    await removeMember(firm.surveyor).expect(204);

    await restoreMember(firm.surveyor).expect(200);

    const session = await startSecondSession(server, firm.surveyor);
    expect(session.member).toEqual(firm.surveyor.member);
    expect((await postCommand(session, buildSave(firm, {}, draft))).status).toBe(200);
  });

  test('does not revive the sessions from before the removal', async () => {
    await removeMember(firm.surveyor).expect(204);

    await restoreMember(firm.surveyor).expect(200);

    expect((await refreshSession(server, firm.surveyor)).status).toBe(401);
  });

  test('refuses an approver whose client is deleted', async () => {
    await removeMember(firm.approver).expect(204);
    await firm.admin.api.delete(`/clients/${firm.clientId}`).expect(204);

    const response = await restoreMember(firm.approver);

    expect(getRefusal(response)).toBe('422 invalid_reference');
  });
});

describe('the last admin', () => {
  test('cannot be removed, even while another admin is invited', async () => {
    await inviteMember(server, firm.admin, { role: 'admin' });

    const response = await removeMember(firm.admin);

    expect(getRefusal(response)).toBe('422 last_admin');
  });

  test('remains when two admins step down at the same time', async () => {
    const admins = [firm.admin, await server.createAccount({ orgId: firm.orgId, role: 'admin' })];

    const responses = await Promise.all(
      admins.map((admin) => putMember(admin, { ...admin.member, role: 'broker' })),
    );

    expect(responses.filter(({ ok }) => !ok).map(getRefusal)).toEqual(['422 last_admin']);
  });
});
