import { buildJpeg } from '@bargemark/dev/fakes/buildJpeg';
import { downloadPhoto } from '@bargemark/mobile/services/photos/downloadPhoto';
import {
  addPhotos,
  removePhoto,
  restorePhoto,
} from '@bargemark/mobile/services/photos/photoCommands';
import { findSurveyPhotos } from '@bargemark/mobile/services/photos/photoQueries';

import { createFirm, createServerSurvey, fetchServerSurveys, type Firm } from '../support/firm';
import { buildPhotoRecord, fetchServerPhotos, uploadServerPhotos } from '../support/serverPhotos';
import {
  dropRequest,
  dropResponse,
  forwardRequest,
  respondWith,
  respondWithError,
} from '../sync/support/network';
import { closePhones, startOfflinePhone, startPhone, type Phone } from '../sync/support/phone';
import { createDraft, signSurvey } from '../sync/support/surveyActions';

const IMAGES = Array.from({ length: 10 }, (_, index) => buildJpeg(index));

let firm: Firm;

beforeAll(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

async function takePhotosOffline(images: Uint8Array[]) {
  const phone = await startOfflinePhone(firm.surveyor);
  const surveyId = await createDraft(phone, firm);
  for (const image of images) await addPhotos(phone.context, surveyId, [image]);
  return { phone, surveyId };
}

async function listPhotos({ context }: Phone, surveyId: string) {
  return (await context.database.read((reader) => findSurveyPhotos(reader, surveyId)))!.photos;
}

describe('upload', () => {
  test('delivers ten offline photos byte for byte despite interruptions, and only then is Synced', async () => {
    const { phone, surveyId } = await takePhotosOffline(IMAGES);
    await signSurvey(phone, surveyId);
    const faults = [
      dropRequest,
      dropResponse,
      respondWith(200, '<html>Harbour Wi-Fi</html>'),
      respondWithError(503, 'service_unavailable'),
    ];
    phone.network.interceptNext(
      'POST /photos',
      ...IMAGES.flatMap(() => [...faults, forwardRequest]),
    );

    const uploadedCounts = [];
    while ((await phone.findSurvey(surveyId))?.syncState === 'pending') {
      await phone.syncNow();
      await phone.restartApp();
      uploadedCounts.push((await fetchServerPhotos(firm, surveyId)).length);
    }

    expect(uploadedCounts[0]).toBeLessThan(IMAGES.length);
    expect(await phone.findSurvey(surveyId)).toMatchObject({ syncState: 'synced' });
    expect(await fetchServerPhotos(firm, surveyId)).toEqual(IMAGES);
  });

  test('does not delay the submission while a photo fails', async () => {
    const { phone, surveyId } = await takePhotosOffline([buildJpeg()]);
    await signSurvey(phone, surveyId);
    phone.network.interceptNext('POST /photos', dropRequest);

    await phone.syncNow();

    const serverSurvey = (await fetchServerSurveys(firm)).find(({ id }) => id === surveyId);
    expect(serverSurvey).toMatchObject({ status: 'submitted', photos: [{ remoteKey: null }] });
  });

  test('marks a file that is not a JPEG as refused, and uploads the next one', async () => {
    const { phone, surveyId } = await takePhotosOffline([Uint8Array.of(1, 2, 3), buildJpeg()]);

    await phone.syncNow();

    expect(await listPhotos(phone, surveyId)).toMatchObject([
      { syncState: 'error' },
      { syncState: 'synced' },
    ]);
  });

  test('marks a file that no longer matches its hash as refused', async () => {
    const { phone, surveyId } = await takePhotosOffline([buildJpeg(0)]);
    const { files } = phone.device.photoStorage;
    for (const path of files.keys()) files.set(path, buildJpeg(1));

    await phone.syncNow();

    expect(await listPhotos(phone, surveyId)).toMatchObject([{ syncState: 'error' }]);
  });
});

describe('removal', () => {
  test('never uploads a photo that was removed offline', async () => {
    const { phone, surveyId } = await takePhotosOffline([buildJpeg()]);
    const [photo] = await listPhotos(phone, surveyId);

    await removePhoto(phone.context, surveyId, photo!.id);
    await phone.syncNow();

    expect(phone.network.listRequests('POST /photos')).toEqual([]);
  });

  test('undo restores the position and the file that the server had deleted', async () => {
    const images = IMAGES.slice(0, 3);
    const { phone, surveyId } = await takePhotosOffline(images);
    await phone.syncNow();
    const [, photo] = await listPhotos(phone, surveyId);
    const removedPhoto = await removePhoto(phone.context, surveyId, photo!.id);
    await phone.syncNow();

    await restorePhoto(phone.context, surveyId, removedPhoto);
    await phone.syncNow();

    expect(await fetchServerPhotos(firm, surveyId)).toEqual(images);
  });
});

describe('download', () => {
  const image = buildJpeg();
  const photo = buildPhotoRecord(image);
  const route = `GET /photos/${photo.id}`;

  beforeAll(async () => {
    const survey = await createServerSurvey(firm, 'submitted', { photos: [photo] });
    await uploadServerPhotos(firm, survey, [image]);
  });

  test('keeps the file, so that it is requested once', async () => {
    const phone = await startPhone(firm.broker);

    await downloadPhoto(phone.context, photo);
    await phone.restartApp();
    await downloadPhoto(phone.context, photo);

    expect([...phone.device.photoStorage.files.values()]).toEqual([image]);
    expect(phone.network.listRequests(route)).toHaveLength(1);
  });

  test('deletes the file at sign-out', async () => {
    const phone = await startPhone(firm.broker);
    await downloadPhoto(phone.context, photo);

    await phone.services.session.signOut();

    expect(phone.device.photoStorage.files.size).toBe(0);
  });

  test('gets 404 for a member who cannot see the survey', async () => {
    const phone = await startPhone(firm.approver);

    await expect(downloadPhoto(phone.context, photo)).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    ['another JPEG', buildJpeg(1), { code: 'invalid_photo' }],
    ['a captive portal’s page', Buffer.from('<html>'), { name: 'NetworkError' }],
  ])('does not keep %s', async (_, body, expectedError) => {
    const phone = await startPhone(firm.broker);
    phone.network.interceptNext(route, respondWith(200, body));

    const download = downloadPhoto(phone.context, photo);

    await expect(download).rejects.toMatchObject(expectedError);
    expect(phone.device.photoStorage.files.size).toBe(0);
  });
});
