import { canViewSurvey, SURVEY_STATUSES } from '@bargemark/domain';

import { getIds, pullPage } from '../support/apiClient';
import {
  buildAction,
  createBarge,
  createClient,
  createFirm,
  createSurvey,
  pushCommand,
} from '../support/firm';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let firm;
let accounts;
let surveys;
let deletedDraft;

beforeAll(async () => {
  firm = await createFirm(server);
  const { admin, orgId } = firm;
  const otherClientId = await createClient(admin, 'Other client');
  accounts = {
    ...firm,
    colleague: await server.createAccount({ orgId, role: 'surveyor' }),
    otherApprover: await server.createAccount({ orgId, role: 'client', clientId: otherClientId }),
    otherAdmin: await server.createAccount({ role: 'admin' }),
  };

  surveys = await Promise.all(SURVEY_STATUSES.map((status) => createSurvey(firm, status)));
  await admin.api.put('/organization').send({ sendBackMode: 'reject' }).expect(200);
  const brokerRejection = buildAction('survey.reject', await createSurvey(firm, 'submitted'));
  surveys.push(await pushCommand(firm.broker, brokerRejection));

  deletedDraft = await createSurvey(firm);
  await pushCommand(firm.surveyor, buildAction('survey.delete', deletedDraft));
  await admin.api.delete(`/clients/${await createClient(admin)}`).expect(204);
  await admin.api.delete(`/barges/${await createBarge(admin)}`).expect(204);
});

describe.each([
  ['admin', 7],
  ['surveyor', 7],
  ['colleague', 6],
  ['broker', 6],
  ['approver', 3],
  ['otherApprover', 0],
  ['otherAdmin', 0],
])('the %s', (accountName, expectedCount) => {
  test('receives exactly the surveys that canViewSurvey allows', async () => {
    const account = accounts[accountName];
    const expectedSurveys = surveys.filter((survey) => canViewSurvey(account.member, survey));

    const page = await pullPage(account);

    expect(new Set(page.surveys)).toEqual(new Set(expectedSurveys));
    expect(page.surveys).toHaveLength(expectedCount);
  });

  test('receives the tombstone of a draft only if the draft was visible', async () => {
    const account = accounts[accountName];

    const { deletions } = await pullPage(account);

    const hasTombstone = getIds(deletions).includes(deletedDraft.id);
    expect(hasTombstone).toBe(canViewSurvey(account.member, deletedDraft));
  });
});

test('gives a client approver only their own member and client, and no barges', async () => {
  const page = await pullPage(firm.approver);

  expect(page).toMatchObject({
    members: [firm.approver.member],
    clients: [{ id: firm.clientId }],
    barges: [],
    deletions: [],
  });
});
