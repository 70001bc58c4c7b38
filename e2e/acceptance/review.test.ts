import { buildDrafts, buildTank } from '@bargemark/domain/__tests__/builders';
import { COLORS } from '@bargemark/mobile/constants/colors';
import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { PNG_BASE64, readWorkbook } from '../documents/support/readWorkbook';
import { openTab } from '../support/accountActions';
import { launchAppAs } from '../support/app';
import { enterDrafts } from '../support/editorActions';
import { createFirm, createServerSurvey, fetchServerSurveys } from '../support/firm';
import { enterText, pressButton, signWithButton } from '../support/userActions';

// jest-expo's mock of this native module never calls back.
beforeAll(() => {
  NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementation(
    (_tag: number, _options: unknown, callback: (base64: string) => void) => callback(PNG_BASE64),
  );
});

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

test('check 10: 1,000 t loaded and 990 t discharged show −10 t and −1.0%, highlighted', async () => {
  const firm = await createFirm();
  await createServerSurvey(firm, 'approved', { type: 'loading', ...buildDrafts(1.5) });
  await createServerSurvey(firm, 'forwarded', { type: 'discharge', ...buildDrafts(1.49) });
  await launchAppAs(firm.approver);

  await openTab('Compare');

  expect(await screen.findByText('Difference above 0.5%')).toBeOnTheScreen();
  expect(screen.getByText('−10.00 t')).toHaveStyle({ color: COLORS.danger });
  expect(screen.getByText('−1.0%')).toHaveStyle({ color: COLORS.danger });
  expect(screen.getByLabelText('Cargo, t: Loading 1,000.00, Discharge 990.00')).toBeOnTheScreen();
});

test('check 11: Export Excel shares the drafts, tanks, cargo and signatures, even offline', async () => {
  const firm = await createFirm();
  const survey = await createServerSurvey(firm, 'approved', { tanks: [buildTank({ tonnes: 10 })] });
  const { shareSheet, connectivity } = await launchAppAs(firm.broker);
  connectivity.setOnline(false);

  await pressButton(/RB 204/);
  await pressButton('Export');
  await pressButton('Export Excel');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  const [file] = shareSheet.sharedFiles;
  const { sheet, rows } = await readWorkbook(file.bytes);
  expect(file.fileName).toBe(`${survey.surveyNumber} RB 204 loading.xlsx`);
  expect(rows).toContainEqual(['Forward port', 'm', 1.5]);
  expect(rows).toContainEqual(['Fore peak', 10]);
  expect(rows).toContainEqual(['Cargo', 't', 990]);
  expect(sheet.getImages()).toHaveLength(3);
});
