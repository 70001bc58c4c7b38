import { createId } from '../../../domain/__tests__/builders';
import { upsertClient } from '../../src/clients/queries';
import { withChange } from '../../src/database/transactions';
import { putMember } from '../support/accounts';
import { getRefusal, pullPage } from '../support/apiClient';
import {
  buildAction,
  buildSave,
  createFirm,
  createSurvey,
  postCommand,
  pushCommand,
} from '../support/firm';
import { waitUntil } from '../support/serverProcess';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

let firm;
beforeEach(async () => {
  firm = await createFirm(server);
});

describe('a repeated item (sync rule 5)', () => {
  test('answers the current survey instead of a version conflict', async () => {
    const save = buildSave(firm);
    const draft = await pushCommand(firm.surveyor, save);
    const survey = await pushCommand(firm.surveyor, buildAction('survey.submit', draft));

    const { body } = await postCommand(firm.surveyor, save).expect(200);

    expect(body).toEqual({ itemId: save.id, survey });
  });

  test('is applied once when its copies arrive together', async () => {
    const submit = buildAction('survey.submit', await createSurvey(firm));

    await Promise.all(Array.from({ length: 5 }, () => pushCommand(firm.surveyor, submit)));

    const { surveys, notifications } = await pullPage(firm.broker);
    expect(surveys).toMatchObject([{ version: 2, events: [{ id: submit.id }] }]);
    expect(notifications).toHaveLength(1);
  });

  test('answers the survey that it was applied to, whatever surveyId it names now', async () => {
    const save = buildSave(firm);
    const draft = await pushCommand(firm.surveyor, save);

    const survey = await pushCommand(firm.surveyor, { ...save, surveyId: createId() });

    expect(survey).toEqual(draft);
  });

  test('answers null for a survey that is deleted', async () => {
    const deletion = buildAction('survey.delete', await createSurvey(firm));
    await pushCommand(firm.surveyor, deletion);

    const survey = await pushCommand(firm.surveyor, deletion);

    expect(survey).toBeNull();
  });

  test('answers null for a survey that is no longer visible', async () => {
    const save = buildSave(firm);
    await pushCommand(firm.surveyor, save);
    await putMember(firm.admin, { ...firm.surveyor.member, role: 'broker' }).expect(200);

    const survey = await pushCommand(firm.surveyor, save);

    expect(survey).toBeNull();
  });

  test("is not confused with another member's item of the same id", async () => {
    const colleague = await server.createAccount({ orgId: firm.orgId, role: 'surveyor' });
    const save = buildSave(firm);
    await pushCommand(firm.surveyor, save);

    const survey = await pushCommand(colleague, { ...save, surveyId: createId() });

    expect(survey.surveyorId).toBe(colleague.member.id);
  });

  test('is applied if its first attempt was refused', async () => {
    const reject = buildAction('survey.reject', await createSurvey(firm, 'submitted'));
    await postCommand(firm.broker, reject).expect(422);
    await firm.admin.api.put('/organization').send({ sendBackMode: 'reject' }).expect(200);

    const survey = await pushCommand(firm.broker, reject);

    expect(survey.status).toBe('rejected');
  });
});

test("gives the loser of a race a conflict with the winner's survey", async () => {
  const draft = await createSurvey(firm);

  const responses = await Promise.all(
    ['First', 'Second'].map((remarks) =>
      postCommand(firm.surveyor, buildSave(firm, { remarks }, draft)),
    ),
  );

  const [winner, loser] = responses.sort((a, b) => a.status - b.status);
  expect(getRefusal(loser)).toBe('409 version_conflict');
  expect(loser.body.survey).toEqual(winner.body.survey);
});

test('gives a save the references as the write before it left them (sync rule 11)', async () => {
  const lockWaitSql = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  let pendingSave;

  await withChange(server.dependencies.pool, firm.orgId, async (change) => {
    pendingSave = pushCommand(firm.surveyor, buildSave(firm));
    await waitUntil(async () => (await server.query(lockWaitSql)).rowCount);
    await upsertClient(change, firm.clientId, { name: 'Renamed' });
  });

  expect((await pendingSave).clientName).toBe('Renamed');
});

test.each([0, 1, 2])(
  'does not restore a deleted draft by a save at version %i',
  async (version) => {
    const draft = await createSurvey(firm);
    await pushCommand(firm.surveyor, buildAction('survey.delete', draft));

    const response = await postCommand(firm.surveyor, buildSave(firm, {}, { ...draft, version }));

    expect(getRefusal(response)).toBe('404 not_found');
  },
);

test.each([
  ['visibility before the version', 'approver', 9, '404 not_found'],
  ['the version before the role', 'admin', 9, '409 version_conflict'],
  ['the role before the rules', 'admin', 1, '403 forbidden'],
  ['the rules last', 'surveyor', 1, '422 invalid_reference'],
])('checks %s', async (_description, accountName, version, expected) => {
  const draft = await createSurvey(firm);
  const save = buildSave(firm, { bargeId: createId() }, { ...draft, version });

  const response = await postCommand(firm[accountName], save);

  expect(getRefusal(response)).toBe(expected);
});
