import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../seed/testLogins';
import { enterText, openSurvey, pressButton, signIn, type TourContext } from '../tour';

async function drawLoops(page: Page): Promise<void> {
  const pad = await page.getByLabel('Signature pad').boundingBox();
  if (!pad) throw new Error('The signature pad is not visible');

  for (let step = 0; step <= 60; step++) {
    const [angle, radius] = [step / 2, 0.34 - step / 220];
    const x = pad.x + pad.width * (0.15 + step / 90 + 0.05 * Math.sin(angle));
    await page.mouse.move(x, pad.y + pad.height * (0.5 + radius * Math.cos(angle)));
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function runTour({ page, captureScreen }: TourContext): Promise<void> {
  await signIn(page, TEST_LOGINS.broker);
  await captureScreen('survey-list');

  await openSurvey(page, /\d t.*Submitted/);
  await page.getByText('Waiting for you').waitFor();
  await captureScreen('review');
  await pressButton(page, /Readings and calculation/);
  await page.getByText('Loaded displacement').waitFor();
  await captureScreen('calculation');
  await page.getByText('Loaded displacement').scrollIntoViewIfNeeded();
  await captureScreen('calculation-end');
  await pressButton(page, 'Back');

  await pressButton(page, 'Forward');
  await drawLoops(page);
  await captureScreen('signature');
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await pressButton(page, 'Return to Surveyor');
  await enterText(page, 'Comment', 'The aft starboard draft does not match the photo.');
  await captureScreen('send-back');
  await pressButton(page, 'Return to Surveyor');
  await page.getByText('Submission', { exact: true }).waitFor();
  await page.getByText('Survey returned').waitFor({ state: 'hidden' });
  await captureScreen('review-returned');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sync: Pending');
  await page.getByText('Waiting to upload').waitFor();
  await captureScreen('sync-offline');
}
