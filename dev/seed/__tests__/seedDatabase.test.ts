import { SURVEY_STATUSES } from '@bargemark/domain';
import { startSecondSession } from '@bargemark/server/__tests__/support/accounts';
import { pullPage } from '@bargemark/server/__tests__/support/apiClient';
import { setUpServer } from '@bargemark/server/__tests__/support/testServer';

import { seedEmptyDatabase } from '../seedDatabase';
import { TEST_LOGINS } from '../testLogins';

const server = setUpServer();

let admin;
let page;
beforeAll(async () => {
  await seedEmptyDatabase(server.dependencies);
  admin = await startSecondSession(server, TEST_LOGINS.admin);
  page = await pullPage(admin);
});

test.each(Object.values(TEST_LOGINS))('lets $email sign in and see surveys', async (login) => {
  const session = await startSecondSession(server, login);

  expect(session.member.role).toBe(login.role);
  expect((await pullPage(session)).surveys).not.toEqual([]);
});

test('creates surveys in every status', () => {
  const statuses = new Set(page.surveys.map((survey) => survey.status));

  expect(statuses).toEqual(new Set(SURVEY_STATUSES));
});

test('creates readings without warnings, except for the disputed shortage', () => {
  const warnedSurveys = page.surveys.filter((survey) => survey.calculation.warnings.length > 0);

  expect(warnedSurveys).toMatchObject([
    { status: 'rejected', calculation: { warnings: [{ code: 'declared_tonnes_differ' }] } },
  ]);
});

test('sends no e-mail', async () => {
  expect(await server.takeMails(TEST_LOGINS.broker.email)).toEqual([]);
});

test('leaves a database that has data unchanged', async () => {
  await seedEmptyDatabase(server.dependencies);

  expect(await pullPage(admin)).toEqual(page);
});
