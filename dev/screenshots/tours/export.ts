import { TEST_LOGINS } from '../../seed/testLogins';
import { openSurvey, pressButton, signIn, type TourContext } from '../tour';

export async function runTour({ page, captureScreen }: TourContext): Promise<void> {
  await signIn(page, TEST_LOGINS.broker);

  await openSurvey(page, /\d t.*Approved/);
  await pressButton(page, 'Export');
  await captureScreen('export');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await openSurvey(page, /\d t.*Submitted/);
  await pressButton(page, 'Export');
  await captureScreen('export-provisional');
}
