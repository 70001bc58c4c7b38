import { screen } from '@testing-library/react-native';

import { openTab } from '../support/accountActions';
import { launchAppAs } from '../support/app';
import { enterDrafts, startSurvey } from '../support/editorActions';
import { createFirm, fetchServerSurveys } from '../support/firm';
import { waitForMail } from '../support/server/testControl';
import { signWithButton } from '../support/userActions';

test('check 5: a survey submitted in airplane mode syncs later and notifies the broker', async () => {
  const firm = await createFirm();
  const device = await launchAppAs(firm.surveyor);
  device.connectivity.setOnline(false);

  await startSurvey();
  await enterDrafts('1.5');
  await signWithButton('Sign and Submit');

  expect(await screen.findAllByText('Submitted')).not.toHaveLength(0);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await fetchServerSurveys(firm)).toEqual([]);

  device.connectivity.setOnline(true);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  const mail = await waitForMail(firm.broker.email, /submitted for your review/);
  expect(mail.text).toContain('1,000.00 t');
  await launchAppAs(firm.broker);
  await openTab('Notifications');
  expect(
    await screen.findByLabelText(/Unread · Submitted by Sam Surveyor · RB 204/),
  ).toBeOnTheScreen();
});
