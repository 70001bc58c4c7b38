import { buildDrafts } from '@bargemark/domain/__tests__/builders';
import { createWorkbook } from '@bargemark/mobile/services/export/createWorkbook';
import {
  findLastActivityResult,
  refreshActivityResult,
} from '@bargemark/mobile/services/reports/activityResults';
import { shareActivityWorkbook } from '@bargemark/mobile/services/reports/shareActivityWorkbook';

import { createFirm, createServerSurvey, type Firm } from '../support/firm';
import { createAccount } from '../support/server/testControl';
import { closePhones, startPhone, type Phone } from '../sync/support/phone';
import { changeMember } from '../sync/support/serverActions';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

let firm: Firm;

beforeAll(async () => {
  firm = await createFirm();
  await firm.adminApi.put(`/clients/${firm.clientId}`, { name: '=1+1' });
  await createServerSurvey(firm, 'approved', { surveyDate: '2027-01-01' });
  await createServerSurvey(firm, 'submitted', {
    type: 'discharge',
    surveyDate: '2027-01-31',
    ...buildDrafts(1.49),
  });
  await createServerSurvey(firm, 'submitted', { surveyDate: '2027-02-01' });
});
afterEach(closePhones);

function findMonthResult({ context }: Phone) {
  return context.database.read((reader) => findLastActivityResult(reader, 'month'));
}

test('covers all dates without a range', async () => {
  const phone = await startPhone(firm.broker);

  const { rows } = await refreshActivityResult(phone.context, 'month', null);

  expect(rows.map(({ groupKey }) => groupKey)).toEqual(['2027-01', '2027-02']);
});

test('deletes the last result at sign-out', async () => {
  const phone = await startPhone(firm.broker);
  await refreshActivityResult(phone.context, 'month', JANUARY);

  await phone.services.session.signOut();
  await phone.signIn(firm.broker);

  expect(await findMonthResult(phone)).toBeNull();
});

test('deletes the last result when the role changes', async () => {
  const admin = await createAccount({ orgId: firm.orgId, role: 'admin', name: 'Al Admin' });
  const phone = await startPhone(admin);
  await refreshActivityResult(phone.context, 'month', JANUARY);

  await changeMember(firm, admin, { role: 'broker' });
  await phone.syncNow();

  expect(await findMonthResult(phone)).toBeNull();
});

test('exports the range’s rows with names as text and figures as numbers', async () => {
  const phone = await startPhone(firm.broker);
  const result = await refreshActivityResult(phone.context, 'client', JANUARY);

  await shareActivityWorkbook(phone.context, result);

  const [file] = phone.device.shareSheet.sharedFiles;
  const workbook = await createWorkbook().xlsx.load(new Uint8Array(file!.bytes).buffer);
  const tableRows = workbook.worksheets[0]!.getRows(5, 3)!;
  expect(file!.fileName).toBe('Surveys by client 2027-01-01 to 2027-01-31.xlsx');
  expect(tableRows.map((row) => Object.values(row.values))).toEqual([
    ['Client', 'Surveys', 'Loaded, t', 'Discharged, t', 'Total, t', 'Approved, t'],
    ['=1+1', 2, 1000, 990, 1990, 1000],
    ['Total', 2, 1000, 990, 1990, 1000],
  ]);
});
