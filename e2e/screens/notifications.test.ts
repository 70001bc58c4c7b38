import { act, screen, waitFor } from '@testing-library/react-native';

import { openTab } from '../support/accountActions';
import { launchAppAs } from '../support/app';
import { createFirm, createServerSurvey } from '../support/firm';
import { createAxios } from '../support/http';
import type { Account } from '../support/server/testControl';
import { pressButton } from '../support/userActions';

function waitForServerNotifications(account: Account, expected: object[]) {
  return waitFor(async () => {
    expect((await createAxios(account).get('/sync')).data.notifications).toMatchObject(expected);
  });
}

test('a tap opens the survey and marks only that notification as read', async () => {
  const firm = await createFirm();
  const survey = await createServerSurvey(firm, 'rejected');
  await launchAppAs(firm.broker);
  await screen.findByLabelText('Notifications, 2 unread');
  await openTab('Notifications');

  await pressButton(/Unread · Rejected by Cleo Client · RB 204.*Read the aft marks again/);

  await screen.findByRole('header', { name: `Survey ${survey.surveyNumber}` });
  await pressButton('Back');
  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

test('marks all as read offline, and uploads that after reconnecting', async () => {
  const firm = await createFirm();
  await createServerSurvey(firm, 'approved');
  const device = await launchAppAs(firm.broker);
  await openTab('Notifications');
  device.connectivity.setOnline(false);

  await pressButton('Mark all as read');
  await screen.findByText('All read');
  device.connectivity.setOnline(true);

  await waitForServerNotifications(firm.broker, [{ read: true }, { read: true }]);
});

test('a push starts a sync and leaves the screen as it is', async () => {
  const firm = await createFirm();
  const device = await launchAppAs(firm.broker);
  const { id: surveyId } = await createServerSurvey(firm, 'submitted');

  device.pushGateway.deliver({ surveyId, wasTapped: false });

  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  expect(screen.getByRole('header', { name: 'Surveys' })).toBeOnTheScreen();
});

test('a tap on a push opens a survey that was not yet on the phone', async () => {
  const firm = await createFirm();
  const device = await launchAppAs(firm.broker);
  const survey = await createServerSurvey(firm, 'submitted');

  act(() => device.pushGateway.deliver({ surveyId: survey.id, wasTapped: true }));

  expect(await screen.findByText(`Survey ${survey.surveyNumber}`)).toBeOnTheScreen();
  await waitForServerNotifications(firm.broker, [{ read: true }]);
});
