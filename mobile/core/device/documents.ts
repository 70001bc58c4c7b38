export interface PickedDocument {
  fileName: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Offers CSV and XLSX files. Resolves to null if the user cancels. */
  pickSpreadsheet: () => Promise<PickedDocument | null>;
}

export interface Clipboard {
  readText: () => Promise<string>;
}

export interface PdfPrinter {
  /** Prints self-contained `html` on A4 pages and resolves to the PDF. */
  printHtml: (html: string) => Promise<Uint8Array>;
}

export interface SharedFile {
  /** Includes the extension and is valid on every file system. */
  fileName: string;
  format: 'pdf' | 'xlsx';
  bytes: Uint8Array;
}

export interface ShareSheet {
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that `shareFile` left on the device. */
  deleteSharedFiles: () => Promise<void>;
}
