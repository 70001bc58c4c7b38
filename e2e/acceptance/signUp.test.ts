import { screen } from '@testing-library/react-native';

import { signUp } from '../support/accountActions';
import { launchApp } from '../support/app';
import { createAxios } from '../support/http';

test('check 1: a new account is admin of an empty organization', async () => {
  await launchApp();

  const credentials = await signUp({ organizationName: 'Waal Surveys' });

  expect(await screen.findByText('No surveys yet')).toBeOnTheScreen();
  const { data: session } = await createAxios().post('/auth/login', credentials);
  expect((await createAxios(session).get('/sync')).data).toMatchObject({
    organization: { name: 'Waal Surveys' },
    members: [{ email: credentials.email, role: 'admin' }],
    clients: [],
    barges: [],
    surveys: [],
  });
});
