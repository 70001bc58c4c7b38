import {
  buildBarge,
  buildCommand,
  buildDrafts,
  buildSurveyFields,
  createId,
  getCommandTarget,
  SVG_PATH,
} from '../../../domain/__tests__/builders';

export async function createClient(admin, name = 'Delta Grain') {
  const { body } = await admin.api.put(`/clients/${createId()}`).send({ name }).expect(200);
  return body.id;
}

export async function createBarge(admin, table = buildBarge().displacementTable) {
  const id = createId();
  await admin.api.put(`/barges/${id}`).send(buildBarge()).expect(200);
  await admin.api.put(`/barges/${id}/table`).send(table).expect(200);
  return id;
}

/** Creates an organization with a client, a barge and a signed-in member of each role. */
export async function createFirm(server) {
  const admin = await server.createAccount({ role: 'admin' });
  const { orgId } = admin.member;
  const clientId = await createClient(admin);
  const [bargeId, surveyor, broker, approver] = await Promise.all([
    createBarge(admin),
    server.createAccount({ orgId, role: 'surveyor' }),
    server.createAccount({ orgId, role: 'broker' }),
    server.createAccount({ orgId, role: 'client', clientId }),
  ]);
  return { orgId, clientId, bargeId, admin, surveyor, broker, approver };
}

/** Builds a save of a 1,000 t survey with `fields`: of `survey` if given, else of a new one. */
export function buildSave({ clientId, bargeId }, fields = {}, survey = null) {
  const payload = buildSurveyFields({ clientId, bargeId, ...fields });
  return buildCommand('survey.save', { payload, ...(survey && getCommandTarget(survey)) });
}

/** Builds a valid command of `kind` for the current version and figure of `survey`. */
export function buildAction(kind, survey) {
  const command = buildCommand(kind, getCommandTarget(survey));
  if (kind !== 'survey.submit') return command;
  return { ...command, payload: { svgPath: SVG_PATH, signedCargoTonnes: survey.cargoTonnes } };
}

export function postCommand(account, command) {
  return account.api.post('/outbox').send(command);
}

/** Posts a `command` that must succeed, and returns the resulting survey. */
export async function pushCommand(account, command) {
  const { body } = await postCommand(account, command).expect(200);
  return body.survey;
}

const SUBMIT = ['surveyor', 'survey.submit'];
const FORWARD = ['broker', 'survey.forward'];

const STEPS_TO_STATUS = {
  draft: [],
  submitted: [SUBMIT],
  returned: [SUBMIT, ['broker', 'survey.return']],
  forwarded: [SUBMIT, FORWARD],
  approved: [SUBMIT, FORWARD, ['approver', 'survey.approve']],
  rejected: [SUBMIT, FORWARD, ['approver', 'survey.reject']],
};

/** Takes a new survey to `status` through `POST /outbox`. */
export async function createSurvey(firm, status = 'draft', fields = {}) {
  let survey = await pushCommand(firm.surveyor, buildSave(firm, fields));
  for (const [accountName, kind] of STEPS_TO_STATUS[status]) {
    survey = await pushCommand(firm[accountName], buildAction(kind, survey));
  }
  return survey;
}

/** Creates a light survey with a displacement of 600 t. */
export function createLightSurvey(firm, status = 'submitted') {
  return createSurvey(firm, status, { loadCondition: 'light', ...buildDrafts(1.1) });
}
