import { TEST_LOGINS } from '../../seed/testLogins';
import { enterText, openSurvey, pressButton, signIn, type TourContext } from '../tour';

export async function runTour({ page, captureScreen }: TourContext): Promise<void> {
  await signIn(page, TEST_LOGINS.client);
  await page.context().setOffline(true);
  await captureScreen('survey-list');

  await enterText(page, 'Barge, client or number', 'Unknown');
  await page.getByText('No surveys match').waitFor();
  await captureScreen('no-match');
  await pressButton(page, 'Clear filters');
  await page.getByLabel('Date options').selectOption({ label: 'Choose dates…' });
  await captureScreen('date-range');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^To approve:/);
  await openSurvey(page, /\d t.*Forwarded/);
  await page.getByText('Waiting for you').waitFor();
  await captureScreen('review');
  await page.getByText('Waiting for you').scrollIntoViewIfNeeded();
  await captureScreen('history');

  await pressButton(page, 'Approve');
  await page.getByLabel('Signature pad').waitFor();
  await captureScreen('signature');
  await pressButton(page, 'Back');

  await pressButton(page, 'Reject');
  await enterText(page, 'Comment', 'Our weighbridge shows 40 t less.');
  await pressButton(page, 'Reject');
  await page.getByText('Reject this survey?').waitFor();
  await captureScreen('reject');
}
