import { createFirm, createServerSurvey, fetchServerSurveys, type Firm } from '../support/firm';

import { respondWithError, runBeforeResponse } from './support/network';
import { closePhones, startPhone, type Phone } from './support/phone';
import {
  addPhoto,
  createDraft,
  editSurvey,
  LIGHT_FIELDS,
  signSurvey,
} from './support/surveyActions';

let firm: Firm;
beforeEach(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

/** Returns a surveyor's phone that attempts no item until its app restarts. */
async function startPausedPhone() {
  const phone = await startPhone(firm.surveyor);
  await phone.context.sync.stop();
  return phone;
}

async function resumeSync(phone: Phone) {
  await phone.restartApp();
  await phone.syncNow();
}

describe('sync rule 3', () => {
  test('sends items in order, and photo files last', async () => {
    const phone = await startPausedPhone();
    const surveyId = await createDraft(phone, firm);
    await addPhoto(phone, surveyId);
    await signSurvey(phone, surveyId);

    await resumeSync(phone);

    expect(phone.network.requests.map(({ route, body }) => body?.kind ?? route)).toEqual([
      'survey.save',
      'survey.submit',
      'POST /photos',
      'GET /sync',
    ]);
  });

  test.each([
    [403, 'forbidden'],
    [500, 'internal_error'],
  ])(
    'after a %i, holds only the items of that survey and of one that links to it',
    async (status, code) => {
      const phone = await startPausedPhone();
      const linkedSurveyId = await createDraft(phone, firm, LIGHT_FIELDS);
      await signSurvey(phone, linkedSurveyId);
      await createDraft(phone, firm, { linkedSurveyId });
      const unrelatedId = await createDraft(phone, firm);
      phone.network.interceptNext('POST /outbox', respondWithError(status, code));

      await resumeSync(phone);

      expect(await fetchServerSurveys(firm)).toMatchObject([{ id: unrelatedId }]);
      expect(await phone.listOutbox()).toMatchObject([
        { attempts: 1 },
        { attempts: 0 },
        { attempts: 0 },
      ]);
    },
  );
});

describe('sync rule 4', () => {
  test('replaces a save that was never attempted, at the end of the queue', async () => {
    const phone = await startPausedPhone();
    const editedId = await createDraft(phone, firm);
    const otherId = await createDraft(phone, firm);

    await editSurvey(phone, editedId, { remarks: 'Second save' });

    await resumeSync(phone);
    expect(phone.network.listRequests('POST /outbox').map(({ body }) => body)).toMatchObject([
      { surveyId: otherId },
      { surveyId: editedId, version: 0, payload: { remarks: 'Second save' } },
    ]);
  });

  test('keeps a replaced light survey ahead of the survey that links to it', async () => {
    const phone = await startPausedPhone();
    const linkedSurveyId = await createDraft(phone, firm, LIGHT_FIELDS);
    await createDraft(phone, firm, { linkedSurveyId });

    await editSurvey(phone, linkedSurveyId, { remarks: 'Second save' });

    await resumeSync(phone);
    expect(await fetchServerSurveys(firm)).toMatchObject([
      { id: linkedSurveyId },
      { linkedSurveyId },
    ]);
  });

  test('queues a save behind an item that is in flight', async () => {
    const { id } = await createServerSurvey(firm, 'draft');
    const phone = await startPhone(firm.surveyor);
    phone.network.interceptNext(
      'POST /outbox',
      runBeforeResponse(() => editSurvey(phone, id, { remarks: 'In flight' })),
    );

    await editSurvey(phone, id, { cargoName: 'Wheat' });

    await phone.waitUntilIdle();
    expect(await fetchServerSurveys(firm)).toMatchObject([
      { version: 3, cargoName: 'Wheat', remarks: 'In flight' },
    ]);
  });
});
