import { buildJpeg } from '@bargemark/dev/fakes/buildJpeg';
import { PHOTO_DOWNLOAD_TIMEOUT_MS } from '@bargemark/mobile/services/export/pdf/loadReportPhotos';

import { createFirm, createServerSurvey, type Firm } from '../support/firm';
import { buildPhotoRecord, uploadServerPhotos } from '../support/serverPhotos';
import { closePhones, startOfflinePhone, startPhone } from '../sync/support/phone';

import { exportReportHtml } from './support/phoneExport';

const IMAGES = [buildJpeg(0), buildJpeg(1)];

let firm: Firm;

beforeEach(async () => {
  firm = await createFirm();
});
afterEach(closePhones);

/** Creates a survey with two photos, of which the server has only the first file. */
async function createSurveyWithPhotos() {
  const survey = await createServerSurvey(firm, 'approved', {
    photos: IMAGES.map(buildPhotoRecord),
  });
  await uploadServerPhotos(firm, survey, IMAGES.slice(0, 1));
  return survey;
}

test('editing the barge, its table or the client after approval changes nothing in the report', async () => {
  const survey = await createServerSurvey(firm, 'approved');
  const phone = await startPhone(firm.broker);
  const originalHtml = await exportReportHtml(phone, survey.id);
  const rows = [
    { draftM: 1, tonnes: 900 },
    { draftM: 2, tonnes: 2900 },
  ];

  await firm.adminApi.put(`/barges/${firm.bargeId}`, {
    name: 'RB 999',
    length: 90,
    breadth: 9,
    depth: 3,
  });
  await firm.adminApi.put(`/barges/${firm.bargeId}/table`, { rows, tableDensity: 1.025 });
  await firm.adminApi.put(`/clients/${firm.clientId}`, { name: 'Omega Grain' });
  await phone.syncNow();

  expect(await phone.listRecords('barge')).toMatchObject([
    { name: 'RB 999', displacementTable: { rows } },
  ]);
  expect(await exportReportHtml(phone, survey.id)).toBe(originalHtml);
  expect(await exportReportHtml(await startPhone(firm.approver), survey.id)).toBe(originalHtml);
});

test('downloads the photos that the server has, and names the others as missing', async () => {
  const survey = await createSurveyWithPhotos();

  const html = await exportReportHtml(await startPhone(firm.broker), survey.id);

  expect(html).toContain(Buffer.from(IMAGES[0]).toString('base64'));
  expect(html.match(/Photo \d of 2 is missing/g)).toEqual(['Photo 2 of 2 is missing']);
});

test('offline, names each photo that is not on the phone as missing', async () => {
  const survey = await createSurveyWithPhotos();

  const html = await exportReportHtml(await startOfflinePhone(firm.broker), survey.id);

  expect(html.match(/Photo \d of 2 is missing/g)).toHaveLength(2);
});

test('stops waiting for a stalled photo download at the timeout', async () => {
  const survey = await createSurveyWithPhotos();
  const phone = await startPhone(firm.broker);
  phone.network.defaultInterceptor = () => {
    phone.device.clock.advanceTime(PHOTO_DOWNLOAD_TIMEOUT_MS / IMAGES.length);
    return new Promise(() => {});
  };

  const html = await exportReportHtml(phone, survey.id);

  expect(html).toContain('Photo 1 of 2 is missing');
});
