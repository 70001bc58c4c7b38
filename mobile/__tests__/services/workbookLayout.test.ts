import type { Worksheet } from 'exceljs';

import { createWorkbook } from '../../services/export/createWorkbook';
import {
  addPrintableSheet,
  addTableRow,
  addTextRow,
  serializeWorkbook,
} from '../../services/export/workbookLayout';

async function writeAndReadSheet(fillSheet: (sheet: Worksheet) => void) {
  const workbook = createWorkbook();
  fillSheet(addPrintableSheet(workbook, 'Sheet', [20, 20]));
  const bytes = await serializeWorkbook(workbook);
  return (await createWorkbook().xlsx.load(bytes.buffer)).worksheets[0];
}

test('loading exceljs leaves the global Promise in place', () => {
  const originalPromise = globalThis.Promise;

  createWorkbook();

  expect(globalThis.Promise).toBe(originalPromise);
});

test.each(['=1+1', '@SUM(A1)', '<script>&', 'Дунай 长江 🚢', '_x0041_', '0042'])(
  'stores %s as text',
  async (text) => {
    const sheet = await writeAndReadSheet((newSheet) => addTableRow(newSheet, [text]));

    expect(sheet.getCell('A1').value).toBe(text);
  },
);

test.each([
  [0, '#,##0'],
  [3, '#,##0.000'],
])('stores a number with %d decimals in the format %s', async (decimalCount, expectedFormat) => {
  const content = { value: -1234.5, decimalCount };

  const sheet = await writeAndReadSheet((newSheet) => addTableRow(newSheet, [content]));

  expect(sheet.getCell('A1').value).toBe(-1234.5);
  expect(sheet.getCell('A1').numFmt).toBe(expectedFormat);
});

test('makes a merged row taller when its text wraps', async () => {
  const sheet = await writeAndReadSheet((newSheet) => {
    addTextRow(newSheet, 'Calm water.');
    addTextRow(newSheet, 'Calm water. '.repeat(10));
  });

  expect(sheet.getRow(2).height).toBeGreaterThan(2 * sheet.getRow(1).height);
});
