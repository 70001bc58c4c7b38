import { SVG_PATH } from '@bargemark/domain/__tests__/builders';
import { changeSurveyStatus, saveSurvey } from '@bargemark/mobile/services/surveys/surveyCommands';

import {
  createFirm,
  createServerSurvey,
  fetchServerSurveys,
  postCommand,
  type Firm,
} from '../support/firm';

import { dropResponse, respondWith } from './support/network';
import { closePhones, startOfflinePhone, startPhone } from './support/phone';
import { editServerSurvey } from './support/serverActions';
import { addPhoto, createDraft, editSurvey, signSurvey } from './support/surveyActions';

let firm: Firm;
beforeEach(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

describe('sync rule 1', () => {
  test('stores a write together with its outbox item', async () => {
    const phone = await startOfflinePhone(firm.surveyor);

    const surveyId = await createDraft(phone, firm);

    await phone.restartApp();
    expect(await phone.findSurvey(surveyId)).toMatchObject({ syncState: 'pending' });
    expect(await phone.listOutbox()).toMatchObject([{ kind: 'survey.save', recordId: surveyId }]);
  });

  test('stores no survey if its outbox item cannot be written', async () => {
    const phone = await startPhone(firm.surveyor);
    await phone.context.database.write((transaction) =>
      transaction.runStatement(
        `CREATE TRIGGER fail BEFORE INSERT ON outbox_item BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
      ),
    );

    const saving = createDraft(phone, firm);

    await expect(saving).rejects.toThrow('disk full');
    expect(await phone.listSurveys()).toEqual([]);
  });

  test('keeps a write that overlaps a failing transaction', async () => {
    const phone = await startOfflinePhone(firm.surveyor);
    const failingWrite = phone.context.database.write(() => Promise.reject(new Error('failed')));

    await Promise.allSettled([failingWrite, createDraft(phone, firm)]);

    expect(await phone.listSurveys()).toMatchObject([{ syncState: 'pending' }]);
  });
});

describe('sync rule 2', () => {
  test('counts commands alike on both sides, and no photo upload or place name', async () => {
    const phone = await startPhone(firm.surveyor);
    const surveyId = await createDraft(phone, firm, { lat: 51.45, lng: 6.74 });
    await phone.waitUntilIdle();
    phone.setOnline(false);
    await addPhoto(phone, surveyId);
    await signSurvey(phone, surveyId);
    const offlineSurvey = await phone.findSurvey(surveyId);

    await phone.syncNow();

    expect(offlineSurvey).toMatchObject({ version: 3, syncState: 'pending' });
    expect(await phone.findSurvey(surveyId)).toMatchObject({
      version: 3,
      placeName: expect.stringContaining('Duisburg'),
      syncState: 'synced',
    });
  });

  test('refuses a signature on a version that a pull has replaced', async () => {
    const displayedSurvey = await createServerSurvey(firm, 'submitted');
    const returnedSurvey = await postCommand(firm.broker, displayedSurvey, 'survey.return', {
      comment: 'Again.',
    });
    await postCommand(firm.surveyor, returnedSurvey, 'survey.submit', {
      svgPath: SVG_PATH,
      signedCargoTonnes: 1000,
    });
    const phone = await startPhone(firm.broker);

    const signing = changeSurveyStatus(phone.context, displayedSurvey, {
      kind: 'survey.forward',
      payload: { svgPath: SVG_PATH },
    });

    await expect(signing).rejects.toMatchObject({ code: 'version_conflict' });
    expect(await phone.listOutbox()).toEqual([]);
  });

  test('keeps a save over a replaced version as a conflict copy', async () => {
    const displayedSurvey = await createServerSurvey(firm, 'draft');
    await editServerSurvey(firm, displayedSurvey, { remarks: 'Other phone' });
    const phone = await startPhone(firm.surveyor);
    const fields = { ...displayedSurvey, remarks: 'This phone' };

    const saving = saveSurvey(phone.context, {
      surveyId: displayedSurvey.id,
      displayedSurvey,
      fields,
    });

    await expect(saving).rejects.toMatchObject({ code: 'version_conflict' });
    expect(await phone.listSurveys()).toMatchObject([{ remarks: 'Other phone' }]);
    expect(await phone.listConflictCopies()).toMatchObject([{ fields: { remarks: 'This phone' } }]);
  });
});

describe('sync rule 5', () => {
  test('applies an item once when its response is lost, with its id on the event', async () => {
    const survey = await createServerSurvey(firm, 'draft');
    const phone = await startPhone(firm.surveyor);
    phone.network.interceptNext('POST /outbox', dropResponse);
    await signSurvey(phone, survey.id);
    const { id } = (await phone.listOutbox())[0]!;

    await phone.syncNow();

    expect(await phone.listConflictCopies()).toEqual([]);
    expect(await phone.findSurvey(survey.id)).toMatchObject({
      syncState: 'synced',
      events: [{ id }],
      signatures: [{ id }],
    });
  });

  test('lets a request that arrives after its timeout overwrite no later save', async () => {
    const phone = await startPhone(firm.surveyor);
    const lateRequests: (() => Promise<unknown>)[] = [];
    phone.network.interceptNext('POST /outbox', async (sendRequest) => {
      lateRequests.push(sendRequest);
      throw new Error('timeout');
    });
    const surveyId = await createDraft(phone, firm, { remarks: 'First' });
    await phone.syncNow();
    await editSurvey(phone, surveyId, { remarks: 'Second' });
    await phone.waitUntilIdle();

    const lateResponse = await lateRequests[0]!();

    expect(lateResponse).toMatchObject({ status: 200 });
    expect(await fetchServerSurveys(firm)).toMatchObject([{ version: 2, remarks: 'Second' }]);
  });
});

test.each([
  ['a captive portal’s page', 200, '<html>Harbour Wi-Fi</html>'],
  ['JSON for another item', 200, { itemId: 'other', survey: null }],
  ['a proxy’s own refusal', 403, 'Forbidden'],
])('sync rule 6: keeps an item pending after %s', async (_description, status, data) => {
  const phone = await startPhone(firm.surveyor);
  phone.network.defaultInterceptor = respondWith(status, data);

  const surveyId = await createDraft(phone, firm);

  await phone.waitUntilIdle();
  expect(await phone.findSurvey(surveyId)).toMatchObject({ syncState: 'pending' });
  expect(phone.context.sync.statusStore.getState().failure).toBe('offline');
});
