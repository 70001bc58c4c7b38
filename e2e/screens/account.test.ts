import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, signIn } from '../support/accountActions';
import { launchApp, launchAppAs } from '../support/app';
import { createFirm } from '../support/firm';
import { createAxios } from '../support/http';
import { createEmailAddress, waitForResetCode } from '../support/mailedCodes';
import { createAccount } from '../support/server/testControl';
import { createTestDevice } from '../support/testDevice';
import { enterText, pressButton } from '../support/userActions';

async function openProfile() {
  const account = await createAccount({ role: 'broker', name: 'Bo Broker' });
  const device = await launchAppAs(account);
  await openTab('Profile');
  return { account, device };
}

function postLogin({ email, password }: { email: string; password: string }) {
  return createAxios().post('/auth/login', { email, password }, { validateStatus: null });
}

describe('signed out', () => {
  test('refuses a wrong invitation code and keeps the input', async () => {
    await launchApp();

    await pressButton('Join with a code');
    await enterText('Invitation code', 'WRONGCODE2');
    await enterText('Your name', 'Bo Broker');
    await enterText('E-mail', createEmailAddress());
    await enterText('Password', 'a long password');
    await pressButton('Create account');

    expect(await screen.findByText(/The invitation code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Bo Broker');
  });

  test('tells a removed member that the account has no membership', async () => {
    const firm = await createFirm();
    await firm.adminApi.delete(`/members/${firm.broker.member.id}`);
    await launchApp();

    await signIn(firm.broker);

    expect(await screen.findByText(/no longer a member of any organization/)).toBeOnTheScreen();
  });

  test('offers to sign in again when the stored session is unreadable', async () => {
    const device = createTestDevice();
    device.flagStorage.setReadError(new Error('The storage is unreadable'));
    await launchApp(device);

    await pressButton('Sign in again');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('resets the password with the e-mailed code', async () => {
    const { email } = await createAccount({ role: 'broker', name: 'Bo Broker' });
    await launchApp();
    await enterText('E-mail', email);

    await pressButton('Forgot password?');
    await pressButton('Send code');
    await enterText('Reset code', await waitForResetCode(email));
    await enterText('New password', 'my new password');
    await pressButton('Set new password');
    await signIn({ email, password: 'my new password' });

    expect(await screen.findByText('No surveys yet')).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  test('changes the name', async () => {
    const { account } = await openProfile();

    await pressButton('Change name');
    await enterText('Your name', ' Bo van Dijk ');
    await pressButton('Save name');

    expect(await screen.findByText('Bo van Dijk')).toBeOnTheScreen();
    expect((await postLogin(account)).data.member.name).toBe('Bo van Dijk');
  });

  test('changes the password once the current one is right', async () => {
    const { account } = await openProfile();
    await pressButton('Change password');
    await enterText('New password', 'my new password');
    await enterText('Current password', 'a wrong password');
    await pressButton('Save password');
    await screen.findByText(/That is not your current password/);

    await enterText('Current password', account.password);
    await pressButton('Save password');

    await screen.findByText('Password changed');
    expect((await postLogin({ ...account, password: 'my new password' })).status).toBe(200);
  });

  test('turns the notification e-mails off', async () => {
    const { account } = await openProfile();

    fireEvent.press(await screen.findByRole('switch', { checked: true }));

    await waitFor(async () => {
      const { data: members } = await createAxios(account).get('/members');
      expect(members).toMatchObject([{ emailNotifications: false }]);
    });
    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  test('leaves the e-mail switch on and says why while offline', async () => {
    const { device } = await openProfile();
    device.connectivity.setOnline(false);

    fireEvent.press(await screen.findByRole('switch'));

    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });

  test('signs out the other devices and not this one', async () => {
    const { account } = await openProfile();
    const { data: otherSession } = await postLogin(account);

    await pressButton('Sign out other devices');
    await pressButton('Sign them out');

    await screen.findByText('Your other devices are signed out');
    await expect(createAxios(otherSession).get('/sync')).rejects.toMatchObject({ status: 401 });
    await expect(createAxios(account).get('/sync')).resolves.toMatchObject({ status: 200 });
  });

  test('deletes the account after a confirmation', async () => {
    const { account } = await openProfile();

    await pressButton('Delete account');
    await enterText('Password', account.password);
    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await screen.findByText('Your account is deleted');
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect((await postLogin(account)).status).toBe(401);
  });
});
