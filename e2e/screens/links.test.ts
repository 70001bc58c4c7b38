import { screen } from '@testing-library/react-native';

import { signIn, signOut } from '../support/accountActions';
import { getMemberContext, launchApp, launchAppAs } from '../support/app';
import { createFirm, createServerSurvey } from '../support/firm';
import { openUrl, setLaunchUrl } from '../support/links';
import { createEmailAddress, createInvitation } from '../support/mailedCodes';
import { createAccount } from '../support/server/testControl';
import { createTestDevice } from '../support/testDevice';
import { enterText, pressButton } from '../support/userActions';

afterEach(() => setLaunchUrl(null));

test('an invitation link that starts the app lets a new account join', async () => {
  const admin = await createAccount({ role: 'admin', name: 'Ada Admin' });
  const email = createEmailAddress();
  setLaunchUrl((await createInvitation(admin, email, 'broker')).link);
  await launchApp();

  await enterText('Your name', 'Bo Broker');
  await enterText('Password', 'a long password');
  await pressButton('Create account');

  await screen.findByText('No surveys yet');
  const { member } = getMemberContext().membershipStore.getState();
  expect(member).toMatchObject({ email, orgId: admin.member.orgId, role: 'broker' });
});

test('an invitation link lets an existing account sign in and join', async () => {
  const admin = await createAccount({ role: 'admin', name: 'Ada Admin' });
  const broker = await createAccount({ role: 'broker', name: 'Bo Broker' });
  const { link } = await createInvitation(admin, broker.email, 'broker');
  await launchApp();
  await screen.findByText('Sign in');

  openUrl(link);
  await pressButton('I already have an account');
  await enterText('Password', broker.password);
  await pressButton('Sign in and join');

  await screen.findByText('No surveys yet');
  expect(getMemberContext().membershipStore.getState().member.orgId).toBe(admin.member.orgId);
});

test('a signed-in owner joins by link, and the link stays closed after the switch', async () => {
  const owner = await createAccount({ role: 'admin', name: 'Ada Admin' });
  setLaunchUrl((await createInvitation(owner, owner.email, 'surveyor')).link);
  await launchApp(createTestDevice(), owner);

  await pressButton('Join');
  await pressButton(/Surveyor/);
  await screen.findByText('Switch membership?');
  await pressButton('Switch');

  expect(await screen.findByRole('button', { name: 'New survey' })).toBeOnTheScreen();
});

test('warns a signed-in member about an invitation for another address', async () => {
  await launchAppAs(await createAccount({ role: 'broker', name: 'Bo Broker' }));

  openUrl('bargemark://join?code=ABCDEFGHJK&email=other%40example.com');

  expect(await screen.findByText(/It works only for other@example.com/)).toBeOnTheScreen();
});

test('a survey link that was opened while signed out leads to the survey', async () => {
  const firm = await createFirm();
  const survey = await createServerSurvey(firm, 'submitted');
  setLaunchUrl(`bargemark://surveys/${survey.id}`);
  await launchApp();

  await signIn(firm.broker);

  expect(await screen.findByText(`Survey ${survey.surveyNumber}`)).toBeOnTheScreen();
});

test('a survey link does not reopen after the next sign-in', async () => {
  const firm = await createFirm();
  const survey = await createServerSurvey(firm, 'submitted');
  setLaunchUrl(`bargemark://surveys/${survey.id}`);
  await launchApp();
  await signIn(firm.broker);
  await pressButton('Back');

  await signOut();
  await signIn(firm.broker);

  expect(await screen.findByRole('header', { name: 'Surveys' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
});
