import { removePhoto } from '@bargemark/mobile/services/photos/photoCommands';
import { discardRefusedItem } from '@bargemark/mobile/services/sync/refusals';

import { createFirm, fetchServerSurveys, type Firm } from '../support/firm';

import { dropRequest, respondWith } from './support/network';
import { closePhones, startPhone } from './support/phone';
import { changeMember, UPLOADED_PHOTO } from './support/serverActions';
import {
  addPhoto,
  createDraft,
  deleteSurvey,
  resolveRefusal,
  signSurvey,
} from './support/surveyActions';

let firm: Firm;
beforeEach(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

const refuseSize = respondWith(413, 'Request Entity Too Large');

/** Saves a draft with one photo, whose first upload `interceptor` answers. */
async function createDraftWithUnsentPhoto(interceptor = dropRequest) {
  const phone = await startPhone(firm.surveyor);
  phone.network.interceptNext('POST /photos', interceptor);
  const surveyId = await createDraft(phone, firm);
  await addPhoto(phone, surveyId);
  await phone.waitUntilIdle();
  return { phone, survey: (await phone.findSurvey(surveyId))! };
}

describe('sync rule 10', () => {
  test('shows Synced only once the photo file is uploaded', async () => {
    const { phone, survey } = await createDraftWithUnsentPhoto();

    await phone.syncNow();

    expect(survey.syncState).toBe('pending');
    expect(await phone.listSurveys()).toMatchObject([
      { syncState: 'synced', photos: [UPLOADED_PHOTO] },
    ]);
  });

  test('removes the upload of a removed photo', async () => {
    const { phone, survey } = await createDraftWithUnsentPhoto();
    phone.setOnline(false);

    await removePhoto(phone.context, survey.id, survey.photos[0]!.id);

    expect(await phone.listOutbox()).toMatchObject([{ kind: 'survey.save' }]);
  });

  test('removes the uploads of a deleted survey', async () => {
    const { phone, survey } = await createDraftWithUnsentPhoto();
    phone.setOnline(false);

    await deleteSurvey(phone, survey.id);

    expect(await phone.listOutbox()).toMatchObject([{ kind: 'survey.delete' }]);
  });
});

describe('discarding a refused photo', () => {
  test('removes it from a draft', async () => {
    const { phone } = await createDraftWithUnsentPhoto(refuseSize);

    await resolveRefusal(phone, discardRefusedItem);

    expect(await phone.listSurveys()).toMatchObject([{ syncState: 'synced', photos: [] }]);
  });

  test('ends its upload for a signed survey', async () => {
    const { phone, survey } = await createDraftWithUnsentPhoto(refuseSize);
    await signSurvey(phone, survey.id);

    await resolveRefusal(phone, discardRefusedItem);

    expect(await phone.listOutbox()).toEqual([]);
    expect(phone.device.photoStorage.files.size).toBe(0);
  });
});

describe('a waiting photo', () => {
  test('uploads after a sign-out and the next sign-in', async () => {
    const { phone } = await createDraftWithUnsentPhoto();
    await phone.services.session.signOut();

    await phone.signIn(firm.surveyor);
    await phone.syncNow();

    expect(await fetchServerSurveys(firm)).toMatchObject([{ photos: [UPLOADED_PHOTO] }]);
    expect(await phone.listConflictCopies()).toEqual([]);
  });

  test('moves to a conflict copy when a new role hides its draft', async () => {
    const { phone, survey } = await createDraftWithUnsentPhoto();
    await changeMember(firm, firm.surveyor, { role: 'broker' });

    await phone.syncNow();

    expect(await phone.listSurveys()).toEqual([]);
    expect(await phone.listConflictCopies()).toMatchObject([
      { fields: { photos: [{ id: survey.photos[0]!.id }] } },
    ]);
  });
});
