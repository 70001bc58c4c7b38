import { buildJpeg } from '@bargemark/dev/fakes/buildJpeg';
import type { Survey } from '@bargemark/domain';
import { buildPhoto, SVG_PATH } from '@bargemark/domain/__tests__/builders';
import {
  capturePhotos,
  recoverCapturedPhotos,
} from '@bargemark/mobile/services/photos/capturePhotos';
import { keepConflictCopyAsDraft } from '@bargemark/mobile/services/sync/conflicts';

import { createFirm, createServerSurvey, postCommand, type Firm } from '../support/firm';
import { fetchServerPhotos } from '../support/serverPhotos';
import { closePhones, startPhone, type Phone } from '../sync/support/phone';
import { deleteServerSurvey, editServerSurvey } from '../sync/support/serverActions';

const IMAGE = buildJpeg(7);

afterEach(closePhones);

function buildPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, () => buildPhoto());
}

async function openDraft(photoCount = 0) {
  const firm = await createFirm();
  const survey = await createServerSurvey(firm, 'draft', { photos: buildPhotos(photoCount) });
  return { firm, survey, phone: await startPhone(firm.surveyor) };
}

/** Makes the camera run `action` before it returns `IMAGE`. */
function runWhileCameraIsOpen(phone: Phone, action: () => unknown) {
  phone.device.photoPicker.takePhoto = async () => {
    await action();
    return { status: 'picked', images: [IMAGE] };
  };
}

async function restartBehindCamera(phone: Phone, survey: Survey) {
  await new Promise<void>((resolve) => {
    runWhileCameraIsOpen(phone, () => new Promise(() => resolve()));
    void capturePhotos(phone.context, survey.id, 'camera');
  });
  phone.device.photoPicker.setPendingPhotos([IMAGE]);
  await phone.restartApp();
}

test('refuses an 11th photo before the camera opens', async () => {
  const { phone, survey } = await openDraft(10);
  const takePhoto = jest.spyOn(phone.device.photoPicker, 'takePhoto');

  const capture = capturePhotos(phone.context, survey.id, 'camera');

  await expect(capture).rejects.toMatchObject({ code: 'photo_limit_exceeded' });
  expect(takePhoto).not.toHaveBeenCalled();
});

test('adds only the remaining count from a gallery that ignores the requested limit', async () => {
  const { phone, survey } = await openDraft(8);
  const pickPhotos = jest.spyOn(phone.device.photoPicker, 'pickPhotos');
  phone.device.photoPicker.setNextResult({ status: 'picked', images: [1, 2, 3].map(buildJpeg) });

  const result = await capturePhotos(phone.context, survey.id, 'gallery');

  expect(pickPhotos).toHaveBeenCalledWith(2);
  expect(result).toEqual({ status: 'truncated' });
  expect((await phone.findSurvey(survey.id))?.photos).toHaveLength(10);
});

test('keeps an edit that a sync delivered while the camera was open', async () => {
  const { firm, phone, survey } = await openDraft();
  await editServerSurvey(firm, survey, { remarks: 'From the tablet' });
  runWhileCameraIsOpen(phone, () => phone.syncNow());

  await capturePhotos(phone.context, survey.id, 'camera');
  await phone.syncNow();

  expect(await phone.findSurvey(survey.id)).toMatchObject({ remarks: 'From the tablet' });
  expect(await fetchServerPhotos(firm, survey.id)).toEqual([IMAGE]);
});

test.each<[string, (firm: Firm, survey: Survey) => Promise<unknown>]>([
  [
    'submitted',
    (firm, survey) =>
      postCommand(firm.surveyor, survey, 'survey.submit', {
        svgPath: SVG_PATH,
        signedCargoTonnes: 1000,
      }),
  ],
  ['filled', (firm, survey) => editServerSurvey(firm, survey, { photos: buildPhotos(10) })],
  ['deleted', deleteServerSurvey],
])('keeps the photo in a conflict copy if the survey was %s meanwhile', async (_, changeSurvey) => {
  const { firm, phone, survey } = await openDraft();
  await changeSurvey(firm, survey);
  runWhileCameraIsOpen(phone, () => phone.syncNow());

  await capturePhotos(phone.context, survey.id, 'camera');
  const [copy] = await phone.listConflictCopies();
  const draftId = await keepConflictCopyAsDraft(phone.context, copy!.id);
  await phone.syncNow();

  expect(await fetchServerPhotos(firm, draftId)).toEqual([IMAGE]);
});

test('stores the photo before a session that ends behind the camera closes', async () => {
  const { firm, phone, survey } = await openDraft();
  runWhileCameraIsOpen(phone, () => void phone.services.session.signOut());

  await capturePhotos(phone.context, survey.id, 'camera');
  await phone.signIn(firm.surveyor);
  await phone.syncNow();

  expect(await fetchServerPhotos(firm, survey.id)).toEqual([IMAGE]);
});

test('recovers the photo after the app was killed behind the camera', async () => {
  const { firm, phone, survey } = await openDraft();
  await restartBehindCamera(phone, survey);

  const result = await recoverCapturedPhotos(phone.context);
  await phone.syncNow();

  expect(result).toEqual({ status: 'added', surveyId: survey.id });
  expect(await fetchServerPhotos(firm, survey.id)).toEqual([IMAGE]);
});

test('does not give a recovered photo to another member', async () => {
  const { firm, phone, survey } = await openDraft();
  await restartBehindCamera(phone, survey);
  await phone.signIn(firm.broker);

  const result = await recoverCapturedPhotos(phone.context);

  expect(result).toBeNull();
  expect(phone.device.photoStorage.files.size).toBe(0);
});
