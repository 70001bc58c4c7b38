import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { PdfPrinter } from '../documents';
import { PDF_PAGE } from '../pdfPage';

import { awaitWithTimeout } from './awaitWithTimeout';
import { consumeTemporaryFile } from './files';

// expo-print never settles if the system ends its web view's process.
const PRINT_TIMEOUT_MS = 60_000;

function getPlatformOptions(html: string): FilePrintOptions {
  // Android takes the margin from the `@page` rule, and would scale text by the system font size.
  if (Platform.OS === 'android') return { html, textZoom: 100 };

  // Only newer versions of WebKit apply a `@page` margin, so iOS uses the native margins alone.
  const margin = PDF_PAGE.marginPt;
  return {
    html: `${html}<style>@page { margin: 0 }</style>`,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export const pdfPrinter: PdfPrinter = {
  printHtml: async (html) => {
    const options = {
      width: PDF_PAGE.widthPt,
      height: PDF_PAGE.heightPt,
      ...getPlatformOptions(html),
    };
    const { uri } = await awaitWithTimeout(printToFileAsync(options), PRINT_TIMEOUT_MS);
    return consumeTemporaryFile(uri);
  },
};
