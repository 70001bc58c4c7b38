import { FAULT_SWITCH_PATH } from '@bargemark/dev/faults/faultInjection';
import { seedStore } from '@bargemark/dev/memoryServer/seedStore';
import { TEST_LOGINS } from '@bargemark/dev/seed/testLogins';
import { signIn } from '@bargemark/server/__tests__/support/accounts';
import { createApiClient, getRefusal } from '@bargemark/server/__tests__/support/apiClient';

import { closePhones, Phone } from '../sync/support/phone';
import { addPhoto, createDraft } from '../sync/support/surveyActions';

import { createFirm } from './support/accounts';
import { setUpMemoryServer } from './support/servers';

const server = setUpMemoryServer();

beforeAll(() => seedStore(server.dependencies));
afterEach(closePhones);
afterEach(() => server.api.put(FAULT_SWITCH_PATH).send({ mode: 'none' }).expect(200));

async function createSignedInClient(login) {
  return createApiClient(server.url, (await signIn(server, login).expect(200)).body);
}

test.each(Object.values(TEST_LOGINS))('lets $email sign in and see surveys', async (login) => {
  const api = await createSignedInClient(login);

  const { body } = await api.get('/sync').expect(200);

  expect(body.surveys).not.toEqual([]);
});

test('lets the app sync a survey with a photo', async () => {
  const firm = await createFirm(server);
  const phone = new Phone();
  phone.device.axios.defaults.baseURL = server.url;
  await phone.signIn(firm.surveyor);
  await phone.syncNow();

  await addPhoto(phone, await createDraft(phone, firm));
  await phone.syncNow();

  expect(await phone.listSurveys()).toMatchObject([
    { syncState: 'synced', cargoTonnes: 1000, photos: [{ remoteKey: expect.any(String) }] },
  ]);
});

test('accepts the push token that the app sends after a sign-in', async () => {
  const api = await createSignedInClient(TEST_LOGINS.broker);

  const { body } = await api.put('/account/push-token').send({ pushToken: 'token' });

  expect(body).toMatchObject({ role: 'broker', pushToken: 'token' });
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
