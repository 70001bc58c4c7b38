import { buildJpeg } from '@bargemark/dev/fakes/buildJpeg';
import { LIMITS } from '@bargemark/domain';
import { buildPhoto, createId } from '@bargemark/domain/__tests__/builders';
import { getRefusal, pullPage } from '@bargemark/server/__tests__/support/apiClient';
import { buildSave, createSurvey, pushCommand } from '@bargemark/server/__tests__/support/firm';
import { hash } from 'node:crypto';

import { createFirm } from './support/accounts';
import { describeContract } from './support/servers';

const JPEG = Buffer.from(buildJpeg());
const OTHER_JPEG = Buffer.from(buildJpeg(1));

function uploadPhoto(account, survey, { photoId = survey.photos[0].id, content = JPEG } = {}) {
  return account.api
    .post('/photos')
    .query({ surveyId: survey.id, photoId })
    .type('image/jpeg')
    .send(content);
}

function downloadPhoto(account, survey) {
  return account.api.get(`/photos/${survey.photos[0].id}`);
}

describeContract((server) => {
  let firm;
  beforeAll(async () => {
    firm = await createFirm(server);
  });

  function createPhotoSurvey(status, { id = createId(), content = JPEG } = {}) {
    return createSurvey(firm, status, {
      photos: [buildPhoto({ id, sha256: hash('sha256', content) })],
    });
  }

  test('returns the bytes of a photo that was uploaded after approval', async () => {
    const survey = await createPhotoSurvey('approved');
    await uploadPhoto(firm.surveyor, survey).expect(200);

    const response = await downloadPhoto(firm.approver, survey);

    expect(response.type).toBe('image/jpeg');
    expect(response.body).toEqual(JPEG);
  });

  test('syncs the remoteKey without changing the version, however often it is uploaded', async () => {
    const survey = await createPhotoSurvey('submitted');
    const { cursor } = await pullPage(firm.broker);

    await uploadPhoto(firm.surveyor, survey).expect(200);
    const { body } = await uploadPhoto(firm.surveyor, survey).expect(200);

    expect(body).toEqual({ remoteKey: expect.any(String) });
    expect((await pullPage(firm.broker, cursor)).surveys).toMatchObject([
      { version: survey.version, photos: [body] },
    ]);
  });

  test('hides a photo from a member who cannot see its survey', async () => {
    const survey = await createPhotoSurvey('draft');
    await uploadPhoto(firm.surveyor, survey).expect(200);

    expect(getRefusal(await downloadPhoto(firm.broker, survey))).toBe('404 not_found');
  });

  test('has no file for a photo that a save removed', async () => {
    const survey = await createPhotoSurvey('draft');
    await uploadPhoto(firm.surveyor, survey).expect(200);

    await pushCommand(firm.surveyor, buildSave(firm, { photos: [] }, survey));

    expect(getRefusal(await downloadPhoto(firm.surveyor, survey))).toBe('404 not_found');
  });

  test.each([
    ['to a hidden survey', 'approver', {}, '404 not_found'],
    ['by a member who is not the author', 'broker', {}, '403 forbidden'],
    ['of an unlisted photo', 'surveyor', { photoId: createId() }, '404 not_found'],
    ['with another hash', 'surveyor', { content: OTHER_JPEG }, '422 invalid_photo'],
    [
      'above 5 MB',
      'surveyor',
      { content: Buffer.alloc(LIMITS.photoBytes + 1) },
      '413 payload_too_large',
    ],
  ])('refuses an upload %s', async (_description, accountName, overrides, expected) => {
    const survey = await createPhotoSurvey('submitted');

    expect(getRefusal(await uploadPhoto(firm[accountName], survey, overrides))).toBe(expected);
  });

  test("refuses other bytes under a signed photo's id in another survey", async () => {
    const signedSurvey = await createPhotoSurvey('submitted');
    await uploadPhoto(firm.surveyor, signedSurvey).expect(200);
    const draft = await createPhotoSurvey('draft', {
      id: signedSurvey.photos[0].id,
      content: OTHER_JPEG,
    });

    const response = await uploadPhoto(firm.surveyor, draft, { content: OTHER_JPEG });

    expect(getRefusal(response)).toBe('422 invalid_photo');
  });
});
