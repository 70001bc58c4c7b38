import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { chooseRadio, openAdminScreen, waitForUpload } from '../support/adminActions';
import { createFirm } from '../support/firm';
import { createEmailAddress } from '../support/mailedCodes';
import { createAccount } from '../support/server/testControl';
import { enterText, pressButton } from '../support/userActions';

/** Opens the admin's own membership, offline, in a firm that has a second admin. */
async function openOwnMembership() {
  const firm = await createFirm();
  await createAccount({ orgId: firm.orgId, role: 'admin', name: 'Otto Owner' });
  const device = await openAdminScreen(firm, /^Members/);
  device.connectivity.setOnline(false);
  await pressButton(/Ada Admin/);
}

test('shows an offline invitation as Pending, and as Error once the server refuses it', async () => {
  const firm = await createFirm();
  const email = createEmailAddress();
  const device = await openAdminScreen(firm, /^Members/);
  device.connectivity.setOnline(false);
  await pressButton('Invite member');
  await enterText('E-mail', email);
  await pressButton('Send invitation');
  await screen.findByText('Pending');

  await firm.adminApi.put(`/members/${randomUUID()}`, { email, role: 'surveyor' });
  device.connectivity.setOnline(true);

  expect(await screen.findByText('Error')).toBeOnTheScreen();
});

test('takes an admin who changes their own role to the survey list', async () => {
  await openOwnMembership();

  await chooseRadio(/^Surveyor/);
  await pressButton('Save');
  await pressButton('Change my role');

  expect(await screen.findByRole('button', { name: 'New survey' })).toBeOnTheScreen();
});

test('takes an admin who removes themselves to the survey list', async () => {
  await openOwnMembership();

  await pressButton(/Remove member/);
  await pressButton('Remove');

  expect(await screen.findByRole('header', { name: 'Surveys' })).toBeOnTheScreen();
});

test('says what uses a client that cannot be deleted', async () => {
  await openAdminScreen(await createFirm(), /^Clients/);
  await pressButton(/Delta Grain/);

  await pressButton(/Delete client/);

  expect(await screen.findByText(/Used by 1 client approver/)).toBeOnTheScreen();
});

test('creates one client on a double tap', async () => {
  const firm = await createFirm();
  await openAdminScreen(firm, /^Clients/);
  await pressButton('Add client');
  await enterText('Client name', 'Quarry Line');
  const saveButton = await screen.findByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitForUpload('Client saved');
  const { data: clients } = await firm.adminApi.get('/clients');
  expect(clients).toMatchObject([{ name: 'Delta Grain' }, { name: 'Quarry Line' }]);
});

test('saves the address and the send-back mode', async () => {
  const firm = await createFirm();
  await openAdminScreen(firm, /^Settings/);

  await enterText('Address', 'Hafenstraße 1\nDuisburg');
  await chooseRadio(/^Reject/);
  await pressButton('Save');

  await waitForUpload('Settings saved');
  const { organization } = (await firm.adminApi.get('/sync')).data;
  expect(organization).toMatchObject({
    address: 'Hafenstraße 1\nDuisburg',
    sendBackMode: 'reject',
  });
});
