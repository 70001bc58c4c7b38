import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { clipboard } from '../../core/device/expo/clipboard';
import { documentPicker } from '../../core/device/expo/documentPicker';
import { pdfPrinter } from '../../core/device/expo/pdfPrinter';
import { shareSheet } from '../../core/device/expo/shareSheet';
import { PDF_PAGE } from '../../core/device/pdfPage';

import { writeCacheFile } from './cacheFiles';

jest.mock('expo-clipboard');
jest.mock('expo-document-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

const BYTES = Uint8Array.of(1, 2, 3);

describe('documentPicker', () => {
  test('returns the picked file even when its provider omits the size', async () => {
    const asset = { name: 'table.csv', uri: writeCacheFile(BYTES).uri };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    const pickedDocument = await documentPicker.pickSpreadsheet();

    expect(pickedDocument).toMatchObject({ fileName: 'table.csv', byteCount: 3 });
    expect(await pickedDocument.readBytes()).toEqual(BYTES);
  });

  test('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickSpreadsheet()).toBeNull();
  });
});

describe('clipboard', () => {
  test('keeps the tabs and line breaks of copied cells', async () => {
    getStringAsync.mockResolvedValue('\t1.00\t500\r\n');

    expect(await clipboard.readText()).toBe('\t1.00\t500\r\n');
  });
});

describe('pdfPrinter', () => {
  const HTML = '<p>Report</p>';

  async function getPrintOptions(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    printToFileAsync.mockResolvedValue({ uri: writeCacheFile(BYTES).uri });
    await pdfPrinter.printHtml(HTML);
    return printToFileAsync.mock.lastCall[0];
  }

  test('moves the PDF out of the cache', async () => {
    const file = writeCacheFile(BYTES);
    printToFileAsync.mockResolvedValue({ uri: file.uri });

    const bytes = await pdfPrinter.printHtml(HTML);

    expect(bytes).toEqual(BYTES);
    expect(file.exists).toBe(false);
  });

  test.each(['ios', 'android'])('prints A4 pages on %s', async (platform) => {
    const options = await getPrintOptions(platform);

    expect(options).toMatchObject({ width: 595, height: 842 });
  });

  test('replaces the CSS margin with a native margin on iOS', async () => {
    const { html, margins } = await getPrintOptions('ios');

    expect(html).toBe(`${HTML}<style>@page { margin: 0 }</style>`);
    expect(Object.values(margins)).toEqual(Array(4).fill(PDF_PAGE.marginPt));
  });

  test('uses only the CSS margin on Android', async () => {
    const { html, margins } = await getPrintOptions('android');

    expect(html).toBe(HTML);
    expect(margins).toBeUndefined();
  });

  test('rejects when the web view does not finish before the timeout', async () => {
    jest.useFakeTimers();
    printToFileAsync.mockReturnValue(new Promise(() => {}));

    const result = pdfPrinter.printHtml(HTML);
    jest.runAllTimers();

    await expect(result).rejects.toThrow('timeoutMs');
  });
});

describe('shareSheet', () => {
  async function shareReport(fileName = 'report.pdf') {
    await shareSheet.shareFile({ fileName, format: 'pdf', bytes: BYTES });
    const [uri, options] = shareAsync.mock.lastCall;
    return { file: new File(uri), options };
  }

  test('shares the bytes with the type of their format', async () => {
    const { file, options } = await shareReport();

    expect(await file.bytes()).toEqual(BYTES);
    expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  });

  test('keeps a file name that contains URL syntax and non-Latin letters', async () => {
    const { file } = await shareReport('Волга #2 100%.pdf');

    expect(decodeURIComponent(new URL(file.uri).pathname)).toMatch(/\/Волга #2 100%\.pdf$/);
  });

  test('deletes the shared copies', async () => {
    const { file } = await shareReport();

    await shareSheet.deleteSharedFiles();

    expect(file.exists).toBe(false);
  });

  test('ignores a deletion when no copy exists', async () => {
    await shareSheet.deleteSharedFiles();

    await expect(shareSheet.deleteSharedFiles()).resolves.toBeUndefined();
  });
});
