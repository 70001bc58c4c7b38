import { refreshSession, signIn } from '../support/accounts';
import { getRefusal } from '../support/apiClient';
import { buildSave, createFirm, createSurvey, postCommand } from '../support/firm';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let firm;
beforeEach(async () => {
  firm = await createFirm(server);
  server.logLines.length = 0;
});

test('logs the method, route, status and member of a request', async () => {
  await firm.broker.api.get(`/barges/${firm.bargeId}/table`);

  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
    req: { method: 'GET' },
    res: { statusCode: 200 },
    route: '/barges/:id/table',
    memberId: firm.broker.member.id,
  });
});

test('logs no password or token', async () => {
  const { accessToken, password, refreshToken } = firm.broker;

  await signIn(server, firm.broker).expect(200);
  await refreshSession(server, firm.broker).expect(200);
  await firm.broker.api.post('/auth/login').type('json').send(`{"password":"${password}"`);

  expect(server.logLines).toHaveLength(3);
  for (const secret of [accessToken, password, refreshToken]) {
    expect(server.logLines.join()).not.toContain(secret);
  }
});

test('logs no coordinates, survey content or verification token', async () => {
  const position = { lat: 51.4512, lng: 6.7434 };

  const survey = await createSurvey(firm, 'approved', { ...position, remarks: 'Confidential' });
  await firm.surveyor.api.get('/geocode').query(position).expect(200);
  const token = survey.verificationUrl.split('/').at(-1);
  await server.api.get(`/verify/${token}`).expect(200);
  await server.api.get(`/verify/${token}/mistyped`);

  expect(server.logLines.join()).not.toMatch(/51\.4512|6\.7434|Confidential/);
  expect(server.logLines.join()).not.toContain(token);
});

test('logs a constraint violation without the row, and tells the caller nothing of it', async () => {
  await server.query(`ALTER TABLE surveys ADD CHECK (survey_date <> '2031-05-17')`);

  const response = await postCommand(firm.surveyor, buildSave(firm, { surveyDate: '2031-05-17' }));

  expect(getRefusal(response)).toBe('500 internal_error');
  expect(response.text).not.toContain('constraint');
  expect(server.logLines.join()).toContain('violates check constraint');
  expect(server.logLines.join()).not.toContain('2031-05-17');
});

test('logs a data exception without the value that its message quotes', async () => {
  const error = await server.query('SELECT $1::uuid', ['Confidential']).catch((cause) => cause);

  server.dependencies.logger.error({ err: error }, 'query failed');

  expect(server.logLines.join()).toContain('22P02');
  expect(server.logLines.join()).not.toContain('Confidential');
});
