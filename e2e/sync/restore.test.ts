import { SVG_PATH } from '@bargemark/domain/__tests__/builders';
import { keepConflictCopyAsDraft } from '@bargemark/mobile/services/sync/conflicts';

import {
  createFirm,
  createServerSurvey,
  fetchServerSurveys,
  postCommand,
  type Firm,
} from '../support/firm';
import { backUpFirm } from '../support/server/testControl';

import { announceNextPage, dropRequest } from './support/network';
import { closePhones, startPhone, type Phone } from './support/phone';
import { editServerSurvey, UPLOADED_PHOTO } from './support/serverActions';
import { addPhoto, createDraft, editSurvey } from './support/surveyActions';

let firm: Firm;
let phone: Phone;
beforeEach(async () => {
  firm = await createFirm();
  phone = await startPhone(firm.surveyor);
});
afterEach(closePhones);

async function uploadDraftWithPhoto() {
  const surveyId = await createDraft(phone, firm, { remarks: 'After the backup' });
  await addPhoto(phone, surveyId);
  await phone.waitUntilIdle();
  return surveyId;
}

/** Expects one conflict copy, from which the survey and its photo return to the server. */
async function expectRecoverableCopy(remarks = 'After the backup') {
  const copies = await phone.listConflictCopies();
  expect(copies).toHaveLength(1);
  await keepConflictCopyAsDraft(phone.context, copies[0]!.id);
  await phone.waitUntilIdle();
  expect(await phone.listSurveys()).toMatchObject([
    { remarks, photos: [UPLOADED_PHOTO], syncState: 'synced' },
  ]);
}

describe('sync rule 16', () => {
  test('keeps a survey that the server lost', async () => {
    const restoreFirm = await backUpFirm(firm.orgId);
    await uploadDraftWithPhoto();

    await restoreFirm();
    await phone.syncNow();

    await expectRecoverableCopy();
  });

  test('keeps a lost survey whose photo still waited', async () => {
    const restoreFirm = await backUpFirm(firm.orgId);
    phone.network.interceptNext('POST /photos', dropRequest);
    await uploadDraftWithPhoto();

    await restoreFirm();
    await phone.syncNow();

    await expectRecoverableCopy();
  });

  test('keeps a lost survey together with its pending edit', async () => {
    const restoreFirm = await backUpFirm(firm.orgId);
    const surveyId = await uploadDraftWithPhoto();
    phone.setOnline(false);
    await editSurvey(phone, surveyId, { remarks: 'Pending' });

    await restoreFirm();
    await phone.syncNow();

    await expectRecoverableCopy('Pending');
  });

  test('keeps a lost survey when the restore also lost the session', async () => {
    const restoreFirm = await backUpFirm(firm.orgId);
    phone = await startPhone(firm.surveyor);
    await uploadDraftWithPhoto();

    await restoreFirm();
    await phone.syncUntilSignedOut();
    await phone.signIn(firm.surveyor);
    await phone.syncNow();

    await expectRecoverableCopy();
  });

  test('keeps a lost survey through a sign-out during the full pull', async () => {
    const restoreFirm = await backUpFirm(firm.orgId);
    await uploadDraftWithPhoto();
    await restoreFirm();
    phone.network.interceptNext('GET /sync', announceNextPage, dropRequest);
    await phone.syncNow();

    await phone.services.session.signOut();
    await phone.signIn(firm.surveyor);
    await phone.syncNow();

    await expectRecoverableCopy();
  });

  test('keeps the newer version of a survey, and copies no unchanged one', async () => {
    await createServerSurvey(firm, 'approved');
    const { id } = await createServerSurvey(firm, 'draft');
    const restoreFirm = await backUpFirm(firm.orgId);
    await phone.syncNow();
    await editSurvey(phone, id, { remarks: 'Newer' });
    await phone.waitUntilIdle();

    await restoreFirm();
    await phone.syncNow();

    expect(await phone.findSurvey(id)).toMatchObject({ version: 1, remarks: null });
    expect(await phone.listConflictCopies()).toMatchObject([{ fields: { remarks: 'Newer' } }]);
  });

  test('keeps a lost submission after another phone has passed its version', async () => {
    const draft = await createServerSurvey(firm, 'draft');
    const restoreFirm = await backUpFirm(firm.orgId);
    await postCommand(firm.surveyor, draft, 'survey.submit', {
      svgPath: SVG_PATH,
      signedCargoTonnes: 1000,
    });
    await phone.syncNow();

    await restoreFirm();
    await editServerSurvey(firm, await editServerSurvey(firm, draft, {}), { fwdP: 1.6 });
    await phone.syncNow();

    expect(await phone.listConflictCopies()).toMatchObject([{ fields: { fwdP: 1.5 } }]);
  });

  test('uploads a photo file again that the backup lacks', async () => {
    phone.network.interceptNext('POST /photos', dropRequest);
    await uploadDraftWithPhoto();
    const restoreFirm = await backUpFirm(firm.orgId);
    await phone.syncNow();

    await restoreFirm();
    await phone.syncNow();

    expect(await fetchServerSurveys(firm)).toMatchObject([{ photos: [UPLOADED_PHOTO] }]);
  });
});
