import { createId } from '../../../domain/__tests__/builders';
import { deleteExpiredRateLimits } from '../../src/auth/rateLimits';
import { createEmail, putMember, signIn, signUp } from '../support/accounts';
import { getRefusal } from '../support/apiClient';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ variables: { TRUST_PROXY: 'loopback' } });

let admin;
beforeEach(async () => {
  await server.query('DELETE FROM rate_limits');
  admin = await server.createAccount({ role: 'admin' });
});

function failSignIns(count) {
  const credentials = { email: admin.email, password: 'wrong' };
  return Promise.all(Array.from({ length: count }, () => signIn(server, credentials)));
}

function setEventCount(count) {
  return server.query('UPDATE rate_limits SET points = $1', [count]);
}

function advanceMinutes(minutes) {
  return server.query('UPDATE rate_limits SET expire = expire - $1', [minutes * 60_000]);
}

describe('failed sign-ins', () => {
  test('block the right password after 10 failures', async () => {
    await failSignIns(10);

    const response = await signIn(server, admin);

    expect(getRefusal(response)).toBe('429 rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('reveal only 10 results of a concurrent burst', async () => {
    const responses = await failSignIns(15);

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  test('do not block the same address from another IP address', async () => {
    await failSignIns(10);

    const response = await signIn(server, admin).set('X-Forwarded-For', '192.0.2.7');

    expect(response.status).toBe(200);
  });

  test('are forgotten after 15 minutes', async () => {
    await failSignIns(10);

    await advanceMinutes(15);

    expect((await signIn(server, admin)).status).toBe(200);
  });

  test('do not include successful ones', async () => {
    const responses = await Promise.all(Array.from({ length: 12 }, () => signIn(server, admin)));

    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  });
});

test('allows 100 sign-ups and password resets an hour', async () => {
  await signUp(server).expect(201);
  await setEventCount(99);
  await signUp(server).expect(201);

  const signUpResponse = await signUp(server);
  const resetResponse = await server.api.post('/auth/password-reset').send({ email: admin.email });

  expect(getRefusal(signUpResponse)).toBe('429 rate_limited');
  expect(getRefusal(resetResponse)).toBe('429 rate_limited');
});

test('allows 200 invitations a day, and creates no member beyond them', async () => {
  const inviteBroker = () =>
    putMember(admin, { id: createId(), email: createEmail(), role: 'broker' });
  await inviteBroker().expect(200);
  await setEventCount(199);
  await inviteBroker().expect(200);

  const response = await inviteBroker();

  expect(getRefusal(response)).toBe('429 rate_limited');
  expect((await admin.api.get('/members')).body).toHaveLength(3);
});

test('deletes only expired counters', async () => {
  await failSignIns(1);
  await signUp(server).expect(201);
  await advanceMinutes(16);

  await deleteExpiredRateLimits(server.dependencies.pool);

  const { rows } = await server.query('SELECT key FROM rate_limits');
  expect(rows).toEqual([{ key: expect.stringContaining('sign-ups') }]);
});
