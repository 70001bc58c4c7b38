import { createWorkbook } from '@bargemark/mobile/services/export/createWorkbook';

/** A black PNG of 2 × 1 px. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABAQAAAADcWUInAAAACklEQVQI12NgAAAAAgAB4iG8MwAAAABJRU5ErkJggg==';

/** Returns the first sheet of an XLSX file, and the values of each row without its empty cells. */
export async function readWorkbook(bytes: Uint8Array) {
  const workbook = await createWorkbook().xlsx.load(bytes.buffer);
  const sheet = workbook.worksheets[0]!;
  const rows: unknown[][] = [];
  sheet.eachRow((row) => {
    const values: unknown[] = [];
    row.eachCell((cell) => cell.master === cell && values.push(cell.value));
    rows.push(values);
  });
  return { sheet, rows };
}
