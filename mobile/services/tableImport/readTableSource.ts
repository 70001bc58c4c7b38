import { LIMITS, parseTableText } from '@bargemark/domain';

import type { PickedDocument } from '../../core/device/documents';

import { readWorkbook, type TableSheet, type WorkbookFault } from './readWorkbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// Both an XLS file and an encrypted XLSX file are compound files.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export interface TableSource {
  /** Null for pasted text. */
  fileName: string | null;
  /** The sheets that have content. Text is one sheet without a name. */
  sheets: [TableSheet, ...TableSheet[]];
}

export type SourceFault =
  'too_large' | 'legacy_workbook' | WorkbookFault | 'not_text' | 'empty_file' | 'empty_clipboard';

export type SourceResult = { source: TableSource } | { fault: SourceFault };

function createSource(fileName: string | null, sheets: TableSheet[]): SourceResult {
  const [firstSheet, ...otherSheets] = sheets.filter(({ grid }) => grid.length > 0);
  if (!firstSheet) return { fault: fileName === null ? 'empty_clipboard' : 'empty_file' };
  return { source: { fileName, sheets: [firstSheet, ...otherSheets] } };
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function readTableText(text: string, fileName: string | null = null): SourceResult {
  if (text.length > LIMITS.importFileBytes) return { fault: 'too_large' };
  if (text.includes('\0')) return { fault: 'not_text' };
  return createSource(fileName, [{ name: '', grid: parseTableText(text) }]);
}

/** Reads a CSV or XLSX file. Its content decides which, because its name may lack an extension. */
export async function readTableFile(document: PickedDocument): Promise<SourceResult> {
  if (document.byteCount > LIMITS.importFileBytes) return { fault: 'too_large' };

  const bytes = await document.readBytes();
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return { fault: 'legacy_workbook' };
  if (!hasSignature(bytes, ZIP_SIGNATURE)) {
    return readTableText(new TextDecoder().decode(bytes), document.fileName);
  }

  const sheets = await readWorkbook(bytes);
  return Array.isArray(sheets) ? createSource(document.fileName, sheets) : { fault: sheets };
}
