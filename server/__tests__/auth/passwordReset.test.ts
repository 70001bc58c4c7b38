import { findUserByEmail } from '../../src/account/queries';
import { startSession } from '../../src/auth/sessions';
import { createEmail, refreshSession, signIn } from '../support/accounts';
import { getCode, getRefusal } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const NEW_PASSWORD = 'a new long password';
const server = setUpServer();

let account;
beforeEach(async () => {
  account = await server.createAccount({ role: 'admin' });
});

async function requestCode(email) {
  await server.api.post('/auth/password-reset').send({ email }).expect(204);
  const [mail] = await server.takeMails(email);
  return mail && getCode(mail);
}

function confirmReset(email, code) {
  return server.api
    .post('/auth/password-reset/confirm')
    .send({ email, code, password: NEW_PASSWORD });
}

test('replaces the password', async () => {
  const code = await requestCode(account.email);

  await confirmReset(account.email, code).expect(204);

  expect((await signIn(server, account)).status).toBe(401);
  expect((await signIn(server, { ...account, password: NEW_PASSWORD })).status).toBe(200);
});

test('allows a sign-in at once after too many wrong passwords', async () => {
  const wrongCredentials = { email: account.email, password: 'wrong' };
  await Promise.all(Array.from({ length: 10 }, () => signIn(server, wrongCredentials)));

  await confirmReset(account.email, await requestCode(account.email)).expect(204);

  expect((await signIn(server, { ...account, password: NEW_PASSWORD })).status).toBe(200);
});

test('revokes every session', async () => {
  await confirmReset(account.email, await requestCode(account.email)).expect(204);

  expect(getRefusal(await refreshSession(server, account))).toBe('401 invalid_refresh_token');
});

test('starts no session for a sign-in that checked the old password before the reset', async () => {
  const user = await findUserByEmail(server.dependencies.pool, account.email);
  await confirmReset(account.email, await requestCode(account.email)).expect(204);

  const session = startSession(server.dependencies, user, account.member);

  await expect(session).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('answers 204 for an unknown address and sends nothing', async () => {
  const code = await requestCode(createEmail());

  expect(code).toBeUndefined();
});

test("refuses another account's code", async () => {
  const otherAccount = await server.createAccount({ role: 'admin' });

  const response = await confirmReset(account.email, await requestCode(otherAccount.email));

  expect(getRefusal(response)).toBe('422 invalid_reset_code');
});

test('refuses an expired code', async () => {
  const code = await requestCode(account.email);
  await server.query(`UPDATE password_resets SET expires_at = expires_at - interval '1 hour'`);

  const response = await confirmReset(account.email, code);

  expect(getRefusal(response)).toBe('422 invalid_reset_code');
});

test('refuses every earlier code once one is used', async () => {
  const usedCode = await requestCode(account.email);
  const unusedCode = await requestCode(account.email);

  await confirmReset(account.email, usedCode).expect(204);

  expect(getRefusal(await confirmReset(account.email, usedCode))).toBe('422 invalid_reset_code');
  expect(getRefusal(await confirmReset(account.email, unusedCode))).toBe('422 invalid_reset_code');
});
