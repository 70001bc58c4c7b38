import { buildBarge, createId } from '../../domain/__tests__/builders';

import { getIds, getRefusal, pullPage } from './support/apiClient';
import {
  buildAction,
  createBarge,
  createClient,
  createFirm,
  createSurvey,
  pushCommand,
} from './support/firm';
import { setUpServer } from './support/testServer';

const server = setUpServer();

let firm;
beforeEach(async () => {
  firm = await createFirm(server);
});

test.each([
  ['put', '/organization'],
  ['put', '/clients/:id'],
  ['delete', '/clients/:id'],
  ['put', '/barges/:id'],
  ['put', '/barges/:id/table'],
  ['delete', '/barges/:id'],
  ['put', '/members/:id'],
  ['delete', '/members/:id'],
  ['post', '/members/:id/restore'],
  ['post', '/members/:id/resend'],
])('refuses %s %s for every role but admin', async (method, route) => {
  const path = route.replace(':id', createId());

  const responses = await Promise.all(
    [firm.surveyor, firm.broker, firm.approver].map(({ api }) => api[method](path).send({})),
  );

  expect(responses.map(getRefusal)).toEqual(Array(3).fill('403 forbidden'));
});

describe('PUT /organization', () => {
  test('changes only the given fields', async () => {
    await firm.admin.api.put('/organization').send({ name: 'Waal Surveys', address: 'Kade 1' });

    const { body } = await firm.admin.api.put('/organization').send({ sendBackMode: 'reject' });

    expect(body).toMatchObject({ name: 'Waal Surveys', address: 'Kade 1', sendBackMode: 'reject' });
  });

  test('clears the address with null', async () => {
    await firm.admin.api.put('/organization').send({ address: 'Kade 1' });

    const { body } = await firm.admin.api.put('/organization').send({ address: null });

    expect(body.address).toBeNull();
  });
});

describe.each([
  { entity: 'client', createRecord: createClient, fields: { name: 'Renamed' } },
  {
    entity: 'barge',
    createRecord: createBarge,
    fields: { name: 'Renamed', length: 76.512345, breadth: 11.4, depth: 4 },
  },
])('a $entity', ({ entity, createRecord, fields }) => {
  let id;
  let path;
  beforeEach(async () => {
    id = await createRecord(firm.admin);
    path = `/${entity}s/${id}`;
  });

  test('is replaced by PUT', async () => {
    const { body } = await firm.admin.api.put(path).send(fields).expect(200);

    expect(body).toMatchObject({ id, orgId: firm.orgId, ...fields });
    expect((await firm.surveyor.api.get(`/${entity}s`)).body).toContainEqual(body);
  });

  test('syncs as one tombstone after a repeated DELETE', async () => {
    await firm.admin.api.delete(path).expect(204);
    await firm.admin.api.delete(path).expect(204);

    const page = await pullPage(firm.surveyor);
    expect(page.deletions).toEqual([{ entity, id }]);
    expect(getIds(page[`${entity}s`])).not.toContain(id);
  });

  test('is not restored by a late PUT', async () => {
    await firm.admin.api.delete(path).expect(204);

    const response = await firm.admin.api.put(path).send(fields);

    expect(getRefusal(response)).toBe('404 not_found');
  });

  test('cannot be deleted while a survey uses it', async () => {
    await createSurvey(firm, 'draft', { [`${entity}Id`]: id });

    const response = await firm.admin.api.delete(path);

    expect(getRefusal(response)).toBe('422 record_in_use');
    expect(response.body.error.details.usage).toEqual({ surveyCount: 1, memberCount: 0 });
  });

  test('can be deleted once the draft that used it is deleted', async () => {
    const draft = await createSurvey(firm, 'draft', { [`${entity}Id`]: id });
    await pushCommand(firm.surveyor, buildAction('survey.delete', draft));

    const response = await firm.admin.api.delete(path);

    expect(response.status).toBe(204);
  });
});

test('refuses to delete a client that has an approver', async () => {
  const { body } = await firm.admin.api.delete(`/clients/${firm.clientId}`).expect(422);

  expect(body.error.details.usage).toEqual({ surveyCount: 0, memberCount: 1 });
});

describe('a displacement table', () => {
  const rows = [
    { draftM: 0.123456789, tonnes: 100.000001 },
    { draftM: 2, tonnes: 1500 },
  ];

  test('keeps its decimals, and survives a PUT of its barge', async () => {
    await firm.admin.api.put(`/barges/${firm.bargeId}/table`).send({ rows }).expect(200);
    await firm.admin.api.put(`/barges/${firm.bargeId}`).send(buildBarge()).expect(200);

    const { body } = await firm.surveyor.api.get(`/barges/${firm.bargeId}/table`);

    expect(body).toEqual({ rows, tableDensity: 1 });
  });

  test('is refused if its drafts do not rise', async () => {
    const table = { rows: rows.toReversed() };

    const response = await firm.admin.api.put(`/barges/${firm.bargeId}/table`).send(table);

    expect(getRefusal(response)).toBe('400 invalid_request');
  });

  test('is hidden from a client approver', async () => {
    const response = await firm.approver.api.get(`/barges/${firm.bargeId}/table`);

    expect(getRefusal(response)).toBe('404 not_found');
  });
});
