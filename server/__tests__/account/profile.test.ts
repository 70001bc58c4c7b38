import {
  putMember,
  refreshSession,
  signIn,
  signOut,
  signUp,
  startSecondSession,
} from '../support/accounts';
import { getRefusal, pullPage } from '../support/apiClient';
import { createFirm, createSurvey } from '../support/firm';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let firm;
beforeEach(async () => {
  firm = await createFirm(server);
});

test('syncs a new name, and keeps the old one in signed surveys', async () => {
  const survey = await createSurvey(firm, 'approved');
  const { cursor } = await pullPage(firm.admin);

  await firm.surveyor.api.put('/account').send({ name: 'Marta Smit' }).expect(200);

  expect((await pullPage(firm.admin, cursor)).members).toMatchObject([{ name: 'Marta Smit' }]);
  expect((await pullPage(firm.admin)).surveys).toEqual([survey]);
});

test('signs out the other devices and not the calling one', async () => {
  const secondSession = await startSecondSession(server, firm.surveyor);

  await firm.surveyor.api.delete('/account/other-sessions').expect(204);

  expect(getRefusal(await refreshSession(server, secondSession))).toBe('401 invalid_refresh_token');
  expect((await refreshSession(server, firm.surveyor)).status).toBe(200);
});

describe('PUT /account/password', () => {
  const newPassword = 'a new long password';

  function changePassword(currentPassword) {
    return firm.surveyor.api.put('/account/password').send({ currentPassword, newPassword });
  }

  test('replaces the password and signs out only the other devices', async () => {
    const secondSession = await startSecondSession(server, firm.surveyor);

    await changePassword(firm.surveyor.password).expect(204);

    expect((await signIn(server, { ...firm.surveyor, password: newPassword })).status).toBe(200);
    expect((await refreshSession(server, firm.surveyor)).status).toBe(200);
    expect((await refreshSession(server, secondSession)).status).toBe(401);
  });

  test('refuses a wrong current password', async () => {
    const response = await changePassword('wrong');

    expect(getRefusal(response)).toBe('401 invalid_credentials');
  });
});

describe('PUT /account/push-token', () => {
  function registerToken(session, pushToken) {
    return session.api.put('/account/push-token').send({ pushToken }).expect(200);
  }

  test('stores a token that its device clears by signing out', async () => {
    const secondSession = await startSecondSession(server, firm.broker);
    await registerToken(secondSession, 'token-a');
    const { cursor, members } = await pullPage(firm.broker);

    await signOut(server, secondSession);

    expect(members).toMatchObject([{ pushToken: 'token-a' }]);
    expect((await pullPage(firm.broker, cursor)).members).toMatchObject([{ pushToken: null }]);
  });

  test("keeps another device's token at sign-out", async () => {
    const secondSession = await startSecondSession(server, firm.broker);
    await registerToken(secondSession, 'token-a');
    await registerToken(firm.broker, 'token-b');

    await signOut(server, secondSession);

    expect((await pullPage(firm.broker)).members).toMatchObject([{ pushToken: 'token-b' }]);
  });

  test('clears the token when it is null', async () => {
    await registerToken(firm.broker, 'token-a');

    const { body } = await registerToken(firm.broker, null);

    expect(body.pushToken).toBeNull();
  });

  test('hides the token from the admin', async () => {
    await registerToken(firm.broker, 'token-a');

    const page = await pullPage(firm.admin);
    const update = await putMember(firm.admin, firm.broker.member).expect(200);

    expect(JSON.stringify([page, update.body])).not.toContain('token-a');
  });
});

describe('POST /account/delete', () => {
  function deleteAccount({ api, password }) {
    return api.post('/account/delete').send({ password });
  }

  test('ends the sessions and frees the address', async () => {
    await deleteAccount(firm.surveyor).expect(204);

    expect((await refreshSession(server, firm.surveyor)).status).toBe(401);
    expect((await signIn(server, firm.surveyor)).status).toBe(401);
    expect((await signUp(server, { email: firm.surveyor.email })).status).toBe(201);
  });

  test("keeps signed surveys with the signer's name", async () => {
    const survey = await createSurvey(firm, 'approved');

    await deleteAccount(firm.surveyor).expect(204);

    expect((await pullPage(firm.admin)).surveys).toEqual([survey]);
  });

  test('refuses a wrong password', async () => {
    const response = await deleteAccount({ ...firm.surveyor, password: 'wrong' });

    expect(getRefusal(response)).toBe('401 invalid_credentials');
  });

  test('refuses the last admin of an organization that has other members', async () => {
    const response = await deleteAccount(firm.admin);

    expect(getRefusal(response)).toBe('422 last_admin');
    expect((await refreshSession(server, firm.admin)).status).toBe(200);
  });

  test('accepts an admin who is the only member', async () => {
    const admin = await server.createAccount({ role: 'admin' });

    const response = await deleteAccount(admin);

    expect(response.status).toBe(204);
  });
});
