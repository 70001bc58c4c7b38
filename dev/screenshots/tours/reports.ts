import { TEST_LOGINS } from '../../seed/testLogins';
import { openTab, pressButton, signIn, type TourContext } from '../tour';

export async function runTour({ page, captureScreen }: TourContext): Promise<void> {
  await signIn(page, TEST_LOGINS.broker);

  await openTab(page, 'Reports');
  await page.getByText('Export to Excel').waitFor();
  await captureScreen('client');
  await pressButton(page, 'Status');
  await page.getByText('Export to Excel').waitFor();
  await captureScreen('status');
  await page.getByText(/counts twice/).scrollIntoViewIfNeeded();
  await captureScreen('end');

  await page.context().setOffline(true);
  await pressButton(page, 'Client');
  await page.getByText(/^Last result/).waitFor();
  await captureScreen('offline');
  await pressButton(page, 'Month');
  await captureScreen('offline-empty');
}
