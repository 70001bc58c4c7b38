import { launchChromium } from '@bargemark/dev/chromium/launchChromium';
import path from 'node:path';
import type { Browser } from 'playwright-core';

// Globals of the reader's page.
declare const pdfjs: typeof import('unpdf/pdfjs');
declare const jsQR: typeof import('jsqr').default;

// 216 dpi, like an office scan.
const SCAN_SCALE = 3;

/** Opens a page with PDF.js, which needs ES modules and a canvas that Jest does not have. */
async function openReaderPage(browser: Browser) {
  const libraryDirectory = path.dirname(require.resolve('unpdf/pdfjs'));
  const page = await browser.newPage();
  await page.route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    return pathname === '/'
      ? route.fulfill({ contentType: 'text/html', body: '' })
      : route.fulfill({ path: path.join(libraryDirectory, pathname) });
  });
  await page.goto('http://localhost/');
  await page.addScriptTag({ path: require.resolve('jsqr') });
  await page.evaluate(`import('/pdfjs.mjs').then((module) => { window.pdfjs = module; })`);
  return page;
}

/** Starts Chromium, as the printer of an Android phone and as a PDF reader. */
export async function launchPdfTools() {
  const browser = await launchChromium();
  const [printerPage, readerPage] = await Promise.all([browser.newPage(), openReaderPage(browser)]);

  async function printHtml(html: string): Promise<Uint8Array> {
    await printerPage.setContent(html);
    return printerPage.pdf({ preferCSSPageSize: true });
  }

  function openPdf(bytes: Uint8Array) {
    return readerPage.evaluateHandle(
      (base64) => pdfjs.getDocument({ data: atob(base64) }).promise,
      Buffer.from(bytes).toString('base64'),
    );
  }

  /** Returns each page's size, image count and text, with white space collapsed. */
  async function readPages(bytes: Uint8Array) {
    return (await openPdf(bytes)).evaluate(async (pdf) => {
      const pages = [];
      for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
        const page = await pdf.getPage(pageNumber);
        const { items } = await page.getTextContent();
        const { fnArray } = await page.getOperatorList();
        const parts = items.map((item) =>
          'str' in item ? item.str + (item.hasEOL ? ' ' : '') : '',
        );
        pages.push({
          sizePt: page.view.slice(2).map(Math.round),
          imageCount: fnArray.filter((operator) => operator === pdfjs.OPS.paintImageXObject).length,
          text: parts.join('').replace(/\s+/g, ' '),
        });
      }
      return pages;
    });
  }

  /** Renders the first page, and returns the content of its QR code or null. */
  async function scanQrCode(bytes: Uint8Array) {
    return (await openPdf(bytes)).evaluate(async (pdf, scale) => {
      const page = await pdf.getPage(1);
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      const image = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
      return jsQR(image.data, image.width, image.height)?.data ?? null;
    }, SCAN_SCALE);
  }

  return { browser, printHtml, readPages, scanQrCode };
}

export type PdfTools = Awaited<ReturnType<typeof launchPdfTools>>;
