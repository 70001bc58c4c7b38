import { createTemporaryDatabase, dropDatabase } from '../../dev/database/databases';
import { createMailbox } from '../../dev/mail/mailbox';
import { startMailReceiver } from '../../dev/mail/mailReceiver';
import { createId } from '../../domain/__tests__/builders';
import { withChange } from '../src/database/transactions';

import { createEmail, putMember, signOut, signUp } from './support/accounts';
import { getCode, getIds, getRefusal, pullPage } from './support/apiClient';
import { buildSave, createFirm, postCommand, pushCommand } from './support/firm';
import { spawnServer, waitUntil } from './support/serverProcess';
import { setUpServer } from './support/testServer';

const APPLICATION_NAME = 'bargemark-process-test';

// This app arranges and inspects the database that the spawned processes share with it.
const server = setUpServer();
const mailbox = createMailbox();
const serverProcesses = [];

let firm;
let mailReceiver;
beforeEach(async () => {
  firm = await createFirm(server);
  mailReceiver = await startMailReceiver(mailbox.addMail);
});

afterEach(async () => {
  await Promise.all(serverProcesses.splice(0).map((serverProcess) => serverProcess.kill()));
  await mailReceiver.close();
});

function startProcess(variables = {}) {
  const serverProcess = spawnServer({
    DATABASE_URL: server.dependencies.config.databaseUrl,
    SMTP_URL: mailReceiver.smtpUrl,
    PGAPPNAME: APPLICATION_NAME,
    ...variables,
  });
  serverProcesses.push(serverProcess);
  return serverProcess;
}

async function queryConnections(expression) {
  const { rows } = await server.query(
    `SELECT ${expression} AS value FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [APPLICATION_NAME],
  );
  return rows.map((row) => row.value);
}

/** Runs `interrupt` while an upload waits for the organization's lock, and returns its response. */
async function interruptUpload(surveyor, interrupt) {
  const { response } = await withChange(server.dependencies.pool, firm.orgId, async () => {
    const upload = Promise.resolve(postCommand(surveyor, buildSave(firm)));
    await waitUntil(async () => (await queryConnections('wait_event_type')).includes('Lock'));
    await interrupt();
    return { response: upload };
  });
  return response;
}

test('exits with a message that names the missing variables', async () => {
  const serverProcess = startProcess({ JWT_SECRET: '', MAIL_FROM: '' });

  expect(await serverProcess.exitCode).toBe(1);
  expect(serverProcess.getOutput()).toContain('JWT_SECRET is not set; MAIL_FROM is not set');
});

test('finishes a request in progress when npm receives SIGTERM', async () => {
  const serverProcess = startProcess();

  const response = await interruptUpload(await serverProcess.connect(firm.surveyor), () => {
    serverProcess.signalNpm('SIGTERM');
    return waitUntil(() => serverProcess.getOutput().includes('server stopping'));
  });

  expect(response.status).toBe(200);
  expect(await serverProcess.exitCode).toBe(0);
});

test('answers 503 and recovers when PostgreSQL ends every connection', async () => {
  const surveyor = await startProcess().connect(firm.surveyor);

  const response = await interruptUpload(surveyor, () =>
    queryConnections('pg_terminate_backend(pid, 10000)'),
  );

  expect(getRefusal(response)).toBe('503 service_unavailable');
  await waitUntil(async () => (await surveyor.api.get('/health')).status === 204);
  expect((await postCommand(surveyor, buildSave(firm))).status).toBe(200);
});

test('loses no acknowledged item and duplicates none when it is killed mid-upload', async () => {
  const serverProcess = startProcess();
  const surveyor = await serverProcess.connect(firm.surveyor);
  const sentSaves = [];
  const acknowledgedIds = [];
  const uploads = Promise.allSettled(
    Array.from({ length: 8 }, async () => {
      for (;;) {
        sentSaves.push(buildSave(firm));
        acknowledgedIds.push((await pushCommand(surveyor, sentSaves.at(-1))).id);
      }
    }),
  );

  await waitUntil(() => acknowledgedIds.length >= 30);
  await serverProcess.kill();
  await uploads;

  const storedIds = getIds((await pullPage(firm.surveyor)).surveys);
  const retriedSurveys = await Promise.all(
    sentSaves.map((save) => pushCommand(firm.surveyor, save)),
  );
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(retriedSurveys.filter((survey) => survey.version !== 1)).toEqual([]);
});

test('delivers an invitation after an SMTP outage', async () => {
  const email = createEmail();
  const serverProcess = startProcess();
  const admin = await serverProcess.connect(firm.admin);
  await mailReceiver.close();

  await putMember(admin, { id: createId(), email, role: 'broker' }).expect(200);
  await waitUntil(() => serverProcess.getOutput().includes('mail delivery failed'));
  mailReceiver = await startMailReceiver(
    mailbox.addMail,
    Number(new URL(mailReceiver.smtpUrl).port),
  );

  const invitationCode = getCode(await mailbox.waitForMail(email));
  expect((await signUp(server, { email, invitationCode })).status).toBe(201);
});

describe('two processes that start together on an empty database', () => {
  let databaseUrl;
  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
  });
  afterAll(() => dropDatabase(databaseUrl));

  test('share sessions and their revocation', async () => {
    const firstProcess = startProcess({ DATABASE_URL: databaseUrl });
    const secondProcess = startProcess({ DATABASE_URL: databaseUrl });
    const firstServer = await firstProcess.connect(null);

    const { body: session } = await signUp(firstServer).expect(201);
    const { api } = await secondProcess.connect(session);
    await api.get('/sync').expect(200);
    await signOut(firstServer, session).expect(204);

    expect(getRefusal(await api.get('/sync'))).toBe('401 invalid_access_token');
  });
});
