import { buildJpeg } from '@bargemark/dev/fakes/buildJpeg';
import type { SurveyStatus } from '@bargemark/domain';
import { capturePhotos } from '@bargemark/mobile/services/photos/capturePhotos';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMemberContext, launchApp, launchAppAs } from '../support/app';
import { createFirm, createServerSurvey, fetchServerSurveys } from '../support/firm';
import { buildPhotoRecord, uploadServerPhotos } from '../support/serverPhotos';
import type { TestDevice } from '../support/testDevice';
import { enterText, pressButton } from '../support/userActions';

const IMAGES = [buildJpeg(0), buildJpeg(1)];

/** Creates a survey that lists `images`, of which only the first is uploaded. */
async function createPhotoSurvey(status: SurveyStatus, images: Uint8Array[]) {
  const firm = await createFirm();
  const survey = await createServerSurvey(firm, status, { photos: images.map(buildPhotoRecord) });
  await uploadServerPhotos(firm, survey, images.slice(0, 1));
  return firm;
}

async function openPhotosScreen(images: Uint8Array[] = []) {
  const firm = await createPhotoSurvey('draft', images);
  const device = await launchAppAs(firm.surveyor);
  await pressButton(/RB 204/);
  await pressButton(/^Photos/);
  return { firm, device };
}

function failNextFileWrite(device: TestDevice) {
  jest.spyOn(device.photoStorage.files, 'set').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
}

/** Returns a device whose camera took a photo that the running app never receives. */
async function interruptCamera() {
  const firm = await createFirm();
  const survey = await createServerSurvey(firm, 'draft');
  const device = await launchAppAs(firm.surveyor);
  const takePhoto = jest.spyOn(device.photoPicker, 'takePhoto');
  takePhoto.mockReturnValue(new Promise(() => {}));
  void capturePhotos(getMemberContext(), survey.id, 'camera');
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());
  device.photoPicker.setPendingPhotos([buildJpeg()]);
  return device;
}

describe('the surveyor', () => {
  test('keeps a new photo through the editor’s next save', async () => {
    const { firm } = await openPhotosScreen();
    await pressButton('Camera');
    await screen.findByText('1 of 10 photos');

    await pressButton('Back');
    await enterText('Forward port', '1.6');
    await pressButton('Photos (1)');
    await screen.findByText('1 of 10 photos');
    await getMemberContext().sync.syncAllItems();

    expect(await fetchServerSurveys(firm)).toMatchObject([
      { fwdP: 1.6, photos: [{ remoteKey: expect.any(String) }] },
    ]);
  });

  test('undoes a deletion by swipe', async () => {
    await openPhotosScreen([buildJpeg()]);
    fireEvent(await screen.findByLabelText('Photo 1'), 'swipeableWillOpen');
    await screen.findByText('No photos yet');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('confirms the deletion of a photo that is not on this phone, and gets no undo', async () => {
    await openPhotosScreen(IMAGES);

    await pressButton('Delete photo 2');
    await pressButton('Delete photo');

    expect(await screen.findByText('1 of 10 photos')).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('is offered Settings after denying the camera', async () => {
    const { device } = await openPhotosScreen();
    device.photoPicker.setNextResult({ status: 'denied' });

    await pressButton('Camera');
    await pressButton('Open Settings');

    await waitFor(() => expect(device.lifecycle.settingsOpenCount).toBe(1));
  });

  test('saves the same photo again after the storage was full', async () => {
    const { device } = await openPhotosScreen();
    device.photoPicker.setNextResult({ status: 'picked', images: [buildJpeg()] });
    failNextFileWrite(device);

    await pressButton('Camera');
    await pressButton('Try again');

    await screen.findByText('1 of 10 photos');
    expect([...device.photoStorage.files.values()]).toEqual([buildJpeg()]);
  });

  test('returns to the photo after the app was killed behind the camera', async () => {
    const device = await interruptCamera();

    await launchApp(device);

    expect(await screen.findByText('1 of 10 photos')).toBeOnTheScreen();
  });

  test('saves a recovered photo again after the storage was full', async () => {
    const device = await interruptCamera();
    failNextFileWrite(device);
    await launchApp(device);

    await pressButton('Try again');

    expect(await screen.findByText('1 of 10 photos')).toBeOnTheScreen();
  });
});

describe('the reviewer', () => {
  test('pages to a photo that is still uploading', async () => {
    const firm = await createPhotoSurvey('submitted', IMAGES);
    await launchAppAs(firm.broker);
    await pressButton(/RB 204/);

    await pressButton('Photo 1');
    await pressButton('Next photo');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Still uploading')).toBeOnTheScreen();
  });

  test('gets a photo as soon as the connection returns', async () => {
    const firm = await createPhotoSurvey('submitted', IMAGES);
    const device = await launchAppAs(firm.broker);
    device.connectivity.setOnline(false);
    await pressButton(/RB 204/);
    await screen.findByText('Offline. Tap to retry');

    device.connectivity.setOnline(true);

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('retries a failed download', async () => {
    const firm = await createPhotoSurvey('submitted', IMAGES);
    const device = await launchAppAs(firm.broker);
    failNextFileWrite(device);
    await pressButton(/RB 204/);

    await pressButton(/Failed. Tap to retry/);

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });
});
