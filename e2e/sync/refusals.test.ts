import { SVG_PATH } from '@bargemark/domain/__tests__/builders';
import { correctRefusedSurvey, retryRefusedItem } from '@bargemark/mobile/services/sync/refusals';

import {
  createFirm,
  createServerSurvey,
  fetchServerSurveys,
  postCommand,
  type Firm,
} from '../support/firm';

import { closePhones, startOfflinePhone } from './support/phone';
import {
  createSpareClient,
  editServerSurvey,
  scaleTable,
  UPLOADED_PHOTO,
} from './support/serverActions';
import {
  addPhoto,
  createDraft,
  deleteSurvey,
  editSurvey,
  LIGHT_FIELDS,
  resolveRefusal,
  returnSurvey,
  signSurvey,
} from './support/surveyActions';

let firm: Firm;
beforeEach(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

/** Returns an offline surveyor's phone that still lists the deleted client `clientId`. */
async function startPhoneWithDeletedClient() {
  const clientId = await createSpareClient(firm);
  const phone = await startOfflinePhone(firm.surveyor);
  await firm.adminApi.delete(`/clients/${clientId}`);
  return { phone, clientId };
}

/** Submits a draft against a table that has changed meanwhile. */
async function createRefusedSubmission() {
  const survey = await createServerSurvey(firm, 'draft');
  const phone = await startOfflinePhone(firm.surveyor);
  await scaleTable(firm, 1.1);
  await signSurvey(phone, survey.id);
  await phone.syncNow();
  return { phone, survey };
}

/** Submits a light survey for a deleted client, and a valid loaded survey that links to it. */
async function createRefusedLightSurvey() {
  const { phone, clientId } = await startPhoneWithDeletedClient();
  const linkedSurveyId = await createDraft(phone, firm, { ...LIGHT_FIELDS, clientId });
  await signSurvey(phone, linkedSurveyId);
  await signSurvey(phone, await createDraft(phone, firm, { linkedSurveyId }));
  await phone.syncNow();
  return { phone, linkedSurveyId };
}

describe('sync rule 9', () => {
  test('shows Error with the cause, and waits for the user', async () => {
    const { phone } = await createRefusedSubmission();
    phone.network.requests = [];

    await phone.syncNow();

    expect(phone.network.listRequests('POST /outbox')).toEqual([]);
    expect(await phone.listSurveys()).toMatchObject([{ status: 'submitted', syncState: 'error' }]);
    expect(await phone.listRefusals()).toMatchObject([
      { lastError: { code: 'calculation_changed' } },
    ]);
  });

  test('Retry sends the same item again', async () => {
    const { phone } = await createRefusedSubmission();
    await scaleTable(firm, 1);

    await resolveRefusal(phone, retryRefusedItem);

    expect(await phone.listSurveys()).toMatchObject([{ status: 'submitted', syncState: 'synced' }]);
  });

  test('Correct keeps the fields and photos in one save of a draft', async () => {
    const { phone, clientId } = await startPhoneWithDeletedClient();
    const id = await createDraft(phone, firm, { clientId, remarks: 'Kept' });
    await addPhoto(phone, id);
    await signSurvey(phone, id);
    await phone.syncNow();

    await resolveRefusal(phone, correctRefusedSurvey);

    expect(await fetchServerSurveys(firm)).toMatchObject([
      {
        id,
        status: 'draft',
        version: 1,
        clientId: null,
        remarks: 'Kept',
        photos: [UPLOADED_PHOTO],
      },
    ]);
  });

  test('Correct overwrites nothing that another phone saved after the refusal', async () => {
    const { phone, survey } = await createRefusedSubmission();
    await editServerSurvey(firm, survey, { remarks: 'Other phone' });
    await phone.syncNow();

    await resolveRefusal(phone, correctRefusedSurvey);

    expect(await fetchServerSurveys(firm)).toMatchObject([{ remarks: 'Other phone' }]);
    expect(await phone.listConflictCopies()).toHaveLength(1);
  });

  test('Correct waits for the full pull after a sign-in, so it duplicates no survey', async () => {
    const { phone } = await createRefusedSubmission();
    await phone.services.session.signOut();
    await phone.signIn(firm.surveyor);

    const correcting = resolveRefusal(phone, correctRefusedSurvey);

    await expect(correcting).rejects.toThrow('full pull');
    expect(await phone.listRefusals()).toHaveLength(1);
  });

  test('Correct keeps a broker’s comment if a colleague has acted after the refusal', async () => {
    const survey = await createServerSurvey(firm, 'submitted');
    const phone = await startOfflinePhone(firm.broker);
    await firm.adminApi.put('/organization', { sendBackMode: 'reject' });
    await returnSurvey(phone, survey.id, 'Wrong barge.');
    await phone.syncNow();
    await postCommand(firm.broker, survey, 'survey.forward', { svgPath: SVG_PATH });
    await phone.syncNow();

    await resolveRefusal(phone, correctRefusedSurvey);

    expect(await phone.listConflictCopies()).toMatchObject([{ comment: 'Wrong barge.' }]);
  });

  test('an edit replaces a refused save and the save behind it', async () => {
    const { phone, clientId } = await startPhoneWithDeletedClient();
    const surveyId = await createDraft(phone, firm, { clientId });
    await phone.waitUntilIdle();
    await editSurvey(phone, surveyId, { remarks: 'Behind the attempted save' });
    await phone.syncNow();

    await editSurvey(phone, surveyId, { clientId: firm.clientId });

    await phone.waitUntilIdle();
    expect(await phone.listSurveys()).toMatchObject([{ version: 1, syncState: 'synced' }]);
  });
});

describe('a corrected light survey that a queued survey links to', () => {
  test('keeps the link, and the loaded survey’s signature for Retry', async () => {
    const { phone, linkedSurveyId } = await createRefusedLightSurvey();

    await resolveRefusal(phone, correctRefusedSurvey);
    const refusals = await phone.listRefusals();
    await editSurvey(phone, linkedSurveyId, { clientId: firm.clientId });
    await signSurvey(phone, linkedSurveyId);
    await phone.waitUntilIdle();
    await resolveRefusal(phone, retryRefusedItem);

    expect(refusals).toMatchObject([{ lastError: { details: { linkFault: 'not_submitted' } } }]);
    expect(await fetchServerSurveys(firm)).toMatchObject([
      { id: linkedSurveyId, status: 'submitted' },
      { linkedSurveyId, status: 'submitted', cargoTonnes: 400 },
    ]);
  });

  test('can be deleted', async () => {
    const { phone, linkedSurveyId } = await createRefusedLightSurvey();
    await resolveRefusal(phone, correctRefusedSurvey);

    await deleteSurvey(phone, linkedSurveyId);
    await resolveRefusal(phone, correctRefusedSurvey);

    expect(await fetchServerSurveys(firm)).toMatchObject([
      { loadCondition: 'loaded', linkedSurveyId: null },
    ]);
  });
});

describe('deleting a draft whose save is refused', () => {
  test('clears the error of a draft that the server never had', async () => {
    const { phone, clientId } = await startPhoneWithDeletedClient();
    const surveyId = await createDraft(phone, firm, { clientId });
    await phone.syncNow();

    await deleteSurvey(phone, surveyId);

    await phone.waitUntilIdle();
    expect(await phone.listOutbox()).toEqual([]);
    expect(await phone.listSurveys()).toEqual([]);
  });

  test('deletes it on the server when the refusal arrives later', async () => {
    const survey = await createServerSurvey(firm, 'draft');
    const { phone, clientId } = await startPhoneWithDeletedClient();
    await editSurvey(phone, survey.id, { clientId });
    await deleteSurvey(phone, survey.id);

    await phone.syncNow();

    expect(await phone.listOutbox()).toEqual([]);
    expect(await fetchServerSurveys(firm)).toEqual([]);
  });
});
