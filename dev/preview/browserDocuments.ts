import type {
  DocumentPicker,
  PdfPrinter,
  SharedFile,
  ShareSheet,
} from '@bargemark/mobile/core/device/documents';

export const browserDocumentPicker: DocumentPicker = {
  pickSpreadsheet: async () => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.tsv,.txt,.xlsx';
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });

    const file = input.files?.[0];
    if (!file) return null;
    return {
      fileName: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

function downloadFile({ fileName, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function openPrintDialog({ bytes }: SharedFile): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = new TextDecoder().decode(bytes);
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** A page cannot make a PDF, so these bytes are the HTML, which `browserShareSheet` prints. */
export const browserPdfPrinter: PdfPrinter = {
  printHtml: (html) => Promise.resolve(new TextEncoder().encode(html)),
};

const FILE_HANDLERS = { pdf: openPrintDialog, xlsx: downloadFile };

export const browserShareSheet: ShareSheet = {
  shareFile: (file) => Promise.resolve(FILE_HANDLERS[file.format](file)),
  deleteSharedFiles: () => Promise.resolve(),
};
