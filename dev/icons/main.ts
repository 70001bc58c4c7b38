import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../chromium/launchChromium';

const SOURCE_PATH = path.join(__dirname, 'icon.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets');
const SIZE_PX = 1024;

const SVG_STYLES = {
  'icon.png': '',
  // Android crops an adaptive icon to its middle two thirds, and may then mask that to a circle.
  'adaptive-icon.png': 'overflow: visible; scale: 0.62',
  'splash.png': 'clip-path: circle(50%)',
};

async function renderIcons(): Promise<void> {
  const svg = await readFile(SOURCE_PATH, 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    for (const [fileName, svgStyle] of Object.entries(SVG_STYLES)) {
      await page.setContent(
        `<style>body { margin: 0 } svg { display: block; ${svgStyle} }</style>${svg}`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
      console.log(`Wrote mobile/assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
