import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';

import { launchChromium } from '../chromium/launchChromium';

import type { TourModule } from './tour';

const TOURS_DIRECTORY = path.join(__dirname, 'tours');
// Metro builds the bundle on the first request.
const FIRST_LOAD_TIMEOUT_MS = 300_000;
// Paper and the navigator animate from JavaScript, which Playwright cannot finish early.
const ANIMATION_DURATION_MS = 600;

const { values: options, positionals: requestedTours } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string', default: 'http://localhost:8082' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    output: { type: 'string', default: 'dev/output/screenshots' },
  },
});

async function captureTour(browser: Browser, tourName: string): Promise<void> {
  const { runTour } = (await import(`./tours/${tourName}`)) as TourModule;
  const viewport = { width: Number(options.width), height: Number(options.height) };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
  // A hot reload would restart the app in the middle of a tour.
  await page.routeWebSocket(/.*/, () => undefined);

  async function captureScreen(name: string): Promise<void> {
    const filePath = path.join(options.output, `${tourName}-${name}.png`);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: filePath });
    console.log(filePath);
  }

  await page.goto(options.url, { timeout: FIRST_LOAD_TIMEOUT_MS }).catch((cause: unknown) => {
    throw new Error(`No preview at ${options.url}. Start "npm run dev" and "npm run preview".`, {
      cause,
    });
  });
  try {
    await runTour({ page, captureScreen });
  } catch (error) {
    await captureScreen('failure');
    throw error;
  } finally {
    await page.close();
  }
}

async function captureTours(): Promise<void> {
  const allTours = (await readdir(TOURS_DIRECTORY)).map((fileName) => path.parse(fileName).name);
  const browser = await launchChromium();
  try {
    for (const tourName of requestedTours.length > 0 ? requestedTours : allTours) {
      await captureTour(browser, tourName);
    }
  } finally {
    await browser.close();
  }
}

captureTours().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
