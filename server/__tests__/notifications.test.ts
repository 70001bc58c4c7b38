import { putMember } from './support/accounts';
import { getRefusal, pullPage } from './support/apiClient';
import {
  buildAction,
  buildSave,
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

async function pullEvents(account) {
  const { notifications } = await pullPage(account);
  return notifications.map((notification) => notification.event);
}

test.each([
  ['submitted', { surveyor: [], broker: ['submitted'], approver: [] }],
  ['returned', { surveyor: ['returned'], broker: ['submitted'], approver: [] }],
  ['forwarded', { surveyor: [], broker: ['submitted'], approver: ['forwarded'] }],
  ['approved', { surveyor: ['approved'], broker: ['submitted', 'approved'], admin: [] }],
  ['rejected', { surveyor: ['rejected'], broker: ['submitted', 'rejected'], admin: [] }],
])('notifies the right members on the way to %s', async (status, expectedEvents) => {
  await createSurvey(firm, status);

  for (const [accountName, expected] of Object.entries(expectedEvents)) {
    expect(await pullEvents(firm[accountName])).toEqual(expected);
  }
});

test('tells every broker of a submission, but only the forwarding one of the approval', async () => {
  const otherBroker = await server.createAccount({ orgId: firm.orgId, role: 'broker' });

  await createSurvey(firm, 'approved');

  expect(await pullEvents(otherBroker)).toEqual(['submitted']);
});

test('does not notify the actor', async () => {
  const survey = await createSurvey(firm, 'submitted');
  await putMember(firm.admin, { ...firm.surveyor.member, role: 'broker' }).expect(200);

  await pushCommand(firm.surveyor, buildAction('survey.return', survey));

  expect(await pullEvents(firm.surveyor)).toEqual([]);
});

test('does not notify again when a returned survey is saved', async () => {
  const survey = await createSurvey(firm, 'returned');

  await pushCommand(firm.surveyor, buildSave(firm, {}, survey));

  expect(await pullEvents(firm.surveyor)).toEqual(['returned']);
});

describe('PUT /notifications/:id', () => {
  let page;
  let path;
  beforeEach(async () => {
    await createSurvey(firm, 'submitted');
    page = await pullPage(firm.broker);
    path = `/notifications/${page.notifications[0].id}`;
  });

  test("syncs the read state to the member's other devices", async () => {
    await firm.broker.api.put(path).send({ read: true }).expect(200);

    const { notifications } = await pullPage(firm.broker, page.cursor);
    expect(notifications).toEqual([{ ...page.notifications[0], read: true }]);
  });

  test("refuses another member's notification", async () => {
    const response = await firm.admin.api.put(path).send({ read: true });

    expect(getRefusal(response)).toBe('404 not_found');
  });
});

describe('e-mail', () => {
  test('names the survey, the figure and the comment', async () => {
    await createSurvey(firm, 'returned');

    const [mail] = await server.takeMails(firm.surveyor.email);
    expect(mail.subject).toBe('Survey 2027-0001 (RB 204) was returned to you');
    expect(mail.text).toContain('Cargo: 1,000.00 t (no light survey was deducted)');
    expect(mail.text).toContain('Comment: Check the aft drafts.');
  });

  test('is not sent to a member who turned it off, who still gets the notification', async () => {
    await firm.broker.api
      .put('/account/preferences')
      .send({ emailNotifications: false })
      .expect(200);

    await createSurvey(firm, 'submitted');

    expect(await server.takeMails(firm.broker.email)).toEqual([]);
    expect(await pullEvents(firm.broker)).toEqual(['submitted']);
  });

  test('is not sent to a removed member', async () => {
    await firm.admin.api.delete(`/members/${firm.broker.member.id}`).expect(204);

    await createSurvey(firm, 'submitted');

    expect(await server.takeMails(firm.broker.email)).toEqual([]);
  });

  test('is not sent to an author who can no longer see the survey', async () => {
    const survey = await createSurvey(firm, 'forwarded');
    const clientId = await createClient(firm.admin, 'Other client');
    await putMember(firm.admin, { ...firm.surveyor.member, role: 'client', clientId }).expect(200);

    await pushCommand(firm.approver, buildAction('survey.approve', survey));

    expect(await server.takeMails(firm.surveyor.email)).toEqual([]);
  });
});
