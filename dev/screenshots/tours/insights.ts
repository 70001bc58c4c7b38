import { TEST_LOGINS } from '../../seed/testLogins';
import { openSurvey, openTab, pressButton, signIn, type TourContext } from '../tour';

export async function runTour({ page, captureScreen }: TourContext): Promise<void> {
  await signIn(page, TEST_LOGINS.broker);

  await openSurvey(page, /\d t.*Rejected/);
  await pressButton(page, /Compare with loading/);
  await page.getByText('Difference above 0.5%').waitFor();
  await captureScreen('compare-highlighted');
  await pressButton(page, /^Loading survey/);
  await captureScreen('compare-picker');
  await pressButton(page, /^Suggested/);
  await page.getByText('Open discharge survey').scrollIntoViewIfNeeded();
  await captureScreen('compare-end');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Compare');
  await page.getByText('Cargo, t').waitFor();
  await captureScreen('compare');

  await openTab(page, 'Reports');
  await page.getByText('Export to Excel').waitFor();
  await captureScreen('reports-client');
  await pressButton(page, 'Status');
  await page.getByText('Export to Excel').waitFor();
  await captureScreen('reports-status');
  await page.getByText(/counts twice/).scrollIntoViewIfNeeded();
  await captureScreen('reports-end');

  await page.context().setOffline(true);
  await pressButton(page, 'Client');
  await page.getByText(/^Last result/).waitFor();
  await captureScreen('reports-offline');
  await pressButton(page, 'Month');
  await captureScreen('reports-offline-empty');
}
