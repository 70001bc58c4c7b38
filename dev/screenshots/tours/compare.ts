import { TEST_LOGINS } from '../../seed/testLogins';
import { openSurvey, openTab, pressButton, signIn, type TourContext } from '../tour';

export async function runTour({ page, captureScreen }: TourContext): Promise<void> {
  await signIn(page, TEST_LOGINS.broker);

  await openSurvey(page, /\d t.*Rejected/);
  await pressButton(page, /Compare with loading/);
  await page.getByText('Difference above 0.5%').waitFor();
  await captureScreen('highlighted');
  await pressButton(page, /^Loading survey/);
  await captureScreen('picker');
  await pressButton(page, /^Suggested/);
  await page.getByText('Open discharge survey').scrollIntoViewIfNeeded();
  await captureScreen('end');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Compare');
  await page.getByText('Cargo, t').waitFor();
  await captureScreen('tab');
}
