import { screen } from '@testing-library/react-native';

import { joinOrganization, openTab, signUp } from '../support/accountActions';
import { getMemberContext, launchApp } from '../support/app';
import { enterDrafts, startSurvey } from '../support/editorActions';
import { createEmailAddress } from '../support/mailedCodes';
import type { TestDevice } from '../support/testDevice';
import { chooseOption, enterText, pressButton, signWithButton } from '../support/userActions';

async function addClient() {
  await pressButton('Add a client');
  await enterText('Client name', 'Delta Grain');
  await pressButton('Save');
}

async function addBarge() {
  await pressButton('Add a barge');
  await enterText('Barge name', 'RB 204');
  await enterText('Length', '76,5');
  await enterText('Breadth', '11.4');
  await enterText('Depth', '4');
  await pressButton('Save');
}

async function importTable({ documentPicker }: TestDevice) {
  documentPicker.setNextDocument('rb204.csv', Buffer.from('cm;m³\n100;500\n200;1500\n'));
  await pressButton('Import table');
  await pressButton('Choose a file');
  await pressButton('Save table');
  await screen.findByRole('button', { name: 'Edit rows' });
  await pressButton('Back');
}

async function inviteMember(roleName: string) {
  const email = createEmailAddress();
  await pressButton(`Invite a ${roleName}`);
  await enterText('E-mail', email);
  if (roleName === 'client approver') await chooseOption('Client', 'Delta Grain');
  await pressButton('Send invitation');
  await screen.findByRole('header', { name: 'Admin' });
  return email;
}

/** Lets the running app finish uploading, then joins on another phone. */
async function joinOnNewPhone(name: string, email: string) {
  await getMemberContext().sync.syncAllItems();
  await launchApp();
  await joinOrganization({ name, email });
}

test('a new firm gets from sign-up to its first approved survey', async () => {
  const adminDevice = await launchApp();
  await signUp();
  await openTab('Admin');
  await addClient();
  await addBarge();
  await importTable(adminDevice);
  const surveyorEmail = await inviteMember('surveyor');
  const brokerEmail = await inviteMember('broker');
  const approverEmail = await inviteMember('client approver');

  await joinOnNewPhone('Sam Surveyor', surveyorEmail);
  await startSurvey();
  await enterDrafts('1.5');
  await signWithButton('Sign and Submit');
  await joinOnNewPhone('Bo Broker', brokerEmail);
  await pressButton(/RB 204/);
  await signWithButton('Forward');
  await joinOnNewPhone('Cleo Client', approverEmail);
  await pressButton(/RB 204/);
  await signWithButton('Approve');
  await getMemberContext().sync.syncAllItems();

  await launchApp(adminDevice);
  const surveyCard = await screen.findByRole('button', { name: /RB 204/ });
  expect(surveyCard).toHaveTextContent(/1,000\.00 t.*Approved/);
});
