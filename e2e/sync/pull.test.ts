import { getPullState } from '@bargemark/mobile/core/database/pullState';
import {
  correctRefusedSurvey,
  discardRefusedItem,
  retryRefusedItem,
} from '@bargemark/mobile/services/sync/refusals';

import { createFirm, createServerSurvey, fetchServerSurveys, type Firm } from '../support/firm';

import {
  announceNextPage,
  dropRequest,
  respondWithError,
  runBeforeResponse,
} from './support/network';
import { closePhones, startOfflinePhone, startPhone } from './support/phone';
import {
  changeMember,
  createSpareClient,
  deleteServerSurvey,
  editServerSurvey,
} from './support/serverActions';
import { createDraft, deleteSurvey, editSurvey, resolveRefusal } from './support/surveyActions';

let firm: Firm;
beforeEach(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

test('sync rule 11: gets a change made during a pull, whatever the device clock says', async () => {
  const phone = await startPhone(firm.broker, new Date('2090-01-01'));
  phone.network.interceptNext(
    'GET /sync',
    runBeforeResponse(() => createServerSurvey(firm, 'submitted')),
  );
  await phone.syncNow();

  await phone.syncNow();

  expect(await phone.listSurveys()).toHaveLength(1);
});

describe('sync rule 12', () => {
  test('stores neither the records nor the cursor of a page that fails midway', async () => {
    const phone = await startPhone(firm.broker);
    const { database } = phone.context;
    const pullState = await database.read(getPullState);
    await database.write((transaction) => transaction.runStatement('DROP TABLE notification'));
    await createServerSurvey(firm, 'submitted');

    await phone.syncNow();

    expect(phone.device.crashReporter.reportedErrors.splice(0)).toHaveLength(1);
    expect(await phone.listSurveys()).toEqual([]);
    expect(await database.read(getPullState)).toEqual(pullState);
  });

  test('resumes an interrupted pull after its last stored page', async () => {
    const phone = await startPhone(firm.admin);
    await createServerSurvey(firm, 'draft');
    const { cursor } = (await firm.adminApi.get('/sync')).data;
    phone.network.interceptNext('GET /sync', announceNextPage, dropRequest);
    await phone.syncNow();

    await phone.restartApp();
    await phone.syncNow();

    expect(phone.network.requests.at(-1)!.config.params).toEqual({ since: cursor });
    expect(await phone.listSurveys()).toHaveLength(1);
  });
});

describe('sync rule 13', () => {
  async function pullOverRefusedEdit() {
    const survey = await createServerSurvey(firm, 'draft');
    const phone = await startPhone(firm.surveyor);
    const serverSurvey = await editServerSurvey(firm, survey, { remarks: 'Other phone' });
    phone.network.interceptNext('POST /outbox', respondWithError(403, 'forbidden'));
    await editSurvey(phone, survey.id, { remarks: 'This phone' });
    await phone.waitUntilIdle();
    return { phone, serverSurvey };
  }

  test('keeps the local record while it has outbox items', async () => {
    const { phone } = await pullOverRefusedEdit();

    expect(await phone.listSurveys()).toMatchObject([{ remarks: 'This phone' }]);
  });

  test('restores the last pulled state when the items are discarded offline', async () => {
    const { phone, serverSurvey } = await pullOverRefusedEdit();
    phone.setOnline(false);

    await resolveRefusal(phone, discardRefusedItem);

    expect(await phone.listSurveys()).toEqual([{ ...serverSurvey, syncState: 'synced' }]);
  });
});

describe('sync rule 14', () => {
  /** Returns an offline phone that still holds the deleted draft `surveyId`. */
  async function startPhoneWithDeletedDraft() {
    const survey = await createServerSurvey(firm, 'draft');
    const phone = await startOfflinePhone(firm.surveyor);
    await deleteServerSurvey(firm, survey);
    return { phone, surveyId: survey.id };
  }

  test('removes a record when its tombstone arrives', async () => {
    const { phone } = await startPhoneWithDeletedDraft();

    await phone.syncNow();

    expect(await phone.listSurveys()).toEqual([]);
  });

  test('corrects a late edit of a deleted draft into a new draft', async () => {
    const { phone, surveyId } = await startPhoneWithDeletedDraft();
    await editSurvey(phone, surveyId, { remarks: 'Late' });
    await phone.syncNow();

    const id = await resolveRefusal(phone, correctRefusedSurvey);

    expect(id).not.toBe(surveyId);
    expect(await fetchServerSurveys(firm)).toMatchObject([{ id, remarks: 'Late' }]);
  });

  test('shows no error when two phones delete the same draft', async () => {
    const { phone, surveyId } = await startPhoneWithDeletedDraft();
    await deleteSurvey(phone, surveyId);

    await phone.syncNow();

    expect(await phone.listOutbox()).toEqual([]);
  });
});

describe('sync rule 15', () => {
  test('removes the first client’s records from an approver who moves to another', async () => {
    await createServerSurvey(firm, 'forwarded');
    const phone = await startPhone(firm.approver);
    const clientId = await createSpareClient(firm);
    await changeMember(firm, firm.approver, { clientId });

    await phone.syncNow();

    expect(await phone.listSurveys()).toEqual([]);
    expect(await phone.listRecords('notification')).toEqual([]);
    expect(await phone.listRecords('client')).toMatchObject([{ id: clientId }]);
  });

  test('keeps a pending survey through a role change, until the role allows it again', async () => {
    const phone = await startOfflinePhone(firm.surveyor);
    const id = await createDraft(phone, firm);
    await changeMember(firm, firm.surveyor, { role: 'broker' });
    await phone.syncNow();

    await changeMember(firm, firm.surveyor, { role: 'surveyor' });
    await resolveRefusal(phone, retryRefusedItem);

    expect(await phone.listSurveys()).toMatchObject([{ id, syncState: 'synced' }]);
  });
});
