import { systemClock } from '@bargemark/mobile/core/device/systemClock';
import { writeStoredSession } from '@bargemark/mobile/core/session/storedSession';
import { screen } from '@testing-library/react-native';

import { joinOrganization, openTab, signUp } from '../support/accountActions';
import { closeApp, getMemberContext, launchApp, launchAppAs } from '../support/app';
import { enterDrafts, startSurvey } from '../support/editorActions';
import { createFirm, createServerSurvey } from '../support/firm';
import { createAxios } from '../support/http';
import { createEmailAddress } from '../support/mailedCodes';
import { createExpiredAccessToken } from '../support/server/testControl';
import type { TestDevice } from '../support/testDevice';
import { chooseOption, enterText, pressButton, signWithButton } from '../support/userActions';

const THREE_HOURS_MS = 3 * 3_600_000;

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

test('check 9: reopened 3 hours later, the app shows the survey list without a password', async () => {
  const firm = await createFirm();
  const { member, refreshToken } = firm.broker;
  const device = await launchAppAs(firm.broker);
  await closeApp();
  await createServerSurvey(firm, 'submitted');
  // The server's clock is shared with other tests, so the stored token is exchanged for an old one.
  const accessToken = await createExpiredAccessToken(refreshToken);
  await writeStoredSession(device, { memberId: member.id, accessToken, refreshToken });
  const clock = { ...systemClock, getCurrentTime: () => new Date(Date.now() + THREE_HOURS_MS) };

  await launchApp({ ...device, clock });

  expect(await screen.findByRole('button', { name: /RB 204/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
});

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
