import type { Page } from 'playwright-core';

import { TEST_PASSWORD, type TestLogin } from '../seed/testLogins';

export interface TourContext {
  /** A new browser profile that shows the Sign in screen. */
  page: Page;
  captureScreen: (name: string) => Promise<void>;
}

/** Each file in `tours/` is one of these. A tour leaves the seeded data as it found it. */
export interface TourModule {
  runTour: (context: TourContext) => Promise<void>;
}

/** Presses the button `name`. Of several, it takes the last: a dialog's. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens the first survey in the list whose card matches `text`. */
export async function openSurvey(page: Page, text: RegExp): Promise<void> {
  await page.getByRole('button', { name: text }).first().click();
}

/** Signs in, and waits for the first sync. */
export async function signIn(page: Page, login: TestLogin): Promise<void> {
  await enterText(page, 'E-mail', login.email);
  await enterText(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await page.getByText('Synced', { exact: true }).first().waitFor();
  await page
    .getByRole('button', { name: /: counting$/ })
    .first()
    .waitFor({ state: 'detached' });
}
