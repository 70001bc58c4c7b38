import { putMember } from '../support/accounts';
import { getRefusal, pullPage } from '../support/apiClient';
import { createClient, createFirm, createSurvey } from '../support/firm';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let firm;
let survey;
beforeEach(async () => {
  firm = await createFirm(server);
  survey = await createSurvey(firm, 'forwarded');
});

describe('sync rule 15', () => {
  test('resets an approver who moves to another client, and reveals nothing of the first', async () => {
    const { cursor } = await pullPage(firm.approver);
    const clientId = await createClient(firm.admin, 'Other client');

    await putMember(firm.admin, { ...firm.approver.member, clientId }).expect(200);

    expect(await pullPage(firm.approver, cursor)).toMatchObject({
      requiresReset: true,
      isRestored: false,
      clients: [{ id: clientId }],
      surveys: [],
      notifications: [],
    });
  });

  test('resets once after a role change, with a full first page', async () => {
    const { cursor } = await pullPage(firm.surveyor);
    await putMember(firm.admin, { ...firm.surveyor.member, role: 'broker' }).expect(200);

    const page = await pullPage(firm.surveyor, cursor);

    expect(page).toMatchObject({ requiresReset: true, surveys: [survey] });
    expect((await pullPage(firm.surveyor, page.cursor)).requiresReset).toBe(false);
  });

  test('does not reset after a PUT that changes nothing', async () => {
    const { cursor } = await pullPage(firm.approver);

    await putMember(firm.admin, firm.approver.member).expect(200);

    expect((await pullPage(firm.approver, cursor)).requiresReset).toBe(false);
  });
});

describe('sync rule 16', () => {
  test.each([
    ['the epoch changed', 'sync_epoch = DEFAULT'],
    ['the cursor is ahead of the database', 'change_sequence = change_sequence - 1'],
  ])('reports a restore when %s', async (_description, assignment) => {
    await createClient(firm.admin);
    const { cursor } = await pullPage(firm.surveyor);

    await server.query(`UPDATE organizations SET ${assignment} WHERE id = $1`, [firm.orgId]);

    const page = await pullPage(firm.surveyor, cursor);
    expect(page).toMatchObject({ requiresReset: true, isRestored: true, surveys: [survey] });
  });

  test.each([
    [false, 'sync_epoch = sync_epoch'],
    [true, 'sync_epoch = DEFAULT'],
    [true, 'change_sequence = change_sequence - 1'],
  ])(
    'refuses an unknown refresh token with isRestored %s after %s',
    async (isRestored, assignment) => {
      const { cursor } = await pullPage(firm.surveyor);
      await server.query(`UPDATE organizations SET ${assignment} WHERE id = $1`, [firm.orgId]);

      const response = await server.api
        .post('/auth/refresh')
        .send({ refreshToken: 'lost', cursor });

      expect(response.body.error).toMatchObject({
        code: 'invalid_refresh_token',
        details: { isRestored },
      });
    },
  );
});

test("resets for another member's cursor", async () => {
  const { cursor } = await pullPage(firm.approver);

  const page = await pullPage(firm.admin, cursor);

  expect(page).toMatchObject({ requiresReset: true, isRestored: false, surveys: [survey] });
});

test('refuses a cursor whose sequence value overflows', async () => {
  const { cursor } = await pullPage(firm.admin);

  const response = await firm.admin.api.get('/sync').query({ since: cursor + '9'.repeat(20) });

  expect(getRefusal(response)).toBe('400 invalid_request');
});
