import { LIMITS } from '@bargemark/domain';
import { hash, randomBytes } from 'node:crypto';

import { buildPhoto, createId } from '../../domain/__tests__/builders';

import { getRefusal, pullPage } from './support/apiClient';
import { buildAction, buildSave, createFirm, createSurvey, pushCommand } from './support/firm';
import { setUpServer } from './support/testServer';

const server = setUpServer();

let firm;
beforeEach(async () => {
  firm = await createFirm(server);
});

function createJpeg(byteCount = 2000) {
  return Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), randomBytes(byteCount - 4)]);
}

/** Creates a survey that lists one photo, and returns the parts of its upload. */
async function prepareUpload(status, content = createJpeg(), id = createId()) {
  const photo = buildPhoto({ id, sha256: hash('sha256', content) });
  return { survey: await createSurvey(firm, status, { photos: [photo] }), photo, content };
}

function postPhoto(account, { survey, photo, content }) {
  const query = { surveyId: survey.id, photoId: photo.id };
  return account.api.post('/photos').query(query).type('image/jpeg').send(content);
}

function getPhoto(account, { photo }) {
  return account.api.get(`/photos/${photo.id}`);
}

test('returns a 5 MB photo byte for byte, even if it was uploaded after approval', async () => {
  const upload = await prepareUpload('approved', createJpeg(LIMITS.photoBytes));
  await postPhoto(firm.surveyor, upload).expect(200);

  const { body } = await getPhoto(firm.approver, upload).expect('Content-Type', 'image/jpeg');

  expect(body.equals(upload.content)).toBe(true);
});

test('syncs the remoteKey without changing the version, however often it is uploaded', async () => {
  const upload = await prepareUpload('submitted');
  const { cursor } = await pullPage(firm.broker);

  await postPhoto(firm.surveyor, upload).expect(200);
  const { body } = await postPhoto(firm.surveyor, upload).expect(200);

  const { surveys } = await pullPage(firm.broker, cursor);
  expect(body).toEqual({ remoteKey: expect.any(String) });
  expect(surveys).toEqual([{ ...upload.survey, photos: [{ ...upload.photo, ...body }] }]);
});

test('hides a photo from members who cannot see its survey', async () => {
  const upload = await prepareUpload('submitted');
  await postPhoto(firm.surveyor, upload).expect(200);
  const otherAdmin = await server.createAccount({ role: 'admin' });

  const responses = [await getPhoto(firm.approver, upload), await getPhoto(otherAdmin, upload)];

  expect(responses.map(getRefusal)).toEqual(['404 not_found', '404 not_found']);
});

test.each([
  ['broker', '403 forbidden'],
  ['approver', '404 not_found'],
])('refuses an upload by the %s', async (accountName, expected) => {
  const response = await postPhoto(firm[accountName], await prepareUpload('submitted'));

  expect(getRefusal(response)).toBe(expected);
});

test.each([
  ['bytes that do not match the hash', { content: createJpeg() }, '422 invalid_photo'],
  ['an empty body', { content: undefined }, '422 invalid_photo'],
  ['more than 5 MB', { content: createJpeg(LIMITS.photoBytes + 1) }, '413 payload_too_large'],
  ['a photo that the survey does not list', { photo: buildPhoto() }, '404 not_found'],
])('refuses %s', async (_description, overrides, expected) => {
  const upload = await prepareUpload('draft');

  const response = await postPhoto(firm.surveyor, { ...upload, ...overrides });

  expect(getRefusal(response)).toBe(expected);
});

test('refuses a file that matches its hash but is not a JPEG', async () => {
  const upload = await prepareUpload('draft', Buffer.from('<svg></svg>'));

  const response = await postPhoto(firm.surveyor, upload);

  expect(getRefusal(response)).toBe('422 invalid_photo');
});

test("refuses other bytes under a signed photo's id in another survey", async () => {
  const signedUpload = await prepareUpload('approved');
  await postPhoto(firm.surveyor, signedUpload).expect(200);
  const upload = await prepareUpload('submitted', createJpeg(), signedUpload.photo.id);

  const response = await postPhoto(firm.surveyor, upload);

  expect(getRefusal(response)).toBe('422 invalid_photo');
});

describe('an uploaded file', () => {
  let upload;
  beforeEach(async () => {
    upload = await prepareUpload('draft');
    await postPhoto(firm.surveyor, upload).expect(200);
  });

  test.each([
    ['stays when a save lists it again', (photo) => [photo], 200],
    ['is deleted when a save omits it', () => [], 404],
    ['is deleted when its hash changes', ({ id }) => [buildPhoto({ id })], 404],
  ])('%s', async (_description, listPhotos, expectedStatus) => {
    const save = buildSave(firm, { photos: listPhotos(upload.photo) }, upload.survey);

    await pushCommand(firm.surveyor, save);

    expect((await getPhoto(firm.surveyor, upload)).status).toBe(expectedStatus);
  });

  test('is deleted with its draft', async () => {
    await pushCommand(firm.surveyor, buildAction('survey.delete', upload.survey));

    expect((await getPhoto(firm.surveyor, upload)).status).toBe(404);
  });

  test('stays in a copy of its draft when the original is deleted', async () => {
    const copy = await prepareUpload('draft', upload.content, upload.photo.id);
    await postPhoto(firm.surveyor, copy).expect(200);

    await pushCommand(firm.surveyor, buildAction('survey.delete', upload.survey));

    expect((await getPhoto(firm.surveyor, copy)).status).toBe(200);
  });
});
