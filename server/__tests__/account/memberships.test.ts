import { inviteMember, refreshSession, signIn } from '../support/accounts';
import { getRefusal, pullPage } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let owner;
let invitation;
beforeEach(async () => {
  owner = await server.createAccount({ role: 'admin' });
  invitation = await inviteMember(server, owner, { email: owner.email, role: 'surveyor' });
});

function addMembership() {
  const { invitationCode } = invitation;
  return owner.api.post('/account/memberships').send({ invitationCode }).expect(201);
}

function switchMembership(memberId) {
  return owner.api.post('/account/switch').send({ memberId });
}

test('lets an owner be admin and surveyor with one address', async () => {
  await addMembership();

  const { body } = await owner.api.get('/account/memberships').expect(200);

  expect(body).toMatchObject([
    { memberId: owner.member.id, role: 'admin', organizationName: 'Rhine Marine Surveys' },
    { memberId: invitation.member.id, role: 'surveyor' },
  ]);
});

test('joins with a code at sign-in', async () => {
  const { body } = await signIn(server, invitation).expect(200);

  expect(body.member).toMatchObject({ id: invitation.member.id, status: 'active' });
});

test('switches to a session of the other membership', async () => {
  await addMembership();

  const { body } = await switchMembership(invitation.member.id).expect(200);

  expect((await pullPage(server.connect(body))).members).toMatchObject([{ role: 'surveyor' }]);
});

test('keeps the calling session, so a switch whose response is lost can be repeated', async () => {
  await addMembership();

  await switchMembership(invitation.member.id).expect(200);

  expect((await refreshSession(server, owner)).status).toBe(200);
  expect((await switchMembership(invitation.member.id)).status).toBe(200);
});

test('starts no session for a switch whose own session is revoked meanwhile', async () => {
  await addMembership();
  const revocation = await server.dependencies.pool.connect();
  await revocation.query('BEGIN');
  await revocation.query('DELETE FROM sessions WHERE member_id = $1', [owner.member.id]);
  const { accessTokens } = server.dependencies;
  const { issue } = accessTokens;
  jest.spyOn(accessTokens, 'issue').mockImplementationOnce((sessionId) => {
    revocation.query('COMMIT', () => revocation.release());
    return issue(sessionId);
  });

  const response = await switchMembership(invitation.member.id);

  expect(getRefusal(response)).toBe('401 invalid_access_token');
});

test('signs in to the last used membership', async () => {
  await addMembership();
  await switchMembership(invitation.member.id).expect(200);

  const { body } = await signIn(server, owner).expect(200);

  expect(body.member.id).toBe(invitation.member.id);
});

test('signs in to another membership when the last used one is removed', async () => {
  await signIn(server, invitation).expect(200);
  await owner.api.delete(`/members/${invitation.member.id}`).expect(204);

  const { body } = await signIn(server, owner).expect(200);

  expect(body.member.id).toBe(owner.member.id);
});

test('refuses a switch to a removed membership', async () => {
  await addMembership();
  await owner.api.delete(`/members/${invitation.member.id}`).expect(204);

  const response = await switchMembership(invitation.member.id);

  expect(getRefusal(response)).toBe('404 not_found');
});

test("refuses a switch to another account's membership", async () => {
  const broker = await server.createAccount({ orgId: owner.member.orgId, role: 'broker' });

  const response = await switchMembership(broker.member.id);

  expect(getRefusal(response)).toBe('404 not_found');
});
