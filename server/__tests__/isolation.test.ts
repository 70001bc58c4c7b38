import { buildBarge, createId } from '../../domain/__tests__/builders';

import { putMember } from './support/accounts';
import { getRefusal, pullPage } from './support/apiClient';
import { buildAction, buildSave, createFirm, createLightSurvey, postCommand } from './support/firm';
import { setUpServer } from './support/testServer';

const server = setUpServer();

let firm;
let otherFirm;
let otherSurvey;
beforeAll(async () => {
  firm = await createFirm(server);
  otherFirm = await createFirm(server);
  otherSurvey = await createLightSurvey(otherFirm);
});

test.each(['/sync', '/clients', '/barges', '/members', '/reports?groupBy=client'])(
  'returns nothing of another organization from %s',
  async (path) => {
    const { text } = await firm.admin.api.get(path).expect(200);

    expect(text).not.toContain(otherFirm.orgId);
    expect(text).not.toContain(otherFirm.clientId);
  },
);

test.each([
  ['put', '/clients/:clientId', { name: 'Overwritten' }],
  ['delete', '/clients/:clientId', {}],
  ['put', '/barges/:bargeId', buildBarge({ name: 'Overwritten' })],
  ['delete', '/barges/:bargeId', {}],
  ['get', '/barges/:bargeId/table', {}],
  ['put', '/barges/:bargeId/table', buildBarge().displacementTable],
  ['put', '/members/:memberId', { email: 'overwritten@example.com', role: 'admin' }],
  ['delete', '/members/:memberId', {}],
  ['post', '/members/:memberId/restore', {}],
  ['post', '/members/:memberId/resend', { invitationId: createId() }],
])("answers %s %s on another organization's record with 404", async (method, route, body) => {
  const ids = { ...otherFirm, memberId: otherFirm.broker.member.id };
  const path = route.replace(/:(\w+)/, (_match, name) => ids[name]);
  const expectedPage = await pullPage(otherFirm.admin);

  const response = await firm.admin.api[method](path).send(body);

  expect(getRefusal(response)).toBe('404 not_found');
  expect(await pullPage(otherFirm.admin)).toEqual(expectedPage);
});

test.each([0, 2])(
  "refuses a save of another organization's survey at version %i",
  async (version) => {
    const response = await postCommand(
      firm.surveyor,
      buildSave(firm, {}, { ...otherSurvey, version }),
    );

    expect(getRefusal(response)).toBe('404 not_found');
    expect(response.body.survey).toBeUndefined();
  },
);

test("refuses to forward another organization's survey", async () => {
  const response = await postCommand(firm.broker, buildAction('survey.forward', otherSurvey));

  expect(getRefusal(response)).toBe('404 not_found');
});

test.each(['clientId', 'bargeId', 'linkedSurveyId'])(
  "refuses a survey with another organization's %s",
  async (field) => {
    const ids = { ...otherFirm, linkedSurveyId: otherSurvey.id };

    const response = await postCommand(firm.surveyor, buildSave(firm, { [field]: ids[field] }));

    expect(getRefusal(response)).toBe('422 invalid_reference');
  },
);

test("refuses to link an approver to another organization's client", async () => {
  const member = { ...firm.approver.member, clientId: otherFirm.clientId };

  const response = await putMember(firm.admin, member);

  expect(getRefusal(response)).toBe('422 invalid_reference');
});

test('gives a survey id to one of two organizations that create it at the same time', async () => {
  const target = { id: createId(), version: 0 };

  const responses = await Promise.all(
    [firm, otherFirm].map((owner) => postCommand(owner.surveyor, buildSave(owner, {}, target))),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
});
