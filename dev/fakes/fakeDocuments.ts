import type {
  Clipboard,
  DocumentPicker,
  PdfPrinter,
  PickedDocument,
  SharedFile,
  ShareSheet,
} from '@bargemark/mobile/core/device/documents';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the file that the next call picks. Without one, the user cancels. */
  setNextDocument: (fileName: string, bytes: Uint8Array) => void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let nextDocument: PickedDocument | null = null;
  return {
    setNextDocument: (fileName, bytes) => {
      nextDocument = { fileName, byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
    },
    pickSpreadsheet: () => {
      const pickedDocument = nextDocument;
      nextDocument = null;
      return Promise.resolve(pickedDocument);
    },
  };
}

export interface FakeClipboard extends Clipboard {
  setText: (text: string) => void;
}

export function createFakeClipboard(): FakeClipboard {
  let currentText = '';
  return {
    setText: (text) => {
      currentText = text;
    },
    readText: () => Promise.resolve(currentText),
  };
}

export interface FakePdfPrinter extends PdfPrinter {
  printedHtml: string[];
}

export function createFakePdfPrinter(): FakePdfPrinter {
  const printedHtml: string[] = [];
  return {
    printedHtml,
    printHtml: (html) => {
      printedHtml.push(html);
      return Promise.resolve(new TextEncoder().encode('%PDF-1.4\n%%EOF\n'));
    },
  };
}

export interface FakeShareSheet extends ShareSheet {
  /** The files shared since the last `deleteSharedFiles` call. */
  sharedFiles: SharedFile[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    shareFile: (file) => {
      sharedFiles.push(file);
      return Promise.resolve();
    },
    deleteSharedFiles: () => {
      sharedFiles.length = 0;
      return Promise.resolve();
    },
  };
}
