import { FAULT_SWITCH_PATH } from '@bargemark/dev/faults/faultInjection';
import { seedStore } from '@bargemark/dev/memoryServer/seedStore';
import { TEST_LOGINS } from '@bargemark/dev/seed/testLogins';
import { signIn } from '@bargemark/server/__tests__/support/accounts';
import { createApiClient, getRefusal } from '@bargemark/server/__tests__/support/apiClient';

import { setUpMemoryServer } from './support/servers';

const server = setUpMemoryServer();

beforeAll(() => seedStore(server.dependencies));
afterEach(() => server.api.put(FAULT_SWITCH_PATH).send({ mode: 'none' }).expect(200));

async function createSignedInClient(login) {
  return createApiClient(server.url, (await signIn(server, login).expect(200)).body);
}

test.each(Object.values(TEST_LOGINS))('lets $email sign in and see surveys', async (login) => {
  const api = await createSignedInClient(login);

  const { body } = await api.get('/sync').expect(200);

  expect(body.surveys).not.toEqual([]);
});

test('refuses and reports a route that it lacks', async () => {
  const api = await createSignedInClient(TEST_LOGINS.broker);

  const response = await api.get('/account/memberships');

  expect(getRefusal(response)).toBe('404 not_found');
  expect(server.onMissingRoute).toHaveBeenLastCalledWith(
    'the in-memory server has no route GET /account/memberships; use npm run dev',
  );
});

test('does not ask for an access token on a public route that it lacks', async () => {
  const response = await server.api.post('/auth/password-reset').send(TEST_LOGINS.broker);

  expect(getRefusal(response)).toBe('404 not_found');
});

test('injects the fault that the switch sets', async () => {
  const api = await createSignedInClient(TEST_LOGINS.admin);

  await server.api.put(FAULT_SWITCH_PATH).send({ mode: 'refuse' });

  expect(getRefusal(await api.put('/organization').send({}))).toBe('403 forbidden');
});
