import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../support/app';
import { createFirm, createServerSurvey, fetchServerSurveys } from '../support/firm';
import { enterText, pressButton, signWithButton } from '../support/userActions';

test('check 6: in reject mode, the broker’s Reject makes the survey final', async () => {
  const firm = await createFirm({ sendBackMode: 'reject' });
  await createServerSurvey(firm, 'submitted');
  await launchAppAs(firm.broker);

  await pressButton(/RB 204/);
  await pressButton('Reject');
  await enterText('Comment', 'Wrong barge.');
  await pressButton('Reject');
  await pressButton('Reject survey');

  await screen.findByText('Wrong barge.');
  await screen.findByText('Synced');
  expect(screen.queryByRole('button', { name: /Forward|Reject/ })).toBeNull();
  expect(await fetchServerSurveys(firm)).toMatchObject([{ status: 'rejected' }]);
});

test('check 8: the client approver does not see a submitted survey', async () => {
  const firm = await createFirm();
  await createServerSurvey(firm, 'submitted');

  await launchAppAs(firm.approver);

  expect(await screen.findByText('No surveys yet')).toBeOnTheScreen();
});

test('check 8: after the broker forwards a survey, the client approver can sign it', async () => {
  const firm = await createFirm();
  await createServerSurvey(firm, 'submitted');
  await launchAppAs(firm.broker);
  await pressButton(/RB 204/);
  await signWithButton('Forward');
  await screen.findByText('Synced');

  await launchAppAs(firm.approver);
  await pressButton(/RB 204/);
  await signWithButton('Approve');

  await screen.findByText('Synced');
  expect(await fetchServerSurveys(firm)).toMatchObject([
    {
      status: 'approved',
      signatures: [{ role: 'surveyor' }, { role: 'broker' }, { role: 'client' }],
    },
  ]);
});
