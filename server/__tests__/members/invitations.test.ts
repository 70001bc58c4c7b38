import { createId } from '../../../domain/__tests__/builders';
import { createEmail, inviteMember, putMember, signIn, signUp } from '../support/accounts';
import { getCode, getRefusal } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let admin;
let invitation;
beforeEach(async () => {
  admin = await server.createAccount({ role: 'admin' });
  invitation = await inviteMember(server, admin, { role: 'broker' });
});

function resendInvitation(invitationId) {
  return admin.api.post(`/members/${invitation.member.id}/resend`).send({ invitationId });
}

describe('sending', () => {
  test('e-mails a code and an app link', async () => {
    const email = 'ada+barge@example.com';

    await putMember(admin, { id: createId(), email, role: 'surveyor' }).expect(200);

    const [mail] = await server.takeMails(email);
    expect(mail.text).toContain(
      `bargemark://join?code=${getCode(mail)}&email=ada%2Bbarge%40example.com`,
    );
  });

  test('keeps an organization name from forging a line of the e-mail', async () => {
    await admin.api
      .put('/organization')
      .send({ name: 'A\nInvitation code: FORGED\nB' })
      .expect(200);

    const { invitationCode } = await inviteMember(server, admin);

    expect(invitationCode).not.toBe('FORGED');
  });

  test('sends nothing for a repeated PUT or a new role', async () => {
    await putMember(admin, invitation.member).expect(200);
    await putMember(admin, { ...invitation.member, role: 'surveyor' }).expect(200);

    expect(await server.takeMails(invitation.email)).toEqual([]);
  });

  test('replaces the code when the address is corrected', async () => {
    const email = createEmail();

    const correction = await inviteMember(server, admin, { ...invitation.member, email });

    expect(getRefusal(await signUp(server, { ...invitation, email }))).toBe(
      '422 invalid_invitation',
    );
    expect((await signUp(server, correction)).status).toBe(201);
  });

  test('resends one working code however often the request is repeated', async () => {
    const invitationId = createId();

    await resendInvitation(invitationId).expect(200);
    await resendInvitation(invitationId).expect(200);

    const mails = await server.takeMails(invitation.email);
    expect(mails).toHaveLength(1);
    await signUp(server, { ...invitation, invitationCode: getCode(mails[0]) }).expect(201);
  });

  test('resends nothing to a member who has joined', async () => {
    await signUp(server, invitation).expect(201);

    await resendInvitation(createId()).expect(200);

    expect(await server.takeMails(invitation.email)).toEqual([]);
  });

  test('invites a restored member who never joined again', async () => {
    await admin.api.delete(`/members/${invitation.member.id}`).expect(204);

    const { body } = await admin.api.post(`/members/${invitation.member.id}/restore`).expect(200);

    expect(body.status).toBe('invited');
    expect(await server.takeMails(invitation.email)).toHaveLength(1);
  });
});

describe('joining', () => {
  test('activates the invited member', async () => {
    const { body } = await signUp(server, invitation).expect(201);

    expect(body.member).toEqual({
      ...invitation.member,
      userId: expect.any(String),
      name: 'Ada Visser',
      status: 'active',
    });
  });

  test('accepts a code typed in lowercase with a space', async () => {
    const invitationCode = invitation.invitationCode.toLowerCase().replace(/^.{5}/, '$& ');

    const response = await signUp(server, { ...invitation, invitationCode });

    expect(response.status).toBe(201);
  });

  test('does not join an invited address without its code', async () => {
    const { body } = await signUp(server, { email: invitation.email }).expect(201);

    const memberships = await server.connect(body).api.get('/account/memberships');
    expect(memberships.body).toMatchObject([{ organizationName: 'Visser Surveys' }]);
  });

  test.each([
    ['a wrong code', { invitationCode: 'ABCDEFGHJK' }],
    ['the code of another address', { email: createEmail() }],
  ])('refuses %s and creates no account', async (_description, overrides) => {
    const request = { ...invitation, ...overrides };

    const response = await signUp(server, request);

    expect(getRefusal(response)).toBe('422 invalid_invitation');
    expect((await signUp(server, { email: request.email })).status).toBe(201);
  });

  test('refuses a code after 7 days', async () => {
    await server.query(`UPDATE invitations SET expires_at = expires_at - interval '7 days'`);

    const response = await signUp(server, invitation);

    expect(getRefusal(response)).toBe('422 invalid_invitation');
  });

  test('refuses a used code', async () => {
    await signUp(server, invitation).expect(201);

    const responses = [await signUp(server, invitation), await signIn(server, invitation)];

    expect(responses.map(getRefusal)).toEqual(['422 invalid_invitation', '422 invalid_invitation']);
  });

  test('refuses the code of a removed member', async () => {
    await admin.api.delete(`/members/${invitation.member.id}`).expect(204);

    const response = await signUp(server, invitation);

    expect(getRefusal(response)).toBe('422 invalid_invitation');
  });

  test('keeps the code valid when its address already has an account', async () => {
    await signUp(server, { email: invitation.email }).expect(201);

    const response = await signUp(server, invitation);

    expect(getRefusal(response)).toBe('422 email_in_use');
    expect((await signIn(server, invitation)).status).toBe(200);
  });
});
