import { LIMITS } from '@bargemark/domain';
import type { CellValue, Workbook } from 'exceljs';

import { createWorkbook } from '../../services/export/createWorkbook';
import { serializeWorkbook } from '../../services/export/workbookLayout';
import { fitsBargeSize } from '../../services/tableImport/fitsBargeSize';
import {
  createImportPreview,
  suggestSheet,
  type ImportChoices,
} from '../../services/tableImport/importPreview';
import {
  readTableFile,
  readTableText,
  type SourceResult,
} from '../../services/tableImport/readTableSource';

const BARGE = { name: 'RB 204', length: 76.5, breadth: 11.4, depth: 4 };
const HEADER = ['Draft (m)', 'Displacement (t)'];
const CELL_ROWS = [HEADER, [1, 500], [2, 1500]];
const ROWS = [
  { draftM: 1, tonnes: 500 },
  { draftM: 2, tonnes: 1500 },
];

function readBytes(bytes: Uint8Array) {
  return readTableFile({
    fileName: 'table',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
}

function buildWorkbook(sheets: Record<string, CellValue[][]>) {
  const workbook = createWorkbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return workbook;
}

function importSource(sourceResult: SourceResult, choices: Partial<ImportChoices> = {}) {
  if ('fault' in sourceResult) throw new Error(`The source has the fault ${sourceResult.fault}`);
  const { source } = sourceResult;
  return createImportPreview({ source, sheet: suggestSheet(source, BARGE), ...choices }, BARGE)
    .result;
}

async function importWorkbook(workbook: Workbook) {
  return importSource(await readBytes(await serializeWorkbook(workbook)));
}

describe('a file', () => {
  test('is read as UTF-8 text with a byte order mark', async () => {
    const source = await readBytes(Buffer.from('\uFEFF1,0;500\r\n2,0;1500\r\n'));

    expect(importSource(source)).toMatchObject({ rows: ROWS });
  });

  test('above 5 MB is refused without being read', async () => {
    const document = {
      fileName: 'table.csv',
      byteCount: LIMITS.importFileBytes + 1,
      readBytes: jest.fn(),
    };

    const source = await readTableFile(document);

    expect(source).toEqual({ fault: 'too_large' });
    expect(document.readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['an XLS workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'legacy_workbook'],
    ['a truncated workbook', Buffer.from('504b03041400', 'hex'), 'unreadable_workbook'],
    ['UTF-16 text', Buffer.from('\uFEFF1\t500\n2\t1500', 'utf16le'), 'not_text'],
    ['blank', Buffer.from(' \n'), 'empty_file'],
  ])('that is %s is refused with its cause', async (_, bytes, fault) => {
    expect(await readBytes(bytes)).toEqual({ fault });
  });
});

describe('a workbook', () => {
  test('gives the results of its formulas, including 0', async () => {
    const rows = [0, 1].map((draftM) => [
      draftM,
      { formula: `${draftM}*500`, result: draftM * 500 },
    ]);

    const result = await importWorkbook(buildWorkbook({ Table: [HEADER, ...rows] }));

    expect(result).toMatchObject({ rows: [{ tonnes: 0 }, { tonnes: 500 }] });
  });

  test('has empty rows where formulas give empty text', async () => {
    const emptyFormula = { formula: 'IF(C4="","",C4)', result: '' };
    const workbook = buildWorkbook({ Table: [...CELL_ROWS, [emptyFormula, emptyFormula]] });

    expect(await importWorkbook(workbook)).toMatchObject({ rows: ROWS });
  });

  test('gives the unit in a rich text header', async () => {
    const draftHeader = { richText: [{ text: 'Draft (c' }, { text: 'm)', font: { bold: true } }] };
    const workbook = buildWorkbook({ Table: [[draftHeader, 'Tonnes'], ...CELL_ROWS.slice(1)] });

    const result = await importWorkbook(workbook);

    expect(result).toMatchObject({ rows: [{ draftM: 0.01 }, { draftM: 0.02 }] });
  });

  test('has a merged value in its first cell only', async () => {
    const workbook = buildWorkbook({ Table: [HEADER, [0.5], ...CELL_ROWS.slice(1)] });
    workbook.worksheets[0]!.mergeCells('A2:B2');

    const result = await importWorkbook(workbook);

    expect(result).toMatchObject({ problems: [{ rowNumber: 2, field: 'tonnes', text: '' }] });
  });

  test.each<[string, CellValue, string]>([
    ['a date', new Date('2027-05-01T00:00:00Z'), '2027-05-01'],
    ['a failed formula', { formula: '1/0', result: { error: '#DIV/0!' } }, '#DIV/0!'],
    ['a formula without a result', { formula: 'B3+1000' }, '#FORMULA'],
  ])('with %s is refused by the sheet’s row number', async (_, value, text) => {
    const workbook = buildWorkbook({ Table: [...CELL_ROWS, [], [3, value]] });

    const result = await importWorkbook(workbook);

    expect(result).toMatchObject({ problems: [{ code: 'unreadable_cell', rowNumber: 5, text }] });
  });

  test('with a sheet of more than 20,000 rows is refused', async () => {
    const workbook = buildWorkbook({ Log: Array.from({ length: 20_001 }, () => [1]) });

    const source = await readBytes(await serializeWorkbook(workbook));

    expect(source).toEqual({ fault: 'sheet_too_long' });
  });

  test('opens on its longest sheet', async () => {
    const workbook = buildWorkbook({ Cover: [['Measurement certificate']], Table: CELL_ROWS });

    expect(await importWorkbook(workbook)).toMatchObject({ rows: ROWS });
  });

  test('opens on the sheet that is named after the barge', async () => {
    const workbook = buildWorkbook({ RB203: [...CELL_ROWS, [3, 2500]], rb204: CELL_ROWS });

    expect(await importWorkbook(workbook)).toMatchObject({ rows: ROWS });
  });

  test('offers neither hidden nor empty sheets', async () => {
    const workbook = buildWorkbook({ Outdated: CELL_ROWS, Table: CELL_ROWS, Blank: [] });
    workbook.worksheets[0]!.state = 'hidden';

    const source = await readBytes(await serializeWorkbook(workbook));

    expect(source).toMatchObject({ source: { sheets: [{ name: 'Table' }] } });
  });
});

describe('the answer about “1,250”', () => {
  const question = { rowNumber: 1, text: '1,250', values: { '.': 1250, ',': 1.25 } };
  const answer = { question, decimalSeparator: ',' } as const;

  test('changes the suggested columns and units', () => {
    const source = readTableText('1,250\t500\n2,250\t900');

    const result = importSource(source, { answer });

    expect(result).toMatchObject({ rows: [{ draftM: 1.25, tonnes: 500 }, { draftM: 2.25 }] });
  });

  test('keeps a unit that the admin chose', () => {
    const source = readTableText('1,250\t500\n2,250\t900');

    const result = importSource(source, { answer, settings: { draftUnit: 'cm' } });

    expect(result).toMatchObject({ rows: [{ draftM: 0.0125 }, { draftM: 0.0225 }] });
  });
});

test.each([
  [4, 3300, true],
  [0.04, 3300, false],
  [400, 330_000, false],
  [4, 3.3, false],
])('for a barge of 76.5 × 11.4 × 4 m, %d m at %d t fits: %s', (draftM, tonnes, expected) => {
  expect(fitsBargeSize({ draftM, tonnes }, BARGE)).toBe(expected);
});
