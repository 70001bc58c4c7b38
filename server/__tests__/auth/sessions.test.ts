import jwt from 'jsonwebtoken';

import {
  createEmail,
  refreshSession,
  signIn,
  signOut,
  signUp,
  startSecondSession,
} from '../support/accounts';
import { getRefusal, pullPage } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

describe('POST /auth/signup', () => {
  test('makes the new user the admin of an empty organization', async () => {
    const { body } = await signUp(server, { role: 'broker' }).expect(201);

    expect(body.member).toMatchObject({ role: 'admin', name: 'Ada Visser', status: 'active' });
    expect(await pullPage(server.connect(body))).toMatchObject({
      organization: { name: 'Visser Surveys', sendBackMode: 'return' },
      members: [body.member],
      surveys: [],
    });
  });

  test('refuses an address that differs from a known one only in case and spaces', async () => {
    const { email } = await server.createAccount({ role: 'admin' });

    const response = await signUp(server, { email: ` ${email.toUpperCase()} ` });

    expect(getRefusal(response)).toBe('422 email_in_use');
  });

  test('creates one account from concurrent requests', async () => {
    const email = createEmail();

    const responses = await Promise.all([signUp(server, { email }), signUp(server, { email })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test.each([
    ['a password of 9 characters', { password: 'a'.repeat(9) }],
    ['a password of 5 emoji', { password: '🚢'.repeat(5) }],
    ['a password of 74 bytes', { password: 'é'.repeat(37) }],
    ['a blank name', { name: ' ' }],
    ['no organization', { organizationName: undefined }],
    ['an organization and a code', { organizationName: 'Firm', invitationCode: 'CODE' }],
  ])('refuses %s', async (_description, overrides) => {
    const response = await signUp(server, overrides);

    expect(getRefusal(response)).toBe('400 invalid_request');
  });

  test('stores neither the password nor the refresh token', async () => {
    const password = 'correct horse battery';

    const { body } = await signUp(server, { password }).expect(201);

    const { rows } = await server.query('SELECT users::text, sessions::text FROM users, sessions');
    expect(JSON.stringify(rows)).not.toContain(password);
    expect(JSON.stringify(rows)).not.toContain(body.refreshToken);
  });
});

describe('POST /auth/login', () => {
  test('ignores the case and surrounding spaces of the address', async () => {
    const { email, member } = await server.createAccount({ role: 'admin' });

    const { body } = await signIn(server, { email: ` ${email.toUpperCase()} ` }).expect(200);

    expect(body.member).toEqual(member);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { email } = await server.createAccount({ role: 'admin' });

    const wrongPassword = await signIn(server, { email, password: 'wrong' });
    const unknownAddress = await signIn(server, { email: createEmail() });

    expect(getRefusal(wrongPassword)).toBe('401 invalid_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('refuses a password that matches only in the 72 bytes that bcrypt reads', async () => {
    const credentials = { email: createEmail(), password: 'a'.repeat(72) };
    await signUp(server, credentials).expect(201);

    const response = await signIn(server, { ...credentials, password: 'a'.repeat(73) });

    expect(getRefusal(response)).toBe('401 invalid_credentials');
  });
});

describe('access tokens', () => {
  test('last 15 minutes', async () => {
    const { accessToken } = await server.createAccount({ role: 'admin' });

    const { exp, iat } = jwt.decode(accessToken);

    expect(exp - iat).toBe(900);
  });

  test.each([
    ['missing', () => ''],
    ['expired', (sub, secret) => jwt.sign({ sub }, secret, { expiresIn: -1 })],
    ['signed with another secret', (sub) => jwt.sign({ sub }, 'another secret')],
    ['unsigned', (sub) => jwt.sign({ sub }, null, { algorithm: 'none' })],
  ])('are refused when %s', async (_description, createToken) => {
    const { sub } = jwt.decode((await server.createAccount({ role: 'admin' })).accessToken);
    const accessToken = createToken(sub, server.dependencies.config.jwtSecret);

    const response = await server.connect({ accessToken }).api.get('/sync');

    expect(getRefusal(response)).toBe('401 invalid_access_token');
  });
});

describe('POST /auth/refresh', () => {
  test('accepts the same refresh token again, so a lost response is harmless', async () => {
    const account = await server.createAccount({ role: 'admin' });
    await refreshSession(server, account).expect(200);

    const { body } = await refreshSession(server, account).expect(200);

    expect((await pullPage(server.connect(body))).members).toEqual([account.member]);
  });
});

describe('POST /auth/logout', () => {
  test('revokes both tokens at once', async () => {
    const account = await server.createAccount({ role: 'admin' });

    await signOut(server, account).expect(204);

    expect(getRefusal(await account.api.get('/sync'))).toBe('401 invalid_access_token');
    expect(getRefusal(await refreshSession(server, account))).toBe('401 invalid_refresh_token');
  });

  test('can be repeated, and leaves other devices signed in', async () => {
    const account = await server.createAccount({ role: 'admin' });
    const secondSession = await startSecondSession(server, account);

    await signOut(server, account).expect(204);
    await signOut(server, account).expect(204);

    expect((await secondSession.api.get('/sync')).status).toBe(200);
  });
});
