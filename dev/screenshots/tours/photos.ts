import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../seed/testLogins';
import { pressButton, signIn, type TourContext } from '../tour';

async function swipePhoto(page: Page, name: string): Promise<void> {
  const box = await page.getByRole('button', { name, exact: true }).boundingBox();
  if (!box) throw new Error(`${name} is not visible`);

  // The swipe starts on the caption, because the browser would drag the image itself.
  const y = box.y + box.height * 1.1;
  await page.mouse.move(box.x + box.width * 0.6, y);
  await page.mouse.down();
  await page.mouse.move(box.x - box.width * 0.2, y, { steps: 12 });
  await page.mouse.up();
}

export async function runTour({ page, captureScreen }: TourContext): Promise<void> {
  await signIn(page, TEST_LOGINS.surveyor);
  await page.context().setOffline(true);
  await pressButton(page, 'New survey');
  await pressButton(page, /^Photos/);
  await page.getByText('No photos yet').waitFor();
  await captureScreen('empty');

  await pressButton(page, 'Gallery');
  await pressButton(page, 'Camera');
  await page.getByText('4 of 10 photos').waitFor();
  await captureScreen('grid');
  await swipePhoto(page, 'Photo 2');
  await page.getByText('3 of 10 photos').waitFor();
  await captureScreen('deleted');
  await pressButton(page, 'Undo');
  await page.getByText('4 of 10 photos').waitFor();

  await pressButton(page, 'Gallery');
  await page.getByText('7 of 10 photos').waitFor();
  await pressButton(page, 'Gallery');
  await page.getByText('Limit 10 photos').waitFor();
  await captureScreen('limit');

  await pressButton(page, 'Photo 1');
  await pressButton(page, 'Next photo');
  await page.getByText('Photo 2 of 10').waitFor();
  await captureScreen('viewer');
  await page.locator('body').dblclick({ delay: 50 });
  await captureScreen('viewer-zoomed');
}
