import { LIMITS } from '@bargemark/domain';
import { buildBarge, createId } from '@bargemark/domain/__tests__/builders';
import { getIds, getRefusal, pullPage } from '@bargemark/server/__tests__/support/apiClient';
import { createBarge, createClient, createSurvey } from '@bargemark/server/__tests__/support/firm';

import { createAccount, createFirm } from './support/accounts';
import { describeContract } from './support/servers';

// Unknown fields are ignored, so this body is valid for every route below.
const VALID_BODY = {
  ...buildBarge(),
  ...buildBarge().displacementTable,
  email: 'member@example.com',
  role: 'broker',
};

const RECORD_WRITES = [
  ['put', '/clients/:id'],
  ['delete', '/clients/:id'],
  ['put', '/barges/:id'],
  ['delete', '/barges/:id'],
  ['put', '/barges/:id/table'],
  ['put', '/members/:id'],
  ['delete', '/members/:id'],
];

describeContract((server) => {
  let firm;
  let otherAdmin;
  beforeAll(async () => {
    [firm, otherAdmin] = await Promise.all([createFirm(server), createAccount(server)]);
    await createSurvey(firm);
  });

  function getFirmPath(route) {
    const ids = { clients: firm.clientId, barges: firm.bargeId, members: firm.broker.member.id };
    return route.replace(':id', ids[route.split('/')[1]]);
  }

  test.each([['put', '/organization'], ...RECORD_WRITES])(
    'refuses %s %s by a member who is not an admin',
    async (method, route) => {
      const response = await firm.broker.api[method](getFirmPath(route)).send(VALID_BODY);

      expect(getRefusal(response)).toBe('403 forbidden');
    },
  );

  test.each([['get', '/barges/:id/table'], ...RECORD_WRITES])(
    "refuses %s %s on another organization's record",
    async (method, route) => {
      const response = await otherAdmin.api[method](getFirmPath(route)).send(VALID_BODY);

      expect(getRefusal(response)).toBe('404 not_found');
    },
  );

  test("syncs none of another organization's records", async () => {
    const page = await pullPage(otherAdmin);

    expect(page).toMatchObject({
      members: [otherAdmin.member],
      clients: [],
      barges: [],
      surveys: [],
      deletions: [],
    });
  });

  test('changes only the given fields of the organization', async () => {
    const { organization, cursor } = await pullPage(firm.broker);

    const { body } = await firm.admin.api.put('/organization').send({ address: 'Maaskade 118' });

    expect(body).toEqual({ ...organization, address: 'Maaskade 118' });
    expect((await pullPage(firm.broker, cursor)).organization).toEqual(body);
  });

  describe.each([
    { entity: 'client', createRecord: createClient },
    { entity: 'barge', createRecord: createBarge },
  ])('a $entity', ({ entity, createRecord }) => {
    test('is replaced by PUT', async () => {
      const id = await createRecord(firm.admin);

      const { body } = await firm.admin.api
        .put(`/${entity}s/${id}`)
        .send({ ...VALID_BODY, name: 'Renamed' });

      expect(body).toMatchObject({ id, orgId: firm.orgId, name: 'Renamed' });
      expect((await pullPage(firm.surveyor))[`${entity}s`]).toContainEqual(body);
    });

    test('syncs as one tombstone after a repeated DELETE', async () => {
      const { cursor } = await pullPage(firm.surveyor);
      const id = await createRecord(firm.admin);

      await firm.admin.api.delete(`/${entity}s/${id}`).expect(204);
      await firm.admin.api.delete(`/${entity}s/${id}`).expect(204);

      expect(await pullPage(firm.surveyor, cursor)).toMatchObject({
        [`${entity}s`]: [],
        deletions: [{ entity, id }],
      });
    });

    test('is not restored by a late PUT', async () => {
      const path = `/${entity}s/${await createRecord(firm.admin)}`;
      await firm.admin.api.delete(path).expect(204);

      const response = await firm.admin.api.put(path).send(VALID_BODY);

      expect(getRefusal(response)).toBe('404 not_found');
    });

    test('cannot be deleted while a survey uses it', async () => {
      const response = await firm.admin.api.delete(getFirmPath(`/${entity}s/:id`));

      expect(getRefusal(response)).toBe('422 record_in_use');
    });
  });

  test('keeps the decimals of a table, also after a PUT of its barge', async () => {
    const table = {
      tableDensity: 1.025,
      rows: [
        { draftM: 0.2345, tonnes: 101.12345 },
        { draftM: 2, tonnes: 1500 },
      ],
    };
    const path = `/barges/${await createBarge(firm.admin, table)}`;

    const { body } = await firm.admin.api.put(path).send(VALID_BODY);

    expect(body.displacementTable).toEqual(table);
    expect((await firm.surveyor.api.get(`${path}/table`)).body).toEqual(table);
  });

  test.each(['admin', 'surveyor', 'broker', 'approver'])(
    'lists for the %s what sync gives',
    async (accountName) => {
      const page = await pullPage(firm[accountName]);

      for (const collection of ['members', 'clients', 'barges']) {
        expect((await firm[accountName].api.get(`/${collection}`)).body).toEqual(page[collection]);
      }
    },
  );

  test('gives an admin every member, and other roles only their own', async () => {
    expect((await pullPage(firm.admin)).members).toHaveLength(4);
    expect((await pullPage(firm.broker)).members).toEqual([firm.broker.member]);
  });

  test('gives a client approver only their own client and no barges', async () => {
    await createClient(firm.admin, 'Maas Aggregates');

    const page = await pullPage(firm.approver);

    expect(getIds(page.clients)).toEqual([firm.clientId]);
    expect(page.barges).toEqual([]);
  });

  test.each([
    ['malformed JSON', '{"name":', '400 invalid_request'],
    ['a NUL character', '{"name":"a\\u0000"}', '400 invalid_request'],
    ['a name of 201 characters', `{"name":"${'a'.repeat(201)}"}`, '400 invalid_request'],
    [
      'a body above 1 MB',
      `{"name":"${'a'.repeat(LIMITS.jsonBodyBytes)}"}`,
      '413 payload_too_large',
    ],
  ])('refuses %s', async (_description, text, expected) => {
    const response = await firm.admin.api.put(`/clients/${createId()}`).type('json').send(text);

    expect(getRefusal(response)).toBe(expected);
  });

  test.each([
    '/barges/1/table',
    '/sync?since=1',
    '/geocode?lat=91&lng=0',
    '/reports?groupBy=barge',
  ])('refuses GET %s', async (path) => {
    expect(getRefusal(await firm.admin.api.get(path))).toBe('400 invalid_request');
  });
});
