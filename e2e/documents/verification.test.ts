import { createFirm, createServerSurvey, type Firm } from '../support/firm';
import { closePhones, startOfflinePhone, startPhone } from '../sync/support/phone';
import { signSurvey } from '../sync/support/surveyActions';

import { launchPdfTools, type PdfTools } from './support/pdfTools';
import { exportReportHtml } from './support/phoneExport';

const BARGE_NAME = '<script>alert(1)</script> Дунай';

let tools: PdfTools;
let firm: Firm;

beforeAll(async () => {
  [tools, firm] = await Promise.all([launchPdfTools(), createFirm()]);
  const barge = { name: BARGE_NAME, length: 76.5, breadth: 11.4, depth: 4 };
  await firm.adminApi.put(`/barges/${firm.bargeId}`, barge);
});
afterEach(closePhones);
afterAll(() => tools.browser.close());

async function printApprovedSurvey() {
  // Date libraries abbreviate September in different ways.
  const survey = await createServerSurvey(firm, 'approved', { surveyDate: '2026-09-08' });
  const html = await exportReportHtml(await startPhone(firm.broker), survey.id);
  return { survey, pdf: await tools.printHtml(html) };
}

test('the QR code of an approved report holds its verification address', async () => {
  const { survey, pdf } = await printApprovedSurvey();

  const address = await tools.scanQrCode(pdf);

  expect(address).toContain('/verify/');
  expect(address).toBe(survey.verificationUrl);
});

test('the verification page shows only values that the report prints', async () => {
  const { survey, pdf } = await printApprovedSurvey();
  const [reportPage] = await tools.readPages(pdf);
  const page = await tools.browser.newPage();

  await page.goto(survey.verificationUrl!);

  const values = await page.locator('dd, .figure, .note').allInnerTexts();
  expect(values).toEqual(
    expect.arrayContaining(['1,000.00 t', BARGE_NAME, expect.stringMatching(/UTC$/)]),
  );
  expect(values.filter((value) => !reportPage.text.includes(value.replace(/\.$/, '')))).toEqual([]);
});

test('an approval that is still in the outbox prints as Provisional', async () => {
  const survey = await createServerSurvey(firm, 'forwarded');
  const phone = await startOfflinePhone(firm.approver);
  await signSurvey(phone, survey.id, 'survey.approve');

  const html = await exportReportHtml(phone, survey.id);

  const [page] = await tools.readPages(await tools.printHtml(html));
  expect(page.text).toContain('Provisional. The client’s approval has not reached');
  expect(page.text).not.toContain('Scan to check');
});
