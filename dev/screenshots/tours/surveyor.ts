import { DRAFT_FIELDS } from '@bargemark/domain';
import { DRAFT_LABELS } from '@bargemark/mobile/constants/labels';
import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../seed/testLogins';
import { enterText, openSurvey, pressButton, signIn, type TourContext } from '../tour';

const DRAFTS = {
  fwdP: '3.21',
  fwdS: '3.24',
  midP: '3.26',
  midS: '3.28',
  aftP: '3.30',
  aftS: '3.33',
};

async function fillTanks(page: Page, label: RegExp, texts: string[]): Promise<void> {
  for (const [index, field] of (await page.getByLabel(label).all()).entries()) {
    await field.fill(texts[index] ?? '0');
  }
}

export async function runTour({ page, captureScreen }: TourContext): Promise<void> {
  await signIn(page, TEST_LOGINS.surveyor);
  await captureScreen('survey-list');

  await pressButton(page, 'New survey');
  await page.getByText(/Germany · ±/).waitFor();
  await captureScreen('new-survey');

  await page.context().setOffline(true);
  await page.getByLabel('Client options').last().selectOption({ label: 'Ruhrtal Stahl' });
  await pressButton(page, 'Barge');
  await captureScreen('barge-picker');
  await pressButton(page, /^RB 204/);
  await page.getByText('Link suggested').waitFor();
  await captureScreen('light-survey-suggestion');
  await pressButton(page, /^Light survey/);
  await page.getByText(/^Suggested ·/).waitFor();
  await captureScreen('light-survey-picker');
  await pressButton(page, /Suggested ·/);

  await fillTanks(page, /^Sounding of/, ['0.18', '0.12', '0.45']);
  await fillTanks(page, /^Weight of/, ['6.4', '3.1', '1.8']);
  await captureScreen('tanks');
  await enterText(page, 'Water density', '0.9990');
  await enterText(page, 'Cargo name', 'Iron ore pellets');
  await enterText(page, 'Declared tonnes', '2235');
  await captureScreen('cargo');
  for (const field of DRAFT_FIELDS) await enterText(page, DRAFT_LABELS[field], DRAFTS[field]);
  await page.getByRole('button', { name: /^Change details/ }).scrollIntoViewIfNeeded();
  await captureScreen('editor');

  await enterText(page, DRAFT_LABELS.midS, '3.41');
  await page.getByText(/may be misread/).scrollIntoViewIfNeeded();
  await captureScreen('misreading');
  await enterText(page, DRAFT_LABELS.midS, '3.2.8');
  await captureScreen('field-error');
  await enterText(page, DRAFT_LABELS.midS, DRAFTS.midS);

  await page.getByText('Delete draft').scrollIntoViewIfNeeded();
  await captureScreen('editor-end');
  await pressButton(page, 'Sign and Submit');
  await page.getByLabel('Signature pad').waitFor();
  await captureScreen('signature');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /^Returned:/);
  await openSurvey(page, /·.*Returned/);
  await page.getByText(/^Returned by/).waitFor();
  await captureScreen('editor-returned');
}
