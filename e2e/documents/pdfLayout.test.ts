import { buildJpeg } from '@bargemark/dev/fakes/buildJpeg';
import { LIMITS } from '@bargemark/domain';
import { buildSurveyInStatus } from '@bargemark/domain/__tests__/builders';
import {
  buildMaximalSurvey,
  buildOrdinaryLightSurvey,
  buildOrdinarySurvey,
  buildReport,
  buildReportWithText,
} from '@bargemark/mobile/__tests__/services/reportBuilders';
import type { ReportPhoto } from '@bargemark/mobile/services/export/pdf/loadReportPhotos';
import { renderReportHtml } from '@bargemark/mobile/services/export/pdf/renderReportHtml';

import { launchPdfTools, type PdfTools } from './support/pdfTools';

const A4_SIZE_PT = [595, 842];

let tools: PdfTools;

beforeAll(async () => {
  tools = await launchPdfTools();
});
afterAll(() => tools.browser.close());

async function printPages(report = buildReport(), photos: ReportPhoto[] = []) {
  return tools.readPages(await tools.printHtml(renderReportHtml(report, photos)));
}

function buildReportPhotos(photoCount: number): ReportPhoto[] {
  return Array.from({ length: photoCount }, (_, index) => ({
    takenAt: '2027-01-08T08:40:00.000Z',
    jpegBase64: Buffer.from(buildJpeg(index)).toString('base64'),
  }));
}

describe('an ordinary approved survey', () => {
  let pages: Awaited<ReturnType<typeof printPages>>;

  beforeAll(async () => {
    pages = await printPages();
  });

  test('takes one A4 page before the history', () => {
    expect(pages.map(({ sizePt }) => sizePt)).toEqual([A4_SIZE_PT, A4_SIZE_PT]);
    expect(pages[1].text).toContain('Submitted Test surveyor 8 Jan 2027, 09:00 UTC');
  });

  test.each([
    'Rhine Surveys Hafenstraße 12 · 47119 Duisburg',
    'No. 2027-0042',
    'Client Delta Grain',
    'Barge RB 204',
    'Length × breadth × depth 76.50 × 11.40 × 4.00 m',
    'Position 51.4500° N, 6.7400° E',
    'Cargo loaded, by draft survey Declared 2,235.00 t · −4.70 t (−0.21%) 2,230.30 t',
    'Forward 0.56 0.58 0.570 3.21 3.24 3.225',
    'Midship 0.60 0.61 0.605 3.26 3.28 3.270',
    'Aft 0.63 0.65 0.640 3.30 3.33 3.315',
    '(F + 6M + A) / 8 0.605 3.270',
    'Fore peak 0.12 4.300 0.18 8 m³ × 0.800 = 6.400',
    'Aft peak 0.15 5.500 0.22 7.800',
    'Light (No. 2027-0039, 6 Jan 2027) Loaded Difference',
    'Table row below, m → t 0.60 → 432.100 3.20 → 2,612.400',
    'Table row above, m → t 0.70 → 510.300 3.30 → 2,698.900',
    'Immersion, t/cm 7.820 8.650',
    'Displacement from table, t 436.010 2,672.950',
    'table density, t/m³ 0.9990 / 1.0000 0.9990 / 1.0000',
    'Displacement, t 435.574 2,670.277 2,234.703',
    'Tanks, t 9.800 14.200 − 4.400',
    'Cargo, t 2,230.30',
    'Calculated from unrounded values.',
    'Calm water.',
    'Test surveyor · Surveyor 8 Jan 2027, 09:00 UTC',
    'Test broker · Broker 8 Jan 2027, 09:00 UTC',
    'Test client · Client approver 8 Jan 2027, 09:00 UTC',
  ])('prints "%s" on the first page', (line) => {
    expect(pages[0].text).toContain(line);
  });

  test('has no mark', () => {
    expect(pages.map(({ text }) => text).join()).not.toMatch(/provisional|rejected/i);
  });
});

describe('a maximal survey that is not approved', () => {
  let pages: Awaited<ReturnType<typeof printPages>>;

  beforeAll(async () => {
    const report = buildReport(buildMaximalSurvey('forwarded'));
    pages = await printPages(report, buildReportPhotos(LIMITS.photoCount));
  });

  // The page footer does not count, because WebKit does not print it.
  test('has the watermark or the notice on every page', () => {
    expect(pages.length).toBeGreaterThan(4);
    expect(pages.filter(({ text }) => !/PROVISIONAL|Provisional\. This/.test(text))).toEqual([]);
  });

  test('keeps the name and the weights of each tank on one page', () => {
    const lines = buildMaximalSurvey('forwarded').tanks.map(
      ({ tankName, tonnes }) => `${tankName.trim()} — ${tonnes}00 — ${tonnes}00`,
    );

    const brokenLines = lines.filter((line) => !pages.some(({ text }) => text.includes(line)));

    expect(brokenLines).toEqual([]);
  });

  test('prints the remarks to their end', () => {
    expect(pages.map(({ text }) => text).join()).toContain('Last words.');
  });

  test('ends with the page of its last photo', () => {
    const imageCount = pages.reduce((sum, page) => sum + page.imageCount, 0);

    expect(imageCount).toBe(LIMITS.photoCount);
    expect(pages.at(-1)?.text).toContain('Photo 10 of 10');
  });
});

test('marks every page of a rejected survey whose remarks fill many pages', async () => {
  const survey = buildOrdinarySurvey('rejected', { remarks: 'Line\n'.repeat(300) });

  const pages = await printPages(buildReport(survey));

  expect(pages.length).toBeGreaterThan(5);
  expect(pages.filter(({ text }) => !/REJECTED|Rejected\. Do not rely/.test(text))).toEqual([]);
});

test('gives a light survey a displacement and no cargo', async () => {
  const [page] = await printPages(buildReport(buildOrdinaryLightSurvey()));

  expect(page.text).toContain('Displacement of the empty barge 435.574 t');
  expect(page.text).not.toContain('Cargo, t');
});

test('says beside the figure that no light survey was deducted', async () => {
  const [page] = await printPages(buildReport(buildSurveyInStatus('submitted')));

  expect(page.text).toMatch(/No light survey was deducted[^.]+\. 1,000\.00 t/);
});

test('prints the signed warnings', async () => {
  const survey = buildOrdinarySurvey('approved', { declaredTonnes: 2300 });

  const [page] = await printPages(buildReport(survey));

  expect(page.text).toContain('The cargo differs from the declared tonnes by −69.70 t');
});

test('prints markup in every text field as text', async () => {
  const text = '<script>document.write(1)</script> &lt; =1+1 a/b Дунай';
  const plainPages = await printPages(buildReportWithText('Plain'));

  const pages = await printPages(buildReportWithText(text));

  const countText = (source: typeof pages, searchText: string) =>
    source
      .map((page) => page.text)
      .join('')
      .replaceAll(' ', '')
      .split(searchText.replaceAll(' ', '')).length - 1;
  expect(countText(pages, text)).toBeGreaterThan(10);
  expect(countText(pages, text)).toBe(countText(plainPages, 'Plain'));
});
