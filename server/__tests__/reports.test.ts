import { buildTank } from '../../domain/__tests__/builders';

import { getRefusal } from './support/apiClient';
import {
  buildAction,
  createFirm,
  createLightSurvey,
  createSurvey,
  pushCommand,
} from './support/firm';
import { setUpServer } from './support/testServer';

const server = setUpServer();

let firm;
beforeAll(async () => {
  firm = await createFirm(server);
  await createSurvey(firm, 'approved', {
    surveyDate: '2027-01-31',
    tanks: [buildTank({ tonnes: 0.9 })],
  });
  await createSurvey(firm, 'submitted', {
    surveyDate: '2027-02-01',
    type: 'discharge',
    tanks: [buildTank({ tonnes: 9.8 })],
  });
  await createLightSurvey(firm, 'approved');
  await createSurvey(firm, 'rejected');
  await createSurvey(firm, 'draft', { clientId: null });
  await pushCommand(firm.surveyor, buildAction('survey.delete', await createSurvey(firm)));
});

async function getRows(account, query) {
  const { body } = await account.api.get('/reports').query(query).expect(200);
  return body.rows;
}

test('sums exact tonnes, without those of light, draft and rejected surveys', async () => {
  const rows = await getRows(firm.admin, { groupBy: 'surveyor' });

  expect(rows).toEqual([
    {
      groupKey: firm.surveyor.member.id,
      groupLabel: 'Test surveyor',
      surveyCount: 5,
      totalTonnes: 1989.3,
      loadingTonnes: 999.1,
      dischargeTonnes: 990.2,
      approvedTonnes: 999.1,
    },
  ]);
});

test('gives draft and rejected surveys their tonnes in the status grouping', async () => {
  const rows = await getRows(firm.admin, { groupBy: 'status' });

  expect(rows).toMatchObject([
    { groupKey: 'draft', groupLabel: 'Draft', surveyCount: 1, totalTonnes: 1000 },
    { groupKey: 'submitted', surveyCount: 1, totalTonnes: 990.2 },
    { groupKey: 'approved', surveyCount: 2, totalTonnes: 999.1 },
    { groupKey: 'rejected', surveyCount: 1, totalTonnes: 1000, approvedTonnes: 0 },
  ]);
});

test('groups by client, with a row for surveys that have none', async () => {
  const rows = await getRows(firm.admin, { groupBy: 'client' });

  expect(rows).toMatchObject([
    { groupKey: firm.clientId, groupLabel: 'Delta Grain', surveyCount: 4 },
    { groupKey: null, groupLabel: 'No client', surveyCount: 1, totalTonnes: 0 },
  ]);
});

test('groups by month, and counts no draft for a broker', async () => {
  const rows = await getRows(firm.broker, { groupBy: 'month' });

  expect(rows).toMatchObject([
    { groupKey: '2027-01', groupLabel: 'Jan 2027', surveyCount: 3 },
    { groupKey: '2027-02', surveyCount: 1 },
  ]);
});

test('includes both ends of the date range', async () => {
  const query = { groupBy: 'surveyor', from: '2027-01-31', to: '2027-02-01' };

  const rows = await getRows(firm.broker, query);

  expect(rows).toMatchObject([{ surveyCount: 2 }]);
});

test.each(['surveyor', 'approver'])('refuses the %s', async (accountName) => {
  const response = await firm[accountName].api.get('/reports?groupBy=status');

  expect(getRefusal(response)).toBe('403 forbidden');
});

test.each([
  '',
  'groupBy=constructor',
  'groupBy=month&from=2027-02-30',
  'groupBy=month&from=2027-02-02&to=2027-02-01',
])('refuses the query "%s"', async (query) => {
  const response = await firm.admin.api.get(`/reports?${query}`);

  expect(getRefusal(response)).toBe('400 invalid_request');
});
