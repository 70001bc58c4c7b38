import { systemClock } from '@bargemark/mobile/core/device/systemClock';
import { writeStoredSession } from '@bargemark/mobile/core/session/storedSession';
import { screen } from '@testing-library/react-native';

import { closeApp, launchApp, launchAppAs } from '../support/app';
import { enterDrafts } from '../support/editorActions';
import { createFirm, createServerSurvey, fetchServerSurveys } from '../support/firm';
import { createExpiredAccessToken } from '../support/server/testControl';
import { enterText, pressButton, signWithButton } from '../support/userActions';

const THREE_HOURS_MS = 3 * 3_600_000;

test('check 7: a survey returned offline is Returned on the server and can be resubmitted', async () => {
  const firm = await createFirm({ sendBackMode: 'return' });
  await createServerSurvey(firm, 'submitted');
  const { connectivity } = await launchAppAs(firm.broker);
  connectivity.setOnline(false);

  await pressButton(/RB 204/);
  await pressButton('Return to Surveyor');
  await enterText('Comment', 'Read the marks again.');
  await pressButton('Return to Surveyor');
  await screen.findByText('Pending');
  expect(screen.getAllByText('Returned')).not.toHaveLength(0);

  connectivity.setOnline(true);
  await screen.findByText('Synced');
  expect(await fetchServerSurveys(firm)).toMatchObject([{ status: 'returned' }]);

  await launchAppAs(firm.surveyor);
  await pressButton(/RB 204/);
  await enterDrafts('1.6');
  await signWithButton('Sign and Submit');
  await screen.findByText('Synced');
  expect(await fetchServerSurveys(firm)).toMatchObject([
    { status: 'submitted', cargoTonnes: 1100 },
  ]);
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
