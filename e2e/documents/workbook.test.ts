import { createFakeClock } from '@bargemark/dev/fakes/fakeClock';
import { buildSurveyInStatus } from '@bargemark/domain/__tests__/builders';
import {
  buildMaximalSurvey,
  buildOrdinaryLightSurvey,
  buildOrdinarySurvey,
  buildReport,
  buildReportWithText,
} from '@bargemark/mobile/__tests__/services/reportBuilders';
import { createExcelFile } from '@bargemark/mobile/services/export/createReportFiles';
import {
  RASTERIZE_TIMEOUT_MS,
  type SignatureView,
} from '@bargemark/mobile/services/export/excel/rasterizeSignatures';

import { PNG_BASE64, readWorkbook } from './support/readWorkbook';

const clock = createFakeClock();

async function exportWorkbook(
  report = buildReport(),
  view: SignatureView | null = { toDataURL: (callback) => callback(PNG_BASE64) },
) {
  const views = new Map(report.signatures.map(({ id }) => [id, view]));
  return readWorkbook((await createExcelFile(clock, report, views)).bytes);
}

describe('the workbook of an ordinary approved survey', () => {
  let workbook: Awaited<ReturnType<typeof exportWorkbook>>;

  beforeAll(async () => {
    workbook = await exportWorkbook();
  });

  test.each([
    ['Barge', 'RB 204'],
    ['Cargo loaded, by draft survey', 't', 2230.3],
    ['Forward port', 'm', 0.56, 3.21],
    ['Aft starboard', 'm', 0.65, 3.33],
    ['Fore peak', 0.12, 4.3],
    ['Fore peak', 0.18, 8, 0.8, 6.4],
    ['Midship mean', 'm', 0.605, 3.27],
    ['(F + 6M + A) / 8', 'm', 0.605, 3.27],
    ['Row below', 'm', 0.6, 3.2],
    ['Row above', 't', 510.3, 2698.9],
    ['Immersion', 't/cm', 7.82, 8.65],
    ['From table', 't', 436.01, 2672.95],
    ['Water density', 't/m³', 0.999, 0.999],
    ['Displacement', 't', 435.574, 2670.277],
    ['Tanks', 't', 9.8, 14.2],
    ['Difference in displacement', 't', 2234.703],
    ['Tanks deducted', 't', 4.4],
    ['Cargo', 't', 2230.3],
    ['Forwarded', 'Test broker · 8 Jan 2027, 09:00 UTC'],
  ])('has the row %s, %s', (...row) => {
    expect(workbook.rows).toContainEqual(row);
  });

  test.each([
    ['Cargo', '#,##0.00'],
    ['Displacement', '#,##0.000'],
    ['Water density', '#,##0.0000'],
  ])('formats %s as %s', (label, expectedFormat) => {
    const rowNumber = workbook.sheet.getColumn(1).values.lastIndexOf(label);

    expect(workbook.sheet.getCell(rowNumber, 3).numFmt).toBe(expectedFormat);
  });

  test('has each signature as an image above its name and time', () => {
    const { sheet } = workbook;

    const captions = sheet
      .getImages()
      .map(({ range }) => sheet.getCell(range.tl.nativeRow + 2, 2).text);

    expect(captions).toEqual([
      'Test surveyor · 8 Jan 2027, 09:00 UTC',
      'Test broker · 8 Jan 2027, 09:00 UTC',
      'Test client · 8 Jan 2027, 09:00 UTC',
    ]);
  });

  test('prints on one page width', () => {
    expect(workbook.sheet.pageSetup).toMatchObject({
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
    });
  });
});

test('marks each printed page of a survey that is not approved', async () => {
  const { sheet } = await exportWorkbook(buildReport(buildOrdinarySurvey('forwarded')));

  expect(sheet.headerFooter.oddFooter).toContain('Provisional');
});

test('keeps the sign of a negative tank deduction', async () => {
  const survey = buildOrdinarySurvey('approved', { tanks: [] });

  const { rows } = await exportWorkbook(buildReport(survey));

  expect(rows).toContainEqual(['Tanks deducted', 't', -9.8]);
});

test('says below the figure that no light survey was deducted', async () => {
  const { rows } = await exportWorkbook(buildReport(buildSurveyInStatus('submitted')));

  expect(rows.join('\n')).toContain('by draft survey,t,1000\nNo light survey was deducted');
});

test('gives a light survey a displacement and no cargo', async () => {
  const { rows } = await exportWorkbook(buildReport(buildOrdinaryLightSurvey()));

  expect(rows).toContainEqual(['Displacement of the empty barge', 't', 435.574]);
  expect(rows).not.toContainEqual(['Cargo', 't', expect.anything()]);
});

test('spreads the longest remarks over rows without losing a word', async () => {
  const survey = buildMaximalSurvey('approved');

  const { rows } = await exportWorkbook(buildReport(survey));

  expect(rows.join(' ')).toContain(survey.remarks);
});

test('stores a formula in any text field as text', async () => {
  const text = '=1+1 <script> a/b Дунай 长江 🚢';

  const { rows } = await exportWorkbook(buildReportWithText(text));

  expect(rows).toContainEqual(['Barge', text]);
  expect(rows.flat().filter((value) => typeof value === 'object')).toEqual([]);
});

describe('a signature that cannot be rasterized fails the export', () => {
  test('if its view is not mounted', async () => {
    await expect(exportWorkbook(buildReport(), null)).rejects.toThrow('has no mounted view');
  });

  test('if its view returns no image', async () => {
    const view: SignatureView = { toDataURL: (callback) => callback() };

    await expect(exportWorkbook(buildReport(), view)).rejects.toThrow('without an image');
  });

  test('if its view never calls back', async () => {
    const result = exportWorkbook(buildReport(), { toDataURL: () => {} });

    clock.advanceTime(RASTERIZE_TIMEOUT_MS);

    await expect(result).rejects.toThrow('did not call back');
  });
});
