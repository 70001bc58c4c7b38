import { createId } from '../../../domain/__tests__/builders';
import { upsertClient } from '../../src/clients/queries';
import { withChange } from '../../src/database/transactions';
import { getIds, pullAllPages, pullPage } from '../support/apiClient';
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
beforeEach(async () => {
  firm = await createFirm(server);
});

function createClientsInOneChange(clientCount) {
  return withChange(server.dependencies.pool, firm.orgId, async (change) => {
    for (let index = 0; index < clientCount; index += 1) {
      await upsertClient(change, createId(), { name: `Client ${index}` });
    }
  });
}

test('returns an empty page and the same cursor when nothing changed', async () => {
  await createSurvey(firm, 'approved');
  const { cursor } = await pullPage(firm.surveyor);

  const page = await pullPage(firm.surveyor, cursor);

  expect(page).toEqual({
    cursor,
    hasMore: false,
    requiresReset: false,
    isRestored: false,
    organization: null,
    members: [],
    clients: [],
    barges: [],
    surveys: [],
    notifications: [],
    deletions: [],
  });
});

test('returns a survey when it becomes visible, and no unchanged record', async () => {
  await createSurvey(firm, 'submitted');
  const draft = await createSurvey(firm);
  const { cursor } = await pullPage(firm.broker);

  const survey = await pushCommand(firm.surveyor, buildAction('survey.submit', draft));

  const page = await pullPage(firm.broker, cursor);
  expect(page).toMatchObject({ surveys: [survey], organization: null, barges: [] });
});

test('returns the organization after its settings change', async () => {
  const { cursor } = await pullPage(firm.broker);

  const { body } = await firm.admin.api.put('/organization').send({ sendBackMode: 'reject' });

  expect((await pullPage(firm.broker, cursor)).organization).toEqual(body);
});

test('ends a page after 500 records without splitting a sequence value (sync rule 12)', async () => {
  const { cursor } = await pullPage(firm.broker);
  await createClientsInOneChange(502);
  await createClient(firm.admin);

  const pages = await pullAllPages(firm.broker, cursor);

  expect(pages.map((page) => page.clients.length)).toEqual([502, 1]);
});

test('ends a page of large tables after about 1 MB', async () => {
  const { cursor } = await pullPage(firm.surveyor);
  const rows = Array.from({ length: 5000 }, (_, index) => ({
    draftM: index / 997,
    tonnes: index / 0.997,
  }));
  for (let index = 0; index < 5; index += 1) await createBarge(firm.admin, { rows });

  const pages = await pullAllPages(firm.surveyor, cursor);

  expect(pages.map((page) => page.barges.length)).toEqual([4, 1]);
});

test('compresses a large page', async () => {
  await createClientsInOneChange(100);

  const response = await firm.broker.api.get('/sync').set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
});

test('lets a polling reader miss no survey of 8 concurrent writers (sync rule 11)', async () => {
  const writtenIds = [];
  const pulledIds = [];
  let isWriting = true;

  async function writeSurveys() {
    const surveyor = await server.createAccount({ orgId: firm.orgId, role: 'surveyor' });
    for (let index = 0; index < 25; index += 1) {
      writtenIds.push((await createSurvey({ ...firm, surveyor })).id);
    }
  }

  async function pollSurveys(cursor) {
    const isLastPoll = !isWriting;
    const page = await pullPage(firm.admin, cursor);
    pulledIds.push(...getIds(page.surveys));
    if (!isLastPoll) await pollSurveys(page.cursor);
  }

  const writers = Promise.all(Array.from({ length: 8 }, writeSurveys));
  await Promise.all([writers.finally(() => (isWriting = false)), pollSurveys()]);

  expect(pulledIds.sort()).toEqual(writtenIds.sort());
});
