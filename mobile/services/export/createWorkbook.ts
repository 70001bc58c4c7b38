import type * as ExcelJS from 'exceljs';

/** Returns an empty workbook. The first call evaluates exceljs, so the app starts without it. */
export function createWorkbook(): ExcelJS.Workbook {
  // The default build replaces the global Promise. Jest cannot run `import()` under Expo's preset.
  const { Workbook } = require('exceljs/dist/exceljs.bare.min.js') as typeof ExcelJS;
  return new Workbook();
}
