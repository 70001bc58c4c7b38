import type { SendBackMode, Survey, SurveyFields, SurveyStatus, SyncPage } from '@bargemark/domain';
import { buildSurveyFields, SVG_PATH } from '@bargemark/domain/__tests__/builders';
import { randomUUID } from 'node:crypto';

import { createAxios } from './http';
import { createAccount, type Account } from './server/testControl';

export const TABLE_ROWS = [
  { draftM: 1, tonnes: 500 },
  { draftM: 2, tonnes: 1500 },
];

/** Creates an organization with the four roles, the client Delta Grain and the barge RB 204. */
export async function createFirm({ sendBackMode = 'return' as SendBackMode } = {}) {
  const admin = await createAccount({ role: 'admin', name: 'Ada Admin' });
  const { orgId } = admin.member;
  const adminApi = createAxios(admin);
  const [clientId, bargeId] = [randomUUID(), randomUUID()];

  await adminApi.put('/organization', { name: 'Rhine Surveys', sendBackMode });
  await adminApi.put(`/clients/${clientId}`, { name: 'Delta Grain' });
  await adminApi.put(`/barges/${bargeId}`, {
    name: 'RB 204',
    length: 76.5,
    breadth: 11.4,
    depth: 4,
  });
  await adminApi.put(`/barges/${bargeId}/table`, { rows: TABLE_ROWS });

  const surveyor = await createAccount({ orgId, role: 'surveyor', name: 'Sam Surveyor' });
  const broker = await createAccount({ orgId, role: 'broker', name: 'Bo Broker' });
  const approver = await createAccount({ orgId, role: 'client', name: 'Cleo Client', clientId });
  return { orgId, clientId, bargeId, adminApi, admin, surveyor, broker, approver };
}

export type Firm = Awaited<ReturnType<typeof createFirm>>;

/** Returns fields for the firm's client and barge that give 1,000.00 t by default. */
export function buildFirmFields(
  { clientId, bargeId }: Firm,
  overrides: Partial<SurveyFields> = {},
) {
  return buildSurveyFields({ clientId, bargeId, ...overrides });
}

/** Sends a command over HTTP, as another phone of `account` would. */
export async function postCommand(
  account: Account,
  survey: Pick<Survey, 'id' | 'version'>,
  kind: string,
  payload: object,
): Promise<Survey> {
  const { id: surveyId, version } = survey;
  const item = { id: randomUUID(), kind, surveyId, version, createdAt: new Date(), payload };
  return (await createAxios(account).post('/outbox', item)).data.survey;
}

/** Creates a survey on the server, and takes it to `status` through the real commands. */
export async function createServerSurvey(
  firm: Firm,
  status: SurveyStatus,
  overrides: Partial<SurveyFields> = {},
): Promise<Survey> {
  if (status === 'draft') {
    return postCommand(
      firm.surveyor,
      { id: randomUUID(), version: 0 },
      'survey.save',
      buildFirmFields(firm, overrides),
    );
  }

  const { from, account, kind } = {
    submitted: { from: 'draft', account: firm.surveyor, kind: 'survey.submit' },
    forwarded: { from: 'submitted', account: firm.broker, kind: 'survey.forward' },
    returned: { from: 'submitted', account: firm.broker, kind: 'survey.return' },
    approved: { from: 'forwarded', account: firm.approver, kind: 'survey.approve' },
    rejected: { from: 'forwarded', account: firm.approver, kind: 'survey.reject' },
  }[status];
  const survey = await createServerSurvey(firm, from as SurveyStatus, overrides);
  return postCommand(account, survey, kind, {
    svgPath: SVG_PATH,
    signedCargoTonnes: survey.cargoTonnes,
    comment: 'Read the aft marks again.',
  });
}

/** Returns every survey of the firm as the server has it. */
export async function fetchServerSurveys(firm: Firm) {
  return (await firm.adminApi.get<SyncPage>('/sync')).data.surveys;
}
