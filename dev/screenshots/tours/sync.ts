import type { ErrorBody, Survey, SurveyCommand, SyncPage } from '@bargemark/domain';
import { DRAFT_LABELS } from '@bargemark/mobile/constants/labels';
import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../seed/testLogins';
import { enterText, openSurvey, pressButton, signIn, type TourContext } from '../tour';

const VERSION_CONFLICT: ErrorBody = { code: 'version_conflict', message: 'version differs' };
const DELETED_CLIENT: ErrorBody = {
  code: 'invalid_reference',
  message: 'clientId is unknown',
  details: { referenceField: 'clientId' },
};

/** Answers uploads in place of the server: a conflict for one of `surveys`, else a refusal. */
async function refuseUploads(page: Page, surveys: Survey[]): Promise<void> {
  await page.route('**/outbox', (route) => {
    const { surveyId } = route.request().postDataJSON() as SurveyCommand;
    const survey = surveys.find(({ id }) => id === surveyId);
    return survey
      ? route.fulfill({ status: 409, json: { error: VERSION_CONFLICT, survey } })
      : route.fulfill({ status: 422, json: { error: DELETED_CLIENT } });
  });
}

export async function runTour({ page, captureScreen }: TourContext): Promise<void> {
  const [firstPull] = await Promise.all([
    page.waitForResponse('**/sync'),
    signIn(page, TEST_LOGINS.surveyor),
  ]);
  const { surveys } = (await firstPull.json()) as SyncPage;

  await page.context().setOffline(true);
  await pressButton(page, 'New survey');
  await pressButton(page, 'Barge');
  await pressButton(page, /^RB 204/);
  await page.getByText(/Saved \d/).waitFor();
  await enterText(page, DRAFT_LABELS.fwdP, '3.21');
  await pressButton(page, 'Back');

  await pressButton(page, /^Returned:/);
  await openSurvey(page, /·.*Returned/);
  await enterText(page, DRAFT_LABELS.aftS, '2.64');
  await enterText(page, 'Remarks', 'Aft starboard read again from the quay, in calm water.');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sync: Pending');
  await page.getByText('Waiting to upload').waitFor();
  await captureScreen('offline');

  await refuseUploads(page, surveys);
  await page.context().setOffline(false);
  await pressButton(page, 'Sync now');
  for (const text of ['Errors', 'Conflicts', 'Online']) {
    await page.getByText(text, { exact: true }).waitFor();
  }
  await captureScreen('problems');
  await pressButton(page, 'Discard');
  await captureScreen('discard');
  await pressButton(page, 'Cancel');

  await pressButton(page, /another phone/);
  await page.getByText('What differs').waitFor();
  await captureScreen('conflict');
}
