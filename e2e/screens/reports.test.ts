import { createFakeClock } from '@bargemark/dev/fakes/fakeClock';
import { buildDrafts } from '@bargemark/domain/__tests__/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { openTab } from '../support/accountActions';
import { launchApp } from '../support/app';
import { createFirm, createServerSurvey, type Firm } from '../support/firm';
import { createTestDevice } from '../support/testDevice';
import { chooseOption, pressButton } from '../support/userActions';

const CLIENT_BARS = 'Delta Grain: Loaded 1,000 t, Discharged 990 t';

let firm: Firm;

beforeAll(async () => {
  firm = await createFirm();
  await createServerSurvey(firm, 'approved', { surveyDate: '2026-12-30' });
  await createServerSurvey(firm, 'submitted', {
    type: 'discharge',
    surveyDate: '2027-01-02',
    ...buildDrafts(1.49),
  });
});

async function openReports() {
  const device = createTestDevice({ clock: createFakeClock(new Date(2027, 0, 8, 9, 41)) });
  await launchApp(device, firm.broker);
  await openTab('Reports');
  await screen.findByLabelText(CLIENT_BARS);
  return device;
}

test('lists the chosen grouping for the chosen period', async () => {
  await openReports();

  await chooseOption('Date', 'Last month', 'Choose period');
  await pressButton('Month');

  const row = 'Dec 2026: Surveys 1, Total, t 1,000, Approved, t 1,000';
  expect(await screen.findByLabelText(row)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Jan 2027/)).not.toBeOnTheScreen();
});

test('offline after a restart, shows the last result with its time and its own range', async () => {
  const device = await openReports();
  await chooseOption('Date', 'Last month', 'Choose period');
  await screen.findByLabelText('Discharged: 0 t');
  device.connectivity.setOnline(false);
  device.clock.advanceTime(3_600_000);

  await launchApp(device);
  await openTab('Reports');

  expect(await screen.findByText(/^Last result, from 8 Jan.*, 09:41$/)).toBeOnTheScreen();
  expect(await screen.findByText('1 Dec 2026 – 31 Dec 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discharged: 0 t')).toBeOnTheScreen();
});

test('loads the period that was chosen offline when the connection returns', async () => {
  const device = await openReports();
  device.connectivity.setOnline(false);
  await chooseOption('Date', 'Today', 'Choose period');
  await screen.findByText(/^Last result/);

  device.connectivity.setOnline(true);

  expect(await screen.findByText('No surveys in this period')).toBeOnTheScreen();
});

test('shares the table as an Excel file', async () => {
  const device = await openReports();

  await pressButton('Export to Excel');

  await waitFor(() => expect(device.shareSheet.sharedFiles).toMatchObject([{ format: 'xlsx' }]));
});
